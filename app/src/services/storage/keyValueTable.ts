import type { SqlDatabase } from './sqlDatabase';

/** One user's JSON values. */
export interface KeyValueTable {
  read(key: string): Promise<unknown>;
  readAll(): Promise<Record<string, unknown>>;
  write(key: string, value: unknown): Promise<unknown>;
  remove(key: string): Promise<unknown>;
}

export function createKeyValueTable(
  database: SqlDatabase,
  table: 'cache' | 'drafts',
  userId: string,
): KeyValueTable {
  return {
    read: async (key) => {
      const [row] = await database.getAllAsync<{ value: string }>(
        `SELECT value FROM ${table} WHERE user_id = ? AND key = ?`,
        [userId, key],
      );
      return row && JSON.parse(row.value);
    },
    readAll: async () => {
      const rows = await database.getAllAsync<{ key: string; value: string }>(
        `SELECT key, value FROM ${table} WHERE user_id = ?`,
        [userId],
      );
      return Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value)]));
    },
    write: (key, value) =>
      database.runAsync(
        `REPLACE INTO ${table} (user_id, key, written_at, value) VALUES (?, ?, ?, ?)`,
        [userId, key, Date.now(), JSON.stringify(value)],
      ),
    remove: (key) =>
      database.runAsync(`DELETE FROM ${table} WHERE user_id = ? AND key = ?`, [userId, key]),
  };
}
