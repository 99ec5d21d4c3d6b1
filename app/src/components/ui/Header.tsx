import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { useTranslator } from '../../hooks/useTranslator';
import { HillsBackdrop } from '../brand/HillsBackdrop';
import { Button } from './Button';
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
  actions?: ReactNode;
  /** Shown under the title. */
  headerContent?: ReactNode;
  column?: keyof typeof COLUMN_CLASSES;
}

function BackButton(): ReactNode {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.back')}
      icon="arrow-left"
      variant="header"
      size="small"
      onPress={() => navigation.goBack()}
    />
  );
}

export function Header({
  title,
  overline,
  subtitle,
  hasBackButton = false,
  actions,
  headerContent,
  column = 'form',
}: HeaderProps): ReactNode {
  const { isWide } = useAppearance();
  const detailTone = isWide ? 'subtle' : 'on-header';
  const actionRow = Boolean(actions) && (
    <View className="max-w-full flex-row flex-wrap items-center gap-2">{actions}</View>
  );

  return (
    <View
      className={clsx(
        isWide ? 'pt-6' : 'overflow-hidden rounded-b-header bg-header-start px-1 pb-5 pt-4',
      )}
    >
      {!isWide && <HillsBackdrop />}
      <View className={clsx('gap-3', COLUMN_CLASSES[column])}>
        {hasBackButton && (
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <BackButton />
            {actionRow}
          </View>
        )}
        <View className="flex-row flex-wrap items-center gap-2">
          <View className={clsx('shrink grow', column === 'wide' ? 'basis-56' : 'basis-[8.5rem]')}>
            {overline !== undefined && (
              <Text variant="small" tone={detailTone}>
                {overline}
              </Text>
            )}
            <Text
              variant="title"
              role="heading"
              tone={isWide ? 'text' : 'on-header'}
              numberOfLines={4}
            >
              {title}
            </Text>
          </View>
          {!hasBackButton && actionRow}
        </View>
        {subtitle !== undefined && (
          <Text variant="small" tone={detailTone} className="-mt-2.5">
            {subtitle}
          </Text>
        )}
        {headerContent}
      </View>
    </View>
  );
}
