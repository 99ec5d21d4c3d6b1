import { computeSummaryFigures, EMPTY_TIMELINE } from '@entretempo/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildReport } from '../../app/src/components/report/buildReport';
import { getTranslator } from '../../app/src/i18n/translator';
import {
  buildAssignmentRecord,
  buildCheckInRecord,
  buildNoteRecords,
} from '../../dev/seed/records';
import { buildInviteCopy } from '../../functions/src/mail/mailCopy';
import { renderMail } from '../../functions/src/mail/renderMail';

const date = '2027-01-07';
const care = { patient: { id: 'patient' }, psychologist: { id: 'psychologist' }, linkId: 'link' };
const markupText = fc
  .array(fc.constantFrom('<script>', '</td>', '<img src=x>', '"', "'", '&', '<!--', '😀', 'a'), {
    minLength: 1,
  })
  .map((parts) => parts.join(''));
const listTags = (html) => html.match(/<[^>]*>/g);

function buildReportWithText(text) {
  const template_snapshot = {
    title: text,
    instructions: text,
    items: [
      { id: 'a', type: 'text', prompt: text, options: [] },
      { id: 'b', type: 'checklist', prompt: text, options: [text] },
    ],
  };
  const input = {
    psychologist: { name: text, crp: text },
    summary: { ...computeSummaryFigures(EMPTY_TIMELINE, date, date), patient_name: text },
    period: { from: date, to: date },
    checkIns: [buildCheckInRecord(care, date, 3, { note: text }).data],
    assignments: [
      buildAssignmentRecord(care, date, { template_snapshot, answers: { a: text, b: [0] } }).data,
    ],
    notes: [buildNoteRecords(care, date, text)[0].data],
  };
  return buildReport(input, getTranslator('pt'));
}

async function renderInviteWithText(text) {
  const link = {
    patient_name: text,
    psychologist_name: text,
    psychologist_crp: text,
    invite_code: 'ACDE2345',
    expires_at: 0,
    time_zone: 'UTC',
  };
  return (await renderMail(buildInviteCopy('pt', link, 'https://app.example.com'))).html;
}

test('user text never changes the markup of the report', () => {
  return fc.assert(
    fc.property(markupText, (text) => {
      expect(listTags(buildReportWithText(text))).toEqual(listTags(buildReportWithText('plain')));
    }),
  );
});

test('user text never changes the markup of the invite e-mail', async () => {
  const expectedTags = listTags(await renderInviteWithText('plain'));
  await fc.assert(
    fc.asyncProperty(markupText, async (text) => {
      expect(listTags(await renderInviteWithText(text))).toEqual(expectedTags);
    }),
  );
});
