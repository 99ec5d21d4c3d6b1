import { DatabaseSync } from 'node:sqlite';
import { prepareDatabase } from '../../app/src/services/storage/sqlDatabase';
import { openOutbox } from '../../app/src/services/sync/outbox';
import { createOutboxTable } from '../../app/src/services/sync/outboxTable';

/** Real SQLite behind the interface of expo-sqlite. */
export function openSqlite() {
  const database = new DatabaseSync(':memory:');
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => ({
      lastInsertRowId: database.prepare(sql).run(...parameters).lastInsertRowid,
    }),
    getAllAsync: async (sql, parameters) => database.prepare(sql).all(...parameters),
  };
}

/** Runs the real outbox. `restart` keeps only what is in SQLite. */
export async function startDevice(
  send,
  { sqlite = openSqlite(), userId = 'patient', getNow = () => Date.now() } = {},
) {
  const device = {
    records: [],
    outbox: null,
    async restart() {
      device.outbox?.close();
      const table = createOutboxTable(await prepareDatabase(sqlite), userId);
      device.outbox = await openOutbox(table, {
        send,
        getNow,
        onChange: (records) => (device.records = records),
      });
    },
    async saveAndFlush(entry) {
      await device.outbox.save(entry);
      await device.outbox.flush();
    },
    listStates: () => device.records.map((record) => record.errorCode ?? record.state),
  };
  await device.restart();
  return device;
}
