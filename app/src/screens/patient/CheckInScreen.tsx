import { countCharacters, LIMITS } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { CheckInDetails } from '../../components/checkins/CheckInDetails';
import { CrisisNotice } from '../../components/checkins/CrisisNotice';
import { EmotionPicker } from '../../components/checkins/EmotionPicker';
import { MoodPicker } from '../../components/checkins/MoodPicker';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { Card } from '../../components/ui/Card';
import { DiscardButton } from '../../components/ui/DiscardButton';
import { Notice } from '../../components/ui/Notice';
import { ScaleSlider } from '../../components/ui/ScaleSlider';
import { Screen } from '../../components/ui/Screen';
import { FieldError, TextField } from '../../components/ui/TextField';
import { useAction } from '../../hooks/useAction';
import { useCheckInEditor } from '../../hooks/useCheckInEditor';
import { useTranslator } from '../../hooks/useTranslator';
import { useActiveLink } from '../../hooks/useUser';
import type { PatientScreenProps } from '../../navigation/routes';
import { useToday } from '../../stores/device';

export function CheckInScreen({ navigation }: PatientScreenProps<'CheckIn'>): ReactNode {
  const { t, formatDate } = useTranslator();
  const today = useToday();
  const link = useActiveLink().data;
  const {
    savedEntry,
    isLocked,
    isPrivate,
    values,
    hasUnsavedChanges,
    change,
    changeNote,
    discard,
    save,
  } = useCheckInEditor();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isNoteTooLong = countCharacters(values.note) > LIMITS.checkInNote;

  const submission = useAction(async () => {
    if (values.mood === null || isNoteTooLong) return setHasSubmitted(true);
    await save(values.mood);
    navigation.popTo('Tabs', { screen: 'Home' });
  });

  if (savedEntry && isLocked) {
    return (
      <Screen title={t('checkIn.title')} hasBackButton>
        <Notice
          icon="lock"
          title={t('error.check_in_locked')}
          body={t('errorHint.check_in_locked')}
        />
        <Card>
          <CheckInDetails entry={savedEntry} />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      title={t(savedEntry ? 'checkIn.edit' : 'checkIn.title')}
      subtitle={
        isPrivate
          ? t('checkIn.private')
          : t('checkIn.sharedWith', { name: link?.psychologist_name ?? t('care.title') })
      }
      hasBackButton
      footer={
        <>
          {hasSubmitted && values.mood === null && (
            <FieldError message={t('checkIn.moodRequired')} />
          )}
          {hasSubmitted && isNoteTooLong && (
            <FieldError message={t('checkIn.noteTooLong', { limit: LIMITS.checkInNote })} />
          )}
          <SubmitButton label={t('checkIn.save')} status={submission} onPress={submission.run} />
        </>
      }
    >
      {values.startedOn < today && (
        <Notice
          icon="moon"
          body={t('checkIn.carriedOver', { date: formatDate(values.startedOn) })}
        />
      )}
      <Card title={t('checkIn.question')}>
        <MoodPicker value={values.mood} onChange={(mood) => change({ mood })} />
      </Card>
      {values.mood === 1 && <CrisisNotice />}
      <EmotionPicker value={values.emotions} onChange={(emotions) => change({ emotions })} />
      <Card title={t('checkIn.intensityOptional')}>
        <ScaleSlider
          label={t('checkIn.intensity')}
          value={values.intensity}
          onChange={(intensity) => change({ intensity })}
        />
      </Card>
      <Card title={t('checkIn.noteOptional')}>
        <TextField
          label={t('checkIn.note')}
          hidesLabel
          placeholder={t('checkIn.notePlaceholder')}
          hint={t('help.notMonitored')}
          lines={[3, 12]}
          characterLimit={LIMITS.checkInNote}
          value={values.note}
          onChangeText={changeNote}
        />
      </Card>
      {hasUnsavedChanges && <DiscardButton onDiscard={discard} />}
    </Screen>
  );
}
