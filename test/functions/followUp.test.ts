import { DAY_MS, MINUTE_MS, needsReview, selectAlerts, shiftDate } from '@entretempo/domain';
import { describe, expect, test } from 'vitest';
import { reflectReviews } from '../../functions/src/followUp/onNoteWritten';
import { runDueJobs } from '../../functions/src/jobs/runHourly';
import { getReference } from '../../functions/src/platform/documents';
import { captureEvent, setClock } from '../support/functionCalls';
import {
  buildCheckInRecord,
  buildNoteRecords,
  readDocument,
  runQuery,
  seedCare,
  seedMoods,
  toSampleInstant,
  updateDocument,
  writeRecords,
} from '../support/scenario';

const MONDAY = '2027-03-01';
const getDay = (offset) => shiftDate(MONDAY, offset);
const readSummary = (care) => readDocument('summaries', care.linkId);
const seedCareOnDay = (offset, patient = {}) =>
  seedCare({ patient, linkedAt: toSampleInstant(getDay(offset)) });
const checkInOnDay = (care, offset, moods) =>
  seedMoods(care, moods, { lastDate: getDay(offset), now: toSampleInstant(getDay(offset)) });

async function saveReview(care, overrides = {}) {
  const summary = await readSummary(care);
  const review = {
    action: 'called',
    episode_ids: summary.episodes.map((episode) => episode.id),
    seen_very_low_revisions: summary.very_low_revisions,
    ...overrides,
  };
  const records = buildNoteRecords(care, summary.as_of, '', { kind: 'alert_review', review });
  const deliverEvent = await captureEvent('onNoteWritten', records[0], () => writeRecords(records));
  await deliverEvent();
  return records[0];
}

test('an alert is raised, reviewed, cleared and raised again', async () => {
  const care = await seedCareOnDay(0);
  const readState = () =>
    readSummary(care).then((summary) => [summary.indicators.alerts, needsReview(summary)]);

  await checkInOnDay(care, 0, '2');
  expect(await readState()).toEqual([['low_mood'], true]);
  await saveReview(care);
  expect(await readState()).toEqual([['low_mood'], false]);
  await checkInOnDay(care, 1, '4');
  expect(await readState()).toEqual([[], false]);
  await checkInOnDay(care, 8, '2');
  expect(await readState()).toEqual([['low_mood'], true]);

  expect(await runQuery(selectAlerts(care.linkId))).toMatchObject([
    { opened_on: getDay(8), closed_on: null, review: null },
    { opened_on: getDay(0), closed_on: getDay(1), review: { action: 'called' } },
  ]);
});

describe('reviews', () => {
  test.each([
    ['1', true],
    ['2', false],
  ])('after a review, mood %s needs another: %s', async (mood, expected) => {
    const care = await seedCareOnDay(0);
    await checkInOnDay(care, 0, '1');
    await saveReview(care);
    await checkInOnDay(care, 1, mood);
    expect(needsReview(await readSummary(care))).toBe(expected);
  });

  test('deleting the review note makes the episode unreviewed', async () => {
    const care = await seedCareOnDay(0);
    await checkInOnDay(care, 0, '2');
    const note = await saveReview(care);
    await updateDocument('clinicalNotes', note.id, { is_deleted: true });
    await reflectReviews(care.linkId, note.data.review.episode_ids);
    expect(needsReview(await readSummary(care))).toBe(true);
  });

  test("a review cannot mark another link's episode", async () => {
    const target = await seedCareOnDay(0);
    await checkInOnDay(target, 0, '2');
    await saveReview(await seedCareOnDay(0), { episode_ids: [`${target.linkId}_1`] });
    expect((await readDocument('alerts', `${target.linkId}_1`)).review).toBeNull();
  });
});

describe('the daily job', () => {
  test.each([
    ['America/Sao_Paulo', '2027-03-04T03:00Z'],
    ['America/Manaus', '2027-03-04T04:00Z'],
    ['America/Rio_Branco', '2027-03-04T05:00Z'],
    ['Not/A_Zone', '2027-03-04T03:00Z'],
  ])("flags Monday's last check-in at Thursday's midnight in %s", async (timeZone, midnight) => {
    const care = await seedCareOnDay(0, { time_zone: timeZone });
    await checkInOnDay(care, 0, '4');

    await runDueJobs(Date.parse(midnight) - MINUTE_MS);
    expect(await readSummary(care)).toMatchObject({
      as_of: '2027-03-03',
      indicators: { alerts: [] },
    });
    await runDueJobs(Date.parse(midnight));
    expect(await readSummary(care)).toMatchObject({
      as_of: '2027-03-04',
      indicators: { alerts: ['silence'] },
    });
  });

  test('runs once per local date', async () => {
    const care = await seedCareOnDay(0);
    await runDueJobs(toSampleInstant(getDay(1), '00:01'));
    const afterFirstRun = await readSummary(care);
    await runDueJobs(toSampleInstant(getDay(1), '23:01'));
    expect(await readSummary(care)).toEqual(afterFirstRun);
  });

  test('covers every page although one link is corrupt', async () => {
    const [corrupt, ...others] = await Promise.all(
      Array.from({ length: 30 }, () => seedCareOnDay(0)),
    );
    await updateDocument('summaries', corrupt.linkId, { episodes: null });

    const failureCount = await runDueJobs(toSampleInstant(getDay(1)));
    await getReference('careLinks', corrupt.linkId).delete();

    expect(failureCount).toBe(1);
    expect(
      new Set((await Promise.all(others.map(readSummary))).map((summary) => summary.as_of)),
    ).toEqual(new Set([getDay(1)]));
  });

  test('keeps the last check-in date after it leaves the timeline window', async () => {
    const care = await seedCareOnDay(0);
    await checkInOnDay(care, 1, '44');
    await runDueJobs(toSampleInstant(MONDAY) + 400 * DAY_MS);
    expect((await readSummary(care)).indicators.lastCheckIn).toBe(getDay(1));
  });
});

describe('check-in events', () => {
  async function captureCheckInEvents(care, moodsByDay) {
    const events = [];
    for (const [offset, mood, overrides] of moodsByDay) {
      const record = buildCheckInRecord(care, getDay(offset), mood, overrides);
      events.push(await captureEvent('onCheckInWritten', record, () => writeRecords([record])));
    }
    return events;
  }

  async function deliverInSequence(events) {
    for (const deliverEvent of events) await deliverEvent();
  }

  test.each([
    ['in order', deliverInSequence],
    ['repeated', (events) => deliverInSequence([...events, ...events])],
    ['reordered', (events) => deliverInSequence(events.toReversed())],
    [
      'simultaneous',
      (events) => Promise.all([...events, ...events].map((deliverEvent) => deliverEvent())),
    ],
  ])('give the same summary when %s', async (_name, deliverAll) => {
    const care = await seedCareOnDay(-40);
    setClock(toSampleInstant(MONDAY));
    await deliverAll(
      await captureCheckInEvents(care, [
        [-25, 5],
        [-2, 2],
        [-1, 2],
        [0, 5],
        [0, 1],
      ]),
    );

    expect(await readSummary(care)).toMatchObject({
      indicators: { adherence: 21, averageMood: 5 / 3, lastCheckIn: MONDAY },
      episodes: [{ reason: 'low_mood' }, { reason: 'very_low_day' }],
      episode_count: 2,
    });
    expect(
      (await readDocument('timelines', care.linkId)).check_ins.map((checkIn) => checkIn.mood),
    ).toEqual([5, 2, 2, 1]);
  });

  test('leave an unlinked check-in out of the timeline', async () => {
    const care = await seedCareOnDay(-1);
    setClock(toSampleInstant(MONDAY));
    await deliverInSequence(
      await captureCheckInEvents(care, [
        [-1, 1, { link_id: null }],
        [0, 4],
      ]),
    );
    expect((await readDocument('timelines', care.linkId)).check_ins).toMatchObject([{ mood: 4 }]);
  });
});
