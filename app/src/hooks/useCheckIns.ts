import {
  filterByRange,
  mergeCheckIns,
  selectOwnCheckIns,
  selectOwnCheckInsInRange,
  type CheckInEntry,
  type DateRange,
  type QuerySpec,
} from '@entretempo/domain';
import { useMemo } from 'react';
import type { Live } from '../stores/liveData';
import { useLiveQuery } from './useLiveData';
import { useOutboxRecords } from './useOutboxRecords';
import { useUser } from './useUser';

export const RECENT_CHECK_IN_DAYS = 30;

export interface OwnCheckIns {
  server: Live<CheckInEntry[]>;
  /** Server and unsent entries, newest first. */
  entries: CheckInEntry[];
}

function useOwnCheckIns(spec: QuerySpec<'checkIns'>): OwnCheckIns {
  const server = useLiveQuery(spec);
  const records = useOutboxRecords('checkIn');
  const entries = useMemo(
    () => mergeCheckIns([...records.map((record) => record.payload), ...(server.data ?? [])]),
    [server.data, records],
  );
  return { server, entries };
}

/** The query has no date in it, so its cache entry is still valid the next day. */
export function useRecentCheckIns(): OwnCheckIns {
  return useOwnCheckIns({ ...selectOwnCheckIns(useUser().id), limit: RECENT_CHECK_IN_DAYS });
}

export function useCheckInsInRange(range: DateRange): OwnCheckIns {
  const { server, entries } = useOwnCheckIns(selectOwnCheckInsInRange(useUser().id, range));
  return { server, entries: filterByRange(entries, range) };
}
