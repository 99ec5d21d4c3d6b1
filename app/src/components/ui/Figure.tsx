import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { Text } from './Text';

interface FigureProps {
  label: string;
  /** Null reads "none yet", never as a zero. */
  value: string | null;
  size?: 'small' | 'large';
  accessory?: ReactNode;
}

export function Figure({ label, value, size = 'large', accessory }: FigureProps): ReactNode {
  const { t } = useTranslator();
  return (
    <View className="max-w-full">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        {value === null ? (
          <Text variant="small" tone="subtle">
            {t('common.noneYet')}
          </Text>
        ) : (
          <Text
            variant={size === 'large' ? 'heading' : 'small'}
            weight={size === 'large' ? 'extrabold' : 'bold'}
          >
            {value}
          </Text>
        )}
        {accessory}
      </View>
      <Text variant="caption" tone="subtle">
        {label}
      </Text>
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-2">{children}</View>
  );
}
