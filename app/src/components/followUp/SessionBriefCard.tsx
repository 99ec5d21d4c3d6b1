import {
  BRIEF_DEFAULT_DAYS,
  BRIEF_MAXIMUM_DAYS,
  buildCheckInId,
  computeSessionBrief,
  selectAlertsSince,
  selectLatestSessionNote,
  type DatedMood,
  type LocalDate,
  type SessionBrief,
  type Stored,
  type Summary,
  type Timeline,
} from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveDocument, useLiveQuery } from '../../hooks/useLiveData';
import { useNoteScope } from '../../hooks/useNotes';
import { usePatientToday } from '../../hooks/usePatientToday';
import { useTranslator } from '../../hooks/useTranslator';
import { formatAverageMood, joinDetails } from '../../i18n/descriptions';
import { MoodFace } from '../checkins/MoodFace';
import { Badge, BadgeRow } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ExpandableText } from '../ui/ExpandableText';
import { Figure, FigureRow } from '../ui/Figure';
import { LiveContent } from '../ui/LiveContent';
import { Text } from '../ui/Text';
import { getReasonStyle } from './reasonStyles';

interface BriefProps {
  summary: Stored<Summary>;
  timeline: Timeline;
}

function MoodChange({
  brief: { averageMood, previousAverageMood },
}: {
  brief: SessionBrief;
}): ReactNode {
  const { formatDecimal } = useTranslator();
  if (averageMood === null || previousAverageMood === null) return null;
  const change = averageMood - previousAverageMood;
  if (Math.abs(change) < 0.05) return null;
  return (
    <Text
      variant="small"
      weight="bold"
      tone={change < 0 ? 'alert' : 'success'}
    >{`${change < 0 ? '▼' : '▲'} ${formatDecimal(Math.abs(change))}`}</Text>
  );
}

function LowestDay({ patientId, day }: { patientId: string; day: DatedMood }): ReactNode {
  const { t, formatDay } = useTranslator();
  const note = useLiveDocument('checkIns', buildCheckInId(patientId, day.date)).data?.note;
  return (
    <View className="flex-row items-center gap-3 rounded-control bg-background p-3">
      <MoodFace mood={day.mood} size={32} />
      <View className="flex-1">
        <Text variant="caption" tone="subtle">
          {joinDetails([
            t('brief.lowestDay'),
            formatDay(day.date, usePatientToday()),
            t(`mood.${day.mood}`),
          ])}
        </Text>
        {note ? <ExpandableText variant="small" text={`“${note}”`} lineCount={3} /> : null}
      </View>
    </View>
  );
}

function RaisedAlerts({ linkId, since }: { linkId: string; since: LocalDate }): ReactNode {
  const { t, formatDate } = useTranslator();
  const { data: alerts, errorCode } = useLiveQuery(selectAlertsSince(linkId, since));
  if (!alerts)
    return (
      <Text variant="caption" tone="subtle">
        {t(errorCode ? 'brief.alertsUnavailable' : 'common.loading')}
      </Text>
    );
  return (
    <BadgeRow>
      <Text variant="caption" tone="subtle">
        {t(alerts.length > 0 ? 'brief.alertsRaised' : 'brief.noAlerts')}
      </Text>
      {alerts.map(({ id, reason, opened_on }) => (
        <Badge
          key={id}
          tone={getReasonStyle(reason).tone}
          label={`${t(`reason.${reason}.name`)} · ${formatDate(opened_on)}`}
        />
      ))}
    </BadgeRow>
  );
}

function BriefCard({
  summary,
  timeline,
  lastSession,
}: BriefProps & { lastSession: LocalDate | null }): ReactNode {
  const translator = useTranslator();
  const { t, formatDay, formatDecimal } = translator;
  const today = usePatientToday();
  const brief = computeSessionBrief(timeline, {
    lastSession,
    linkedOn: summary.linked_on,
    today: timeline.as_of,
  });
  const { previousAverageMood, doneCount, missedCount, sessionDate } = brief;
  const title = sessionDate
    ? `${t('brief.title')} · ${formatDay(sessionDate, today)}`
    : t('brief.lastDays', { days: brief.isTruncated ? BRIEF_MAXIMUM_DAYS : BRIEF_DEFAULT_DAYS });

  return (
    <Card title={title}>
      <FigureRow>
        <Figure
          label={
            previousAverageMood === null
              ? t('brief.averageMood')
              : t('brief.moodWas', { previous: formatDecimal(previousAverageMood) })
          }
          value={formatAverageMood(brief.averageMood, translator)}
          accessory={<MoodChange brief={brief} />}
        />
        <Figure
          label={t('patientTab.checkIns')}
          value={t('common.fraction', { value: brief.checkInCount, total: brief.dayCount })}
        />
        <Figure
          label={t('brief.activitiesDone')}
          value={
            doneCount + missedCount > 0
              ? t('common.fraction', { value: doneCount, total: doneCount + missedCount })
              : null
          }
        />
      </FigureRow>
      {brief.lowestDay && <LowestDay patientId={summary.patient_id} day={brief.lowestDay} />}
      <RaisedAlerts linkId={summary.id} since={sessionDate ?? brief.period.from} />
    </Card>
  );
}

export function SessionBriefCard(props: BriefProps): ReactNode {
  const sessionNotes = useLiveQuery(selectLatestSessionNote(useNoteScope(props.summary.id)));
  return (
    <LiveContent source={sessionNotes} skeletonRowCount={2}>
      {([note]) => <BriefCard {...props} lastSession={note?.date ?? null} />}
    </LiveContent>
  );
}
