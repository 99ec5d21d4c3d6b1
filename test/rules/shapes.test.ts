import { randomUUID } from 'node:crypto';
import { DAY_MS, EMOTIONS, LIMITS } from '@entretempo/domain';
import { describe, expect, test } from 'vitest';
import { getReference } from '../../functions/src/platform/documents';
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
  seedRecord,
} from '../support/scenario';

const care = await seedCare();
const other = await seedCare();
const clients = {
  patient: connectAs(care.patient.id),
  psychologist: connectAs(care.psychologist.id),
};
const assignment = await seedRecord(buildAssignmentRecord(care, getDate()));

const buildText = (length) => 'ã'.repeat(length);
const buildList = (length, buildElement) =>
  Array.from({ length }, (_, index) => buildElement(index));
const buildItem = (overrides) => ({
  id: randomUUID(),
  type: 'checklist',
  prompt: 'Prompt',
  options: ['Option'],
  ...overrides,
});
const buildAnswers = (count, answer) => ({
  answers: Object.fromEntries(buildList(count, (index) => [`item-${index}`, answer])),
});
const buildLargestItem = () =>
  buildItem({
    prompt: buildText(LIMITS.activityPrompt),
    options: buildList(LIMITS.checklistOptionCount, () => buildText(LIMITS.checklistOption)),
  });
const review = {
  action: 'called',
  episode_ids: [`${care.linkId}_1`],
  seen_very_low_revisions: [Date.now()],
};

const SHAPES = {
  checkIns: {
    owner: 'patient',
    build: () => buildCheckInRecord(care, getDate(), 3),
    accepted: {
      'intensity 0': { intensity: 0 },
      'the longest accented note': { note: buildText(LIMITS.checkInNote) },
      'the longest emoji note': { note: '😀'.repeat(LIMITS.checkInNote / 2) },
      ...Object.fromEntries(
        [0, 5, 10, 15].map((start) => [
          `emotions from index ${start}`,
          { emotions: EMOTIONS.slice(start, start + 5) },
        ]),
      ),
    },
    refused: {
      'mood 0': { mood: 0 },
      'mood 6': { mood: 6 },
      'mood 2.5': { mood: 2.5 },
      'intensity 11': { intensity: 11 },
      'six emotions': { emotions: EMOTIONS.slice(0, 6) },
      'a repeated emotion': { emotions: ['joy', 'joy'] },
      'an unknown emotion': { emotions: ['other'] },
      'an overlong note': { note: buildText(LIMITS.checkInNote + 1) },
      'an overlong emoji note': { note: `${'😀'.repeat(LIMITS.checkInNote / 2)}a` },
      'a date that differs from the id': { date: getDate(-1) },
      'a forged owner': { patient_id: other.patient.id },
      'a foreign link': { link_id: other.linkId },
      'a forged arrival time': { received_at: Date.now() - DAY_MS },
    },
  },
  gameSessions: {
    owner: 'patient',
    build: () => buildGameRecord(care, Date.now()),
    accepted: { 'score 0': { score: 0 } },
    refused: {
      'an unknown game': { game: 'chess' },
      'a negative score': { score: -1 },
      'a future time': { played_at: Date.now() + 2 * DAY_MS },
      'a forged owner': { patient_id: other.patient.id },
    },
  },
  templates: {
    owner: 'psychologist',
    build: () => buildTemplateRecord(care.psychologist),
    accepted: {
      'every limit reached': {
        title: buildText(LIMITS.activityTitle),
        instructions: buildText(LIMITS.activityInstructions),
        items: buildList(LIMITS.activityItemCount, buildLargestItem),
      },
    },
    refused: {
      'a blank title': { title: '  ' },
      'an overlong title': { title: buildText(LIMITS.activityTitle + 1) },
      'overlong instructions': { instructions: buildText(LIMITS.activityInstructions + 1) },
      'no items': { items: [] },
      'too many items': { items: buildList(LIMITS.activityItemCount + 1, () => buildItem()) },
      'an unknown type in the last item': {
        items: [
          ...buildList(LIMITS.activityItemCount - 1, () => buildItem()),
          buildItem({ type: 'video' }),
        ],
      },
      'an overlong prompt': {
        items: [buildItem({ prompt: buildText(LIMITS.activityPrompt + 1) })],
      },
      'too many options': {
        items: [buildItem({ options: buildList(LIMITS.checklistOptionCount + 1, String) })],
      },
      'an overlong option': {
        items: [buildItem({ options: [buildText(LIMITS.checklistOption + 1)] })],
      },
      'an unknown item field': { items: [buildItem({ plan: 'premium' })] },
      'a forged owner': { psychologist_id: other.psychologist.id },
    },
  },
  responses: {
    owner: 'patient',
    build: () => buildResponseRecord(assignment),
    accepted: {
      'the longest texts': buildAnswers(LIMITS.activityItemCount, buildText(LIMITS.textAnswer)),
      'only scales': buildAnswers(LIMITS.activityItemCount, 10),
      'only blanks': buildAnswers(LIMITS.activityItemCount, null),
      'full checklists': buildAnswers(
        LIMITS.activityItemCount,
        buildList(LIMITS.checklistOptionCount, Number),
      ),
    },
    refused: {
      'an overlong text': buildAnswers(1, buildText(LIMITS.textAnswer + 1)),
      'scale 11': buildAnswers(1, 11),
      'a nested answer': buildAnswers(1, { text: 'a' }),
      'too many answers': buildAnswers(LIMITS.activityItemCount + 1, 1),
      'withheld while the assignment is open': { state: 'withheld' },
    },
  },
  messages: {
    owner: 'patient',
    build: () => buildMessageRecord(care, 'patient', 'Hello'),
    accepted: { 'the longest body': { body: buildText(LIMITS.message) } },
    refused: {
      'a blank body': { body: ' \n' },
      'an overlong body': { body: buildText(LIMITS.message + 1) },
      'a read time': { read_at: Date.now() },
      'a forged creation time': { created_at: Date.now() - DAY_MS },
      'a recipient outside the link': { recipient_id: other.psychologist.id },
    },
  },
  clinicalNotes: {
    owner: 'psychologist',
    build: () => buildNoteRecords(care, getDate(), 'Text'),
    accepted: {
      'the longest body': { body: buildText(LIMITS.clinicalNote) },
      'a review without text': { kind: 'alert_review', body: '', review },
    },
    refused: {
      'a blank body': { body: '' },
      'an overlong body': { body: buildText(LIMITS.clinicalNote + 1) },
      'an unknown kind': { kind: 'diagnosis' },
      'an invalid date': { date: '2027-13-01' },
      'an unknown review action': {
        kind: 'alert_review',
        review: { ...review, action: 'ignored' },
      },
      'a foreign link': { link_id: other.linkId },
    },
  },
};

describe.each(Object.entries(SHAPES))('%s', (_collection, { owner, build, accepted, refused }) => {
  async function attemptCreate(changes) {
    const records = [build()].flat();
    await getReference(records[0].collection, records[0].id).delete();
    return isAllowed(writeAsClient(clients[owner], records, changes));
  }

  test.each(Object.entries(accepted))('accepts %s', async (_name, changes) => {
    expect(await attemptCreate(changes)).toBe(true);
  });

  test.each(Object.entries({ ...refused, 'an unknown field': { plan: 'premium' } }))(
    'refuses %s',
    async (_name, changes) => {
      expect(await attemptCreate(changes)).toBe(false);
    },
  );
});
