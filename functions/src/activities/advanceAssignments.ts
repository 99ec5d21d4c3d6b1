import {
  buildAssignment,
  buildAssignmentId,
  getNextDueDate,
  isPastDue,
  selectLinkAssignmentsByStatus,
  selectLinkSeriesHeads,
  type Instant,
  type LocalDate,
} from '@entretempo/domain';
import { recomputeDocument, runTransaction } from '../platform/documents';
import { runQuery } from '../platform/queries';

async function advanceAssignment(
  assignmentId: string,
  today: LocalDate,
  now: Instant,
): Promise<void> {
  await recomputeDocument('assignments', assignmentId, async (assignment, writer) => {
    const isOverdue = isPastDue(assignment, today);
    if (!isOverdue && !assignment.is_series_head) return null;
    // The head flag moves in the same write, so concurrent runs create one successor.
    if (assignment.is_series_head) {
      const dueDate = getNextDueDate(assignment, today);
      writer.set(
        'assignments',
        buildAssignmentId(assignment.series_id, dueDate),
        buildAssignment(assignment, dueDate, now),
      );
    }
    return { status: isOverdue ? 'overdue' : assignment.status, is_series_head: false };
  });
}

/** Marks a link's past-due assignments overdue and creates the next instance of each series. */
export async function advanceAssignments(
  linkId: string,
  today: LocalDate,
  now: Instant,
): Promise<void> {
  const candidates = await Promise.all([
    runQuery(selectLinkAssignmentsByStatus(linkId, ['pending', 'draft'])),
    runQuery(selectLinkSeriesHeads(linkId)),
  ]);
  const ids = new Set(
    candidates
      .flat()
      .filter((assignment) => assignment.due_date < today)
      .map((assignment) => assignment.id),
  );
  await Promise.all([...ids].map((id) => advanceAssignment(id, today, now)));
}

/** Cancels a link's open assignments and ends its series. */
export function closeAssignments(linkId: string, archivedOn: LocalDate): Promise<void> {
  return runTransaction(async (transaction, writer) => {
    const heads = await runQuery(selectLinkSeriesHeads(linkId), transaction);
    const openAssignments = await runQuery(
      selectLinkAssignmentsByStatus(linkId, ['pending', 'draft', 'overdue']),
      transaction,
    );
    heads.forEach(({ id }) => writer.update('assignments', id, { is_series_head: false }));
    for (const { id, due_date } of openAssignments) {
      writer.update('assignments', id, {
        status: 'cancelled',
        missed_before_archive: due_date < archivedOn,
      });
    }
  });
}
