import { selectLatestReview, type EpisodeReview } from '@entretempo/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { readDocuments, recomputeDocument } from '../platform/documents';
import { runQuery } from '../platform/queries';
import { createTriggerOptions } from '../platform/triggers';

async function readLatestReview(linkId: string, episodeId: string): Promise<EpisodeReview | null> {
  const [note] = await runQuery(selectLatestReview(linkId, episodeId));
  if (!note?.review) return null;
  return {
    action: note.review.action,
    seen_very_low_revisions: note.review.seen_very_low_revisions,
    reviewed_on: note.date,
  };
}

/** Copies the latest review note of each episode, without its text, to the alert and the summary. */
export async function reflectReviews(linkId: string, episodeIds: string[]): Promise<void> {
  await recomputeDocument('summaries', linkId, async (summary, writer) => {
    // `episodeIds` comes from a client, so it may name another link's alerts.
    const alerts = (await readDocuments('alerts', episodeIds)).filter(
      (alert) => alert.link_id === linkId,
    );
    let { episodes } = summary;
    for (const alert of alerts) {
      const review = await readLatestReview(linkId, alert.id);
      writer.update('alerts', alert.id, { review });
      episodes = episodes.map((episode) =>
        episode.id === alert.id ? { ...episode, review } : episode,
      );
    }
    return { episodes };
  });
}

export const onNoteWritten = onDocumentWritten(
  createTriggerOptions('clinicalNotes'),
  async ({ data }) => {
    if (data?.after.get('kind') !== 'alert_review') return;
    await reflectReviews(data.after.get('link_id'), data.after.get('review.episode_ids'));
  },
);
