import { AppError } from '@entretempo/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createDirectOutbox } from '../../app/src/services/sync/directOutbox';
import { openSqlite, startDevice } from '../support/outboxDevice';

const buildEntry = (id, note = '') => ({ kind: 'checkIn', id, payload: { note } });
const failAsOffline = () => Promise.reject(new AppError('unreachable'));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a new database is at schema version 1', async () => {
  const sqlite = openSqlite();
  await startDevice(failAsOffline, { sqlite });
  expect(await sqlite.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 1 }]);
});

test('the acknowledgement of one revision does not clear a newer one', async () => {
  const firstSend = Promise.withResolvers();
  const device = await startDevice(vi.fn(failAsOffline).mockReturnValueOnce(firstSend.promise));
  await device.outbox.save(buildEntry('a', 'first'));
  void device.outbox.flush();
  await device.outbox.save(buildEntry('a', 'second'));

  firstSend.resolve(null);
  await device.outbox.flush();
  await device.restart();

  expect(device.records).toMatchObject([{ state: 'pending', payload: { note: 'second' } }]);
});

test('a refused record keeps its text and does not block the next', async () => {
  const device = await startDevice(async (entry) => (entry.id === 'a' ? 'too_late' : null));
  await device.saveAndFlush(buildEntry('a', 'kept'));
  await device.saveAndFlush(buildEntry('b'));
  expect(device.records).toMatchObject([
    { errorCode: 'too_late', payload: { note: 'kept' } },
    { state: 'synced' },
  ]);
});

test('a record that keeps failing unexpectedly does not block the next', async () => {
  const device = await startDevice((entry) =>
    entry.id === 'a' ? Promise.reject(new AppError('unexpected')) : Promise.resolve(null),
  );
  await device.saveAndFlush(buildEntry('a'));
  await device.saveAndFlush(buildEntry('b'));
  expect(device.listStates()).toEqual(['pending', 'synced']);
});

test('a note version waits for the earlier version that failed', async () => {
  const device = await startDevice((entry) =>
    entry.id === 'v1' ? Promise.reject(new AppError('unexpected')) : Promise.resolve(null),
  );
  for (const id of ['v1', 'v2'])
    await device.saveAndFlush({ kind: 'noteVersion', id, payload: { note_id: 'note' } });
  expect(device.listStates()).toEqual(['pending', 'pending']);
});

test('retries back off to one a minute and never stop', async () => {
  const attemptTimes = [];
  const device = await startDevice(() => {
    attemptTimes.push(Date.now());
    return failAsOffline();
  });
  await device.saveAndFlush(buildEntry('a'));
  await vi.advanceTimersByTimeAsync(243_000);

  const delaysInSeconds = attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delaysInSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60, 60]);
});

test('a second user on the device sees and sends nothing of the first', async () => {
  const sqlite = openSqlite();
  await (await startDevice(failAsOffline, { sqlite })).saveAndFlush(buildEntry('a'));
  const send = vi.fn();
  const secondUser = await startDevice(send, { sqlite, userId: 'someone-else' });
  await secondUser.outbox.flush();
  expect([secondUser.records, send.mock.calls]).toEqual([[], []]);
});

test('a save that SQLite rejects is reported and not shown as saved', async () => {
  const sqlite = openSqlite();
  const device = await startDevice(failAsOffline, { sqlite });
  await sqlite.execAsync('PRAGMA query_only = ON');
  await expect(device.outbox.save(buildEntry('a'))).rejects.toMatchObject({
    code: 'storage_failed',
  });
  expect(device.records).toEqual([]);
});

test('without device storage, a save fails when the server is unreachable', async () => {
  const outbox = createDirectOutbox({ send: failAsOffline, onChange: vi.fn(), getNow: Date.now });
  await expect(outbox.save(buildEntry('a'))).rejects.toMatchObject({ code: 'unreachable' });
});
