import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDismissals } from '../../hooks/useDraft';
import { useReminder } from '../../hooks/useReminder';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { ActionFeedback } from '../ui/ActionFeedback';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const HINT_ID = 'reminder_offer';

/** Shown after a check-in, when the reason for the permission prompt is evident. */
export function ReminderOffer(): ReactNode {
  const { t } = useTranslator();
  const reminder = useReminder();
  const { dismissedIds, dismiss } = useDismissals();
  const hasDecided = useUser().reminder_time !== null || dismissedIds.includes(HINT_ID);
  const enable = useAction(() => reminder.update(true, reminder.time));

  if (hasDecided || !reminder.isSupported) return null;
  return (
    <>
      <Notice
        icon="bell"
        title={t('reminder.offerTitle')}
        body={t('reminder.offerBody', { time: reminder.time })}
      >
        <Button
          label={t('common.notNow')}
          variant="ghost"
          size="small"
          onPress={() => dismiss(HINT_ID)}
        />
        <Button
          label={t('reminder.accept')}
          size="small"
          isBusy={enable.isBusy}
          onPress={enable.run}
        />
      </Notice>
      <ActionFeedback status={enable} onRetry={enable.run} />
    </>
  );
}
