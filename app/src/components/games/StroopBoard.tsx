import {
  answerTrial,
  getCurrentTrial,
  scoreStroop,
  startStroop,
  startStroopPractice,
  STROOP_COLORS,
  type StroopColor,
} from '@entretempo/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import type { GameBoardProps } from '../../hooks/useGameClock';
import { useTimeout } from '../../hooks/useTimeout';
import { useTranslator } from '../../hooks/useTranslator';
import { playHaptic } from '../../services/device/haptics';
import { Badge } from '../ui/Badge';
import { Entrance } from '../ui/Entrance';
import { Figure, FigureRow } from '../ui/Figure';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { GameKey, GameKeypad } from './GameKeypad';

const FINISH_DELAY_MS = 400;

export function StroopBoard({
  clock,
  onFinish,
  isPractice = false,
}: GameBoardProps & { isPractice?: boolean }): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppearance();
  const [game, setGame] = useState(() =>
    isPractice ? startStroopPractice(Math.random) : startStroop(Math.random),
  );
  const trial = getCurrentTrial(game);
  const lastAnswer = game.answers.at(-1);

  useTimeout(() => onFinish(scoreStroop(game)), trial ? null : FINISH_DELAY_MS, game);
  useEffect(() => {
    if (lastAnswer?.isCorrect === false) playHaptic('miss');
  }, [lastAnswer]);

  function chooseColor(color: StroopColor): void {
    const elapsedMs = clock.getElapsedMs();
    setGame((current) => answerTrial(current, color, elapsedMs));
  }

  return (
    <>
      <FigureRow>
        <Figure
          label={t(isPractice ? 'stroop.practice' : 'stroop.words')}
          value={t('common.fraction', { value: game.answers.length, total: game.trials.length })}
        />
        {lastAnswer &&
          (lastAnswer.isCorrect ? (
            <Badge tone="success" icon="check" label={t('game.correct')} />
          ) : (
            <Badge tone="watch" icon="eye" label={t('stroop.missed')} />
          ))}
      </FigureRow>
      <ProgressBar fraction={game.answers.length / game.trials.length} />
      {/* The stage is dark in both themes, so the four inks keep their contrast. */}
      <View className="h-48 items-center justify-center rounded-card bg-stage">
        {trial && (
          <Entrance key={game.answers.length}>
            <Text
              testID="stroop-word"
              variant="display"
              maxFontSizeMultiplier={1.1}
              className="uppercase"
              style={{ color: colors[`ink-${trial.ink}`] }}
            >
              {t(`color.${trial.word}`)}
            </Text>
          </Entrance>
        )}
      </View>
      <Text variant="small" tone="subtle" className="text-center">
        {t('stroop.prompt')}
      </Text>
      <GameKeypad>
        {STROOP_COLORS.map((color) => (
          <GameKey
            key={color}
            label={t(`color.${color}`)}
            width="50%"
            onPress={() => chooseColor(color)}
          />
        ))}
      </GameKeypad>
    </>
  );
}

export function StroopPracticeBoard(props: GameBoardProps): ReactNode {
  return <StroopBoard {...props} isPractice />;
}
