import type { QuerySpec } from '../data/querySpec';
import type { Instant } from '../dates';

export type PatientCollection =
  | 'checkIns'
  | 'assignments'
  | 'responses'
  | 'gameSessions'
  | 'achievements'
  | 'careLinks'
  | 'alerts';
export type PsychologistCollection =
  'templates' | 'clinicalNotes' | 'noteVersions' | 'careLinks' | 'alerts';

export function selectPatientRecords<C extends PatientCollection>(
  collection: C,
  patientId: string,
): QuerySpec<C> {
  return { collection, where: [['patient_id', '==', patientId]] } as QuerySpec<C>;
}

export function selectPsychologistRecords<C extends PsychologistCollection>(
  collection: C,
  psychologistId: string,
): QuerySpec<C> {
  return { collection, where: [['psychologist_id', '==', psychologistId]] } as QuerySpec<C>;
}

export function selectUserTombstones(deletedBefore: Instant): QuerySpec<'users'> {
  return {
    collection: 'users',
    where: [['deleted_at', '<=', deletedBefore]],
    orderBy: [['deleted_at', 'asc']],
  };
}

export function selectRateLimitSlots(key: string): QuerySpec<'rateLimits'> {
  return { collection: 'rateLimits', where: [['key', '==', key]] };
}

export function selectDueMail(now: Instant): QuerySpec<'mailQueue'> {
  return {
    collection: 'mailQueue',
    where: [['next_attempt_at', '<=', now]],
    orderBy: [['next_attempt_at', 'asc']],
  };
}

export function selectMailTo(email: string): QuerySpec<'mailQueue'> {
  return { collection: 'mailQueue', where: [['to', '==', email]] };
}

export function selectMailFromSource(sourceId: string): QuerySpec<'mailQueue'> {
  return { collection: 'mailQueue', where: [['source_id', '==', sourceId]] };
}
