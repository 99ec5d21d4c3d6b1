import { hash } from 'node:crypto';
import {
  advanceSequence,
  answerTrial,
  enterDigit,
  flipCard,
  getElapsedMs,
  isMemoryFinished,
  MEMORY_SYMBOLS,
  scoreMemory,
  scoreStroop,
  setStopwatchRunning,
  startMemory,
  startSequence,
  startStroop,
  STOPPED_STOPWATCH,
  STROOP_COLORS,
} from '@entretempo/domain';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

function createRandomSource(seed = 1) {
  let drawCount = 0;
  return () => hash('sha256', `${seed}:${(drawCount += 1)}`, 'buffer').readUInt32BE() / 2 ** 32;
}

test('the stopwatch leaves out paused time', () => {
  const paused = setStopwatchRunning(setStopwatchRunning(STOPPED_STOPWATCH, true, 100), false, 600);
  expect(getElapsedMs(setStopwatchRunning(paused, true, 9000), 9200)).toBe(700);
});

describe('memory', () => {
  test('a perfect game in 20 seconds scores 960', () => {
    const start = startMemory(createRandomSource());
    const end = MEMORY_SYMBOLS.flatMap((symbol) => [
      start.cards.indexOf(symbol),
      start.cards.lastIndexOf(symbol),
    ]).reduce(flipCard, start);
    expect([isMemoryFinished(end), scoreMemory(end, 20_000)]).toEqual([true, 960]);
  });

  test('doubling every tap changes nothing', () => {
    const start = startMemory(createRandomSource());
    return fc.assert(
      fc.property(fc.array(fc.nat(15), { maxLength: 100, size: 'max' }), (taps) => {
        expect(taps.flatMap((tap) => [tap, tap]).reduce(flipCard, start)).toEqual(
          taps.reduce(flipCard, start),
        );
      }),
    );
  });
});

describe('stroop', () => {
  const start = startStroop(createRandomSource());

  test('half of the trials are congruent', () => {
    expect([
      start.trials.length,
      start.trials.filter(({ word, ink }) => word === ink).length,
    ]).toEqual([24, 12]);
  });

  test.each(['word', 'ink'])('each %s appears six times', (property) => {
    expect(
      STROOP_COLORS.map(
        (color) => start.trials.filter((trial) => trial[property] === color).length,
      ),
    ).toEqual([6, 6, 6, 6]);
  });

  test('a double tap answers one trial', () => {
    expect(answerTrial(answerTrial(start, 'blue', 1000), 'blue', 1100).answers).toHaveLength(1);
  });

  test('a correct answer scores 20 plus a speed bonus of up to 20', () => {
    const answers = [
      { isCorrect: true, reactionMs: 300 },
      { isCorrect: true, reactionMs: 1500 },
      { isCorrect: true, reactionMs: 9000 },
      { isCorrect: false, reactionMs: 300 },
    ];
    expect(scoreStroop({ answers })).toBe(40 + 30 + 20);
  });
});

describe('sequence', () => {
  function playRound(state, isCorrect) {
    const entered = (
      isCorrect ? state.digits : state.digits.map((digit) => (digit + 1) % 10)
    ).reduce(enterDigit, { ...state, phase: 'answering' });
    return advanceSequence(entered, createRandomSource());
  }
  const start = startSequence(createRandomSource());

  test('grows after a success and ends on the second miss', () => {
    const end = [true, false, true, false].reduce(playRound, start);
    expect([end.phase, end.digits.length, end.score]).toEqual(['finished', 5, 30 + 40]);
  });

  test('keys are ignored while the digits are shown', () => {
    expect(enterDigit(start, 1)).toBe(start);
  });

  test('no digit repeats its predecessor', () => {
    return fc.assert(
      fc.property(fc.integer(), (seed) => {
        expect(startSequence(createRandomSource(seed)).digits.join('')).not.toMatch(/(\d)\1/);
      }),
    );
  });
});
