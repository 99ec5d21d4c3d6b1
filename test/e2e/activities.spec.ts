import { selectPsychologistRecords } from '@entretempo/domain';
import {
  buildAssignmentRecord,
  buildTemplateRecord,
  getDate,
  readDocument,
  runQuery,
  seedCare,
  seedRecord,
  updateDocument,
  writeRecords,
} from '../support/scenario';
import {
  clickAndConfirm,
  clickButton,
  expect,
  expectNoText,
  expectText,
  fillFields,
  getCheckbox,
  getField,
  openTab,
  runSchedules,
  test,
} from './fixtures';
import { getPatientRow, waitUntilStored } from './flows';

const TITLE = 'Pausa do dia';

let care;
test.beforeEach(async () => {
  care = await seedCare();
});

const getActivityRows = (page) => page.getByRole('button', { name: TITLE });
const readTemplates = () => runQuery(selectPsychologistRecords('templates', care.psychologist.id));

async function answerActivity(page) {
  await getActivityRows(page).click();
  await getField(page, 'Como foi a pausa?').fill('Foi tranquila');
  await page.getByRole('slider').press('End');
  await getCheckbox(page, 'Caminhar').click();
}

async function openSentActivities(page) {
  await openTab(page, 'Patients');
  await getPatientRow(page).click();
  await openTab(page, 'Activities');
}

test('an assigned activity is answered and the psychologist sees it done @check-7', async ({
  openDevice,
}) => {
  await seedRecord(buildTemplateRecord(care.psychologist));
  const [psychologist, patient] = [
    await openDevice(care.psychologist),
    await openDevice(care.patient),
  ];
  await openTab(patient, 'Activities');
  await expectText(patient, "Your psychologist hasn't sent anything yet");

  await openTab(psychologist, 'Library');
  await clickButton(psychologist, 'Assign');
  await getCheckbox(psychologist, 'Paula Teste').click();
  await clickButton(psychologist, 'Send to 1 patient');
  await expect(getActivityRows(patient)).toContainText('Due tomorrow');
  await answerActivity(patient);
  await clickButton(patient, 'Submit');

  await openSentActivities(psychologist);
  await clickButton(psychologist, 'Show answers');
  for (const text of ['Done', 'Foi tranquila', '10 of 10']) await expectText(psychologist, text);
  await expect(getCheckbox(psychologist, 'Caminhar')).toBeChecked();
});

test('the job marks a past-due activity overdue and a late submission is accepted @check-8', async ({
  openDevice,
}) => {
  await seedRecord(buildAssignmentRecord(care, getDate(-1)));
  await updateDocument('careLinks', care.linkId, { next_rollover_at: Date.now() });
  await runSchedules();
  const [psychologist, patient] = [
    await openDevice(care.psychologist),
    await openDevice(care.patient),
  ];
  await openSentActivities(psychologist);
  await expectText(psychologist, 'Overdue');

  await openTab(patient, 'Activities');
  await openTab(patient, 'Overdue');
  await answerActivity(patient);
  await clickButton(patient, 'Submit');
  for (const text of ['Done', 'Late']) await expectText(psychologist, text);
});

test('a draft saves as the patient types and opens on another device', async ({ openDevice }) => {
  const { id } = await seedRecord(buildAssignmentRecord(care, getDate(1)));
  await answerActivity(await openDevice(care.patient));
  await expect
    .poll(() => readDocument('assignments', id))
    .toMatchObject({ status: 'draft', answers: null });

  const otherDevice = await openDevice(care.patient);
  await getActivityRows(otherDevice).click();
  await expect(getField(otherDevice, 'Como foi a pausa?')).toHaveValue('Foi tranquila');
});

test('offline answers to an activity cancelled meanwhile stay with the patient, with the reason', async ({
  openDevice,
}) => {
  const { id } = await seedRecord(buildAssignmentRecord(care, getDate(1)));
  const [psychologist, patient] = [
    await openDevice(care.psychologist),
    await openDevice(care.patient),
  ];
  await expect(getActivityRows(patient)).toBeVisible();
  await patient.context().setOffline(true);
  await answerActivity(patient);
  await clickButton(patient, 'Submit');

  await openSentActivities(psychologist);
  await clickAndConfirm(psychologist, 'Cancel activity');
  await expectText(psychologist, 'Cancelled');
  await patient.context().setOffline(false);
  await expectText(patient, '1 record could not be sent');

  await openTab(patient, 'Activities');
  await openTab(patient, 'Done');
  await getActivityRows(patient).filter({ hasText: 'answers not sent' }).click();
  for (const text of ['This activity was cancelled', 'Foi tranquila'])
    await expectText(patient, text);
  expect((await readDocument('assignments', id)).answers).toBeNull();
});

test('overdue instances of a series are folded into one row', async ({ openDevice }) => {
  const series = {
    series_id: care.linkId,
    recurrence: 'daily',
    status: 'overdue',
    is_series_head: false,
  };
  await writeRecords(
    [-1, -2, -3, -4].map((offset) => buildAssignmentRecord(care, getDate(offset), series)),
  );
  const page = await openDevice(care.patient);
  await openTab(page, 'Activities');
  await openTab(page, 'Overdue');
  await expect(getActivityRows(page)).toHaveCount(1);
  await clickButton(page, '3 earlier dates');
  await expect(getActivityRows(page)).toHaveCount(4);
});

test('the psychologist stops a series', async ({ openDevice }) => {
  await seedRecord(buildAssignmentRecord(care, getDate(1), { recurrence: 'weekly' }));
  const page = await openDevice(care.psychologist);
  await openSentActivities(page);
  await expectText(page, 'Series running');
  await clickAndConfirm(page, 'Stop series');
  await expectNoText(page, 'Series running');
});

test.describe('the library', () => {
  let page;
  test.beforeEach(async ({ openDevice }) => {
    page = await openDevice(care.psychologist);
    await openTab(page, 'Library');
  });

  test('builds an activity, with items reordered and removed', async () => {
    await clickButton(page, 'New activity');
    for (const type of ['Text', 'Scale 0–10', 'Checklist'])
      await clickButton(page, `Add item: ${type}`);
    await fillFields(page, {
      Title: 'Evening',
      'Question 1': 'How was it?',
      'Question 3': 'What helped?',
      'Options for item 3': 'Tea\n\n Music ',
    });
    await clickButton(page, 'Remove item 2');
    await clickButton(page, 'Move item 2 up');
    await openTab(page, 'Patient’s view');
    await expect(getCheckbox(page, 'Music')).toBeVisible();
    await clickButton(page, 'Save activity');

    await expect(page.getByRole('group', { name: 'Evening' })).toBeVisible();
    expect(await readTemplates()).toMatchObject([
      {
        items: [
          { prompt: 'What helped?', options: ['Tea', 'Music'] },
          { prompt: 'How was it?', type: 'text' },
        ],
      },
    ]);
  });

  test('names what an incomplete activity lacks', async () => {
    await clickButton(page, 'New activity');
    await clickButton(page, 'Save activity');
    await expect(page.getByRole('alert')).toHaveText([
      'Fill in this field',
      'Add at least one item',
    ]);
  });

  test('keeps unsaved work through a reload and asks before discarding it', async () => {
    await clickButton(page, 'New activity');
    await getField(page, 'Title').fill('Unfinished');
    await clickButton(page, 'Back');
    await clickButton(page, 'Not now');
    await waitUntilStored(page, 'Unfinished');
    await page.reload();
    await expect(getField(page, 'Title')).toHaveValue('Unfinished');

    await clickButton(page, 'Back');
    await clickButton(page, 'Discard changes');
    await openTab(page, 'Library');
    await clickButton(page, 'New activity');
    await expect(getField(page, 'Title')).toHaveValue('');
  });

  test('copies a starter, duplicates it and deletes the original', async () => {
    await clickButton(page, /Sleep diary/);
    await clickButton(page, 'Save activity');
    await clickButton(page, 'Duplicate');
    await expectText(page, 'Sleep diary (copy)');
    await clickAndConfirm(page, 'Delete');
    await expect.poll(readTemplates).toMatchObject([{ title: 'Sleep diary (copy)' }]);
  });
});
