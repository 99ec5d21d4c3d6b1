import type { Instant } from '@entretempo/domain';
import type { SqlDatabase } from '../storage/sqlDatabase';
import type { OutboxEntry, OutboxRecord, SyncStatus } from './outboxRecord';

/** One user's rows of the outbox. */
export interface OutboxTable {
  readAll(): Promise<OutboxRecord[]>;
  /** Replaces any row with the same kind and id. Returns the new revision. */
  insert(entry: OutboxEntry, now: Instant): Promise<number>;
  updateStatus(revision: number, status: SyncStatus): Promise<unknown>;
  remove(revision: number): Promise<unknown>;
  removeSyncedBefore(instant: Instant): Promise<unknown>;
}

export function createOutboxTable(database: SqlDatabase, userId: string): OutboxTable {
  return {
    readAll: async () => {
      const rows = await database.getAllAsync<Omit<OutboxRecord, 'payload'> & { payload: string }>(
        `SELECT revision, kind, record_id AS id, payload, state, error_code AS errorCode, changed_at AS changedAt
         FROM outbox WHERE user_id = ? ORDER BY revision`,
        [userId],
      );
      return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
    },
    insert: async ({ kind, id, payload }, now) => {
      const result = await database.runAsync(
        `REPLACE INTO outbox (user_id, kind, record_id, payload, state, changed_at) VALUES (?, ?, ?, ?, 'pending', ?)`,
        [userId, kind, id, JSON.stringify(payload), now],
      );
      return result.lastInsertRowId;
    },
    updateStatus: (revision, { state, errorCode, changedAt }) =>
      database.runAsync(
        'UPDATE outbox SET state = ?, error_code = ?, changed_at = ? WHERE revision = ?',
        [state, errorCode, changedAt, revision],
      ),
    remove: (revision) => database.runAsync('DELETE FROM outbox WHERE revision = ?', [revision]),
    removeSyncedBefore: (instant) =>
      database.runAsync(`DELETE FROM outbox WHERE state = 'synced' AND changed_at < ?`, [instant]),
  };
}
