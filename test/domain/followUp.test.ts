import {
  addCheckInDates,
  computeIndicators,
  computePercentage,
  computeSessionBrief,
  currentStreak,
  EMPTY_PROGRESS,
  getDeviceDate,
  needsReview,
  shiftDate,
  sortSummaries,
} from '@entretempo/domain';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const today = '2027-01-07';
const linkedOn = '2026-01-01';
const listMoods = (moods) =>
  [...moods].flatMap((symbol, index) =>
    symbol === '-'
      ? []
      : { date: shiftDate(today, index + 1 - moods.length), mood: Number(symbol) },
  );

test('01:30 UTC on 8 January is 7 January in São Paulo', () => {
  expect(getDeviceDate({ instant: Date.parse('2027-01-08T01:30Z'), utcOffsetMinutes: -180 })).toBe(
    '2027-01-07',
  );
});

test('percentages equal integer round-half-up', () => {
  return fc.assert(
    fc.property(fc.nat(400), fc.integer({ min: 1, max: 400 }), (count, total) => {
      expect(computePercentage(count, total)).toBe(
        Number((BigInt(count) * 200n + BigInt(total)) / (BigInt(total) * 2n)),
      );
    }),
    { numRuns: 2000 },
  );
});

test('a check-in dated in the future does not hide silence', () => {
  expect(
    computeIndicators({
      today,
      linkedOn,
      checkIns: [{ date: '2027-01-08', mood: 5 }],
      assignments: [],
    }).alerts,
  ).toEqual(['silence']);
});

test('the streak digest equals the streak of all dates, in any arrival order', () => {
  return fc.assert(
    fc.property(fc.array(fc.nat(30), { maxLength: 80, size: 'max' }), (daysAgo) => {
      const dates = daysAgo.map((days) => shiftDate(today, -days));
      const progress = dates.reduce(
        (current, date) => addCheckInDates(current, [date]),
        EMPTY_PROGRESS,
      );
      const firstDay = daysAgo.includes(0) ? 0 : 1;
      let expected = 0;
      while (daysAgo.includes(firstDay + expected)) expected += 1;
      expect(currentStreak([], today, progress.recent_streaks)).toBe(expected);
    }),
  );
});

test('the streak digest stays small over three years of broken streaks', () => {
  const dates = Array.from({ length: 550 }, (_, index) => shiftDate(today, -2 * index));
  expect(addCheckInDates(EMPTY_PROGRESS, dates).recent_streaks.length).toBeLessThan(25);
});

describe('session brief', () => {
  const timeline = { check_ins: listMoods('444444421-2132'), assignments: [] };

  test('compares the days after the session with as many days before', () => {
    expect(
      computeSessionBrief(timeline, { lastSession: '2026-12-31', linkedOn, today }),
    ).toMatchObject({ dayCount: 7, checkInCount: 6, averageMood: 11 / 6, previousAverageMood: 4 });
  });

  test("reports a low check-in made on the session's own date", () => {
    expect(
      computeSessionBrief(timeline, { lastSession: '2027-01-05', linkedOn, today }).lowestDay,
    ).toEqual({ date: '2027-01-05', mood: 1 });
  });

  test('names the most recent of the lowest days', () => {
    expect(computeSessionBrief(timeline, { lastSession: null, linkedOn, today }).lowestDay).toEqual(
      { date: '2027-01-05', mood: 1 },
    );
  });

  test.each([
    ['no session', null, linkedOn, '2027-01-01'],
    ['a session today', today, linkedOn, today],
    ['a session after the timeline ends', '2027-01-20', linkedOn, '2027-01-01'],
    ['a new link', null, '2027-01-05', '2027-01-05'],
    ['a session long ago', '2026-02-01', linkedOn, '2026-10-10'],
  ])('starts correctly with %s', (_name, lastSession, linkDate, expected) => {
    expect(
      computeSessionBrief(timeline, { lastSession, linkedOn: linkDate, today }).period.from,
    ).toBe(expected);
  });

  test('counts late submissions as done and leaves out cancelled and open activities', () => {
    const assignments = [
      { dueDate: '2026-12-20', submittedOn: '2027-01-02', cancelled: false },
      { dueDate: '2027-01-03', submittedOn: null, cancelled: false },
      { dueDate: '2027-01-04', submittedOn: null, cancelled: true },
      { dueDate: today, submittedOn: null, cancelled: false },
    ];
    expect(
      computeSessionBrief({ check_ins: [], assignments }, { lastSession: null, linkedOn, today }),
    ).toMatchObject({ doneCount: 1, missedCount: 1 });
  });
});

describe('triage', () => {
  const buildSummary = (name, reason, review, revisions = []) => ({
    patient_name: name,
    indicators: { alerts: [reason], watch: [] },
    episodes: [{ reason, review }],
    very_low_revisions: revisions,
  });

  test('an unreviewed patient sorts above a reviewed one with a graver reason', () => {
    const summaries = [
      buildSummary('Ana', 'low_mood', { seen_very_low_revisions: [] }),
      buildSummary('Bia', 'silence', null),
    ];
    expect(sortSummaries(summaries, 'priority').map((summary) => summary.patient_name)).toEqual([
      'Bia',
      'Ana',
    ]);
  });

  test('a mood 1 that the review did not see needs a new review', () => {
    expect(
      needsReview(buildSummary('Ana', 'low_mood', { seen_very_low_revisions: [1] }, [1, 2])),
    ).toBe(true);
  });
});
