import { normalizeClockTime } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { Switch } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppearance } from '../../hooks/useAppearance';
import { useReminder } from '../../hooks/useReminder';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { showToast } from '../../stores/toast';
import { ActionFeedback } from '../ui/ActionFeedback';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { IconTile } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';
import { BlockedReminderBanner } from './BlockedReminderBanner';

const SUGGESTED_TIMES = ['08:00', '12:30', '20:00', '22:00'];

function TimeField({
  savedTime,
  onSave,
}: {
  savedTime: string;
  onSave(time: string): void;
}): ReactNode {
  const { t } = useTranslator();
  const [text, setText] = useState(savedTime);
  const [error, setError] = useState<string>();

  function saveTime(): void {
    const time = normalizeClockTime(text);
    setError(time ? undefined : t('reminder.invalidTime'));
    if (time) onSave(time);
  }

  return (
    <TextField
      label={t('reminder.time')}
      value={text}
      error={error}
      keyboardType="numbers-and-punctuation"
      selectTextOnFocus
      onChangeText={setText}
      onSubmitEditing={saveTime}
      trailing={
        text !== savedTime && (
          <Button label={t('common.save')} variant="ghost" size="small" onPress={saveTime} />
        )
      }
    />
  );
}

export function ReminderCard(): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppearance();
  const { role } = useUser();
  const reminder = useReminder();
  const [lastRequest, setLastRequest] = useState({
    isEnabled: reminder.isEnabled,
    time: reminder.time,
  });

  const update = useAction(async (isEnabled: boolean, time: string) => {
    setLastRequest({ isEnabled, time });
    await reminder.update(isEnabled, time);
    if (time !== reminder.time) showToast(t('reminder.timeSaved', { time }));
  });

  return (
    <Card title={t('settings.notifications')}>
      <Row
        leading={<IconTile name="bell" />}
        title={t('reminder.title')}
        subtitle={t(`reminder.description.${role}`)}
        trailing={
          <Switch
            // The native Switch ignores `aria-label`.
            accessibilityLabel={t('reminder.title')}
            value={update.isBusy ? lastRequest.isEnabled : reminder.isEnabled}
            trackColor={{ true: colors.primary, false: colors.outline }}
            thumbColor={colors['on-header']}
            // Read only by react-native-web, whose thumb is otherwise green when on.
            {...{ activeThumbColor: colors['on-header'] }}
            onValueChange={(isEnabled) => update.run(isEnabled, reminder.time)}
          />
        }
      />
      {reminder.isEnabled && (
        <>
          <TimeField
            key={reminder.time}
            savedTime={reminder.time}
            onSave={(time) => update.run(true, time)}
          />
          <ChipGroup
            label={t('reminder.suggestedTimes')}
            options={SUGGESTED_TIMES}
            value={reminder.time}
            getLabel={String}
            onChange={(time) => update.run(true, time)}
          />
        </>
      )}
      <ActionFeedback
        status={update}
        onRetry={() => update.run(lastRequest.isEnabled, lastRequest.time)}
      />
      <BlockedReminderBanner />
      {!reminder.isSupported && <Notice tone="subtle" body={t('reminder.unsupported')} />}
    </Card>
  );
}
