import { GAMES, getDeviceDate, selectLinkGameSessions, type Game } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { usePatientToday } from '../../hooks/usePatientToday';
import { useTranslator } from '../../hooks/useTranslator';
import { TrendLine } from '../charts/TrendLine';
import { Card } from '../ui/Card';
import { LiveContent, LoadMore } from '../ui/LiveContent';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const PAGE_SIZE = 8;

function GameHistoryCard({ linkId, game }: { linkId: string; game: Game }): ReactNode {
  const { t, formatDay, formatDuration } = useTranslator();
  const today = usePatientToday();
  const pages = usePagedQuery(selectLinkGameSessions(linkId, game), PAGE_SIZE);
  const scores = (pages.data ?? []).map((session) => session.score).reverse();

  return (
    <Card
      title={t(`game.${game}.title`)}
      accessory={scores.length > 1 && <TrendLine values={scores} />}
    >
      <LiveContent source={pages} skeletonRowCount={1}>
        {(sessions) =>
          sessions.length === 0 ? (
            <Text variant="small" tone="subtle">
              {t('game.notPlayed')}
            </Text>
          ) : (
            sessions.map(({ id, played_at, utc_offset_minutes, duration_ms, score }) => (
              <View key={id} className="flex-row gap-3">
                <Text variant="small" className="flex-1">
                  {formatDay(
                    getDeviceDate({ instant: played_at, utcOffsetMinutes: utc_offset_minutes }),
                    today,
                  )}
                </Text>
                <Text variant="small" tone="subtle">
                  {formatDuration(duration_ms)}
                </Text>
                <Text variant="small" weight="bold" className="flex-1 text-right">
                  {t('game.points', { count: score })}
                </Text>
              </View>
            ))
          )
        }
      </LiveContent>
      <LoadMore pages={pages} />
    </Card>
  );
}

export function GameResultsTab({ linkId }: { linkId: string }): ReactNode {
  const { t } = useTranslator();
  return (
    <>
      <Notice body={t('game.notATest')} />
      {GAMES.map((game) => (
        <GameHistoryCard key={game} linkId={linkId} game={game} />
      ))}
    </>
  );
}
