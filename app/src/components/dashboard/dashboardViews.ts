import { getTriageGroup, needsReview, type Summary } from '@entretempo/domain';

export const PATIENT_FILTERS = {
  all: () => true,
  alerts: (summary) => getTriageGroup(summary) === 'attention',
  watch: (summary) => getTriageGroup(summary) === 'watch',
  unreviewed: needsReview,
  unread: (summary) => summary.unread_count > 0,
} satisfies Record<string, (summary: Summary) => boolean>;

export type PatientFilter = keyof typeof PATIENT_FILTERS;
export type DashboardView = PatientFilter | 'invites' | 'archived';

export const DASHBOARD_VIEWS: DashboardView[] = [
  'all',
  'alerts',
  'invites',
  'watch',
  'unreviewed',
  'unread',
  'archived',
];
