import type { Summary } from './summary';

export const TRIAGE_GROUPS = ['attention', 'watch', 'other'] as const;
export type TriageGroup = (typeof TRIAGE_GROUPS)[number];

export const SORT_ORDERS = ['priority', 'name', 'adherence', 'mood', 'last_check_in'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export function getTriageGroup({ indicators }: Summary): TriageGroup {
  if (indicators.alerts.length > 0) return 'attention';
  return indicators.watch.length > 0 ? 'watch' : 'other';
}

/** True when an open episode has no review, or a mood 1 arrived after its review. */
export function needsReview({ episodes, very_low_revisions }: Summary): boolean {
  return episodes.some(
    ({ review }) =>
      !review ||
      very_low_revisions.some((revision) => !review.seen_very_low_revisions.includes(revision)),
  );
}

type Comparator = (first: Summary, second: Summary) => number;

const REASON_SEVERITY = { low_mood: 8, very_low_day: 4, silence: 2, mood_drop: 1 };
const nameCollator = new Intl.Collator('pt-BR');

function computeSeverity({ indicators }: Summary): number {
  return [...indicators.alerts, ...indicators.watch].reduce(
    (sum, reason) => sum + REASON_SEVERITY[reason],
    0,
  );
}

// A missing figure sorts first, because no data must not read as healthy.
const COMPARATORS: Record<SortOrder, Comparator> = {
  priority: (first, second) =>
    Number(needsReview(second)) - Number(needsReview(first)) ||
    computeSeverity(second) - computeSeverity(first),
  name: (first, second) => nameCollator.compare(first.patient_name, second.patient_name),
  adherence: (first, second) =>
    (first.indicators.adherence ?? -1) - (second.indicators.adherence ?? -1),
  mood: (first, second) =>
    (first.indicators.averageMood ?? 0) - (second.indicators.averageMood ?? 0),
  last_check_in: (first, second) =>
    (first.indicators.lastCheckIn ?? '').localeCompare(second.indicators.lastCheckIn ?? ''),
};

export function sortSummaries<T extends Summary>(summaries: readonly T[], order: SortOrder): T[] {
  return [...summaries].sort(
    (first, second) => COMPARATORS[order](first, second) || COMPARATORS.name(first, second),
  );
}
