import type { Stored, Summary } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTimeline } from '../../hooks/useTimeline';
import { useTranslator } from '../../hooks/useTranslator';
import { useToday } from '../../stores/device';
import { Button } from '../ui/Button';
import { LiveContent } from '../ui/LiveContent';
import { Notice } from '../ui/Notice';
import { AlertBanner } from './AlertBanner';
import type { PatientDialog } from './PatientDialogs';
import { SessionBriefCard } from './SessionBriefCard';
import { UnfinishedReviewNotice } from './UnfinishedReviewNotice';

export function PatientOverview({
  summary,
  onOpenDialog,
}: {
  summary: Stored<Summary>;
  onOpenDialog(dialog: PatientDialog): void;
}): ReactNode {
  const { t, formatDate, formatInstant } = useTranslator();
  const timeline = useTimeline(summary);
  const today = useToday();
  const date = formatDate(summary.as_of, 'full');

  return (
    <>
      {summary.status === 'archived' && (
        <Notice
          tone="subtle"
          icon="archive"
          title={t('archive.endedOn', { date })}
          body={t('archive.readOnly')}
        />
      )}
      {summary.status === 'active' && summary.as_of < today && (
        <Notice tone="subtle" icon="clock" body={t('dashboard.figuresFrom', { date })} />
      )}
      <AlertBanner summary={summary} onReview={() => onOpenDialog('review')} />
      <UnfinishedReviewNotice summary={summary} onContinue={() => onOpenDialog('review')} />
      {timeline.errorCode !== null && timeline.updatedAt !== null && (
        <Notice
          tone="watch"
          icon="clock"
          body={t('patient.cachedRecords', { time: formatInstant(timeline.updatedAt, today) })}
        />
      )}
      <LiveContent source={timeline} skeletonRowCount={2}>
        {(loaded) => <SessionBriefCard summary={summary} timeline={loaded} />}
      </LiveContent>
      <View className="-mx-3.5 -my-2 flex-row flex-wrap justify-between">
        <Button
          label={t('adherence.explain')}
          icon="percent"
          variant="ghost"
          size="small"
          onPress={() => onOpenDialog('adherence')}
        />
        <Button
          label={t('alert.history')}
          icon="flag"
          variant="ghost"
          size="small"
          onPress={() => onOpenDialog('alertHistory')}
        />
      </View>
    </>
  );
}
