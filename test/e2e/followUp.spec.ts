import {
  buildCheckInRecord,
  buildNoteRecords,
  getDate,
  seedCare,
  seedLink,
  seedMoods,
  seedRecord,
  seedUser,
  updateDocument,
  writeRecords,
} from '../support/scenario';
import {
  blockServices,
  clickButton,
  expect,
  expectText,
  getButton,
  getCheckbox,
  getRadio,
  openTab,
  signIn,
  test,
  WIDE,
} from './fixtures';
import { getPatientRow, waitUntilStored } from './flows';

let care;
test.beforeEach(async () => {
  care = await seedCare();
});

test('7 check-ins in 14 days show 50% adherence, with the sum @check-9', async ({ openDevice }) => {
  await seedMoods(care, '-4-4-4-4-4-4-4');
  const page = await openDevice(care.psychologist);
  await expect(getPatientRow(page)).toContainText('50%');

  await getPatientRow(page).click();
  await clickButton(page, 'Adherence details');
  await expectText(page, '(7 + 0) ÷ (14 + 0) = 50%');
});

test("another psychologist's patient is not allowed and nothing is returned @check-12", async ({
  openDevice,
}) => {
  await seedRecord(buildCheckInRecord(care, getDate(), 2, { note: 'Confidential' }));
  const page = await openDevice(await seedUser('psychologist'));
  for (const path of [
    `/patients/${care.linkId}`,
    `/patients/${care.linkId}/report`,
    `/messages/${care.linkId}`,
  ]) {
    await page.goto(path);
    await expectText(page, 'Not allowed');
    expect(await page.content()).not.toMatch(/Paula|Confidential/);
  }
});

test('a review moves the patient below the unreviewed and keeps the flag', async ({
  openDevice,
}) => {
  await seedMoods(care, '221');
  await seedMoods(
    await seedLink(
      care.psychologist,
      await seedUser('patient', { name: 'Rita Teste' }),
      Date.now(),
    ),
    '2',
  );
  const page = await openDevice(care.psychologist);
  const getRowTop = async (name) => (await getPatientRow(page, name).boundingBox()).y;
  await expect.poll(async () => (await getRowTop('Paula')) < (await getRowTop('Rita'))).toBe(true);

  await getPatientRow(page).click();
  await clickButton(page, 'Review');
  await expect(getButton(page, '(11) 90000-0000')).toBeVisible();
  await getRadio(page, 'Called').click();
  await clickButton(page, 'Save review');
  await clickButton(page, 'Back');

  await expect(getPatientRow(page)).toContainText(/Low mood.*Reviewed/);
  await expect.poll(async () => (await getRowTop('Paula')) > (await getRowTop('Rita'))).toBe(true);
});

test('one tap shows what happened since the last session', async ({ openDevice }) => {
  await writeRecords([
    ...buildNoteRecords(care, getDate(-3), 'Session'),
    buildCheckInRecord(care, getDate(-1), 1, { note: 'No sleep' }),
  ]);
  await seedMoods(care, '444--3');
  const page = await openDevice(care.psychologist);
  await getPatientRow(page).click();
  for (const text of ['2.0', '▼ 2.0', 'Mood (was 4.0)', '2 of 3', '“No sleep”'])
    await expectText(page, text);
});

test('the dashboard opens from the cache without the backend, and says how old it is', async ({
  openDevice,
}) => {
  await seedMoods(care, '222');
  const page = await openDevice(care.psychologist);
  await waitUntilStored(page, 'low_mood');

  await blockServices(page, ['auth', 'firestore', 'functions']);
  await page.reload();
  await expect(getPatientRow(page)).toContainText('Low mood');
  await expectText(page, /^Last updated: /);
});

test('figures that the job has not refreshed state their date', async ({ openDevice }) => {
  await updateDocument('careLinks', care.linkId, { next_rollover_at: null });
  await expect(getPatientRow(await openDevice(care.psychologist))).toContainText('Figures from');
});

test('on a wide screen, the keyboard searches without accents and opens the patient beside the list', async ({
  openDevice,
}) => {
  const page = await openDevice({ email: 'helena@entretempo.test' }, WIDE);
  await expect(getPatientRow(page, 'Diego Alves')).toBeVisible();
  await page.getByRole('searchbox').fill('joao');
  await expect(getPatientRow(page, 'Diego Alves')).toHaveCount(0);

  await getPatientRow(page, 'João Costa').press('Enter');
  await expect(page.getByRole('heading', { name: 'João Costa' })).toBeVisible();
  await expect(getPatientRow(page, 'João Costa')).toBeFocused();
});

test('a dialog closes when browser navigation leaves its patient', async ({ openDevice }) => {
  await seedMoods(care, '2');
  const page = await openDevice(care.psychologist, WIDE);
  await getPatientRow(page).click();
  await clickButton(page, 'Message');
  await expect(page).toHaveURL(/messages/);
  await page.goBack();
  await clickButton(page, 'Review');
  await page.goForward();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('browser Back after a sidebar switch stays in the app', async ({ openDevice }) => {
  const page = await openDevice(care.psychologist, WIDE);
  await getPatientRow(page).click();
  await openTab(page, 'Library');
  await expect(page).toHaveURL('/library');
  await page.goBack();
  await expect(getPatientRow(page)).toBeVisible();
});

test('a patient URL opened while signed out is shown after sign-in', async ({ openDevice }) => {
  const page = await openDevice();
  await page.goto(`/patients/${care.linkId}`);
  await clickButton(page, 'Sign in');
  await signIn(page, care.psychologist);
  await expect(page.getByRole('heading', { name: 'Paula Teste' })).toBeVisible();
});

test('arrow keys read each day of the chart', async ({ openDevice }) => {
  await seedMoods(care, '5-2');
  const page = await openDevice(care.psychologist);
  await getPatientRow(page).click();
  const chart = page.getByRole('slider');
  await chart.press('ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', /No check-in/);
  await chart.press('ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', /Very good \(5\)/);
});

test('archiving moves the patient to the archived list and makes the thread read-only', async ({
  openDevice,
}) => {
  const page = await openDevice(care.psychologist);
  await getPatientRow(page).click();
  await clickButton(page, 'More actions');
  await clickButton(page, 'Archive patient');
  await expectText(page, /Coming back takes a new invite/);
  await clickButton(page, 'Archive patient');
  await clickButton(page, 'Back');
  await expect(getPatientRow(page)).toHaveCount(0);

  await clickButton(page, 'Archived patients');
  await getPatientRow(page).click();
  await clickButton(page, 'Message');
  await expectText(page, /the thread is read-only/);
});

test('the report has private notes only when ticked', async ({ openDevice }) => {
  await writeRecords([
    ...buildNoteRecords(care, getDate(), 'Private hypothesis'),
    buildCheckInRecord(care, getDate(), 4, { note: '<b>Literal</b>' }),
  ]);
  await seedMoods(care, '3-');
  const page = await openDevice(care.psychologist);
  await page.goto(`/patients/${care.linkId}/report`);
  const report = page.frameLocator('iframe[srcdoc]').locator('body');

  await clickButton(page, 'Print or save as PDF');
  await expect(report).toContainText(/Sofia Teste · CRP 06\/123456.*<b>Literal<\/b>/s);
  await expect(report).not.toContainText('Private hypothesis');

  await getCheckbox(page, 'Include my private notes').click();
  await clickButton(page, 'Print or save as PDF');
  await expect(report).toContainText('Private hypothesis');
});
