import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@entretempo/domain';
import { describe, expect, test, vi } from 'vitest';
import { refreshThread } from '../../functions/src/messages/refreshThread';
import { runDueJobs } from '../../functions/src/jobs/runHourly';
import { auth, firestore } from '../../functions/src/platform/firebase';
import { callAs, captureEvent, getOutcome } from '../support/functionCalls';
import {
  buildAssignmentRecord,
  buildCheckInRecord,
  buildGameRecord,
  buildMessageRecord,
  buildNoteRecords,
  buildTemplateRecord,
  getDate,
  readDocument,
  SAMPLE_CONTENT,
  seedCare,
  seedRecord,
  seedUser,
  writeRecords,
} from '../support/scenario';

async function dumpBackend() {
  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) => collection.get()),
  );
  const documents = snapshots
    .flatMap((snapshot) => snapshot.docs)
    .map((document) => [document.ref.path, document.data()]);
  return JSON.stringify([documents, (await auth.listUsers()).users]);
}

async function listRemaining(markers) {
  const dump = await dumpBackend();
  return Object.keys(markers).filter((name) => dump.includes(markers[name]));
}

const createMarkers = (names) => ({
  ...Object.fromEntries(names.map((name) => [name, randomUUID()])),
  email: `${randomUUID()}@entretempo.test`,
});

/** Fills every collection, with a unique marker in each personal field. */
async function seedEveryCollection() {
  const patient = createMarkers([
    'name',
    'cpf',
    'phone',
    'contact',
    'checkInText',
    'answer',
    'draft',
  ]);
  const psychologist = createMarkers(['name', 'cpf', 'phone', 'crp', 'noteText', 'templateTitle']);
  const pickProfile = ({ name, email, cpf, phone, crp = null }) => ({
    name,
    email,
    cpf,
    phone,
    crp,
  });
  const care = await seedCare({
    patient: {
      ...pickProfile(patient),
      emergency_contact: { name: patient.contact, phone: '11900000001' },
    },
    psychologist: pickProfile(psychologist),
  });

  const checkIn = buildCheckInRecord(care, getDate(), 1, { note: patient.checkInText });
  const deliverCheckInEvent = await captureEvent('onCheckInWritten', checkIn, () =>
    seedRecord(checkIn),
  );
  await deliverCheckInEvent();

  const assignment = buildAssignmentRecord(care, getDate(), {
    status: 'done',
    answers: { moment: patient.answer },
  });
  const message = buildMessageRecord(care, 'patient', 'Hello');
  await writeRecords([
    assignment,
    message,
    {
      collection: 'responses',
      id: assignment.id,
      data: { patient_id: care.patient.id, answers: { moment: patient.draft } },
    },
    buildGameRecord(care, Date.now()),
    buildTemplateRecord(care.psychologist, {
      ...SAMPLE_CONTENT,
      title: psychologist.templateTitle,
    }),
    ...buildNoteRecords(care, getDate(), psychologist.noteText),
  ]);
  await refreshThread(care.linkId);
  await callAs(await seedUser('psychologist'), 'createInvite', {
    requestId: randomUUID(),
    name: `a${patient.name}`,
    email: patient.email,
  });
  await callAs(care.psychologist, 'createInvite', {
    requestId: randomUUID(),
    name: 'Ana',
    email: 'ana@entretempo.test',
  });
  for (const { email } of [patient, psychologist])
    await callAs(null, 'requestPasswordReset', { requestId: randomUUID(), email, language: 'pt' });

  return { care, markers: { patient, psychologist }, message, deliverCheckInEvent };
}

test('the fixture fills all 18 collections with findable markers', async () => {
  const { markers } = await seedEveryCollection();
  expect(await firestore.listCollections()).toHaveLength(18);
  expect(await listRemaining(markers.patient)).toEqual(Object.keys(markers.patient));
  expect(await listRemaining(markers.psychologist)).toEqual(Object.keys(markers.psychologist));
});

describe.each([
  ['patient', 'psychologist'],
  ['psychologist', 'patient'],
])('deleting a %s', (role, otherRole) => {
  async function seedAndDelete() {
    const fixture = await seedEveryCollection();
    await callAs(fixture.care[role], 'eraseAccount', {});
    await auth.deleteUser(fixture.care[role].id);
    return fixture;
  }

  test('leaves none of their personal data in Firestore or Auth', async () => {
    expect(await listRemaining((await seedAndDelete()).markers[role])).toEqual([]);
  });

  test("keeps the other person's records and the messages", async () => {
    const { markers, message } = await seedAndDelete();
    expect(await listRemaining(markers[otherRole])).toEqual(Object.keys(markers[otherRole]));
    expect(await readDocument('messages', message.id)).not.toBeNull();
  });

  test('is not undone by a trigger that arrives afterwards', async () => {
    const { care, deliverCheckInEvent } = await seedAndDelete();
    await deliverCheckInEvent();
    const derived = [
      readDocument('summaries', care.linkId),
      readDocument('timelines', care.linkId),
      readDocument('alerts', `${care.linkId}_1`),
    ];
    expect(await Promise.all(derived)).toEqual([null, null, null]);
  });

  test('is finished by the hourly job after an interruption', async () => {
    const { care, markers } = await seedEveryCollection();
    vi.spyOn(firestore, 'runTransaction').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(callAs(care[role], 'eraseAccount', {})).rejects.toThrow('Interrupted');

    await runDueJobs(Date.now() + HOUR_MS);

    expect([
      await listRemaining(markers[role]),
      await readDocument('users', care[role].id),
    ]).toEqual([[], null]);
  });
});

test('the thread and the link are erased once both people are deleted', async () => {
  const { care, message } = await seedEveryCollection();
  for (const user of [care.patient, care.psychologist]) await callAs(user, 'eraseAccount', {});
  expect([
    await readDocument('messages', message.id),
    await readDocument('careLinks', care.linkId),
  ]).toEqual([null, null]);
});

test('deletion needs a sign-in from the last five minutes', async () => {
  const user = await seedUser('patient');
  expect(
    await getOutcome(
      callAs({ ...user, claims: { auth_time: Date.now() / 1000 - 301 } }, 'eraseAccount', {}),
    ),
  ).toBe('session_expired');
});
