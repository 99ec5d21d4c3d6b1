import { createOutboxTable, type OutboxTable } from '../sync/outboxTable';
import { createKeyValueTable, type KeyValueTable } from './keyValueTable';
import { openDatabaseFile } from './openDatabaseFile';
import { prepareDatabase, type SqlDatabase } from './sqlDatabase';

export interface UserStorage {
  cache: KeyValueTable;
  drafts: KeyValueTable;
  outbox: OutboxTable;
}

const MAXIMUM_CACHE_ROWS = 600;

let openedDatabase: Promise<SqlDatabase | null> | undefined;

/** Resolves to null when the file cannot be opened, as in a second browser tab. */
function getDeviceDatabase(): Promise<SqlDatabase | null> {
  openedDatabase ??= openDatabaseFile('entretempo.db')
    .then(prepareDatabase)
    .catch(() => {
      // The other tab may be closed by the time that sign-out has to erase the file.
      openedDatabase = undefined;
      return null;
    });
  return openedDatabase;
}

export async function openUserStorage(userId: string): Promise<UserStorage | null> {
  const database = await getDeviceDatabase();
  return (
    database && {
      cache: createKeyValueTable(database, 'cache', userId),
      drafts: createKeyValueTable(database, 'drafts', userId),
      outbox: createOutboxTable(database, userId),
    }
  );
}

/** Removes the copies of server data that belong to anyone but `userId`, and the oldest of theirs. */
export async function pruneServerCopies(userId: string | null): Promise<void> {
  const database = await getDeviceDatabase();
  await database?.runAsync(`DELETE FROM outbox WHERE state = 'synced' AND user_id IS NOT ?`, [
    userId,
  ]);
  await database?.runAsync(
    'DELETE FROM cache WHERE user_id IS NOT ? OR rowid NOT IN (SELECT rowid FROM cache ORDER BY rowid DESC LIMIT ?)',
    [userId, MAXIMUM_CACHE_ROWS],
  );
}

export async function eraseUserStorage(userId: string): Promise<void> {
  const database = await getDeviceDatabase();
  for (const table of ['outbox', 'drafts', 'cache']) {
    await database?.runAsync(`DELETE FROM ${table} WHERE user_id = ?`, [userId]);
  }
}
