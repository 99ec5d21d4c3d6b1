import type { Instant } from '@entretempo/domain';
import { useShallow } from 'zustand/react/shallow';
import type { OutboxKind, OutboxRecord, SyncState } from '../services/sync/outboxRecord';
import { useOutboxStore } from '../stores/outbox';

/** Returns the records of `kind` that server data confirmed at `serverUpdatedAt` may lack. */
export function useOutboxRecords<K extends OutboxKind>(
  kind: K,
  serverUpdatedAt: Instant | null = null,
): OutboxRecord<K>[] {
  return useOutboxStore(
    useShallow(({ records }) =>
      records.filter(
        (record) =>
          record.kind === kind &&
          (record.state !== 'synced' || record.changedAt >= (serverUpdatedAt ?? 0)),
      ),
    ),
  ) as unknown as OutboxRecord<K>[];
}

export function useUnsentRecords(): OutboxRecord[] {
  return useOutboxStore(
    useShallow(({ records }) => records.filter((record) => record.state !== 'synced')),
  );
}

export function useSyncState(kind: OutboxKind, id: string): SyncState {
  return useOutboxStore(
    ({ records }) =>
      records.find((record) => record.kind === kind && record.id === id)?.state ?? 'synced',
  );
}
