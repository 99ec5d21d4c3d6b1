import type { Game, GameResult } from '@entretempo/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { FactList } from '../../components/account/FactList';
import { GameArt } from '../../components/games/GameArt';
import { GameRound } from '../../components/games/GameRound';
import { MemoryBoard } from '../../components/games/MemoryBoard';
import { SequenceBoard } from '../../components/games/SequenceBoard';
import { StroopBoard, StroopPracticeBoard } from '../../components/games/StroopBoard';
import { AchievementArt } from '../../components/progress/AchievementArt';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { ActionFeedback } from '../../components/ui/ActionFeedback';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Entrance } from '../../components/ui/Entrance';
import { Figure, FigureRow } from '../../components/ui/Figure';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import type { GameBoardProps } from '../../hooks/useGameClock';
import { useBestScores } from '../../hooks/useProgress';
import { useTranslator } from '../../hooks/useTranslator';
import { useRecordAuthor } from '../../hooks/useUser';
import type { PatientScreenProps } from '../../navigation/routes';
import { getDeviceTime } from '../../services/device/locale';
import type { OutboxEntry } from '../../services/sync/outboxRecord';
import { saveEntry } from '../../stores/outbox';

const BOARDS: Record<Game, ComponentType<GameBoardProps>> = {
  memory: MemoryBoard,
  stroop: StroopBoard,
  sequence: SequenceBoard,
};

interface FinishedRound {
  entry: OutboxEntry<'gameSession'>;
  previousBest: number | undefined;
}

function ResultCard({ entry: { id, payload }, previousBest }: FinishedRound): ReactNode {
  const { t, formatDuration } = useTranslator();
  const isNewBest = previousBest !== undefined && payload.score > previousBest;
  return (
    <Entrance>
      <Card title={t('game.result')} accessory={<SyncBadge kind="gameSession" id={id} />}>
        <View className="items-center gap-1 pb-2">
          {isNewBest && <AchievementArt code="game_best" isEarned />}
          <Text variant="heading" className="text-center">
            {t(isNewBest ? 'game.newBest' : 'game.finished')}
          </Text>
          <Text variant="display" tone="primary">
            {payload.score}
          </Text>
          <Text variant="caption" tone="subtle">
            {t('game.score')}
          </Text>
        </View>
        <FigureRow>
          <Figure label={t('game.time')} value={formatDuration(payload.duration_ms)} />
          <Figure
            label={t('game.best')}
            value={String(Math.max(payload.score, previousBest ?? 0))}
          />
        </FigureRow>
      </Card>
    </Entrance>
  );
}

export function GameScreen({
  route: {
    params: { game },
  },
}: PatientScreenProps<'Game'>): ReactNode {
  const { t } = useTranslator();
  const author = useRecordAuthor();
  const bestScore = useBestScores()[game];
  const [isPlaying, setIsPlaying] = useState(false);
  const [needsPractice, setNeedsPractice] = useState(game === 'stroop');
  const [finishedRound, setFinishedRound] = useState<FinishedRound>();
  const saving = useAction(saveEntry);
  const title = t(`game.${game}.title`);

  function finishRound(result: GameResult): void {
    setIsPlaying(false);
    if (needsPractice) return setNeedsPractice(false);

    const time = getDeviceTime();
    const payload = {
      ...result,
      game,
      patient_id: author.patientId,
      link_id: author.linkId,
      played_at: time.instant,
      utc_offset_minutes: time.utcOffsetMinutes,
    };
    const entry = { kind: 'gameSession', id: randomUUID(), payload } as const;
    setFinishedRound({ entry, previousBest: bestScore });
    void saving.run(entry);
  }

  if (isPlaying)
    return (
      <GameRound
        title={title}
        board={needsPractice ? StroopPracticeBoard : BOARDS[game]}
        onFinish={finishRound}
      />
    );

  const firstStartLabel = t(needsPractice ? 'stroop.startPractice' : 'game.start');
  return (
    <Screen
      title={title}
      hasBackButton
      footer={
        <Button
          label={finishedRound ? t('game.playAgain') : firstStartLabel}
          icon="play"
          onPress={() => setIsPlaying(true)}
        />
      }
    >
      <GameArt game={game} />
      {game === 'stroop' && !needsPractice && !finishedRound && (
        <Notice tone="success" icon="check" body={t('stroop.practiceDone')} />
      )}
      {finishedRound && <ResultCard {...finishedRound} />}
      {finishedRound && (
        <ActionFeedback status={saving} onRetry={() => saving.run(finishedRound.entry)} />
      )}
      <Card title={t('game.howTo')}>
        <FactList
          facts={[
            ['play-circle', `game.${game}.howTo`],
            ['award', `game.${game}.scoring`],
            ['info', 'game.notATest'],
          ]}
        />
      </Card>
    </Screen>
  );
}
