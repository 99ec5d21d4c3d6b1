import { readFileSync } from 'node:fs';
import { encodeDocument } from '@entretempo/domain';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setLogLevel, writeBatch } from 'firebase/firestore';
import { afterAll } from 'vitest';

setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: process.env.GCLOUD_PROJECT,
  firestore: { rules: readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8') },
});
afterAll(() => environment.cleanup());

/** Returns a client Firestore that is subject to the rules. A null `userId` is signed out. */
export function connectAs(userId, claims = {}) {
  if (userId === null) return environment.unauthenticatedContext().firestore();
  return environment
    .authenticatedContext(userId, {
      firebase: { sign_in_provider: 'password' },
      auth_time: Math.floor(Date.now() / 1000),
      ...claims,
    })
    .firestore();
}

const SERVER_TIME_FIELDS = {
  checkIns: 'received_at',
  gameSessions: 'received_at',
  responses: 'received_at',
  templates: 'updated_at',
  messages: 'created_at',
};

/** Writes `records` in one batch, with server timestamps as the app does, and `changes` on each. */
export function writeAsClient(database, records, changes = {}) {
  const batch = writeBatch(database);
  for (const { collection, id, data } of [records].flat()) {
    const serverFields =
      collection in SERVER_TIME_FIELDS
        ? { [SERVER_TIME_FIELDS[collection]]: serverTimestamp() }
        : {};
    batch.set(
      doc(database, collection, id),
      encodeDocument({ ...data, ...serverFields, ...changes }),
    );
  }
  return batch.commit();
}

/** Resolves to whether the rules allowed `request`. Any other failure rejects. */
export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

export function buildResponseRecord(assignment, overrides = {}) {
  const data = {
    patient_id: assignment.data.patient_id,
    state: 'draft',
    answers: { moment: 'text', calm: 0, steps: [0, 1] },
    utc_offset_minutes: -180,
    updated_at: Date.now(),
    received_at: Date.now(),
  };
  return { collection: 'responses', id: assignment.id, data: { ...data, ...overrides } };
}
