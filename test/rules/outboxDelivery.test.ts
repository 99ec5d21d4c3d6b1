import { randomUUID } from 'node:crypto';
import { selectNoteVersions } from '@entretempo/domain';
import * as fc from 'fast-check';
import { beforeEach, expect, test, vi } from 'vitest';
import { getDatabase } from '../../app/src/services/firestore/database';
import { sendMessage } from '../../app/src/services/repositories/messageRepository';
import { sendEntry } from '../../app/src/services/sync/sendEntry';
import { endLink } from '../../functions/src/links/archiveLink';
import { scheduleArbitrary, verifySchedule } from '../support/outboxSchedules';
import { buildResponseRecord, connectAs, isAllowed, writeAsClient } from '../support/rulesClient';
import {
  buildAssignmentRecord,
  buildCheckInRecord,
  buildMessageRecord,
  buildNoteRecords,
  getDate,
  readDocument,
  runQuery,
  seedCare,
  seedLink,
  seedRecord,
  toSampleInstant,
  updateDocument,
} from '../support/scenario';

// The app's real senders, against the emulator and the rules.
vi.mock('../../app/src/services/firestore/database', () => ({ getDatabase: vi.fn() }));

let care;

function signInAs(user) {
  vi.mocked(getDatabase).mockReturnValue(connectAs(user.id));
}

function sendRecord(kind, { id, data: { received_at, ...payload } }, user = care.patient) {
  return sendEntry(user.id, { kind, id, payload });
}

async function startNewCare() {
  care = await seedCare();
  signInAs(care.patient);
}
beforeEach(startNewCare);

test('random two-device schedules lose, double and overwrite nothing', async () => {
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    await startNewCare();
    const outcomes = await verifySchedule(schedule, {
      patientId: care.patient.id,
      startTime: toSampleInstant(getDate(-3), '23:50'),
      dayCount: 2,
      daysPerStep: 1,
      read: readDocument,
      send: (entry) => sendEntry(care.patient.id, entry),
      getLinkId: () => care.linkId,
      changeLink: async () => {
        await endLink(care.linkId, Date.now());
        care = await seedLink(care.psychologist, care.patient, Date.now());
      },
    });
    expect(outcomes).not.toContain('too_late');
  });
  await fc.assert(property, { numRuns: 6, endOnFailure: true });
});

test('a check-in whose link ended while it was queued is stored without a link', async () => {
  const record = buildCheckInRecord(care, getDate(), 3);
  await endLink(care.linkId, Date.now());
  await seedLink(care.psychologist, care.patient, Date.now());

  await sendRecord('checkIn', record);

  expect((await readDocument('checkIns', record.id)).link_id).toBeNull();
});

test.each([
  [-31, 'too_late'],
  [2, 'clock_ahead'],
])('a check-in at day offset %i is refused as %s', async (dayOffset, expected) => {
  expect(await sendRecord('checkIn', buildCheckInRecord(care, getDate(dayOffset), 3))).toBe(
    expected,
  );
});

test('a check-in from a device that never saw the stored one keeps its details', async () => {
  const details = { note: 'Morning', emotions: ['fear'], intensity: 9 };
  const first = await seedRecord(buildCheckInRecord(care, getDate(), 1, details));
  await sendRecord(
    'checkIn',
    buildCheckInRecord(care, getDate(), 3, { updated_at: first.data.updated_at + 1 }),
  );
  expect(await readDocument('checkIns', first.id)).toMatchObject({ mood: 3, ...details });
});

test('a private check-in is never merged into a shared one', async () => {
  const { id, data } = await seedRecord(buildCheckInRecord(care, getDate(), 4));
  const privateRecord = buildCheckInRecord(care, getDate(), 2, {
    link_id: null,
    note: 'Private',
    updated_at: data.updated_at + 1000,
  });
  expect(await sendRecord('checkIn', privateRecord)).toBe('superseded');
  expect(await readDocument('checkIns', id)).toMatchObject({ mood: 4, note: '' });
});

test('a newer mood is stored, and its note refused on every send, when two notes do not fit', async () => {
  const storedNote = 'a'.repeat(600);
  const { id, data } = await seedRecord(
    buildCheckInRecord(care, getDate(), 4, { note: storedNote }),
  );
  const record = buildCheckInRecord(care, getDate(), 1, {
    note: 'b'.repeat(500),
    updated_at: data.updated_at + 1000,
  });
  expect([await sendRecord('checkIn', record), await sendRecord('checkIn', record)]).toEqual([
    'superseded',
    'superseded',
  ]);
  expect(await readDocument('checkIns', id)).toMatchObject({ mood: 1, note: storedNote });
});

test('an edit of a revision that the device saw can remove its note', async () => {
  const { id, data } = await seedRecord(
    buildCheckInRecord(care, getDate(), 3, { note: 'Morning' }),
  );
  await sendRecord(
    'checkIn',
    buildCheckInRecord(care, getDate(), 3, {
      updated_at: data.updated_at + 1,
      parent_revisions: [data.updated_at],
    }),
  );
  expect((await readDocument('checkIns', id)).note).toBe('');
});

test('a submission after archiving is withheld even before the assignment is cancelled', async () => {
  const response = buildResponseRecord(await seedRecord(buildAssignmentRecord(care, getDate())), {
    state: 'submitted',
  });
  await updateDocument('users', care.patient.id, { active_link_id: null });
  expect(await isAllowed(writeAsClient(getDatabase(), response))).toBe(false);
  expect(await sendRecord('response', response)).toBe('assignment_cancelled');
});

test('an older draft that arrives last keeps both texts', async () => {
  const assignment = await seedRecord(buildAssignmentRecord(care, getDate()));
  await sendRecord(
    'response',
    buildResponseRecord(assignment, { answers: { moment: 'web', calm: 4 }, updated_at: 9 }),
  );
  await sendRecord(
    'response',
    buildResponseRecord(assignment, { answers: { moment: 'phone', calm: 1 }, updated_at: 1 }),
  );
  expect((await readDocument('responses', assignment.id)).answers).toEqual({
    moment: 'phone\n\nweb',
    calm: 4,
  });
});

test('a revoked session leaves the record pending instead of refusing it', async () => {
  await updateDocument('users', care.patient.id, { password_reset_at: Date.now() + 5000 });
  await expect(sendRecord('checkIn', buildCheckInRecord(care, getDate(), 3))).rejects.toMatchObject(
    { code: 'session_expired' },
  );
});

test('a submission to a cancelled assignment is kept privately, with the reason', async () => {
  const response = buildResponseRecord(
    await seedRecord(buildAssignmentRecord(care, getDate(), { status: 'cancelled' })),
    { state: 'submitted' },
  );
  expect(await sendRecord('response', response)).toBe('assignment_cancelled');
  expect(await readDocument('responses', response.id)).toMatchObject({
    state: 'withheld',
    answers: response.data.answers,
  });
});

test('a draft keeps the items that another device answered', async () => {
  const assignment = await seedRecord(buildAssignmentRecord(care, getDate()));
  await sendRecord(
    'response',
    buildResponseRecord(assignment, { answers: { moment: 'phone' }, updated_at: 1 }),
  );
  await sendRecord(
    'response',
    buildResponseRecord(assignment, { answers: { calm: 4 }, updated_at: 2 }),
  );
  expect((await readDocument('responses', assignment.id)).answers).toEqual({
    moment: 'phone',
    calm: 4,
  });
});

test('note edits from two devices, each sent twice, keep every text once', async () => {
  signInAs(care.psychologist);
  const [note, original] = buildNoteRecords(care, getDate(), 'Original');
  const edits = ['Phone', 'Laptop'].map((body) => ({
    id: randomUUID(),
    data: { ...original.data, body, parent_ids: [original.id] },
  }));

  for (const version of [original, ...edits, ...edits])
    await sendRecord('noteVersion', version, care.psychologist);

  const versions = await runQuery(selectNoteVersions(care.psychologist.id, note.id));
  expect(versions.map((version) => version.body).sort()).toEqual(['Laptop', 'Original', 'Phone']);
});

test('resending a delivered message succeeds without changing it', async () => {
  const { id, data } = buildMessageRecord(care, 'patient', 'Hello');
  await sendMessage(id, data);
  const delivered = await readDocument('messages', id);
  await sendMessage(id, data);
  expect(await readDocument('messages', id)).toEqual(delivered);
});
