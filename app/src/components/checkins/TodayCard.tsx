import { buildCheckInId, type Mood } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { useCheckInEditor } from '../../hooks/useCheckInEditor';
import { useTranslator } from '../../hooks/useTranslator';
import { usePatientNavigation } from '../../navigation/routes';
import { SyncBadge } from '../sync/SyncBadge';
import { Badge, BadgeRow } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CheckInDetails } from './CheckInDetails';
import { MoodPicker } from './MoodPicker';

export function TodayCard(): ReactNode {
  const { t } = useTranslator();
  const navigation = usePatientNavigation();
  const { savedEntry, isLoading, values, hasUnsavedChanges, change } = useCheckInEditor();
  const openEditor = (): void => navigation.navigate('CheckIn');

  function startWithMood(mood: Mood): void {
    // The mood is passed in the draft, because route parameters appear in the URL.
    change({ mood });
    openEditor();
  }

  const continueButton = (
    <Button
      label={t('checkIn.continueDraft')}
      icon="edit-3"
      variant="soft"
      size="small"
      onPress={openEditor}
    />
  );

  if (!savedEntry) {
    return (
      <Card
        title={t('checkIn.title')}
        accessory={
          <Badge
            tone={isLoading ? 'subtle' : 'watch'}
            label={t(isLoading ? 'common.loading' : 'checkIn.pending')}
          />
        }
      >
        <Text variant="heading" className="-mt-2">
          {t('checkIn.question')}
        </Text>
        <MoodPicker value={values.mood} onChange={startWithMood} />
        {hasUnsavedChanges && continueButton}
      </Card>
    );
  }

  return (
    <Card
      title={t('checkIn.title')}
      accessory={
        <BadgeRow>
          <SyncBadge kind="checkIn" id={buildCheckInId(savedEntry.patient_id, savedEntry.date)} />
          <Badge tone="success" icon="check" label={t('checkIn.done')} />
        </BadgeRow>
      }
    >
      <CheckInDetails entry={savedEntry} />
      {hasUnsavedChanges ? (
        continueButton
      ) : (
        <Button
          label={t('checkIn.edit')}
          icon="edit-3"
          variant="soft"
          size="small"
          onPress={openEditor}
        />
      )}
    </Card>
  );
}
