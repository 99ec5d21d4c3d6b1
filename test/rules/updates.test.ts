import { LIMITS } from '@entretempo/domain';
import { doc, updateDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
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
  toSampleInstant,
  writeRecords,
} from '../support/scenario';

// A past reset makes the rules take their longest path, which matters for the expression limit.
const pastReset = { password_reset_at: 1 };
const care = await seedCare({ patient: pastReset, psychologist: pastReset });
const other = await seedCare();
const patient = connectAs(care.patient.id);
const psychologist = connectAs(care.psychologist.id);
const itemIds = Array.from({ length: LIMITS.activityItemCount }, (_, index) => `item-${index}`);

test.each([
  [{ name: 'Paula Nova' }, true],
  [{ phone: '1133334444', language: 'en', time_zone: 'America/Rio_Branco' }, true],
  [{ reminder_time: '20:30', notifications_enabled: true }, true],
  [{ emergency_contact: { name: 'Lia', phone: '11900000001' } }, true],
  [{ name: '' }, false],
  [{ name: 'a'.repeat(LIMITS.name + 1) }, false],
  [{ phone: '(11) 3333-4444' }, false],
  [{ reminder_time: '24:00' }, false],
  [{ role: 'psychologist' }, false],
  [{ email: 'other@entretempo.test' }, false],
  [{ cpf: '01234567890' }, false],
  [{ cnpj: '11222333000181' }, false],
  [{ crp: '06/1234' }, false],
  [{ active_link_id: other.linkId }, false],
  [{ sharing_accepted_at: null }, false],
  [{ password_reset_at: null }, false],
  [{ deleted_at: new Date(0) }, false],
])('profile change %j is allowed: %s', async (changes, expected) => {
  expect(await isAllowed(updateDoc(doc(patient, 'users', care.patient.id), changes))).toBe(
    expected,
  );
});

test('a psychologist cannot edit a patient profile', async () => {
  expect(
    await isAllowed(updateDoc(doc(psychologist, 'users', care.patient.id), { name: 'Other' })),
  ).toBe(false);
});

describe('check-ins', () => {
  async function attemptEdit(dayOffset, editedAt) {
    const record = await seedRecord(
      buildCheckInRecord(care, getDate(dayOffset), 3, {
        updated_at: toSampleInstant(getDate(dayOffset), '12:00'),
        created_at: toSampleInstant(getDate(dayOffset), '08:00'),
      }),
    );
    return isAllowed(writeAsClient(patient, record, { mood: 4, updated_at: editedAt }));
  }

  test.each([
    [-30, true],
    [-31, false],
    [2, false],
  ])('a new one at day offset %i is allowed: %s', async (dayOffset, expected) => {
    expect(
      await isAllowed(writeAsClient(patient, buildCheckInRecord(care, getDate(dayOffset), 3))),
    ).toBe(expected);
  });

  test.each([
    [0, true],
    [-3, true],
    [-4, false],
  ])('a same-day edit at day offset %i is allowed: %s', async (dayOffset, expected) => {
    expect(await attemptEdit(dayOffset, toSampleInstant(getDate(dayOffset), '23:50'))).toBe(
      expected,
    );
  });

  test('an edit written on the next day is refused', async () => {
    expect(await attemptEdit(-1, toSampleInstant(getDate(), '00:00'))).toBe(false);
  });

  test.each([
    [other.linkId, care.linkId],
    [other.linkId, other.linkId],
    [care.linkId, null],
    [null, care.linkId],
  ])('an edit cannot change who reads a check-in (%#)', async (storedLinkId, linkId) => {
    const record = await seedRecord(
      buildCheckInRecord(care, getDate(), 3, { link_id: storedLinkId }),
    );
    expect(
      await isAllowed(
        writeAsClient(patient, record, { link_id: linkId, updated_at: record.data.updated_at + 1 }),
      ),
    ).toBe(false);
  });

  test('an older edit does not replace a newer one', async () => {
    expect(await attemptEdit(-1, toSampleInstant(getDate(-1), '11:00'))).toBe(false);
  });
});

test.each([
  ['game session', buildGameRecord(care, Date.now()), { score: 999 }],
  ['message', buildMessageRecord(care, 'patient', 'Hello'), { body: 'Edited' }],
])('a %s cannot be changed', async (_name, record, changes) => {
  expect(await isAllowed(writeAsClient(patient, await seedRecord(record), changes))).toBe(false);
});

test('the recipient cannot stamp read_at directly', async () => {
  const message = await seedRecord(buildMessageRecord(care, 'psychologist', 'Hello'));
  expect(
    await isAllowed(updateDoc(doc(patient, 'messages', message.id), { read_at: new Date() })),
  ).toBe(false);
});

describe('templates', () => {
  test('the author can edit one up to the item limit', async () => {
    const items = itemIds.map((id) => ({
      id,
      type: 'checklist',
      prompt: 'Prompt',
      options: ['One'],
    }));
    expect(
      await isAllowed(
        writeAsClient(psychologist, await seedRecord(buildTemplateRecord(care.psychologist)), {
          items,
        }),
      ),
    ).toBe(true);
  });

  test('another psychologist cannot take one over', async () => {
    const template = await seedRecord(buildTemplateRecord(other.psychologist));
    expect(
      await isAllowed(
        writeAsClient(psychologist, template, { psychologist_id: care.psychologist.id }),
      ),
    ).toBe(false);
  });
});

// Columns: assignment status, stored state, new state, whether it is allowed.
test.each([
  ['pending', 'draft', 'draft', true],
  ['overdue', 'draft', 'submitted', true],
  ['done', 'submitted', 'submitted', false],
  ['done', 'submitted', 'draft', false],
  ['cancelled', 'draft', 'submitted', false],
  ['cancelled', 'draft', 'withheld', true],
])(
  'response to a %s assignment, from %s to %s, is allowed: %s',
  async (status, storedState, state, expected) => {
    const assignment = await seedRecord(buildAssignmentRecord(care, getDate(), { status }));
    const response = await seedRecord(
      buildResponseRecord(assignment, { state: storedState, updated_at: 1 }),
    );
    const answers = Object.fromEntries(itemIds.map((id) => [id, 5]));
    expect(
      await isAllowed(writeAsClient(patient, response, { state, answers, updated_at: Date.now() })),
    ).toBe(expected);
  },
);

describe('notes', async () => {
  const [note, version] = buildNoteRecords(care, getDate(), 'Original');
  await writeRecords([note, version]);

  test('an edit without a new version is refused', async () => {
    expect(await isAllowed(writeAsClient(psychologist, note, { body: 'Edited' }))).toBe(false);
  });

  test('a version cannot be changed', async () => {
    expect(await isAllowed(writeAsClient(psychologist, [note, version], { body: 'Edited' }))).toBe(
      false,
    );
  });

  test('another psychologist cannot overwrite one', async () => {
    expect(
      await isAllowed(
        writeAsClient(
          connectAs(other.psychologist.id),
          buildNoteRecords(other, getDate(), 'Edited', { note_id: note.id }),
        ),
      ),
    ).toBe(false);
  });

  test('an edit with a new version is allowed', async () => {
    expect(
      await isAllowed(
        writeAsClient(
          psychologist,
          buildNoteRecords(care, getDate(), 'Edited', { note_id: note.id }),
        ),
      ),
    ).toBe(true);
  });
});
