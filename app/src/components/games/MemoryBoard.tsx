import {
  flipCard,
  hasMismatch,
  hideMismatch,
  isMemoryFinished,
  MEMORY_SYMBOLS,
  scoreMemory,
  startMemory,
  type MemorySymbol,
} from '@entretempo/domain';
import { clsx } from 'clsx';
import { MotiView } from 'moti';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import type { GameBoardProps } from '../../hooks/useGameClock';
import { useTimeout } from '../../hooks/useTimeout';
import { useTranslator } from '../../hooks/useTranslator';
import { playHaptic } from '../../services/device/haptics';
import { Logo } from '../brand/Logo';
import { Figure, FigureRow } from '../ui/Figure';
import { Touchable } from '../ui/Touchable';
import { MemorySymbolArt } from './MemorySymbolArt';

const MISMATCH_VISIBLE_MS = 900;
const FINISH_DELAY_MS = 500;

function CardSide({
  isVisible,
  hiddenAngle,
  children,
}: {
  isVisible: boolean;
  hiddenAngle: string;
  children: ReactNode;
}): ReactNode {
  const { reducesMotion } = useAppearance();
  return (
    <MotiView
      animate={{ rotateY: isVisible ? '0deg' : hiddenAngle }}
      transition={{ rotateY: { type: 'timing', duration: reducesMotion ? 0 : 260 } }}
      style={[StyleSheet.absoluteFill, { backfaceVisibility: 'hidden' }]}
    >
      {children}
    </MotiView>
  );
}

interface MemoryCardProps {
  number: number;
  symbol: MemorySymbol;
  state: 'hidden' | 'revealed' | 'matched';
  onPress(): void;
}

function MemoryCard({ number, symbol, state, onPress }: MemoryCardProps): ReactNode {
  const { t } = useTranslator();
  return (
    <Touchable
      aria-label={t(`memory.card.${state}`, { number, symbol: t(`symbol.${symbol}`) })}
      onPress={onPress}
      layoutStyle={{ width: '25%', padding: 4 }}
      className="aspect-[0.85] rounded-control"
    >
      <CardSide isVisible={state === 'hidden'} hiddenAngle="180deg">
        <View className="flex-1 items-center justify-center rounded-control bg-header-start">
          <Logo width={32} />
        </View>
      </CardSide>
      <CardSide isVisible={state !== 'hidden'} hiddenAngle="-180deg">
        <View
          className={clsx(
            'flex-1 items-center justify-center rounded-control border-2',
            state === 'matched' ? 'border-success bg-success-tint' : 'border-primary bg-card',
          )}
        >
          <MemorySymbolArt symbol={symbol} />
        </View>
      </CardSide>
    </Touchable>
  );
}

export function MemoryBoard({ clock, onFinish }: GameBoardProps): ReactNode {
  const { t } = useTranslator();
  const [game, setGame] = useState(() => startMemory(Math.random));
  const matchCount = game.matchedSymbols.length;

  useTimeout(
    () => setGame(hideMismatch),
    hasMismatch(game) && !clock.isPaused ? MISMATCH_VISIBLE_MS : null,
    game,
  );
  useTimeout(
    () => onFinish(scoreMemory(game, clock.getElapsedMs())),
    isMemoryFinished(game) ? FINISH_DELAY_MS : null,
    game,
  );
  useEffect(() => {
    if (matchCount > 0) playHaptic('success');
  }, [matchCount]);

  function getCardState(symbol: MemorySymbol, index: number): MemoryCardProps['state'] {
    if (game.matchedSymbols.includes(symbol)) return 'matched';
    return game.revealedIndexes.includes(index) ? 'revealed' : 'hidden';
  }

  return (
    <>
      <FigureRow>
        <Figure
          label={t('memory.pairs')}
          value={t('common.fraction', { value: matchCount, total: MEMORY_SYMBOLS.length })}
        />
        <Figure label={t('memory.moves')} value={String(game.moveCount)} />
      </FigureRow>
      <View className="-m-1 flex-row flex-wrap">
        {game.cards.map((symbol, index) => (
          <MemoryCard
            key={index}
            number={index + 1}
            symbol={symbol}
            state={getCardState(symbol, index)}
            onPress={() => setGame((current) => flipCard(current, index))}
          />
        ))}
      </View>
    </>
  );
}
