import {
  isPastDue,
  selectOwnAssignments,
  type Assignment,
  type AssignmentStatus,
  type Stored,
} from '@entretempo/domain';
import { useToday } from '../stores/device';
import type { Live } from '../stores/liveData';
import { useLiveDocument, useLiveQuery } from './useLiveData';
import { useOutboxRecords } from './useOutboxRecords';
import { usePagedQuery, type Paged } from './usePagedQuery';
import { useUser } from './useUser';

export const ACTIVITY_TABS = ['pending', 'overdue', 'done'] as const;
export type ActivityTab = (typeof ACTIVITY_TABS)[number];

const PAGE_SIZE = 20;

function useOpenAssignments(): Live<Stored<Assignment>[]> {
  return useLiveQuery(selectOwnAssignments(useUser().id, ['pending', 'draft']));
}

function useAssignmentPages(status: AssignmentStatus | null): Paged<Stored<Assignment>> {
  const patientId = useUser().id;
  return usePagedQuery(status && selectOwnAssignments(patientId, [status]), PAGE_SIZE);
}

/** Sorts by the device's date and unsent submissions, without waiting for the server. */
export function useAssignmentsInTab(tab: ActivityTab): Paged<Stored<Assignment>> {
  const today = useToday();
  const open = useOpenAssignments();
  const overdue = useAssignmentPages(tab === 'pending' ? null : 'overdue');
  const done = useAssignmentPages(tab === 'done' ? 'done' : null);
  const submittedIds = useOutboxRecords('response')
    .filter((record) => record.payload.state === 'submitted' && record.state !== 'refused')
    .map((record) => record.id);

  function getTab(assignment: Stored<Assignment>): ActivityTab {
    if (assignment.status === 'done' || submittedIds.includes(assignment.id)) return 'done';
    return assignment.status === 'overdue' || isPastDue(assignment, today) ? 'overdue' : 'pending';
  }

  const loaded = [open, overdue, done].flatMap((query) => query.data ?? []);
  const assignments = [...new Map(loaded.map((assignment) => [assignment.id, assignment])).values()]
    .filter((assignment) => getTab(assignment) === tab)
    .sort(
      (first, second) =>
        first.due_date.localeCompare(second.due_date) * (tab === 'pending' ? 1 : -1),
    );

  const pending = { ...open, hasMore: false, isLoadingMore: false, loadMore: () => undefined };
  const source = { pending, overdue, done }[tab];
  return {
    ...source,
    data: source.data === undefined && assignments.length === 0 ? undefined : assignments,
  };
}

/** Offline, an assignment that was never opened is found in the cached lists. */
export function useAssignment(assignmentId: string): Live<Stored<Assignment> | null> {
  const live = useLiveDocument('assignments', assignmentId);
  const lists = [
    useOpenAssignments(),
    useAssignmentPages('overdue'),
    useAssignmentPages(live.errorCode === 'unreachable' ? 'done' : null),
  ];
  const listed = lists
    .flatMap((query) => query.data ?? [])
    .find((assignment) => assignment.id === assignmentId);
  return live.isLive || !listed ? live : { ...live, data: listed };
}
