import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HillsBackdrop } from '../components/brand/HillsBackdrop';
import { Logo } from '../components/brand/Logo';
import { UnreadBadge } from '../components/ui/Badge';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useTranslator } from '../hooks/useTranslator';
import type { DestinationListProps } from './destinations';

export function Sidebar({
  destinations,
  currentRouteName,
  unreadCount,
  onSelect,
}: DestinationListProps): ReactNode {
  const { t } = useTranslator();
  return (
    <View className="min-w-56 gap-6 bg-header-start px-4 py-7">
      <HillsBackdrop />
      <View className="flex-row items-center gap-3 px-1">
        <Logo width={32} />
        <Text variant="heading" tone="on-header">
          Entretempo
        </Text>
      </View>
      <View role="tablist" aria-label={t('tab.navigation')} className="gap-1">
        {destinations.map(({ name, icon, childRoutes = [], showsUnreadCount }) => {
          const isSelected = [name, ...childRoutes].includes(currentRouteName ?? '');
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              className={clsx(
                'min-h-12 flex-row items-center gap-3 rounded-control px-3',
                isSelected && 'bg-header-shade',
              )}
            >
              <Icon name={icon} tone="on-header" />
              <Text weight="semibold" tone="on-header" className="grow">
                {t(`tab.${name}`)}
              </Text>
              {showsUnreadCount && <UnreadBadge count={unreadCount} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
