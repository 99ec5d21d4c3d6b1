import {
  countBlankAnswers,
  hasOverlongAnswer,
  type Assignment,
  type Stored,
} from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityForm } from '../../components/activities/ActivityForm';
import { AnswerList } from '../../components/activities/AnswerList';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { ActionFeedback } from '../../components/ui/ActionFeedback';
import { Badge, BadgeRow } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Skeleton } from '../../components/ui/Skeleton';
import { LiveScreen } from '../../components/ui/LiveScreen';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { FieldError } from '../../components/ui/TextField';
import { useAction } from '../../hooks/useAction';
import { useAssignment } from '../../hooks/useAssignments';
import { useResponseEditor, type ResponseEditor } from '../../hooks/useResponseEditor';
import { useTimeout } from '../../hooks/useTimeout';
import { useTranslator } from '../../hooks/useTranslator';
import { describeDueDate } from '../../i18n/descriptions';
import { usePatientNavigation, type PatientScreenProps } from '../../navigation/routes';
import { useToday } from '../../stores/device';
import { showToast } from '../../stores/toast';

const AUTOSAVE_DELAY_MS = 2000;

function AnswerFooter({
  assignment,
  editor,
}: {
  assignment: Assignment;
  editor: ResponseEditor;
}): ReactNode {
  const { t } = useTranslator();
  const navigation = usePatientNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isTooLong = hasOverlongAnswer(editor.answers);
  const blankCount = countBlankAnswers(assignment.template_snapshot.items, editor.answers);

  async function submitAnswers(): Promise<void> {
    await editor.save('submitted');
    showToast(t('activity.submitted'));
    navigation.goBack();
  }
  const needsConfirmation = editor.hasUnreachableDraft || blankCount > 0;
  const confirmation = editor.hasUnreachableDraft
    ? { title: t('activity.unreachableDraftTitle'), body: t('activity.unreachableDraftBody') }
    : { title: t('activity.blankTitle', { count: blankCount }), body: t('activity.blankBody') };
  const submission = useAction(() => (needsConfirmation ? setIsConfirming(true) : submitAnswers()));
  const draftSave = useAction(async (isAutomatic?: boolean) => {
    await editor.save('draft');
    if (!isAutomatic) showToast(t('draft.saved'));
  });

  // Each keystroke is already on the device; this hands the draft to the outbox.
  const needsAutosave = editor.hasUnqueuedChanges && !submission.isBusy && !isConfirming;
  useTimeout(
    () => draftSave.run(true),
    needsAutosave ? AUTOSAVE_DELAY_MS : null,
    JSON.stringify(editor.answers),
  );

  const latestAction = submission.errorCode || submission.isBusy ? submission : draftSave;
  return (
    <>
      {isTooLong && <FieldError message={t('activity.answerTooLong')} />}
      <ActionFeedback status={latestAction} onRetry={latestAction.run} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('activity.saveDraft')}
          variant="secondary"
          disabled={isTooLong}
          layoutStyle={{ flexGrow: 1 }}
          onPress={draftSave.run}
        />
        <Button
          label={t('activity.submit')}
          disabled={isTooLong}
          isBusy={submission.isBusy}
          layoutStyle={{ flexGrow: 2 }}
          onPress={submission.run}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          label={t('activity.submitAnyway')}
          {...confirmation}
          variant="primary"
          onConfirm={submitAnswers}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function ActivityDetail({ assignment }: { assignment: Stored<Assignment> }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const editor = useResponseEditor(assignment);
  const content = assignment.template_snapshot;
  const isCancelled = assignment.status === 'cancelled';
  const isOpen =
    !isCancelled && assignment.status !== 'done' && (editor.state ?? 'draft') === 'draft';
  const isEditable = isOpen && !editor.isLoading;
  const syncBadge = <SyncBadge kind="response" id={assignment.id} />;

  return (
    <Screen
      title={content.title}
      subtitle={describeDueDate(assignment, today, translator)}
      hasBackButton
      footer={isEditable && <AnswerFooter assignment={assignment} editor={editor} />}
    >
      {isCancelled && (
        <Notice
          tone="watch"
          title={t('error.assignment_cancelled')}
          body={t(
            assignment.answers
              ? 'activity.cancelledAfterSubmission'
              : 'errorHint.assignment_cancelled',
          )}
        />
      )}
      {editor.isLoading && <Skeleton />}
      {isEditable && (
        <>
          <BadgeRow>
            <Badge
              icon="lock"
              label={t(editor.isDraftSaved ? 'draft.saved' : 'activity.privateDraft')}
            />
            {syncBadge}
          </BadgeRow>
          {editor.hasUnreachableDraft && (
            <Notice
              tone="watch"
              icon="cloud-off"
              title={t('activity.unreachableDraftTitle')}
              body={t('activity.unreachableDraftBody')}
            />
          )}
          {assignment.due_date < today && (
            <Notice tone="watch" icon="clock" body={t('activities.overdueHint')} />
          )}
          <ActivityForm content={content} answers={editor.answers} onAnswer={editor.setAnswer} />
          <Notice icon="lock" body={t('activity.privateUntilSubmitted')} />
        </>
      )}
      {!isOpen && (
        <Card title={t('activity.yourAnswers')} accessory={syncBadge}>
          <AnswerList items={content.items} answers={assignment.answers ?? editor.answers} />
        </Card>
      )}
    </Screen>
  );
}

export function ActivityScreen({ route }: PatientScreenProps<'Activity'>): ReactNode {
  const { t } = useTranslator();
  return (
    <LiveScreen title={t('tab.Activities')} source={useAssignment(route.params.assignmentId)}>
      {(assignment) => <ActivityDetail key={assignment.id} assignment={assignment} />}
    </LiveScreen>
  );
}
