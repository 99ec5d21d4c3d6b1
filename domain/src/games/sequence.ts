import { drawInteger, type RandomSource } from './random';

export const SEQUENCE_MISS_LIMIT = 2;
const INITIAL_LENGTH = 3;
const POINTS_PER_DIGIT = 10;

export interface SequenceState {
  phase: 'showing' | 'answering' | 'correct' | 'missed' | 'finished';
  digits: number[];
  /** Index of the digit on display while `phase` is `showing`. */
  shownIndex: number;
  enteredDigits: number[];
  missCount: number;
  score: number;
}

/** No digit equals its predecessor, so a repeated key press can only be a double tap. */
function drawDigits(length: number, random: RandomSource): number[] {
  const digits: number[] = [];
  let digit = drawInteger(random, 10);
  while (digits.length < length) {
    digits.push(digit);
    digit = (digit + 1 + drawInteger(random, 9)) % 10;
  }
  return digits;
}

export function startSequence(random: RandomSource): SequenceState {
  return {
    phase: 'showing',
    digits: drawDigits(INITIAL_LENGTH, random),
    shownIndex: 0,
    enteredDigits: [],
    missCount: 0,
    score: 0,
  };
}

/** Performs the timed transition of the current phase: next digit, or next round. */
export function advanceSequence(state: SequenceState, random: RandomSource): SequenceState {
  if (state.phase === 'answering' || state.phase === 'finished') return state;
  if (state.phase === 'showing') {
    const shownIndex = state.shownIndex + 1;
    return shownIndex < state.digits.length
      ? { ...state, shownIndex }
      : { ...state, phase: 'answering' };
  }
  if (state.missCount >= SEQUENCE_MISS_LIMIT) return { ...state, phase: 'finished' };
  const length = state.digits.length + (state.phase === 'correct' ? 1 : 0);
  return {
    ...state,
    phase: 'showing',
    digits: drawDigits(length, random),
    shownIndex: 0,
    enteredDigits: [],
  };
}

export function enterDigit(state: SequenceState, digit: number): SequenceState {
  if (state.phase !== 'answering' || state.enteredDigits.at(-1) === digit) return state;
  const enteredDigits = [...state.enteredDigits, digit];
  if (enteredDigits.length < state.digits.length) return { ...state, enteredDigits };

  const isCorrect = enteredDigits.every((entered, index) => entered === state.digits[index]);
  return isCorrect
    ? {
        ...state,
        enteredDigits,
        phase: 'correct',
        score: state.score + POINTS_PER_DIGIT * enteredDigits.length,
      }
    : { ...state, enteredDigits, phase: 'missed', missCount: state.missCount + 1 };
}

export function eraseDigit(state: SequenceState): SequenceState {
  return state.phase === 'answering'
    ? { ...state, enteredDigits: state.enteredDigits.slice(0, -1) }
    : state;
}
