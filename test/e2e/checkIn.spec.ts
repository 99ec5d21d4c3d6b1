import { selectOwnCheckIns } from '@entretempo/domain';
import {
  buildCheckInRecord,
  getDate,
  runQuery,
  seedCare,
  seedRecord,
  seedUser,
  toSampleInstant,
} from '../support/scenario';
import {
  blockServices,
  clickButton,
  expect,
  expectNoText,
  expectText,
  getButton,
  getCheckbox,
  getField,
  getRadio,
  openTab,
  signIn,
  test,
} from './fixtures';
import { saveCheckIn, waitUntilStored } from './flows';

const BACKEND = ['auth', 'firestore', 'functions'];

let care;
let page;
test.beforeEach(async ({ openDevice }) => {
  care = await seedCare();
  page = await openDevice(care.patient);
  await expectText(page, 'Pending');
  await waitUntilStored(page, '"collection":"checkIns"');
});

const readCheckIns = () => runQuery(selectOwnCheckIns(care.patient.id));

async function restartAt(date, clockTime) {
  await page.clock.setSystemTime(toSampleInstant(date, clockTime));
  await page.reload();
}

test('saving again edits the same record @check-5', async () => {
  await saveCheckIn(page, 'Good');
  await expectText(page, 'Done');

  await clickButton(page, 'Edit check-in');
  await expect(getRadio(page, 'Good')).toBeChecked();
  await saveCheckIn(page, 'Very good', 'Better now');
  await expect
    .poll(readCheckIns)
    .toMatchObject([{ date: getDate(), mood: 5, note: 'Better now', intensity: null }]);
});

test('mood 1 shows the emergency notice, is saved and is not celebrated @check-6', async () => {
  await saveCheckIn(page, 'Very bad');
  await expectText(page, 'Done');
  await expect(page.getByRole('alert')).toContainText(
    /not an emergency service.*CVV 188.*SAMU 192/,
  );
  await expect.poll(readCheckIns).toMatchObject([{ mood: 1 }]);
  await expectNoText(page, '1 day in a row');
});

test('an offline check-in is pending until the connection returns @check-11', async () => {
  await page.context().setOffline(true);
  await saveCheckIn(page, 'Good');
  await expectText(page, 'Pending sync');
  expect(await readCheckIns()).toEqual([]);

  await page.context().setOffline(false);
  await expectNoText(page, 'Pending sync');
  expect(await readCheckIns()).toMatchObject([{ mood: 4 }]);
});

test('a check-in survives a restart without the backend and keeps its date the next day @check-11', async () => {
  const restoreBackend = await blockServices(page, BACKEND);
  await restartAt(getDate(-1), '23:50');
  await saveCheckIn(page, 'Bad', 'Late at night');
  await expect(page).toHaveURL('/');
  await page.reload();
  await expectText(page, 'Late at night');
  await expectText(page, 'Pending sync');

  await restartAt(getDate(), '00:10');
  await expectText(page, 'How are you?');
  await restoreBackend();
  await expect.poll(readCheckIns).toMatchObject([{ date: getDate(-1), note: 'Late at night' }]);
});

test('an unsaved entry survives midnight and a restart', async () => {
  await page.clock.install();
  await restartAt(getDate(-1), '23:58');
  await getRadio(page, 'Neutral').click();
  await getField(page, 'Note').fill('Still typing');
  await page.clock.fastForward('03:00');
  await expectText(page, /It will be saved as today’s check-in/);
  await waitUntilStored(page, 'Still typing');

  await page.reload();
  await clickButton(page, 'Save check-in');
  await expect
    .poll(readCheckIns)
    .toMatchObject([{ date: getDate(), mood: 3, note: 'Still typing' }]);
});

test('a refused check-in stays visible with its reason and text', async () => {
  await restartAt(getDate(2), '10:00');
  await saveCheckIn(page, 'Good', 'From the future');
  await expectText(page, '1 record could not be sent');
  await clickButton(page, 'View');
  await expectText(page, 'This device’s date looks wrong');
  await expectText(page, /From the future/);
});

test('the whole check-in can be done by keyboard', async () => {
  async function pressOn(control, ...keys) {
    for (
      let tabCount = 0;
      tabCount < 40 && !(await control.evaluate((element) => element === document.activeElement));
      tabCount += 1
    )
      await page.keyboard.press('Tab');
    for (const key of keys) await page.keyboard.press(key);
  }
  await pressOn(getRadio(page, 'Good'), 'Enter');
  await pressOn(getCheckbox(page, 'Calm'), 'Space');
  await pressOn(
    page.getByRole('slider', { name: 'Intensity' }),
    'ArrowRight',
    'ArrowRight',
    'ArrowLeft',
  );
  await pressOn(getField(page, 'Note'), 'o', 'k');
  await pressOn(getButton(page, 'Save check-in'), 'Enter');
  await expect
    .poll(readCheckIns)
    .toMatchObject([{ mood: 4, emotions: ['calm'], intensity: 0, note: 'ok' }]);
});

test('a double tap on Save does not activate the tab that appears under it', async () => {
  await getRadio(page, 'Very bad').click();
  await clickButton(page, 'Save check-in');
  await expectText(page, 'Done');
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await expect(page.getByRole('tab', { selected: true })).toContainText('Home');
});

test('the slider lets a vertical touch drag scroll the page', async () => {
  await getRadio(page, 'Good').click();
  await page.getByRole('slider').click();
  await expect(page.getByRole('slider')).toHaveCSS('touch-action', 'pan-y');
});

test('a sixth emotion is refused with the limit', async () => {
  await getRadio(page, 'Good').click();
  for (const emotion of ['Joy', 'Calm', 'Gratitude', 'Anxiety', 'Sadness', 'Anger'])
    await getCheckbox(page, emotion).click();
  await expectText(page, /Choose up to 5 emotions/);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(5);
});

test('the note counter agrees with the server for accents and emoji', async () => {
  const longestNote = 'a\u0303'.repeat(500) + '😀'.repeat(250);
  await saveCheckIn(page, 'Good', `${longestNote}!`);
  await expectText(page, '1 character over the limit');

  await getField(page, 'Note').fill(longestNote);
  await expectText(page, '1000/1000');
  await clickButton(page, 'Save check-in');
  await expect.poll(readCheckIns).toMatchObject([{ note: longestNote.normalize() }]);
});

test('a second tab says it cannot save offline, and saves once online', async () => {
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expectText(secondTab, 'Pending');
  await page.context().setOffline(true);
  await saveCheckIn(secondTab, 'Good', 'Second tab');
  await expectText(secondTab, 'Cannot connect');

  await page.context().setOffline(false);
  await clickButton(secondTab, 'Try again');
  await expectText(secondTab, 'Done');
  await expectText(page, 'Second tab');
});

test('signing out with an unsent record asks first, and the next person sees none of it', async () => {
  const restoreBackend = await blockServices(page, ['firestore']);
  await saveCheckIn(page, 'Good', 'Private words');
  await clickButton(page, 'Settings');
  await clickButton(page, 'Sign out');
  await clickButton(page, 'Delete and sign out');
  await clickButton(page, 'Sign in');
  await restoreBackend();

  await signIn(page, await seedUser('patient'));
  await expectText(page, 'Pending');
  expect(await readCheckIns()).toEqual([]);
});

test('the first check-in earns an achievement', async () => {
  await saveCheckIn(page, 'Good');
  await expectText(page, 'First step');
});

test('a calendar day opens its entry, read-only', async () => {
  await seedRecord(buildCheckInRecord(care, getDate(-1), 2, { note: 'A hard day' }));
  await openTab(page, 'Progress');
  if (getDate().endsWith('-01')) await clickButton(page, 'Previous month');
  await clickButton(page, /: Bad$/);
  await expect(page.getByRole('dialog')).toContainText('A hard day');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});
