import {
  reconcileEpisodes,
  type Stored,
  type Summary,
  type SummaryFigures,
} from '@entretempo/domain';
import type { Writer } from '../platform/documents';

/** Records opened and closed episodes in `alerts`, and returns the summary's episode fields. */
export function updateEpisodes(
  writer: Writer,
  summary: Stored<Summary>,
  figures: SummaryFigures,
): Pick<Summary, 'episodes' | 'episode_count'> {
  const { open, opened, closed } = reconcileEpisodes(
    {
      linkId: summary.id,
      linkedOn: summary.linked_on,
      today: figures.as_of,
      openEpisodes: summary.episodes,
      episodeCount: summary.episode_count,
    },
    figures.indicators,
  );

  for (const { id, ...episode } of opened) {
    writer.set('alerts', id, {
      ...episode,
      link_id: summary.id,
      psychologist_id: summary.psychologist_id,
      patient_id: summary.patient_id,
      closed_on: null,
    });
  }
  for (const { id } of closed) writer.update('alerts', id, { closed_on: figures.as_of });

  return { episodes: open, episode_count: summary.episode_count + opened.length };
}
