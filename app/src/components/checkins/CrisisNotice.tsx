import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveAnnouncement } from '../../hooks/useLiveAnnouncement';
import { useTranslator } from '../../hooks/useTranslator';
import { CallButton } from '../ui/CallButton';
import { Text } from '../ui/Text';

/** Static content, so that it appears at once and offline. */
export function CrisisNotice(): ReactNode {
  const { t } = useTranslator();
  useLiveAnnouncement(`${t('crisis.title')}. ${t('crisis.body')}`);
  return (
    <View role="alert" aria-live="polite" className="gap-2 rounded-card bg-alert-tint p-4">
      <Text variant="strong" tone="alert">
        {t('crisis.title')}
      </Text>
      <Text variant="small">{t('crisis.body')}</Text>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <CallButton label={t('crisis.callCvv')} phone="188" variant="danger" />
        <CallButton label={t('crisis.callSamu')} phone="192" variant="danger" />
      </View>
    </View>
  );
}
