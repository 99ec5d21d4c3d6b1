import { selectActiveSummaries, type Stored, type Summary } from '@entretempo/domain';
import type { Live } from '../stores/liveData';
import { useLiveDocument, useLiveQuery } from './useLiveData';
import { useUser } from './useUser';

/** One listener serves the dashboard, the inbox, the tab badge and the patient picker. */
export function useActiveSummaries(): Live<Stored<Summary>[]> {
  return useLiveQuery(selectActiveSummaries(useUser().id));
}

/** Reads the document only when the dashboard's listener does not have it. */
export function useSummary(linkId: string): Live<Stored<Summary> | null> {
  const summaries = useActiveSummaries();
  const listed = summaries.data?.find((summary) => summary.id === linkId);
  const single = useLiveDocument('summaries', listed ? null : linkId);
  return listed ? { ...summaries, data: listed } : single;
}
