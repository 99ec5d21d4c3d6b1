import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { useTranslator } from '../../hooks/useTranslator';
import { HillsBackdrop } from '../brand/HillsBackdrop';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

export const COLUMN_CLASSES = {
  form: 'w-full max-w-[640px] self-center px-4',
  wide: 'w-full max-w-[960px] self-center px-4',
};

export interface HeaderProps {
  title: string;
  overline?: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** One row with a smaller title, for screens whose content needs the height. */
  isCondensed?: boolean;
  actions?: ReactNode;
  /** Shown under the title. */
  headerContent?: ReactNode;
  column?: keyof typeof COLUMN_CLASSES;
}

/** A screen's main action. It shows only its icon when the title leaves no room for the label. */
export function HeaderAction(props: { label: string; icon: IconName; onPress(): void }): ReactNode {
  return (
    <Button variant="headerPrimary" size={useAppearance().isNarrow ? 'icon' : 'small'} {...props} />
  );
}

function BackButton({ size }: { size: 'icon' | 'small' }): ReactNode {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.back')}
      icon="arrow-left"
      variant="header"
      size={size}
      onPress={() => navigation.goBack()}
    />
  );
}

export function Header({
  title,
  overline,
  subtitle,
  hasBackButton = false,
  isCondensed = false,
  actions,
  headerContent,
  column = 'form',
}: HeaderProps): ReactNode {
  const { isWide } = useAppearance();
  const detailTone = isWide ? 'subtle' : 'on-header';
  const hasButtonRow = hasBackButton && !isCondensed;
  const actionRow = Boolean(actions) && (
    <View className="max-w-full flex-row flex-wrap items-center gap-2">{actions}</View>
  );

  return (
    <View
      className={
        isWide ? 'pt-6' : 'overflow-hidden rounded-b-header bg-header-start px-1 pb-5 pt-4'
      }
    >
      {!isWide && <HillsBackdrop />}
      <View className={clsx('gap-3', COLUMN_CLASSES[column])}>
        {hasButtonRow && (
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <BackButton size="small" />
            {actionRow}
          </View>
        )}
        <View className={isCondensed ? 'gap-1.5' : 'gap-0.5'}>
          <View className="flex-row flex-wrap items-center gap-2.5">
            {hasBackButton && isCondensed && <BackButton size="icon" />}
            <View
              className={clsx(
                'shrink grow',
                column === 'wide' && !isCondensed ? 'basis-56' : 'basis-28',
              )}
            >
              {overline !== undefined && (
                <Text variant="small" tone={detailTone}>
                  {overline}
                </Text>
              )}
              <Text
                variant={isCondensed ? 'heading' : 'title'}
                role="heading"
                tone={isWide ? 'text' : 'on-header'}
                numberOfLines={isCondensed ? 2 : 4}
              >
                {title}
              </Text>
            </View>
            {!hasButtonRow && actionRow}
          </View>
          {subtitle !== undefined && (
            <Text variant="small" tone={detailTone}>
              {subtitle}
            </Text>
          )}
        </View>
        {headerContent}
      </View>
    </View>
  );
}
