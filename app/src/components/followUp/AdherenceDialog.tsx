import {
  getAssignmentOutcome,
  isInRange,
  listDailyMoods,
  listDates,
  type AssignmentOutcome,
  type Stored,
  type Summary,
  type Timeline,
} from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isBehindSummary, useTimeline } from '../../hooks/useTimeline';
import { useTranslator } from '../../hooks/useTranslator';
import { describeAdherenceSum } from '../../i18n/descriptions';
import type { Tone } from '../../theme/tokens';
import { MoodFace } from '../checkins/MoodFace';
import { Badge } from '../ui/Badge';
import { Section } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { LiveContent } from '../ui/LiveContent';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const OUTCOME_TONES: Record<AssignmentOutcome, Tone> = {
  on_time: 'success',
  late: 'watch',
  missed: 'watch',
  open: 'subtle',
  cancelled: 'subtle',
};

function AdherenceEvidence({
  summary,
  timeline,
}: {
  summary: Summary;
  timeline: Timeline;
}): ReactNode {
  const { t, formatDate } = useTranslator();
  const terms = summary.indicators.adherenceTerms;
  const moods = listDailyMoods(timeline.check_ins, terms.window);
  const assignments = timeline.assignments
    .filter(({ dueDate }) => isInRange(dueDate, terms.window))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));

  return (
    <>
      <Section
        title={`${t('adherence.days', { value: terms.checkInCount, count: terms.dayCount })} · ${formatDate(terms.window.from)} – ${formatDate(terms.window.to)}`}
      >
        <View className="flex-row flex-wrap gap-y-2">
          {listDates(terms.window).map((date, index) => {
            const mood = moods[index];
            return (
              <View
                key={date}
                accessible
                role="img"
                aria-label={`${formatDate(date)}: ${t(mood ? `mood.${mood}` : 'chart.missedDay')}`}
                className="w-[14.28%] items-center gap-0.5"
              >
                {mood ? (
                  <MoodFace mood={mood} size={28} isFilled />
                ) : (
                  <View className="h-7 w-7 rounded-full border border-dashed border-outline" />
                )}
                <Text variant="caption" tone="subtle">
                  {Number(date.slice(8))}
                </Text>
              </View>
            );
          })}
        </View>
      </Section>
      <Section
        title={t('adherence.activities', { value: terms.onTimeCount, count: terms.dueCount })}
      >
        {assignments.map((assignment) => {
          const outcome = getAssignmentOutcome(assignment, summary.as_of);
          return (
            <View key={assignment.id} className="flex-row items-center gap-2">
              <Text
                variant="small"
                className="flex-1"
              >{`${formatDate(assignment.dueDate)} · ${assignment.title}`}</Text>
              <Badge tone={OUTCOME_TONES[outcome]} label={t(`outcome.${outcome}`)} />
            </View>
          );
        })}
        <Text variant="caption" tone="subtle">
          {t('adherence.rules')}
        </Text>
      </Section>
    </>
  );
}

export function AdherenceDialog({
  summary,
  onClose,
}: {
  summary: Stored<Summary>;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslator();
  const { data, errorCode } = useTimeline(summary);
  // An older timeline would draw the days that it lacks as missed.
  const timeline = { data: isBehindSummary(data, summary) ? undefined : data, errorCode };
  const { adherence, adherenceTerms } = summary.indicators;
  return (
    <Dialog title={t('adherence.explain')} onClose={onClose}>
      <Notice
        icon="percent"
        title={
          adherence === null
            ? t('adherence.noneYet')
            : describeAdherenceSum(adherenceTerms, adherence)
        }
        body={t('adherence.formula')}
      />
      {adherence !== null && (
        <LiveContent source={timeline}>
          {(loaded) => <AdherenceEvidence summary={summary} timeline={loaded} />}
        </LiveContent>
      )}
    </Dialog>
  );
}
