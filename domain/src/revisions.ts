import type { Instant } from './dates';

/** A record that is edited in place. Its `updated_at` identifies each revision. */
export interface Revisioned {
  updated_at: Instant;
  /** The revisions that the author saw before writing this one. Kept only on the device. */
  parent_revisions?: Instant[];
}

/** A merge is a revision of its own, because no device has seen its result. */
export function getMergeRevision(newer: Revisioned): Instant {
  return newer.updated_at + 1;
}

/** The revision of a merge that left out the text of `newer`. It does not acknowledge `newer`. */
export function getPartialMergeRevision(newer: Revisioned): Instant {
  return newer.updated_at + 2;
}

/** Returns a revision after `previous`, even when the device clock has moved back. */
export function createRevision(
  now: Instant,
  previous: Revisioned | undefined,
): Required<Revisioned> {
  if (!previous) return { updated_at: now, parent_revisions: [] };
  return {
    updated_at: Math.max(now, getPartialMergeRevision(previous) + 1),
    parent_revisions: [...(previous.parent_revisions ?? []), previous.updated_at],
  };
}

/** Combines texts that two devices wrote independently. Idempotent. */
export function mergeTexts(stored: string, incoming: string): string {
  if (stored.includes(incoming)) return stored;
  return incoming.includes(stored) ? incoming : `${stored}\n\n${incoming}`;
}
