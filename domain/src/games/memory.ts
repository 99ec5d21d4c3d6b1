import { shuffleItems, type RandomSource } from './random';

export const MEMORY_SYMBOLS = [
  'sun',
  'moon',
  'leaf',
  'drop',
  'flower',
  'mountain',
  'star',
  'heart',
] as const;
export type MemorySymbol = (typeof MEMORY_SYMBOLS)[number];

export interface MemoryState {
  cards: MemorySymbol[];
  /** Indexes of the face-up cards that are not matched; at most two. */
  revealedIndexes: number[];
  matchedSymbols: MemorySymbol[];
  moveCount: number;
}

export function startMemory(random: RandomSource): MemoryState {
  return {
    cards: shuffleItems([...MEMORY_SYMBOLS, ...MEMORY_SYMBOLS], random),
    revealedIndexes: [],
    matchedSymbols: [],
    moveCount: 0,
  };
}

export function hasMismatch(state: MemoryState): boolean {
  return state.revealedIndexes.length === 2;
}

export function hideMismatch(state: MemoryState): MemoryState {
  return hasMismatch(state) ? { ...state, revealedIndexes: [] } : state;
}

/** A tap on a face-up card is ignored. A tap during a mismatch starts the next move. */
export function flipCard(state: MemoryState, index: number): MemoryState {
  const symbol = state.cards[index];
  if (!symbol || state.matchedSymbols.includes(symbol) || state.revealedIndexes.includes(index))
    return state;

  const [firstIndex] = hideMismatch(state).revealedIndexes;
  if (firstIndex === undefined) return { ...state, revealedIndexes: [index] };

  const moveCount = state.moveCount + 1;
  return state.cards[firstIndex] === symbol
    ? {
        ...state,
        moveCount,
        revealedIndexes: [],
        matchedSymbols: [...state.matchedSymbols, symbol],
      }
    : { ...state, moveCount, revealedIndexes: [firstIndex, index] };
}

export function isMemoryFinished(state: MemoryState): boolean {
  return state.matchedSymbols.length === MEMORY_SYMBOLS.length;
}

/** 1000, less 20 per move beyond the minimum and 2 per second; at least 100. */
export function scoreMemory(state: MemoryState, durationMs: number): number {
  const extraMoveCount = state.moveCount - MEMORY_SYMBOLS.length;
  return Math.max(100, 1000 - 20 * extraMoveCount - 2 * Math.floor(durationMs / 1000));
}
