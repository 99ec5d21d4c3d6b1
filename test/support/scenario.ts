import { DAY_MS, shiftDate } from '@entretempo/domain';
import { seedLink, seedUser } from '../../dev/seed/accounts';
import { buildCheckInRecord, SAMPLE_TIME_ZONE } from '../../dev/seed/records';
import { writeRecords } from '../../dev/seed/writeRecords';
import { refreshSummary } from '../../functions/src/followUp/refreshSummary';
import { getDateInZone } from '../../functions/src/platform/timeZones';

export * from '../../dev/seed/accounts';
export * from '../../dev/seed/records';
export { readDocument, updateDocument } from '../../functions/src/platform/documents';
export { runQuery } from '../../functions/src/platform/queries';
export { writeRecords };

/** Returns the date in São Paulo, `dayOffset` days from today. */
export function getDate(dayOffset = 0) {
  return shiftDate(getDateInZone(Date.now(), SAMPLE_TIME_ZONE), dayOffset);
}

/** Creates a psychologist and a patient who were linked at `linkedAt`. */
export async function seedCare({
  patient = {},
  psychologist = {},
  linkedAt = Date.now() - 30 * DAY_MS,
} = {}) {
  return seedLink(
    await seedUser('psychologist', psychologist),
    await seedUser('patient', patient),
    linkedAt,
  );
}

/** Writes one check-in per character of `moods`, ending on `lastDate`; "-" skips a date. */
export async function seedMoods(care, moods, { lastDate = getDate(), now = Date.now() } = {}) {
  const records = [...moods].flatMap((symbol, index) =>
    symbol === '-'
      ? []
      : buildCheckInRecord(care, shiftDate(lastDate, index + 1 - moods.length), Number(symbol)),
  );
  await writeRecords(records);
  await refreshSummary(care.linkId, now, { checkInIds: records.map((record) => record.id) });
}

export async function seedRecord(record) {
  await writeRecords([record]);
  return record;
}
