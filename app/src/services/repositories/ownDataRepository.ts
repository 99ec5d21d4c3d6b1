import {
  selectMessages,
  selectPatientRecords,
  selectPsychologistRecords,
  type QuerySpec,
  type Stored,
  type User,
} from '@entretempo/domain';
import { fetchAllResults } from '../firestore/reads';

const PATIENT_COLLECTIONS = [
  'checkIns',
  'assignments',
  'responses',
  'gameSessions',
  'achievements',
] as const;
const PSYCHOLOGIST_COLLECTIONS = ['templates', 'clinicalNotes', 'noteVersions', 'alerts'] as const;

/** Returns every record that is the user's own, keyed by collection. */
export async function fetchOwnData(user: Stored<User>): Promise<Record<string, unknown>> {
  const isPatient = user.role === 'patient';
  const linkQuery = isPatient
    ? selectPatientRecords('careLinks', user.id)
    : selectPsychologistRecords('careLinks', user.id);
  const recordQueries: QuerySpec[] = isPatient
    ? PATIENT_COLLECTIONS.map((collection) => selectPatientRecords(collection, user.id))
    : PSYCHOLOGIST_COLLECTIONS.map((collection) => selectPsychologistRecords(collection, user.id));

  const careLinks = await fetchAllResults(linkQuery);
  const records = await Promise.all(
    recordQueries.map(async (spec) => [spec.collection, await fetchAllResults(spec)]),
  );
  const threads = [];
  for (const link of careLinks.filter(({ patient_id }) => patient_id !== null)) {
    threads.push(await fetchAllResults(selectMessages(link.id)));
  }
  return { profile: user, careLinks, ...Object.fromEntries(records), messages: threads.flat() };
}
