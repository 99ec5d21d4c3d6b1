import { randomUUID } from 'node:crypto';
import { selectLinkAssignments, shiftDate } from '@entretempo/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { runDueJobs } from '../../functions/src/jobs/runHourly';
import { getReference } from '../../functions/src/platform/documents';
import { callAs, captureEvent, getOutcome, setClock } from '../support/functionCalls';
import {
  buildTemplateRecord,
  readDocument,
  runQuery,
  SAMPLE_CONTENT,
  seedCare,
  seedRecord,
  seedUser,
  toSampleInstant,
} from '../support/scenario';

const getDay = (offset) => shiftDate('2027-03-01', offset);

let care;
let template;
beforeEach(async () => {
  care = await seedCare({ linkedAt: setClock(toSampleInstant(getDay(0))) });
  template = await seedRecord(buildTemplateRecord(care.psychologist));
});

const readAssignments = async () => (await runQuery(selectLinkAssignments(care.linkId))).reverse();
const readSchedule = async () =>
  (await readAssignments()).map((assignment) => [assignment.due_date, assignment.status]);
const runJobOnDay = (offset) => runDueJobs(toSampleInstant(getDay(offset), '00:01'));

async function assignActivity(overrides = {}) {
  await callAs(care.psychologist, 'assignActivity', {
    requestId: randomUUID(),
    templateId: template.id,
    linkIds: [care.linkId],
    dueDate: getDay(0),
    recurrence: 'none',
    ...overrides,
  });
  return (await readAssignments())[0];
}

describe('assigning', () => {
  test('a double tap sends once', async () => {
    const requestId = randomUUID();
    await Promise.all([assignActivity({ requestId }), assignActivity({ requestId })]);
    expect(await readSchedule()).toEqual([[getDay(0), 'pending']]);
  });

  test('a due date in the past is refused', async () => {
    expect(await getOutcome(assignActivity({ dueDate: getDay(-1) }))).toBe('due_date_past');
  });

  test('one foreign link refuses the whole request', async () => {
    const outcome = await getOutcome(
      assignActivity({ linkIds: [care.linkId, (await seedCare()).linkId] }),
    );
    expect([outcome, await readSchedule()]).toEqual(['not_allowed', []]);
  });

  test("another psychologist's template is refused", async () => {
    const foreignTemplate = await seedRecord(buildTemplateRecord(await seedUser('psychologist')));
    expect(await getOutcome(assignActivity({ templateId: foreignTemplate.id }))).toBe(
      'template_missing',
    );
  });

  test('an archived link is refused', async () => {
    await callAs(care.patient, 'archiveLink', { linkId: care.linkId });
    expect(await getOutcome(assignActivity())).toBe('link_archived');
  });
});

describe('series', () => {
  test.each([
    ['once', () => runJobOnDay(1)],
    ['twice', () => runJobOnDay(1).then(() => runJobOnDay(1))],
    ['twice at once', () => Promise.all([runJobOnDay(1), runJobOnDay(1)])],
  ])('the job run %s creates one next instance', async (_name, runJob) => {
    await assignActivity({ recurrence: 'daily' });
    await runJob();
    expect(await readSchedule()).toEqual([
      [getDay(0), 'overdue'],
      [getDay(1), 'pending'],
    ]);
  });

  test.each([
    ['daily', 6],
    ['weekly', 7],
  ])(
    'after five days down, a %s series resumes without past dates',
    async (recurrence, nextOffset) => {
      await assignActivity({ recurrence });
      await runJobOnDay(6);
      expect(await readSchedule()).toEqual([
        [getDay(0), 'overdue'],
        [getDay(nextOffset), 'pending'],
      ]);
    },
  );

  test('instances keep the snapshot after the template is deleted', async () => {
    await assignActivity({ recurrence: 'daily' });
    await getReference('templates', template.id).delete();
    await runJobOnDay(1);
    expect((await readAssignments()).map((assignment) => assignment.template_snapshot)).toEqual([
      SAMPLE_CONTENT,
      SAMPLE_CONTENT,
    ]);
  });

  test('cancelling one instance does not stop the series', async () => {
    const { id } = await assignActivity({ recurrence: 'daily' });
    await callAs(care.psychologist, 'cancelAssignment', { assignmentId: id });
    await runJobOnDay(1);
    expect(await readSchedule()).toEqual([
      [getDay(0), 'cancelled'],
      [getDay(1), 'pending'],
    ]);
  });

  test('a stopped series gets no next instance', async () => {
    const { series_id } = await assignActivity({ recurrence: 'daily' });
    await callAs(care.psychologist, 'stopSeries', { seriesId: series_id });
    await runJobOnDay(1);
    expect(await readSchedule()).toEqual([[getDay(0), 'overdue']]);
  });

  test('another psychologist can neither cancel nor stop it', async () => {
    const assignment = await assignActivity({ recurrence: 'daily' });
    const stranger = await seedUser('psychologist');
    await callAs(stranger, 'stopSeries', { seriesId: assignment.series_id });
    expect(
      await getOutcome(callAs(stranger, 'cancelAssignment', { assignmentId: assignment.id })),
    ).toBe('not_allowed');
    expect(await readAssignments()).toEqual([assignment]);
  });
});

// Both arrive on day 2, after the job has marked the assignment overdue.
test.each([
  ['on time', toSampleInstant(getDay(0), '23:50'), 1],
  ['late', toSampleInstant(getDay(1), '00:10'), 0],
])(
  'a submission made %s on the device counts that way in adherence',
  async (_name, submittedAt, onTimeCount) => {
    const { id } = await assignActivity();
    await runJobOnDay(2);
    setClock(toSampleInstant(getDay(2)));

    const response = {
      collection: 'responses',
      id,
      data: {
        state: 'submitted',
        answers: { calm: 7 },
        utc_offset_minutes: -180,
        updated_at: submittedAt,
      },
    };
    const deliverResponseEvent = await captureEvent('onResponseWritten', response, () =>
      seedRecord(response),
    );
    const deliverAssignmentEvent = await captureEvent(
      'onAssignmentUpdated',
      { collection: 'assignments', id },
      deliverResponseEvent,
    );
    await deliverAssignmentEvent();

    expect(await readDocument('assignments', id)).toMatchObject({
      status: 'done',
      answers: { calm: 7 },
    });
    expect((await readDocument('summaries', care.linkId)).indicators.adherenceTerms).toMatchObject({
      dueCount: 1,
      onTimeCount,
    });
  },
);
