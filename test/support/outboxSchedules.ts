import { randomUUID } from 'node:crypto';
import { AppError, buildCheckInEntry, buildCheckInId, DAY_MS } from '@entretempo/domain';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { startDevice } from './outboxDevice';

const ACTIONS = [
  'checkIn',
  'checkIn',
  'checkIn',
  'game',
  'restart',
  'flush',
  'offline',
  'online',
  'loseAcknowledgements',
  'changeLink',
  'nextDay',
];

export const scheduleArbitrary = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(1)), {
  minLength: 8,
  maxLength: 40,
  size: 'max',
});

/**
 * Plays `schedule` on two devices of one patient, then reconnects both and checks the outcome.
 * `server` provides patientId, startTime, dayCount, send, read, getLinkId and changeLink.
 */
export async function verifySchedule(schedule, server) {
  let now = server.startTime;
  const networks = ['online', 'online'];
  const saves = [];

  async function sendOverNetwork(deviceIndex, entry) {
    const network = networks[deviceIndex];
    if (network === 'offline') throw new AppError('unreachable');
    const result = await server.send(entry, now);
    if (network === 'loseAcknowledgements') throw new AppError('unreachable');
    return result;
  }
  const devices = await Promise.all(
    [0, 1].map((index) =>
      startDevice((entry) => sendOverNetwork(index, entry), { getNow: () => now }),
    ),
  );

  function buildEntry(action, device) {
    const author = { patientId: server.patientId, linkId: server.getLinkId() };
    if (action === 'game') {
      const payload = {
        patient_id: author.patientId,
        link_id: author.linkId,
        game: 'memory',
        score: saves.length,
        duration_ms: 1,
        utc_offset_minutes: -180,
        played_at: now,
      };
      return { kind: 'gameSession', id: randomUUID(), payload };
    }
    const payload = buildCheckInEntry(
      { mood: 3, emotions: [], intensity: null, note: `save ${saves.length}.` },
      author,
      { instant: now, utcOffsetMinutes: -180 },
      device.records.map((record) => record.payload),
    );
    return { kind: 'checkIn', id: buildCheckInId(author.patientId, payload.date), payload };
  }

  for (const [action, deviceIndex] of schedule) {
    now += 1000;
    const device = devices[deviceIndex];
    if (action === 'checkIn' || action === 'game') {
      saves.push({ ...buildEntry(action, device), device });
      const { kind, id, payload } = saves.at(-1);
      await device.outbox.save({ kind, id, payload });
      // Not awaited, so that the send interleaves with the next actions.
      void device.outbox.flush();
    } else if (action === 'restart') await device.restart();
    else if (action === 'flush') await device.outbox.flush();
    else if (action === 'changeLink') await server.changeLink();
    else if (action !== 'nextDay') networks[deviceIndex] = action;
    else if (now < server.startTime + server.dayCount * DAY_MS) now += server.daysPerStep * DAY_MS;
  }

  networks.fill('online');
  for (const device of devices) {
    await device.restart();
    await device.outbox.flush();
    device.outbox.close();
    expect(device.listStates()).not.toContain('pending');
  }
  for (const save of saves) await verifySave(save, saves, server);
  return devices.flatMap((device) => device.listStates());
}

async function verifySave(save, saves, server) {
  const savesOfRecord = saves.filter(({ id }) => id === save.id);
  const isReplacedOnItsDevice =
    savesOfRecord.findLast(({ device }) => device === save.device) !== save;
  if (isReplacedOnItsDevice) return;

  const {
    link_id: linkId,
    created_at,
    updated_at,
    parent_revisions,
    note,
    ...content
  } = save.payload;
  const stored = await server.read(save.kind === 'checkIn' ? 'checkIns' : 'gameSessions', save.id);
  const refusal = save.device.records.find(
    ({ id, state }) => id === save.id && state === 'refused',
  );

  const isLatestSave = savesOfRecord.at(-1) === save;
  if (refusal) {
    expect(refusal.payload).toEqual(save.payload);
    const canBeSuperseded = !isLatestSave || stored?.link_id !== linkId;
    expect(['too_late', 'check_in_locked', ...(canBeSuperseded ? ['superseded'] : [])]).toContain(
      refusal.errorCode,
    );
    return;
  }
  if (save.kind === 'checkIn') {
    expect(stored.note.split(note)).toHaveLength(2);
    expect(stored.updated_at).toBeGreaterThanOrEqual(updated_at);
  }
  expect([linkId, null]).toContain(stored.link_id);
  if (isLatestSave) expect(stored).toMatchObject(content);
  if (savesOfRecord.every(({ payload }) => payload.link_id === server.getLinkId()))
    expect(stored.link_id).toBe(linkId);
}
