import { DAY_MS } from '@entretempo/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { reportCrash } from '../crashes/crashReporting';
import { createOutboxTable, type OutboxTable } from '../sync/outboxTable';
import { createKeyValueTable, type KeyValueTable } from './keyValueTable';
import { openDatabaseFile } from './openDatabaseFile';
import { prepareDatabase, type SqlDatabase } from './sqlDatabase';

export interface UserStorage {
  cache: KeyValueTable;
  drafts: KeyValueTable;
  outbox: OutboxTable;
}

/** Measured from the latest cache write, so that a device that stays offline keeps its cache. */
const CACHE_RETENTION_MS = 14 * DAY_MS;
const ERASURE_KEY_PREFIX = 'pendingErasure:';

let openedDatabase: Promise<SqlDatabase | null> | undefined;

/** Resolves to null when the file cannot be opened, which is expected only in a second browser tab. */
function getDeviceDatabase(): Promise<SqlDatabase | null> {
  openedDatabase ??= openDatabaseFile('entretempo.db')
    .then(prepareDatabase)
    .catch((error: unknown) => {
      if (Platform.OS !== 'web') reportCrash(error);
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

/** Marks all of a user's rows for `pruneStorage`. The mark survives a crash and reaches other tabs. */
export function requestErasure(userId: string): Promise<void> {
  return AsyncStorage.setItem(ERASURE_KEY_PREFIX + userId, 'true');
}

/** Performs requested erasures, and removes other users' copies of server data and expired ones. */
export async function pruneStorage(currentUserId: string | null): Promise<void> {
  const database = await getDeviceDatabase();
  if (!database) return;

  for (const key of await AsyncStorage.getAllKeys()) {
    const userId = key.slice(ERASURE_KEY_PREFIX.length);
    if (!key.startsWith(ERASURE_KEY_PREFIX) || userId === currentUserId) continue;
    for (const table of ['outbox', 'drafts'])
      await database.runAsync(`DELETE FROM ${table} WHERE user_id = ?`, [userId]);
    await AsyncStorage.removeItem(key);
  }
  await database.runAsync(`DELETE FROM outbox WHERE state = 'synced' AND user_id IS NOT ?`, [
    currentUserId,
  ]);
  await database.runAsync(
    'DELETE FROM cache WHERE user_id IS NOT ? OR written_at < (SELECT MAX(written_at) FROM cache) - ?',
    [currentUserId, CACHE_RETENTION_MS],
  );
  // The write-ahead log holds the text of deleted rows until it is truncated.
  await database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Call when the server confirms that the account still exists. */
export function cancelErasure(userId: string): Promise<void> {
  return AsyncStorage.removeItem(ERASURE_KEY_PREFIX + userId);
}
