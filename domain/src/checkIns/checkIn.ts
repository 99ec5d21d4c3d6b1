import {
  getDeviceClockTime,
  getDeviceDate,
  type DeviceTime,
  type Instant,
  type LocalDate,
} from '../dates';
import { createRevision, mergeTexts, type Revisioned } from '../revisions';
import { normalizeText } from '../text';

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

/** Display order alternates pleasant and difficult rows, so neither is harder to reach. */
export const EMOTIONS = [
  'joy',
  'calm',
  'gratitude',
  'anxiety',
  'sadness',
  'anger',
  'hope',
  'pride',
  'love',
  'tiredness',
  'fear',
  'loneliness',
  'relief',
  'motivation',
  'confidence',
  'guilt',
  'shame',
  'frustration',
] as const;
export type Emotion = (typeof EMOTIONS)[number];

/** Days after its date during which the rules accept a new check-in, or an edit of one. */
export const CHECK_IN_GRACE_DAYS = { create: 30, edit: 3 } as const;

export interface CheckInValues {
  mood: Mood;
  emotions: Emotion[];
  intensity: number | null;
  note: string;
}

/** A check-in as the device wrote it. Both instants are on the device clock. */
export interface CheckInEntry extends CheckInValues, Revisioned {
  patient_id: string;
  link_id: string | null;
  date: LocalDate;
  utc_offset_minutes: number;
  created_at: Instant;
}

export interface CheckIn extends CheckInEntry {
  /** Server time at which the current revision arrived. */
  received_at: Instant;
}

/** The patient who writes a record, and the link that is active at that moment. */
export interface RecordAuthor {
  patientId: string;
  linkId: string | null;
}

export function buildCheckInId(patientId: string, date: LocalDate): string {
  return `${patientId}_${date}`;
}

/** Such a check-in is final: the former psychologist keeps it and must see no later edit. */
export function isOnEndedLink(entry: CheckInEntry, activeLinkId: string | null): boolean {
  return entry.link_id !== null && entry.link_id !== activeLinkId;
}

/** Applies `newer` without erasing what its author never saw. */
export function mergeCheckInValues(older: CheckInValues, newer: CheckInValues): CheckInValues {
  return {
    mood: newer.mood,
    emotions: newer.emotions.length > 0 ? newer.emotions : older.emotions,
    intensity: newer.intensity ?? older.intensity,
    note: mergeTexts(older.note, newer.note),
  };
}

/** Builds the entry for the date of `time`, as an edit when `knownEntries` has that date. */
export function buildCheckInEntry(
  values: CheckInValues,
  author: RecordAuthor,
  time: DeviceTime,
  knownEntries: readonly CheckInEntry[],
): CheckInEntry {
  const date = getDeviceDate(time);
  const previous = knownEntries.find((entry) => entry.date === date);
  return {
    patient_id: author.patientId,
    link_id: previous ? previous.link_id : author.linkId,
    date,
    mood: values.mood,
    emotions: values.emotions,
    intensity: values.intensity,
    note: normalizeText(values.note),
    utc_offset_minutes: time.utcOffsetMinutes,
    created_at: previous?.created_at ?? time.instant,
    ...createRevision(time.instant, previous),
  };
}

export function getCheckInClockTime(entry: CheckInEntry): string {
  return getDeviceClockTime({
    instant: entry.updated_at,
    utcOffsetMinutes: entry.utc_offset_minutes,
  });
}

/** Returns the patient's date on which the check-in reached the server, when later than its own. */
export function getLateArrivalDate(checkIn: CheckIn): LocalDate | null {
  const arrivalDate = getDeviceDate({
    instant: checkIn.received_at,
    utcOffsetMinutes: checkIn.utc_offset_minutes,
  });
  return arrivalDate > checkIn.date ? arrivalDate : null;
}

/** Keeps the latest revision of each date, newest date first. */
export function mergeCheckIns(entries: readonly CheckInEntry[]): CheckInEntry[] {
  const oldestFirst = [...entries].sort((first, second) => first.updated_at - second.updated_at);
  const latestByDate = new Map(oldestFirst.map((entry) => [entry.date, entry]));
  return [...latestByDate.values()].sort((first, second) => second.date.localeCompare(first.date));
}
