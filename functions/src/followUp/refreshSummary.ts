import {
  ADHERENCE_WINDOW_DAYS,
  computeSummaryFigures,
  EMPTY_TIMELINE,
  getLaterDate,
  getRangeEndingOn,
  selectLinkAssignmentsInRange,
  selectLinkCheckInsInRange,
  updateTimeline,
  type Instant,
  type LocalDate,
  type Summary,
  type TimelineSources,
} from '@entretempo/domain';
import { readDocument, readDocuments, recomputeDocument } from '../platform/documents';
import { runQuery } from '../platform/queries';
import { getDateInZone } from '../platform/timeZones';
import { updateEpisodes } from './updateEpisodes';

/** The records known to have changed. They may be older than the indicator window. */
interface ChangedRecords {
  checkInIds?: string[];
  assignmentIds?: string[];
}

/** Reads the indicator window of each changed collection, or of both when the date has changed. */
async function readSources(
  linkId: string,
  today: LocalDate,
  hasDateChanged: boolean,
  { checkInIds, assignmentIds }: ChangedRecords,
): Promise<TimelineSources> {
  const window = getRangeEndingOn(today, ADHERENCE_WINDOW_DAYS + 1);
  const [recentCheckIns, changedCheckIns, recentAssignments, changedAssignments] =
    await Promise.all([
      checkInIds || hasDateChanged ? runQuery(selectLinkCheckInsInRange(linkId, window)) : [],
      readDocuments('checkIns', checkInIds ?? []),
      assignmentIds || hasDateChanged ? runQuery(selectLinkAssignmentsInRange(linkId, window)) : [],
      readDocuments('assignments', assignmentIds ?? []),
    ]);
  return {
    checkIns: [...recentCheckIns, ...changedCheckIns],
    assignments: [...recentAssignments, ...changedAssignments],
  };
}

/** Recomputes a link's timeline, figures and episodes from its records, in one atomic write. */
export async function refreshSummary(
  linkId: string,
  now: Instant,
  changed: ChangedRecords,
): Promise<void> {
  await recomputeDocument('summaries', linkId, async (summary, writer) => {
    const [link, previousTimeline] = await Promise.all([
      readDocument('careLinks', linkId),
      readDocument('timelines', linkId),
    ]);
    if (!link) return null;

    // A run that started before midnight must not move the figures back a day.
    const today =
      link.archived_on ?? getLaterDate(getDateInZone(now, link.time_zone), summary.as_of);
    const sources = await readSources(linkId, today, today !== summary.as_of, changed);
    const timeline = updateTimeline(previousTimeline ?? EMPTY_TIMELINE, sources, today);
    const figures = computeSummaryFigures(timeline, summary.linked_on, today);
    const status: Summary['status'] = link.status === 'active' ? 'active' : 'archived';
    if (status === 'archived')
      figures.indicators = { ...figures.indicators, alerts: [], watch: [] };

    writer.set('timelines', linkId, timeline);
    return { ...figures, ...updateEpisodes(writer, summary, figures), status };
  });
}
