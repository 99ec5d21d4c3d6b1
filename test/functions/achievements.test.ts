import { selectPatientRecords } from '@entretempo/domain';
import { beforeEach, expect, test } from 'vitest';
import {
  recordCheckInDates,
  recountActivities,
  refreshBestScore,
} from '../../functions/src/progress/refreshProgress';
import {
  buildAssignmentRecord,
  buildGameRecord,
  getDate,
  runQuery,
  seedCare,
  writeRecords,
} from '../support/scenario';

let care;
beforeEach(async () => {
  care = await seedCare();
});

const readAchievements = () => runQuery(selectPatientRecords('achievements', care.patient.id));
const readCodes = async () => (await readAchievements()).map((achievement) => achievement.code);
const recordDays = (dayOffsets, now = Date.now()) =>
  recordCheckInDates(
    care.patient.id,
    dayOffsets.map((offset) => getDate(offset)),
    now,
  );

test('an achievement keeps the time of its first award', async () => {
  await recordDays([0], 1000);
  await recordDays([0, -5], 2000);
  expect(await readAchievements()).toMatchObject([{ code: 'first_checkin', earned_at: 1000 }]);
});

test('a late check-in that fills a gap in a past week awards the streak', async () => {
  await recordDays([-20, -19, -18, -16, -15, -14, 0]);
  expect(await readCodes()).toEqual(['first_checkin']);
  await recordDays([-17]);
  expect(await readCodes()).toEqual(['first_checkin', 'streak_7']);
});

test('thirty check-ins that arrive together award both streaks', async () => {
  await Promise.all(Array.from({ length: 30 }, (_, index) => recordDays([-index])));
  expect(await readCodes()).toEqual(['first_checkin', 'streak_30', 'streak_7']);
});

test.each([
  [9, []],
  [10, ['activities_10']],
])('%i done activities award %j', async (count, expected) => {
  await writeRecords(
    Array.from({ length: count }, () => buildAssignmentRecord(care, getDate(), { status: 'done' })),
  );
  await recountActivities(care.patient.id, Date.now());
  expect(await readCodes()).toEqual(expected);
});

test.each([
  [[500], []],
  [[500, 400], []],
  [[500, 400, 600], ['game_best']],
])('game scores %j award %j', async (scores, expected) => {
  await writeRecords(scores.map((score, index) => buildGameRecord(care, index, { score })));
  await refreshBestScore(care.patient.id, 'memory', Date.now());
  expect(await readCodes()).toEqual(expected);
});
