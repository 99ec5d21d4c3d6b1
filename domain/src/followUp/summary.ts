import type { Mood } from '../checkIns/checkIn';
import { filterByRange, getRangeEndingOn, type Instant, type LocalDate } from '../dates';
import type { Message } from '../messages/message';
import { ADHERENCE_WINDOW_DAYS } from './adherence';
import type { Episode } from './episodes';
import { computeIndicators, MOOD_WINDOW_DAYS, type Indicators } from './indicators';
import { listDailyMoods } from './mood';
import type { TimelineRecords } from './timeline';

export interface SummaryFigures {
  /** The patient's date for which the figures were computed. */
  as_of: LocalDate;
  indicators: Indicators;
  /** Moods of the 14 dates ending on `as_of`. */
  daily_moods: (Mood | null)[];
  /** `updated_at` of each mood-1 check-in in the 7 dates ending on `as_of`. */
  very_low_revisions: Instant[];
}

/** Everything that a dashboard row or an inbox row shows. Its id is the link id. */
export interface Summary extends SummaryFigures {
  status: 'active' | 'archived';
  psychologist_id: string;
  patient_id: string;
  patient_name: string;
  linked_on: LocalDate;
  episodes: Episode[];
  episode_count: number;
  /** Messages that the psychologist has not read. */
  unread_count: number;
  last_message: Pick<Message, 'sender_id' | 'body' | 'created_at'> | null;
}

export function computeSummaryFigures(
  timeline: TimelineRecords,
  linkedOn: LocalDate,
  today: LocalDate,
): SummaryFigures {
  const checkIns = timeline.check_ins;
  return {
    as_of: today,
    indicators: computeIndicators({ today, linkedOn, checkIns, assignments: timeline.assignments }),
    daily_moods: listDailyMoods(checkIns, getRangeEndingOn(today, ADHERENCE_WINDOW_DAYS)),
    very_low_revisions: filterByRange(checkIns, getRangeEndingOn(today, MOOD_WINDOW_DAYS))
      .filter((checkIn) => checkIn.mood === 1)
      .map((checkIn) => checkIn.revision),
  };
}
