import * as domain from '@entretempo/domain';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { endLink } from '../../functions/src/links/archiveLink';
import { buildResponseRecord, connectAs, isAllowed, writeAsClient } from '../support/rulesClient';
import {
  buildAssignmentRecord,
  buildCheckInRecord,
  buildGameRecord,
  buildMessageRecord,
  buildNoteRecords,
  buildTemplateRecord,
  getDate,
  seedCare,
  seedLink,
  seedRecord,
  seedUser,
  updateDocument,
  writeRecords,
} from '../support/scenario';

// The patient moved from a former psychologist to the current one.
const former = await seedCare();
await endLink(former.linkId, Date.now());
const care = await seedLink(await seedUser('psychologist'), former.patient, Date.now());
const other = await seedCare();
const { patient, psychologist, linkId } = care;

const RESET_TIME = Date.now() - domain.HOUR_MS;
for (const user of [patient, psychologist])
  await updateDocument('users', user.id, { password_reset_at: RESET_TIME });
const claimsBeforeReset = { auth_time: Math.floor(RESET_TIME / 1000) - 5 };

const CLIENTS = {
  signedOut: connectAs(null),
  loginWithoutProfile: connectAs('no-profile', { role: 'psychologist' }),
  otherPatient: connectAs(other.patient.id),
  otherPsychologist: connectAs(other.psychologist.id),
  patientBeforeReset: connectAs(patient.id, claimsBeforeReset),
  psychologistBeforeReset: connectAs(psychologist.id, claimsBeforeReset),
  patientResetSession: connectAs(patient.id, { firebase: { sign_in_provider: 'custom' } }),
  former: connectAs(former.psychologist.id),
  patient: connectAs(patient.id),
  psychologist: connectAs(psychologist.id),
};

async function listAllowedClients(operation) {
  const allowedNames = [];
  for (const [name, database] of Object.entries(CLIENTS)) {
    if (await isAllowed(operation(database))) allowedNames.push(name);
  }
  return allowedNames.join(' ');
}

const assignment = buildAssignmentRecord(care, getDate());
const [note, noteVersion] = buildNoteRecords(care, getDate(), 'Private');
const buildRecord = (collectionName, data) => ({ collection: collectionName, id: 'sample', data });

// Columns: the document, who may get it, who may delete it.
const DOCUMENTS = [
  ['patient profile', { collection: 'users', id: patient.id }, 'patient'],
  ['psychologist profile', { collection: 'users', id: psychologist.id }, 'psychologist'],
  ['link', { collection: 'careLinks', id: linkId }, 'patient psychologist'],
  ['former link', { collection: 'careLinks', id: former.linkId }, 'former patient'],
  ['check-in', buildCheckInRecord(care, getDate(-1), 3), 'patient psychologist'],
  ['former check-in', buildCheckInRecord(former, getDate(-5), 3), 'former patient'],
  ['unlinked check-in', buildCheckInRecord(care, getDate(-4), 3, { link_id: null }), 'patient'],
  ['missing check-in', { collection: 'checkIns', id: `${patient.id}_2020-01-01` }, 'patient'],
  ['game session', buildGameRecord(care, Date.now()), 'patient psychologist'],
  ['former game session', buildGameRecord(former, Date.now()), 'former patient'],
  ['assignment', assignment, 'patient psychologist'],
  ['former assignment', buildAssignmentRecord(former, getDate(-5)), 'former patient'],
  ['response', buildResponseRecord(assignment), 'patient'],
  ['message', buildMessageRecord(care, 'patient', 'Hello'), 'patient psychologist'],
  ['former message', buildMessageRecord(former, 'patient', 'Hello'), 'former patient'],
  ['progress', { collection: 'progress', id: patient.id }, 'patient'],
  ['achievement', buildRecord('achievements', { patient_id: patient.id }), 'patient'],
  ['note', note, 'psychologist'],
  ['note version', noteVersion, 'psychologist'],
  ['former note', buildNoteRecords(former, getDate(), 'Private')[0], 'former'],
  ['summary', { collection: 'summaries', id: linkId }, 'psychologist'],
  ['timeline', { collection: 'timelines', id: linkId }, 'psychologist'],
  ['former timeline', { collection: 'timelines', id: former.linkId }, 'former'],
  [
    'alert',
    buildRecord('alerts', {
      link_id: linkId,
      patient_id: patient.id,
      psychologist_id: psychologist.id,
    }),
    'psychologist',
  ],
  ['reset code', buildRecord('resetCodes', {}), ''],
  ['rate limit', buildRecord('rateLimits', {}), ''],
  ['queued mail', buildRecord('mailQueue', { to: patient.email }), ''],
  ['template', buildTemplateRecord(psychologist), 'psychologist', 'psychologist'],
].map(([name, record, readers, deleters = '']) => ({ name, record, readers, deleters }));
await writeRecords(DOCUMENTS.map(({ record }) => record).filter((record) => record.data));

describe.each(DOCUMENTS)('$name', ({ record, readers, deleters }) => {
  const getReference = (database) => doc(database, record.collection, record.id);

  test('get', async () => {
    expect(await listAllowedClients((database) => getDocFromServer(getReference(database)))).toBe(
      readers,
    );
  });

  test('add a plan field', async () => {
    expect(
      await listAllowedClients((database) =>
        updateDoc(getReference(database), { plan: 'premium' }),
      ),
    ).toBe('');
  });

  test('delete', async () => {
    expect(await listAllowedClients((database) => deleteDoc(getReference(database)))).toBe(
      deleters,
    );
  });
});

test.each([...new Set(DOCUMENTS.map(({ record }) => record.collection))])(
  'nobody lists all of %s',
  async (name) => {
    expect(
      await listAllowedClients((database) => getDocsFromServer(collection(database, name))),
    ).toBe('');
    expect(
      await listAllowedClients((database) => getDocsFromServer(collectionGroup(database, name))),
    ).toBe('');
  },
);

const noteScope = { psychologistId: psychologist.id, linkId };

test.each([
  ['check-ins by patient', domain.selectOwnCheckIns(patient.id), 'patient'],
  ['check-ins by link', domain.selectLinkCheckIns(linkId), 'psychologist'],
  ['check-ins by former link', domain.selectLinkCheckIns(former.linkId), 'former'],
  ['check-ins without a link', domain.selectLinkCheckIns(null), ''],
  ['game sessions by patient', domain.selectPatientRecords('gameSessions', patient.id), 'patient'],
  ['game sessions by link', domain.selectLinkGameSessions(linkId, 'memory'), 'psychologist'],
  ['assignments by patient', domain.selectOwnAssignments(patient.id, ['pending']), 'patient'],
  ['assignments by link', domain.selectLinkAssignments(linkId), 'psychologist'],
  ['responses by patient', domain.selectUnsubmittedResponses(patient.id), 'patient'],
  ['achievements by patient', domain.selectPatientRecords('achievements', patient.id), 'patient'],
  ['links by patient', domain.selectPatientRecords('careLinks', patient.id), 'patient'],
  ['links by psychologist', domain.selectInvites(psychologist.id), 'psychologist'],
  ['links by invite code', domain.selectLinkByCode('ACDE2345'), ''],
  ['messages by link', domain.selectMessages(linkId), 'patient psychologist'],
  [
    'templates by author',
    domain.selectPsychologistRecords('templates', psychologist.id),
    'psychologist',
  ],
  ['notes by author', domain.selectNotes(noteScope, false), 'psychologist'],
  ['notes by link alone', { collection: 'clinicalNotes', where: [['link_id', '==', linkId]] }, ''],
  ['note versions by author', domain.selectNoteVersions(psychologist.id, note.id), 'psychologist'],
  [
    'note versions by note alone',
    { collection: 'noteVersions', where: [['note_id', '==', note.id]] },
    '',
  ],
  ['summaries by psychologist', domain.selectActiveSummaries(psychologist.id), 'psychologist'],
  ['summaries by patient', domain.selectPatientRecords('summaries', patient.id), ''],
  ['alerts by link', domain.selectAlerts(linkId), 'psychologist'],
  ['alerts by patient', domain.selectPatientRecords('alerts', patient.id), ''],
])('query %s', async (_name, spec, expected) => {
  const constraints = [
    ...spec.where.map((filter) => where(...filter)),
    ...(spec.orderBy ?? []).map((order) => orderBy(...order)),
  ];
  expect(
    await listAllowedClients((database) =>
      getDocsFromServer(query(collection(database, spec.collection), ...constraints)),
    ),
  ).toBe(expected);
});

const ownerFields = { patient_id: patient.id, psychologist_id: psychologist.id, link_id: linkId };

test.each([
  ['check-in', buildCheckInRecord(care, getDate(), 3), 'patient'],
  [
    'check-in without a link',
    buildCheckInRecord(care, getDate(-2), 3, { link_id: null }),
    'patient',
  ],
  ['check-in on the former link', buildCheckInRecord(former, getDate(-3), 3), ''],
  ['game session', buildGameRecord(care, Date.now()), 'patient'],
  ['game session on the former link', buildGameRecord(former, Date.now()), ''],
  [
    'response',
    buildResponseRecord(await seedRecord(buildAssignmentRecord(care, getDate()))),
    'patient',
  ],
  ['template', buildTemplateRecord(psychologist), 'psychologist'],
  ['template owned by a patient', buildTemplateRecord(patient), ''],
  [
    'check-in owned by a psychologist',
    buildCheckInRecord({ patient: psychologist, linkId: null }, getDate(), 3),
    '',
  ],
  ['patient message', buildMessageRecord(care, 'patient', 'Hello'), 'patient'],
  [
    'encouragement',
    buildMessageRecord(care, 'psychologist', 'Hello', { kind: 'encouragement' }),
    'psychologist',
  ],
  [
    'encouragement from the patient',
    buildMessageRecord(care, 'patient', 'Hello', { kind: 'encouragement' }),
    '',
  ],
  ['patient message in the archived thread', buildMessageRecord(former, 'patient', 'Hello'), ''],
  [
    'psychologist message in the archived thread',
    buildMessageRecord(former, 'psychologist', 'Hello'),
    '',
  ],
  ['note', buildNoteRecords(care, getDate(), 'Text'), 'psychologist'],
  ['note on the archived link', buildNoteRecords(former, getDate(), 'Text'), 'former'],
  [
    'note owned by the patient',
    buildNoteRecords({ ...care, psychologist: patient }, getDate(), 'Text'),
    '',
  ],
  [
    'own profile',
    {
      collection: 'users',
      id: 'no-profile',
      data: { role: 'psychologist', deleted_at: null, password_reset_at: null },
    },
    '',
  ],
  ['assignment', buildAssignmentRecord(care, getDate()), ''],
  ...[
    'careLinks',
    'achievements',
    'progress',
    'summaries',
    'timelines',
    'alerts',
    'resetCodes',
    'rateLimits',
    'mailQueue',
  ].map((name) => [name, { collection: name, id: 'new', data: ownerFields }, '']),
])('create %s', async (_name, records, expected) => {
  expect(await listAllowedClients((database) => writeAsClient(database, records))).toBe(expected);
});

test('a token that outlives its account reads nothing', async () => {
  const deleted = await seedCare();
  const checkIn = await seedRecord(buildCheckInRecord(deleted, getDate(), 3));
  await updateDocument('users', deleted.patient.id, { deleted_at: Date.now() });

  const database = connectAs(deleted.patient.id);
  const paths = [
    `users/${deleted.patient.id}`,
    `careLinks/${deleted.linkId}`,
    `checkIns/${checkIn.id}`,
  ];
  expect(
    await Promise.all(paths.map((path) => isAllowed(getDocFromServer(doc(database, path))))),
  ).toEqual([false, false, false]);
});
