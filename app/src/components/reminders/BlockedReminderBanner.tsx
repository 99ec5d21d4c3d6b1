import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useReminder } from '../../hooks/useReminder';
import { useTranslator } from '../../hooks/useTranslator';
import { showToast } from '../../stores/toast';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function BlockedReminderBanner(): ReactNode {
  const { t } = useTranslator();
  const { isBlocked, requestPermission } = useReminder();

  const allow = useAction(async () => {
    if ((await requestPermission()) === 'granted') return;
    // After a refusal the platform no longer shows its prompt.
    if (Platform.OS === 'web') showToast(t('reminder.browserSettings'));
    else await Linking.openSettings();
  });

  if (!isBlocked) return null;
  return (
    <Notice
      tone="watch"
      icon="bell-off"
      title={t('reminder.blockedTitle')}
      body={t('reminder.blockedBody')}
    >
      <Button label={t('reminder.allow')} variant="secondary" size="small" onPress={allow.run} />
    </Notice>
  );
}
