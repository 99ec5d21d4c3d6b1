import {
  getAssignmentOutcome,
  selectLinkAssignments,
  toAssignmentFacts,
  type Assignment,
  type AssignmentStatus,
  type Stored,
} from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { usePatientToday } from '../../hooks/usePatientToday';
import { useTranslator } from '../../hooks/useTranslator';
import { describeDueDate } from '../../i18n/descriptions';
import { usePsychologistNavigation } from '../../navigation/routes';
import { callFunction } from '../../services/backend/callFunction';
import type { Tone } from '../../theme/tokens';
import { Badge, BadgeRow } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { LiveContent, LoadMore } from '../ui/LiveContent';
import { Text } from '../ui/Text';
import { AnswerList } from './AnswerList';

const PAGE_SIZE = 15;
const STATUS_TONES: Record<AssignmentStatus, Tone> = {
  pending: 'primary',
  draft: 'info',
  done: 'success',
  overdue: 'watch',
  cancelled: 'subtle',
};

function SentAssignmentCard({
  assignment,
  isActive,
}: {
  assignment: Stored<Assignment>;
  isActive: boolean;
}): ReactNode {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const today = usePatientToday();
  const [showsAnswers, setShowsAnswers] = useState(false);
  const {
    id,
    status,
    answers,
    submitted_on,
    template_snapshot: { title, items },
  } = assignment;
  const canCancel = isActive && status !== 'cancelled' && (status !== 'done' || showsAnswers);

  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="subtle">
          {describeDueDate(assignment, today, translator)}
        </Text>
      </View>
      <BadgeRow>
        {assignment.missed_before_archive ? (
          <Badge tone="watch" label={t('outcome.missed')} />
        ) : (
          <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
        )}
        {getAssignmentOutcome(toAssignmentFacts(assignment), today) === 'late' && (
          <Badge tone="watch" icon="clock" label={t('outcome.late')} />
        )}
        {submitted_on !== null && (
          <Badge
            tone="subtle"
            label={t('activity.submittedOn', { date: formatDate(submitted_on) })}
          />
        )}
        {assignment.is_series_head && (
          <Badge tone="subtle" icon="repeat" label={t('sent.seriesActive')} />
        )}
      </BadgeRow>
      {showsAnswers && answers && <AnswerList items={items} answers={answers} />}
      {(answers !== null || canCancel || assignment.is_series_head) && (
        <View className="-mx-3.5 -my-2 flex-row flex-wrap">
          {answers && (
            <Button
              label={t(showsAnswers ? 'sent.hideAnswers' : 'sent.showAnswers')}
              aria-expanded={showsAnswers}
              variant="ghost"
              size="small"
              onPress={() => setShowsAnswers(!showsAnswers)}
            />
          )}
          {canCancel && (
            <ConfirmButton
              label={t('sent.cancel')}
              title={t('sent.cancelTitle')}
              body={t('sent.cancelBody')}
              onConfirm={() => callFunction('cancelAssignment', { assignmentId: id })}
            />
          )}
          {assignment.is_series_head && (
            <ConfirmButton
              label={t('sent.stop')}
              title={t('sent.stopTitle')}
              body={t('sent.stopBody')}
              onConfirm={() => callFunction('stopSeries', { seriesId: assignment.series_id })}
            />
          )}
        </View>
      )}
    </Card>
  );
}

export function SentActivitiesTab({
  linkId,
  isActive,
}: {
  linkId: string;
  isActive: boolean;
}): ReactNode {
  const { t } = useTranslator();
  const navigation = usePsychologistNavigation();
  const pages = usePagedQuery(selectLinkAssignments(linkId), PAGE_SIZE);
  return (
    <>
      {isActive && (
        <Button
          label={t('assign.title')}
          icon="send"
          variant="secondary"
          onPress={() => navigation.navigate('Assign', { linkId })}
        />
      )}
      <LiveContent source={pages}>
        {(assignments) =>
          assignments.length === 0 ? (
            <EmptyState icon="clipboard" title={t('sent.emptyTitle')} body={t('sent.emptyBody')} />
          ) : (
            assignments.map((assignment) => (
              <SentAssignmentCard key={assignment.id} assignment={assignment} isActive={isActive} />
            ))
          )
        }
      </LiveContent>
      <LoadMore pages={pages} />
    </>
  );
}
