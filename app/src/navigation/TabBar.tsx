import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UnreadBadge } from '../components/ui/Badge';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useAppearance } from '../hooks/useAppearance';
import { useTranslator } from '../hooks/useTranslator';
import type { DestinationListProps } from './destinations';

export function TabBar({
  destinations,
  currentRouteName,
  unreadCount,
  onSelect,
}: DestinationListProps): ReactNode {
  const { t } = useTranslator();
  const { bottom } = useSafeAreaInsets();
  if (useAppearance().isWide) return null;

  return (
    <View
      role="tablist"
      aria-label={t('tab.navigation')}
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: bottom }}
    >
      {destinations.map(({ name, icon, showsUnreadCount }) => {
        const isSelected = name === currentRouteName;
        const tone = isSelected ? 'primary' : 'subtle';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            layoutStyle={{ flexGrow: 1 }}
            className="flex-col-reverse items-center gap-0.5 py-2"
          >
            {/* Five labels cannot grow on a 320-point screen; the platforms' own tab bars keep them fixed too. */}
            <Text
              variant="caption"
              weight="semibold"
              tone={tone}
              allowFontScaling={false}
              style={{ fontSize: 12, lineHeight: 16 }}
            >
              {t(`tab.${name}`)}
            </Text>
            <View
              className={clsx(
                'h-8 w-12 items-center justify-center rounded-full',
                isSelected ? 'bg-primary-tint' : 'bg-card',
              )}
            >
              <Icon name={icon} tone={tone} />
              {showsUnreadCount && (
                <View className="absolute -top-1 left-7">
                  <UnreadBadge count={unreadCount} />
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
