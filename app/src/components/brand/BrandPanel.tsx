import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { Text } from '../ui/Text';
import { HillsBackdrop } from './HillsBackdrop';
import { Logo } from './Logo';

export function BrandPanel({ className }: { className: string }): ReactNode {
  const { t } = useTranslator();
  return (
    <View
      className={clsx('items-center justify-center gap-1 overflow-hidden px-4 py-12', className)}
    >
      <HillsBackdrop />
      <View className="mb-3">
        <Logo width={88} />
      </View>
      <Text variant="display" tone="on-header" maxFontSizeMultiplier={1.1}>
        Entretempo
      </Text>
      <Text tone="on-header" className="text-center">
        {t('app.tagline')}
      </Text>
    </View>
  );
}
