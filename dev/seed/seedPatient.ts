import { DAY_MS, GAMES, type RandomSource, type Stored, type User } from '@entretempo/domain';
import { refreshSummary } from '../../functions/src/followUp/refreshSummary';
import { rollOverLink } from '../../functions/src/jobs/rollOverLink';
import { refreshThread } from '../../functions/src/messages/refreshThread';
import { getDateInZone } from '../../functions/src/platform/timeZones';
import {
  recordCheckInDates,
  recountActivities,
  refreshBestScore,
} from '../../functions/src/progress/refreshProgress';
import { seedLink, seedUser } from './accounts';
import { buildHistory, type HistoryPlan } from './buildHistory';
import { SAMPLE_TIME_ZONE, toSampleInstant, type Care } from './records';
import { writeRecords } from './writeRecords';

/** Writes a linked patient's history and derives its digests with the real server code. */
export async function seedPatient(
  psychologist: Stored<User>,
  profile: Partial<User>,
  plan: HistoryPlan,
  replayedDaysAgo = [0],
  random: RandomSource = Math.random,
): Promise<Care> {
  const now = Date.now();
  const care = await seedLink(
    psychologist,
    await seedUser('patient', profile),
    now - plan.dayCount * DAY_MS,
  );
  const records = buildHistory({
    ...plan,
    care,
    now,
    today: getDateInZone(now, SAMPLE_TIME_ZONE),
    random,
  });
  await writeRecords(records);

  const listIds = (collection: string): string[] =>
    records.filter((record) => record.collection === collection).map((record) => record.id);
  const checkInIds = listIds('checkIns');
  // Running the daily job at past dates opens and closes episodes, which gives an alert history.
  const jobTimes = replayedDaysAgo
    .filter((daysAgo) => daysAgo <= plan.dayCount)
    .map((daysAgo) => now - daysAgo * DAY_MS);
  await refreshSummary(care.linkId, jobTimes[0] ?? now, {
    checkInIds,
    assignmentIds: listIds('assignments'),
  });
  for (const jobTime of jobTimes) await rollOverLink(care.linkId, jobTime);
  await refreshThread(care.linkId);

  const earnedAt = now - Math.min(plan.dayCount, 5) * DAY_MS;
  const dates = checkInIds.map((id) => id.slice(-10)).sort();
  for (const firstDate of dates.slice(0, 1))
    await recordCheckInDates(care.patient.id, [firstDate], toSampleInstant(firstDate));
  await recordCheckInDates(care.patient.id, dates, earnedAt - 2 * DAY_MS);
  await recountActivities(care.patient.id, earnedAt);
  for (const game of GAMES) await refreshBestScore(care.patient.id, game, earnedAt);
  return care;
}
