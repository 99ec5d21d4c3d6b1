import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabase } from './sqlDatabase';

const KEY_NAME = 'database_key';
const KEY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function createKey(fileName: string): Promise<string> {
  // A file restored from another device's backup has no key here and cannot be decrypted.
  // The call rejects when there is no such file.
  await deleteDatabaseAsync(fileName).catch(() => undefined);
  // Two UUIDs give the 64 hex digits of a raw SQLCipher key, from a cryptographic source.
  const key = (randomUUID() + randomUUID()).replaceAll('-', '');
  await SecureStore.setItemAsync(KEY_NAME, key, KEY_OPTIONS);
  return key;
}

export async function openDatabaseFile(fileName: string): Promise<SqlDatabase> {
  const key =
    (await SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS)) ?? (await createKey(fileName));
  const database = await openDatabaseAsync(fileName);
  await database.execAsync(`PRAGMA key = "x'${key}'"`);
  return database;
}
