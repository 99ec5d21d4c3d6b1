// `expo-sqlite` on Node's SQLite, which accepts `PRAGMA key` but encrypts nothing.
const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/** Databases by file name. */
export const databaseFiles = new Map();

export const recordStatement = jest.fn();

export async function openDatabaseAsync(fileName) {
  if (!databaseFiles.has(fileName)) databaseFiles.set(fileName, new DatabaseSync(':memory:'));
  const database = databaseFiles.get(fileName);
  return {
    async execAsync(sql) {
      recordStatement(sql);
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      recordStatement(sql);
      return { lastInsertRowId: database.prepare(sql).run(...parameters).lastInsertRowid };
    },
    async getAllAsync(sql, parameters) {
      recordStatement(sql);
      return database.prepare(sql).all(...parameters);
    },
  };
}

export async function deleteDatabaseAsync(fileName) {
  if (!databaseFiles.delete(fileName)) throw new Error(`Database '${fileName}' not found`);
}
