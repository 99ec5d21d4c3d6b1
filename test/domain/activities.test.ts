import {
  activityContentSchema,
  computeResponseChanges,
  countDaysBetween,
  getNextDueDate,
  isPastDue,
  mergeAnswers,
  sanitizeAnswers,
  shiftDate,
} from '@entretempo/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { SAMPLE_CONTENT } from '../../dev/seed/records';

// Columns: status, then the status after a draft, a submission and the due date passing.
test.each([
  ['pending', 'draft', 'done', 'overdue'],
  ['draft', 'draft', 'done', 'overdue'],
  ['overdue', 'overdue', 'done', 'overdue'],
  ['done', 'done', 'done', 'done'],
  ['cancelled', 'cancelled', 'cancelled', 'cancelled'],
])('transitions from %s', (status, ...expected) => {
  const assignment = {
    status,
    due_date: '2027-01-06',
    template_snapshot: SAMPLE_CONTENT,
    submitted_at: status === 'done' ? 1 : null,
  };
  const applyResponse = (state) =>
    computeResponseChanges(assignment, { state, answers: {}, updated_at: 2, utc_offset_minutes: 0 })
      ?.status ?? status;
  expect([
    applyResponse('draft'),
    applyResponse('submitted'),
    isPastDue(assignment, '2027-01-07') ? 'overdue' : status,
  ]).toEqual(expected);
});

test('a submission that precedes archiving is not counted as missed', () => {
  expect(
    computeResponseChanges(
      {
        status: 'cancelled',
        missed_before_archive: true,
        submitted_at: null,
        template_snapshot: SAMPLE_CONTENT,
      },
      { state: 'submitted', answers: {}, updated_at: 2, utc_offset_minutes: 0 },
    ),
  ).toMatchObject({ status: 'done', missed_before_archive: false });
});

test("an untouched checklist does not clear another device's options", () => {
  expect(mergeAnswers({ steps: [0, 1] }, { steps: [] })).toEqual({ steps: [0, 1] });
});

test('a withheld response changes nothing', () => {
  expect(
    computeResponseChanges(
      { status: 'cancelled', submitted_at: null },
      { state: 'withheld', answers: { moment: 'private' } },
    ),
  ).toBeNull();
});

test('the next due date is the first in the cadence that is not in the past', () => {
  return fc.assert(
    fc.property(
      fc.constantFrom(['daily', 1], ['weekly', 7]),
      fc.integer({ min: 1, max: 400 }),
      ([recurrence, interval], daysLate) => {
        const today = shiftDate('2027-01-07', daysLate);
        const nextDate = getNextDueDate({ due_date: '2027-01-07', recurrence }, today);
        expect(countDaysBetween('2027-01-07', nextDate) % interval).toBe(0);
        expect(nextDate >= today && shiftDate(nextDate, -interval) < today).toBe(true);
      },
    ),
  );
});

test('answers of the wrong type, out of range or to unknown items are dropped', () => {
  expect(
    sanitizeAnswers(SAMPLE_CONTENT.items, { moment: 3, calm: 11, steps: [1, 1, 9], other: 'x' }),
  ).toEqual({ moment: null, calm: null, steps: [1] });
});

test('zero is a scale answer', () => {
  expect(sanitizeAnswers(SAMPLE_CONTENT.items, { calm: 0 }).calm).toBe(0);
});

test('blank lines between checklist options are dropped', () => {
  const items = [{ id: 'a', type: 'checklist', prompt: 'Prompt', options: [' One ', '', 'Two\r'] }];
  expect(activityContentSchema.parse({ ...SAMPLE_CONTENT, items }).items[0].options).toEqual([
    'One',
    'Two',
  ]);
});
