import type { GameResult } from '@entretempo/domain';
import { clsx } from 'clsx';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { useGameClock, type GameBoardProps } from '../../hooks/useGameClock';
import { useTranslator } from '../../hooks/useTranslator';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface GameRoundProps {
  title: string;
  board: ComponentType<GameBoardProps>;
  onFinish(result: GameResult): void;
}

/** Runs a board against the clock, and hides it while paused. */
export function GameRound({ title, board: Board, onFinish }: GameRoundProps): ReactNode {
  const { t } = useTranslator();
  const clock = useGameClock();
  return (
    <Screen
      title={title}
      hasBackButton
      isCondensed
      actions={
        <Button
          label={t('game.pause')}
          icon="pause"
          size="icon"
          variant="header"
          disabled={clock.isPaused}
          onPress={() => clock.setIsPaused(true)}
        />
      }
    >
      {clock.isPaused && (
        <EmptyState icon="pause" title={t('game.pausedTitle')} body={t('game.pausedBody')}>
          <Button label={t('game.resume')} icon="play" onPress={() => clock.setIsPaused(false)} />
        </EmptyState>
      )}
      <View className={clsx('w-full max-w-[440px] gap-3 self-center', clock.isPaused && 'hidden')}>
        <Board
          clock={clock}
          onFinish={(score) => onFinish({ score, duration_ms: clock.getElapsedMs() })}
        />
      </View>
    </Screen>
  );
}
