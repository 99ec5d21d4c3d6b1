import {
  computeCompletionRate,
  filterByRange,
  GAMES,
  getRangeEndingOn,
  type Progress,
} from '@entretempo/domain';
import type { ReactNode } from 'react';
import { MoodChart } from '../../components/charts/MoodChart';
import { AchievementGrid } from '../../components/progress/AchievementGrid';
import { MoodCalendar } from '../../components/progress/MoodCalendar';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Figure, FigureRow } from '../../components/ui/Figure';
import { LiveContent } from '../../components/ui/LiveContent';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { RECENT_CHECK_IN_DAYS, useRecentCheckIns } from '../../hooks/useCheckIns';
import { useBestScores, useProgress } from '../../hooks/useProgress';
import { useTranslator } from '../../hooks/useTranslator';
import { formatPercentage } from '../../i18n/descriptions';
import { usePatientNavigation } from '../../navigation/routes';
import { useToday } from '../../stores/device';

function MoodCard(): ReactNode {
  const { t } = useTranslator();
  const navigation = usePatientNavigation();
  const range = getRangeEndingOn(useToday(), RECENT_CHECK_IN_DAYS);
  const { server, entries } = useRecentCheckIns();

  return (
    <Card title={t('progress.mood', { days: RECENT_CHECK_IN_DAYS })}>
      <LiveContent source={server} skeletonRowCount={2}>
        {() =>
          filterByRange(entries, range).length > 0 ? (
            <MoodChart checkIns={entries} range={range} />
          ) : (
            <EmptyState
              icon="activity"
              title={t('progress.noCheckInsTitle')}
              body={t('progress.noCheckInsBody')}
            >
              <Button
                label={t('progress.checkInNow')}
                size="small"
                onPress={() => navigation.navigate('CheckIn')}
              />
            </EmptyState>
          )
        }
      </LiveContent>
    </Card>
  );
}

function CompletionCard({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslator();
  const rate = computeCompletionRate(progress);
  const { done_activity_count: done, overdue_activity_count: overdue } = progress;
  return (
    <Card title={t('progress.completion')}>
      {rate === null ? (
        <Text variant="small" tone="subtle">
          {t('progress.noActivities')}
        </Text>
      ) : (
        <Figure
          value={formatPercentage(rate)}
          label={t('progress.completionDetail', { done, total: done + overdue })}
        />
      )}
      <ProgressBar fraction={(rate ?? 0) / 100} />
    </Card>
  );
}

function BestScoresCard(): ReactNode {
  const { t } = useTranslator();
  const navigation = usePatientNavigation();
  const bestScores = useBestScores();
  return (
    <Card title={t('progress.bestScores')}>
      <FigureRow>
        {GAMES.map((game) => (
          <Figure
            key={game}
            label={t(`game.${game}.shortTitle`)}
            value={bestScores[game]?.toString() ?? null}
          />
        ))}
      </FigureRow>
      {Object.keys(bestScores).length === 0 && (
        <Button
          label={t('progress.tryGame')}
          variant="soft"
          size="small"
          onPress={() => navigation.navigate('Tabs', { screen: 'Games' })}
        />
      )}
    </Card>
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslator();
  return (
    <Screen title={t('tab.Progress')} subtitle={t('progress.subtitle')}>
      <SyncNotices />
      <MoodCard />
      <MoodCalendar />
      <LiveContent source={useProgress()}>
        {(progress) => (
          <>
            <CompletionCard progress={progress} />
            <BestScoresCard />
            <AchievementGrid progress={progress} />
          </>
        )}
      </LiveContent>
    </Screen>
  );
}
