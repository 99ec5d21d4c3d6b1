import { selectSeriesHead } from '@entretempo/domain';
import { defineCallable } from '../platform/callables';
import { runTransaction } from '../platform/documents';
import { runQuery } from '../platform/queries';

/** Prevents further instances. The instances already sent keep their status. */
export const stopSeries = defineCallable('stopSeries', ['psychologist'], ({ seriesId }, { user }) =>
  runTransaction(async (transaction, writer) => {
    const heads = await runQuery(selectSeriesHead(user.id, seriesId), transaction);
    heads.forEach((head) => writer.update('assignments', head.id, { is_series_head: false }));
  }),
);
