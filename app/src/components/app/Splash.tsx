import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { Logo } from '../brand/Logo';

export function Splash(): ReactNode {
  const { t } = useTranslator();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 items-center justify-center bg-header-start"
    >
      <Logo width={120} />
    </View>
  );
}
