import {
  AppError,
  computeBackoffMs,
  DAY_MS,
  MINUTE_MS,
  type ErrorCode,
  type Instant,
} from '@entretempo/domain';
import type { OutboxEntry, OutboxRecord, SyncState } from './outboxRecord';
import type { OutboxTable } from './outboxTable';

export interface OutboxOptions {
  /** Resolves to null when the server has the entry, or to the reason it refused. Rejects when a retry may work. */
  send(entry: OutboxEntry): Promise<ErrorCode | null>;
  onChange(records: OutboxRecord[]): void;
  getNow(): Instant;
}

export interface Outbox {
  /** Resolves once the entry is durable. */
  save(entry: OutboxEntry): Promise<void>;
  /** Sends the pending records in save order. Never rejects. */
  flush(): Promise<void>;
  retry(revision: number): Promise<void>;
  discard(revision: number): Promise<void>;
  close(): void;
}

/** A synced record stays on screen until the cache has it, which may be after a restart. */
const SYNCED_RETENTION_MS = 2 * DAY_MS;

export function replaceRecord(records: OutboxRecord[], record: OutboxRecord): OutboxRecord[] {
  return [...records.filter(({ kind, id }) => kind !== record.kind || id !== record.id), record];
}

/** Records with the same key must reach the server in save order. */
function getOrderingKey(record: OutboxRecord): string {
  return record.kind === 'noteVersion' ? record.payload.note_id : record.id;
}

export async function openOutbox(
  table: OutboxTable,
  { send, onChange, getNow }: OutboxOptions,
): Promise<Outbox> {
  let records: OutboxRecord[] = [];
  let lastFlush = Promise.resolve();
  let isFlushQueued = false;
  let isClosed = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishRecords(nextRecords: OutboxRecord[]): void {
    records = nextRecords;
    if (!isClosed) onChange(records);
  }

  async function updateState(
    revision: number,
    state: SyncState,
    errorCode: ErrorCode | null,
  ): Promise<void> {
    const status = { state, errorCode, changedAt: getNow() };
    await table.updateStatus(revision, status);
    publishRecords(
      records.map((record) => (record.revision === revision ? { ...record, ...status } : record)),
    );
  }

  async function sendPendingRecords(): Promise<void> {
    isFlushQueued = false;
    clearTimeout(retryTimer);
    const failedKeys = new Set<string>();

    for (const record of records.filter(({ state }) => state === 'pending')) {
      if (isClosed || !records.includes(record) || failedKeys.has(getOrderingKey(record))) continue;
      try {
        const refusal = await send(record);
        await updateState(record.revision, refusal ? 'refused' : 'synced', refusal);
      } catch (error) {
        failedKeys.add(getOrderingKey(record));
        // Any other failure may be specific to this record and must not block the rest.
        if (error instanceof AppError && error.code === 'unreachable') break;
      }
    }

    failureCount = failedKeys.size > 0 ? failureCount + 1 : 0;
    if (failureCount > 0 && !isClosed)
      retryTimer = setTimeout(flush, computeBackoffMs(failureCount, 1000, MINUTE_MS));
  }

  function flush(): Promise<void> {
    if (!isFlushQueued) lastFlush = lastFlush.then(sendPendingRecords);
    isFlushQueued = true;
    return lastFlush;
  }

  await table.removeSyncedBefore(getNow() - SYNCED_RETENTION_MS);
  publishRecords(await table.readAll());

  return {
    flush,
    save: async (entry) => {
      const changedAt = getNow();
      const revision = await table
        .insert(entry, changedAt)
        .catch(() => Promise.reject(new AppError('storage_failed')));
      publishRecords(
        replaceRecord(records, {
          ...entry,
          revision,
          state: 'pending',
          errorCode: null,
          changedAt,
        }),
      );
    },
    retry: async (revision) => {
      await updateState(revision, 'pending', null);
      void flush();
    },
    discard: async (revision) => {
      await table.remove(revision);
      publishRecords(records.filter((record) => record.revision !== revision));
    },
    close: () => {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
