import {
  addCheckInDates,
  listEarnedAchievements,
  selectBestGameSession,
  selectFirstGameSession,
  selectMissedBeforeArchive,
  selectOwnAssignments,
  type Game,
  type Instant,
  type LocalDate,
  type Progress,
} from '@entretempo/domain';
import { recomputeDocument } from '../platform/documents';
import { countResults, runQuery } from '../platform/queries';

/** Applies `computeChanges` and awards each newly earned achievement in the same write. */
async function refreshProgress(
  patientId: string,
  now: Instant,
  computeChanges: (progress: Progress) => Promise<Partial<Progress>>,
): Promise<void> {
  await recomputeDocument('progress', patientId, async (progress, writer) => {
    const changes = await computeChanges(progress);
    const newCodes = listEarnedAchievements({ ...progress, ...changes }).filter(
      (code) => !progress.awarded_codes.includes(code),
    );
    for (const code of newCodes)
      writer.set('achievements', `${patientId}_${code}`, {
        patient_id: patientId,
        code,
        earned_at: now,
      });
    return { ...changes, awarded_codes: [...progress.awarded_codes, ...newCodes] };
  });
}

export function recordCheckInDates(
  patientId: string,
  dates: LocalDate[],
  now: Instant,
): Promise<void> {
  return refreshProgress(patientId, now, async (progress) => addCheckInDates(progress, dates));
}

export function recountActivities(patientId: string, now: Instant): Promise<void> {
  return refreshProgress(patientId, now, async () => ({
    done_activity_count: await countResults(selectOwnAssignments(patientId, ['done'])),
    overdue_activity_count:
      (await countResults(selectOwnAssignments(patientId, ['overdue']))) +
      (await countResults(selectMissedBeforeArchive(patientId))),
  }));
}

export function refreshBestScore(patientId: string, game: Game, now: Instant): Promise<void> {
  return refreshProgress(patientId, now, async (progress) => {
    const [[best], [first]] = await Promise.all([
      runQuery(selectBestGameSession(patientId, game)),
      runQuery(selectFirstGameSession(patientId, game)),
    ]);
    if (!best || !first) return {};
    return {
      best_scores: { ...progress.best_scores, [game]: best.score },
      has_improved_score: progress.has_improved_score || best.score > first.score,
    };
  });
}
