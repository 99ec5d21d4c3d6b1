import { toAssignmentFacts, type Assignment } from '../activities/assignment';
import type { CheckInEntry, Emotion } from '../checkIns/checkIn';
import type { Stored } from '../data/collections';
import { getRangeEndingOn, type Instant, type LocalDate } from '../dates';
import type { AssignmentFacts } from './adherence';
import type { DatedMood } from './mood';

/** Covers the longest session brief and the period it is compared with. */
export const TIMELINE_DAYS = 180;

export interface TimelineCheckIn extends DatedMood {
  id: string;
  emotions: Emotion[];
  /** The check-in's `updated_at`. */
  revision: Instant;
}

export interface TimelineAssignment extends AssignmentFacts {
  id: string;
  title: string;
}

export interface TimelineRecords {
  check_ins: TimelineCheckIn[];
  assignments: TimelineAssignment[];
}

/** A link's recent records without their text, so that charts and figures cost one read. */
export interface Timeline extends TimelineRecords {
  /** The last date that it covers. A cached copy says nothing about later dates. */
  as_of: LocalDate;
}

/** Records that were read again. Each replaces its entry. */
export interface TimelineSources {
  checkIns: readonly Stored<CheckInEntry>[];
  assignments: readonly Stored<Assignment>[];
}

export const EMPTY_TIMELINE: TimelineRecords = { check_ins: [], assignments: [] };

function replaceById<T extends { id: string }>(
  entries: readonly T[],
  replacements: readonly T[],
): T[] {
  const entriesById = new Map([...entries, ...replacements].map((entry) => [entry.id, entry]));
  return [...entriesById.values()].sort((first, second) => first.id.localeCompare(second.id));
}

export function updateTimeline(
  timeline: TimelineRecords,
  sources: TimelineSources,
  today: LocalDate,
): Timeline {
  const checkIns = replaceById(
    timeline.check_ins,
    sources.checkIns.map(({ id, date, mood, emotions, updated_at }) => ({
      id,
      date,
      mood,
      emotions,
      revision: updated_at,
    })),
  );
  const assignments = replaceById(
    timeline.assignments,
    sources.assignments.map((assignment) => ({
      id: assignment.id,
      title: assignment.template_snapshot.title,
      ...toAssignmentFacts(assignment),
    })),
  );

  const checkInCutoff = getRangeEndingOn(today, TIMELINE_DAYS).from;
  const assignmentCutoff = getRangeEndingOn(today, TIMELINE_DAYS / 2).from;
  // Ids end with the date, so the last entry is the latest. It is kept at any age for `lastCheckIn`.
  const latestCheckIn = checkIns.at(-1);
  return {
    as_of: today,
    check_ins: checkIns.filter(
      (checkIn) => checkIn.date >= checkInCutoff || checkIn === latestCheckIn,
    ),
    assignments: assignments.filter((assignment) => assignment.dueDate >= assignmentCutoff),
  };
}
