import { shuffleItems, type RandomSource } from './random';

export const STROOP_COLORS = ['blue', 'yellow', 'red', 'white'] as const;
export type StroopColor = (typeof STROOP_COLORS)[number];

/** A faster answer is the second half of a double tap, not a reaction to the new word. */
export const MINIMUM_REACTION_MS = 250;
const PRACTICE_TRIAL_COUNT = 4;

export interface StroopTrial {
  word: StroopColor;
  ink: StroopColor;
}

export interface StroopState {
  trials: StroopTrial[];
  answers: { isCorrect: boolean; reactionMs: number }[];
  /** Elapsed game time at which the current trial appeared. */
  trialStartMs: number;
}

const ALL_TRIALS = STROOP_COLORS.flatMap((word) => STROOP_COLORS.map((ink) => ({ word, ink })));
const CONGRUENT_TRIALS = ALL_TRIALS.filter((trial) => trial.word === trial.ink);
const INCONGRUENT_TRIALS = ALL_TRIALS.filter((trial) => trial.word !== trial.ink);

export function startStroopPractice(random: RandomSource): StroopState {
  return {
    trials: shuffleItems(INCONGRUENT_TRIALS, random).slice(0, PRACTICE_TRIAL_COUNT),
    answers: [],
    trialStartMs: 0,
  };
}

/** 12 congruent and 12 incongruent trials, with each word and each ink six times. */
export function startStroop(random: RandomSource): StroopState {
  const trials = [
    ...CONGRUENT_TRIALS,
    ...CONGRUENT_TRIALS,
    ...CONGRUENT_TRIALS,
    ...INCONGRUENT_TRIALS,
  ];
  return { trials: shuffleItems(trials, random), answers: [], trialStartMs: 0 };
}

/** Returns undefined when the round is finished. */
export function getCurrentTrial(state: StroopState): StroopTrial | undefined {
  return state.trials[state.answers.length];
}

export function answerTrial(
  state: StroopState,
  color: StroopColor,
  elapsedMs: number,
): StroopState {
  const trial = getCurrentTrial(state);
  const reactionMs = elapsedMs - state.trialStartMs;
  if (!trial || reactionMs < MINIMUM_REACTION_MS) return state;
  return {
    ...state,
    answers: [...state.answers, { isCorrect: color === trial.ink, reactionMs }],
    trialStartMs: elapsedMs,
  };
}

/** 20 per correct answer, plus 1 per 100 ms under 2.5 s, up to 20. */
export function scoreStroop(state: StroopState): number {
  return state.answers
    .filter((answer) => answer.isCorrect)
    .map((answer) => 20 + Math.min(20, Math.max(0, Math.floor((2500 - answer.reactionMs) / 100))))
    .reduce((sum, points) => sum + points, 0);
}
