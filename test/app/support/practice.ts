import {
  addCheckInDates,
  computeSummaryFigures,
  DAY_MS,
  EMPTY_PROGRESS,
  EMPTY_TIMELINE,
  HOUR_MS,
  reconcileEpisodes,
  shiftDate,
  updateTimeline,
} from '@entretempo/domain';
import {
  buildAssignmentRecord,
  buildCheckInRecord,
  buildGameRecord,
  buildMessageRecord,
  buildNoteRecords,
  buildTemplateRecord,
  SAMPLE_TIME_ZONE,
  toSampleInstant,
} from '../../../dev/seed/records';
import { CHECK_IN_SAMPLES } from '../../../dev/seed/sampleText';

export const TODAY = '2027-01-20';
export const NOW = toSampleInstant(TODAY, '15:00');
const LINKED_ON = '2027-01-01';

export const SESSION_NOTE = 'Relata sono irregular. Revisamos a rotina da noite.';
export const TEXT_ANSWER = 'Consegui parar e respirar.';
export const PATIENT_MESSAGE = 'Podemos falar disso na sessão?';
export const PSYCHOLOGIST_MESSAGE = 'Deixei uma atividade curta para esta semana.';

function buildUser(id, fields) {
  return {
    id,
    email: `${id}@entretempo.test`,
    phone: '11900000000',
    language: 'pt',
    time_zone: SAMPLE_TIME_ZONE,
    reminder_time: null,
    notifications_enabled: false,
    push_token: null,
    emergency_contact: null,
    cpf: '52998224725',
    cnpj: null,
    crp: null,
    active_link_id: null,
    disclaimer_accepted_at: toSampleInstant(LINKED_ON),
    sharing_accepted_at: null,
    password_reset_at: null,
    created_at: toSampleInstant(LINKED_ON),
    deleted_at: null,
    ...fields,
  };
}

export const PSYCHOLOGIST = buildUser('helena', {
  role: 'psychologist',
  name: 'Helena Prado',
  crp: '06/123456',
});

/** Has a seven-day streak and no check-in today. */
export const PATIENT = buildUser('ana', {
  role: 'patient',
  name: 'Ana Souza',
  active_link_id: 'link-ana',
  emergency_contact: { name: 'Lúcia Souza', phone: '11900000001' },
});

export const LOW_MOOD_PATIENT = buildUser('diego', {
  role: 'patient',
  name: 'Diego Alves',
  active_link_id: 'link-diego',
});

export const UNLINKED_PATIENT = buildUser('lucas', { role: 'patient', name: 'Lucas Pires' });

const OPEN_INVITE = {
  status: 'invited',
  psychologist_id: PSYCHOLOGIST.id,
  psychologist_name: PSYCHOLOGIST.name,
  psychologist_crp: PSYCHOLOGIST.crp,
  patient_id: null,
  patient_name: 'Gabriela Dias',
  patient_email: 'gabriela@entretempo.test',
  patient_phone: null,
  patient_emergency_contact: null,
  time_zone: SAMPLE_TIME_ZONE,
  invite_email: 'gabriela@entretempo.test',
  invite_code: 'ACDE2345',
  invite_request_id: 'request',
  mail_status: 'sent',
  invited_at: NOW - 2 * DAY_MS,
  expires_at: NOW + 12 * DAY_MS,
  accepted_at: null,
  linked_on: null,
  archived_on: null,
  next_rollover_at: null,
};

function buildActiveLink(patient) {
  return {
    ...OPEN_INVITE,
    status: 'active',
    patient_id: patient.id,
    patient_name: patient.name,
    patient_email: patient.email,
    patient_phone: patient.phone,
    patient_emergency_contact: patient.emergency_contact,
    invite_email: patient.email,
    invite_code: 'HJKM6789',
    accepted_at: toSampleInstant(LINKED_ON),
    linked_on: LINKED_ON,
  };
}

function toDocument({ id, data }) {
  return { ...data, id };
}

/** Derives the documents that Cloud Functions maintain for a link. */
function buildDigests({ patient, linkId }, checkIns, assignments, lastMessage) {
  const sources = { checkIns: checkIns.map(toDocument), assignments: assignments.map(toDocument) };
  const timeline = updateTimeline(EMPTY_TIMELINE, sources, TODAY);
  const figures = computeSummaryFigures(timeline, LINKED_ON, TODAY);
  const { open: episodes } = reconcileEpisodes(
    { linkId, linkedOn: LINKED_ON, today: TODAY, openEpisodes: [], episodeCount: 0 },
    figures.indicators,
  );
  const userIds = { psychologist_id: PSYCHOLOGIST.id, patient_id: patient.id };
  const summary = {
    ...figures,
    ...userIds,
    status: 'active',
    patient_name: patient.name,
    linked_on: LINKED_ON,
    episodes,
    episode_count: episodes.length,
    unread_count: 1,
    last_message: lastMessage.data,
  };
  const progress = {
    ...EMPTY_PROGRESS,
    ...addCheckInDates(
      EMPTY_PROGRESS,
      checkIns.map(({ data }) => data.date),
    ),
    done_activity_count: 1,
    overdue_activity_count: 1,
    best_scores: { memory: 700 },
  };
  return [
    { collection: 'timelines', id: linkId, data: timeline },
    { collection: 'summaries', id: linkId, data: summary },
    { collection: 'progress', id: patient.id, data: progress },
    ...episodes.map(({ id, ...episode }) => ({
      collection: 'alerts',
      id,
      data: { ...episode, ...userIds, link_id: linkId, closed_on: null },
    })),
  ];
}

/** `moods` are those of consecutive dates ending yesterday. */
function buildPatientRecords(patient, moods) {
  const care = { psychologist: PSYCHOLOGIST, patient, linkId: patient.active_link_id };
  const checkIns = moods.map((mood, index) =>
    buildCheckInRecord(care, shiftDate(TODAY, index - moods.length), mood, {
      emotions: CHECK_IN_SAMPLES[mood].emotions.slice(0, 2),
      note: CHECK_IN_SAMPLES[mood].notes[0],
    }),
  );
  const assignments = [
    buildAssignmentRecord(care, '2027-01-21'),
    buildAssignmentRecord(care, '2027-01-17', { status: 'overdue' }),
    buildAssignmentRecord(care, '2027-01-15', {
      status: 'done',
      answers: { moment: TEXT_ANSWER, calm: 7, steps: [1] },
      submitted_on: '2027-01-15',
      submitted_at: toSampleInstant('2027-01-15'),
    }),
  ];
  const lastMessage = buildMessageRecord(care, 'patient', PATIENT_MESSAGE, {
    created_at: NOW - HOUR_MS,
  });
  return [
    { collection: 'careLinks', id: care.linkId, data: buildActiveLink(patient) },
    ...checkIns,
    ...assignments,
    buildMessageRecord(care, 'psychologist', PSYCHOLOGIST_MESSAGE, {
      created_at: NOW - 2 * HOUR_MS,
    }),
    lastMessage,
    buildGameRecord(care, NOW - 2 * DAY_MS, { score: 640 }),
    buildGameRecord(care, NOW - DAY_MS, { score: 700 }),
    ...buildNoteRecords(care, '2027-01-13', SESSION_NOTE),
    ...buildDigests(care, checkIns, assignments, lastMessage),
  ];
}

export function buildPractice() {
  return [
    ...[PSYCHOLOGIST, PATIENT, LOW_MOOD_PATIENT, UNLINKED_PATIENT].map(({ id, ...data }) => ({
      collection: 'users',
      id,
      data,
    })),
    ...buildPatientRecords(PATIENT, [4, 4, 3, 4, 4, 4, 5]),
    ...buildPatientRecords(LOW_MOOD_PATIENT, [3, 2, 2, 2, 1]),
    { collection: 'progress', id: UNLINKED_PATIENT.id, data: EMPTY_PROGRESS },
    { collection: 'careLinks', id: 'link-gabriela', data: OPEN_INVITE },
    buildTemplateRecord(PSYCHOLOGIST),
  ];
}
