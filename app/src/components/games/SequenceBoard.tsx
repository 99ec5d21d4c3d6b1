import {
  advanceSequence,
  enterDigit,
  eraseDigit,
  SEQUENCE_MISS_LIMIT,
  startSequence,
  type SequenceState,
} from '@entretempo/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { GameBoardProps } from '../../hooks/useGameClock';
import { useTimeout } from '../../hooks/useTimeout';
import { useTranslator } from '../../hooks/useTranslator';
import { playHaptic } from '../../services/device/haptics';
import { Entrance } from '../ui/Entrance';
import { Figure, FigureRow } from '../ui/Figure';
import { Text } from '../ui/Text';
import { GameKey, GameKeypad } from './GameKeypad';

const KEYPAD_DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 0];
const PHASE_DURATIONS_MS: Record<SequenceState['phase'], number | null> = {
  showing: 1000,
  answering: null,
  correct: 900,
  missed: 1800,
  finished: 0,
};

export function SequenceBoard({ clock, onFinish }: GameBoardProps): ReactNode {
  const { t } = useTranslator();
  const [game, setGame] = useState(() => startSequence(Math.random));
  const { phase, digits, shownIndex, enteredDigits } = game;
  const shownDigit = phase === 'showing' ? digits[shownIndex] : undefined;
  const isKeypadDisabled = phase !== 'answering';

  useTimeout(
    () =>
      phase === 'finished' ? onFinish(game.score) : setGame(advanceSequence(game, Math.random)),
    clock.isPaused ? null : PHASE_DURATIONS_MS[phase],
    game,
  );
  useEffect(() => {
    if (phase === 'correct' || phase === 'missed')
      playHaptic(phase === 'correct' ? 'success' : 'miss');
  }, [phase]);
  useEffect(() => {
    if (shownDigit !== undefined) AccessibilityInfo.announceForAccessibility(String(shownDigit));
  }, [shownDigit]);

  return (
    <>
      <FigureRow>
        <Figure label={t('sequence.length')} value={String(digits.length)} />
        <Figure label={t('game.score')} value={String(game.score)} />
        <Figure
          label={t('sequence.misses')}
          value={t('common.fraction', { value: game.missCount, total: SEQUENCE_MISS_LIMIT })}
        />
      </FigureRow>
      <View
        role="status"
        className="min-h-32 items-center justify-center gap-1 rounded-card bg-stage p-4"
      >
        <Text variant="small" tone="on-header" className="text-center">
          {t(`sequence.phase.${phase}`, { digits: digits.join(' ') })}
        </Text>
        {shownDigit === undefined ? (
          <Text variant="title" tone="on-header" className="py-2 text-center">
            {digits.map((_, index) => enteredDigits[index] ?? '•').join(' ')}
          </Text>
        ) : (
          <Entrance key={shownIndex}>
            <Text testID="sequence-digit" variant="display" tone="on-header">
              {shownDigit}
            </Text>
          </Entrance>
        )}
      </View>
      <GameKeypad>
        {KEYPAD_DIGITS.map((digit) => (
          <GameKey
            key={digit}
            label={String(digit)}
            width="33.33%"
            disabled={isKeypadDisabled}
            onPress={() => setGame((current) => enterDigit(current, digit))}
          />
        ))}
        <GameKey
          label={t('sequence.erase')}
          icon="delete"
          width="33.33%"
          disabled={isKeypadDisabled}
          onPress={() => setGame(eraseDigit)}
        />
      </GameKeypad>
    </>
  );
}
