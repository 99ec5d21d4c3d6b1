import { randomUUID } from 'node:crypto';
import {
  applyNoteVersion,
  buildAssignment,
  buildAssignmentId,
  buildCheckInEntry,
  buildCheckInId,
  type ActivityContent,
  type Assignment,
  type CheckIn,
  type CollectionName,
  type Documents,
  type GameSession,
  type Instant,
  type LocalDate,
  type Message,
  type Mood,
  type NoteVersion,
  type Stored,
  type User,
} from '@entretempo/domain';

// Pure builders of valid documents, for the sample practice and the tests.

export interface Care {
  psychologist: Stored<User>;
  patient: Stored<User>;
  linkId: string;
}

export interface SeedRecord<C extends CollectionName = CollectionName> {
  collection: C;
  id: string;
  data: Documents[C];
}

export const SAMPLE_TIME_ZONE = 'America/Sao_Paulo';
export const SAMPLE_UTC_OFFSET_MINUTES = -180;

export const SAMPLE_CONTENT: ActivityContent = {
  title: 'Pausa do dia',
  instructions: 'Reserve cinco minutos para você.',
  items: [
    { id: 'moment', type: 'text', prompt: 'Como foi a pausa?', options: [] },
    { id: 'calm', type: 'scale', prompt: 'Quanta calma ela trouxe?', options: [] },
    {
      id: 'steps',
      type: 'checklist',
      prompt: 'O que você fez?',
      options: ['Respirar', 'Caminhar'],
    },
  ],
};

export function toSampleInstant(date: LocalDate, clockTime = '12:00'): Instant {
  return Date.parse(`${date}T${clockTime}:00-03:00`);
}

export function buildCheckInRecord(
  { patient, linkId }: Care,
  date: LocalDate,
  mood: Mood,
  overrides: Partial<CheckIn> = {},
): SeedRecord<'checkIns'> {
  const instant = overrides.updated_at ?? toSampleInstant(date, '00:00');
  const { parent_revisions, ...entry } = buildCheckInEntry(
    { mood, emotions: [], intensity: null, note: '' },
    { patientId: patient.id, linkId },
    { instant, utcOffsetMinutes: SAMPLE_UTC_OFFSET_MINUTES },
    [],
  );
  return {
    collection: 'checkIns',
    id: buildCheckInId(patient.id, date),
    data: { ...entry, received_at: instant, ...overrides },
  };
}

export function buildTemplateRecord(
  psychologist: Stored<User>,
  { title, instructions, items } = SAMPLE_CONTENT,
): SeedRecord<'templates'> {
  return {
    collection: 'templates',
    id: randomUUID(),
    data: { title, instructions, items, psychologist_id: psychologist.id, updated_at: Date.now() },
  };
}

export function buildAssignmentRecord(
  { patient, psychologist, linkId }: Care,
  dueDate: LocalDate,
  overrides: Partial<Assignment> = {},
): SeedRecord<'assignments'> {
  const series = {
    series_id: randomUUID(),
    link_id: linkId,
    patient_id: patient.id,
    psychologist_id: psychologist.id,
    template_id: randomUUID(),
    template_snapshot: SAMPLE_CONTENT,
    recurrence: 'none' as const,
    ...overrides,
  };
  return {
    collection: 'assignments',
    id: buildAssignmentId(series.series_id, dueDate),
    data: { ...buildAssignment(series, dueDate, toSampleInstant(dueDate)), ...overrides },
  };
}

export function buildGameRecord(
  { patient, linkId }: Care,
  playedAt: Instant,
  overrides: Partial<GameSession> = {},
): SeedRecord<'gameSessions'> {
  const data = {
    patient_id: patient.id,
    link_id: linkId,
    game: 'memory' as const,
    score: 700,
    duration_ms: 60_000,
    utc_offset_minutes: SAMPLE_UTC_OFFSET_MINUTES,
    played_at: playedAt,
    received_at: playedAt,
  };
  return { collection: 'gameSessions', id: randomUUID(), data: { ...data, ...overrides } };
}

export function buildMessageRecord(
  care: Care,
  sender: User['role'],
  body: string,
  overrides: Partial<Message> = {},
): SeedRecord<'messages'> {
  const recipient = sender === 'patient' ? care.psychologist : care.patient;
  const data = {
    link_id: care.linkId,
    sender_id: care[sender].id,
    recipient_id: recipient.id,
    kind: 'text' as const,
    body,
    created_at: Date.now(),
    read_at: null,
  };
  return { collection: 'messages', id: randomUUID(), data: { ...data, ...overrides } };
}

export function buildNoteRecords(
  { psychologist, linkId }: Care,
  date: LocalDate,
  body: string,
  overrides: Partial<NoteVersion> = {},
): [SeedRecord<'clinicalNotes'>, SeedRecord<'noteVersions'>] {
  const versionId = randomUUID();
  const version: NoteVersion = {
    note_id: randomUUID(),
    link_id: linkId,
    psychologist_id: psychologist.id,
    kind: 'session',
    date,
    body,
    review: null,
    is_deleted: false,
    parent_ids: [],
    written_at: toSampleInstant(date),
    ...overrides,
  };
  return [
    {
      collection: 'clinicalNotes',
      id: version.note_id,
      data: applyNoteVersion(null, versionId, version),
    },
    { collection: 'noteVersions', id: versionId, data: version },
  ];
}
