import { shiftDate, type Instant, type LocalDate } from '../dates';
import { SILENCE_DAYS, type AlertReason, type Indicators, type WatchReason } from './indicators';

export type EpisodeReason = AlertReason | WatchReason;

export const REVIEW_ACTIONS = [
  'messaged',
  'called',
  'next_session',
  'referred',
  'no_action',
] as const;
export type ReviewAction = (typeof REVIEW_ACTIONS)[number];

/** The part of an `alert_review` note that says what was on screen and what was done. */
export interface ReviewDetails {
  action: ReviewAction;
  episode_ids: string[];
  /** `Summary.very_low_revisions` at review time. A revision missing here is a later mood 1. */
  seen_very_low_revisions: Instant[];
}

export interface EpisodeReview extends Omit<ReviewDetails, 'episode_ids'> {
  reviewed_on: LocalDate;
}

export interface Episode {
  id: string;
  reason: EpisodeReason;
  opened_on: LocalDate;
  review: EpisodeReview | null;
}

/** An episode in the `alerts` history. */
export interface Alert extends Omit<Episode, 'id'> {
  link_id: string;
  psychologist_id: string;
  patient_id: string;
  closed_on: LocalDate | null;
}

interface EpisodeState {
  linkId: string;
  linkedOn: LocalDate;
  today: LocalDate;
  openEpisodes: readonly Episode[];
  /** Episodes ever opened on the link; the source of episode ids. */
  episodeCount: number;
}

interface EpisodeChanges {
  open: Episode[];
  opened: Episode[];
  closed: Episode[];
}

export function isAlertReason(reason: EpisodeReason): reason is AlertReason {
  return reason === 'low_mood' || reason === 'silence';
}

/** Opens an episode for each new reason and closes those whose reason no longer holds. */
export function reconcileEpisodes(state: EpisodeState, indicators: Indicators): EpisodeChanges {
  const reasons: EpisodeReason[] = [...indicators.alerts, ...indicators.watch];
  const silenceStart = shiftDate(indicators.lastCheckIn ?? state.linkedOn, SILENCE_DAYS);
  const opened = reasons
    .filter((reason) => !state.openEpisodes.some((episode) => episode.reason === reason))
    .map((reason, index) => ({
      id: `${state.linkId}_${state.episodeCount + index + 1}`,
      reason,
      opened_on: reason === 'silence' ? silenceStart : state.today,
      review: null,
    }));
  const candidates = [...state.openEpisodes, ...opened];

  return {
    open: reasons.flatMap((reason) => candidates.filter((episode) => episode.reason === reason)),
    opened,
    closed: state.openEpisodes.filter((episode) => !reasons.includes(episode.reason)),
  };
}
