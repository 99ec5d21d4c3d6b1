import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabase } from './sqlDatabase';

/** The file is not encrypted, because SQLCipher and SecureStore do not exist on the web. */
export async function openDatabaseFile(fileName: string): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(fileName);
  // The browser's file system has no shared memory, so a write-ahead log needs an exclusive lock.
  await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}
