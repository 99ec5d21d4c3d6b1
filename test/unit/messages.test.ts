import { activityContentSchema } from '@entretempo/domain';
import { expect, test } from 'vitest';
import { MESSAGES } from '../../app/src/i18n/messages';
import { listStarters } from '../../app/src/i18n/starters';
import { getTranslator } from '../../app/src/i18n/translator';

const listPlaceholders = (phrase) =>
  ((phrase.other ?? phrase).match(/%\{\w+\}/g) ?? []).sort().join();

test('both languages of each message have the same placeholders', () => {
  const mismatches = Object.entries(MESSAGES).filter(
    ([, [english, portuguese]]) => listPlaceholders(english) !== listPlaceholders(portuguese),
  );
  expect(mismatches).toEqual([]);
});

test('an interpolated name stays literal', () => {
  expect(getTranslator('en').t('archive.confirmTitle', { name: "$& <b> %{x} $'" })).toBe(
    "Archive $& <b> %{x} $'?",
  );
});

test.each([
  ['pt', '1,7', '7 jan'],
  ['en', '1.7', 'Jan 7'],
])('decimals and dates follow %s', (language, decimal, date) => {
  expect([
    getTranslator(language).formatDecimal(5 / 3),
    getTranslator(language).formatDate('2027-01-07'),
  ]).toEqual([decimal, date]);
});

test.each(['pt', 'en'])('there are five valid starters in %s', (language) => {
  expect(
    listStarters(language).filter((starter) => activityContentSchema.safeParse(starter).success),
  ).toHaveLength(5);
});
