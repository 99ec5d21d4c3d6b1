import { LIMITS, RECURRENCES, shiftDate, type Recurrence } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { PatientPicker } from '../../components/activities/PatientPicker';
import { DatePicker } from '../../components/calendar/DatePicker';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { LiveContent } from '../../components/ui/LiveContent';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { FieldError } from '../../components/ui/TextField';
import { useAction } from '../../hooks/useAction';
import { useRequestId } from '../../hooks/useRequestId';
import { useActiveSummaries } from '../../hooks/useSummaries';
import { useTemplates } from '../../hooks/useTemplates';
import { useTranslator } from '../../hooks/useTranslator';
import { describeDueDate } from '../../i18n/descriptions';
import type { PsychologistScreenProps } from '../../navigation/routes';
import { callFunction } from '../../services/backend/callFunction';
import { useToday } from '../../stores/device';
import { showToast } from '../../stores/toast';

export function AssignScreen({
  route: { params },
  navigation,
}: PsychologistScreenProps<'Assign'>): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const summaries = useActiveSummaries();
  const [requestId] = useRequestId();
  const [templateId, setTemplateId] = useState(params?.templateId ?? null);
  const [chosenLinkIds, setChosenLinkIds] = useState(params?.linkId ? [params.linkId] : []);
  const [dueDate, setDueDate] = useState(shiftDate(today, 1));
  const [recurrence, setRecurrence] = useState<Recurrence>('none');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  // A patient archived while this screen is open drops out of the selection.
  const linkIds = chosenLinkIds.filter((id) =>
    summaries.data?.some((summary) => summary.id === id),
  );
  const hasValidPatients = linkIds.length > 0 && linkIds.length <= LIMITS.assigneeCount;

  const submission = useAction(async () => {
    if (templateId === null || !hasValidPatients) return setHasSubmitted(true);
    await callFunction('assignActivity', { requestId, templateId, linkIds, dueDate, recurrence });
    showToast(t('assign.sent', { count: linkIds.length }));
    navigation.goBack();
  });

  return (
    <Screen
      title={t('assign.title')}
      hasBackButton
      footer={
        <>
          {hasSubmitted && templateId === null && (
            <FieldError message={t('assign.templateRequired')} />
          )}
          {hasSubmitted && !hasValidPatients && (
            <FieldError message={t('assign.patientsRequired', { limit: LIMITS.assigneeCount })} />
          )}
          <Text variant="small" tone="subtle" className="text-center">
            {describeDueDate(
              { due_date: dueDate, recurrence, status: 'pending' },
              today,
              translator,
            )}
          </Text>
          <SubmitButton
            label={
              linkIds.length > 0 ? t('assign.submit', { count: linkIds.length }) : t('assign.open')
            }
            icon="send"
            status={submission}
            onPress={submission.run}
          />
        </>
      }
    >
      <Card title={t('assign.activity')}>
        <LiveContent source={useTemplates()} skeletonRowCount={1}>
          {(templates) =>
            templates.length === 0 ? (
              <EmptyState
                icon="book-open"
                title={t('library.emptyTitle')}
                body={t('library.emptyBody')}
              >
                <Button
                  label={t('assign.openLibrary')}
                  size="small"
                  onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
                />
              </EmptyState>
            ) : (
              <ChipGroup
                label={t('assign.activity')}
                options={templates.map(({ id }) => id)}
                value={templateId}
                getLabel={(id) => templates.find((template) => template.id === id)?.title ?? ''}
                onChange={setTemplateId}
              />
            )
          }
        </LiveContent>
      </Card>
      <Card
        title={t('tab.Patients')}
        accessory={<Badge label={t('assign.selectedCount', { count: linkIds.length })} />}
      >
        <LiveContent source={summaries} skeletonRowCount={1}>
          {(patients) => (
            <PatientPicker summaries={patients} linkIds={linkIds} onChange={setChosenLinkIds} />
          )}
        </LiveContent>
      </Card>
      <Card title={t('assign.dueDate')}>
        <DatePicker value={dueDate} bounds={{ from: today }} onChange={setDueDate} />
      </Card>
      <Card title={t('assign.recurrence')}>
        <ChipGroup
          label={t('assign.recurrence')}
          options={RECURRENCES}
          value={recurrence}
          getLabel={(option) => t(`recurrence.${option}`)}
          onChange={setRecurrence}
        />
        {recurrence !== 'none' && (
          <Text variant="small" tone="subtle">
            {t('assign.recurrenceHint')}
          </Text>
        )}
      </Card>
    </Screen>
  );
}
