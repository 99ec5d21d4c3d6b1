type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ lastInsertRowId: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** Entry N upgrades schema version N to N + 1. Released entries are never edited. */
const MIGRATIONS = [
  `CREATE TABLE outbox (
     revision INTEGER PRIMARY KEY AUTOINCREMENT,
     user_id TEXT NOT NULL,
     kind TEXT NOT NULL,
     record_id TEXT NOT NULL,
     payload TEXT NOT NULL,
     state TEXT NOT NULL,
     error_code TEXT,
     changed_at INTEGER NOT NULL,
     UNIQUE (user_id, kind, record_id)
   );
   CREATE TABLE drafts (
     user_id TEXT NOT NULL, key TEXT NOT NULL, written_at INTEGER NOT NULL, value TEXT NOT NULL,
     UNIQUE (user_id, key)
   );
   CREATE TABLE cache (
     user_id TEXT NOT NULL, key TEXT NOT NULL, written_at INTEGER NOT NULL, value TEXT NOT NULL,
     UNIQUE (user_id, key)
   );`,
];

async function migrateSchema(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = row?.user_version ?? 0; version < MIGRATIONS.length; version += 1) {
    await database.execAsync(
      `BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`,
    );
  }
}

/** Migrates `database` and returns a view of it that runs statements in call order. */
export async function prepareDatabase(database: SqlDatabase): Promise<SqlDatabase> {
  // Overwrites deleted rows, so that their text does not remain in the file.
  await database.execAsync('PRAGMA secure_delete = ON');
  // A commit is then one append and one flush, and still survives a power loss.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  // The whole log is read at launch, so it is kept to a tenth of the default page count.
  await database.execAsync('PRAGMA wal_autocheckpoint = 100');
  await migrateSchema(database);

  // expo-sqlite prepares and executes in separate async steps, so concurrent calls can reorder.
  let lastStatement: Promise<unknown> = Promise.resolve();
  function enqueueStatement<T>(execute: () => Promise<T>): Promise<T> {
    const result = lastStatement.then(execute, execute);
    lastStatement = result;
    return result;
  }
  return {
    execAsync: (sql) => enqueueStatement(() => database.execAsync(sql)),
    runAsync: (sql, parameters) => enqueueStatement(() => database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => enqueueStatement(() => database.getAllAsync(sql, parameters)),
  };
}
