import * as domain from '@entretempo/domain';
import { expect, test } from 'vitest';
import documents from './cases/documents.json';
import indicators from './cases/indicators.json';
import streaks from './cases/streaks.json';

test.each(documents)('$fn $args', ({ fn, args, expected }) => {
  expect(domain[fn](...args)).toBe(expected);
});

test.each(streaks)('currentStreak: $name', ({ args, expected }) => {
  expect(domain.currentStreak(...args)).toBe(expected);
});

test.each(indicators)('computeIndicators: $name', ({ args, expected }) => {
  expect(domain.computeIndicators(...args)).toMatchObject(expected);
});
