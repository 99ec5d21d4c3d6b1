import { readFile } from 'node:fs/promises';
import { TEST_PASSWORD } from '../../dev/environment';
import { auth, ignoreMissingUser } from '../../functions/src/platform/firebase';
import {
  buildCheckInRecord,
  buildMessageRecord,
  buildNoteRecords,
  getDate,
  readDocument,
  seedCare,
  seedInvite,
  seedUser,
  updateDocument,
  writeRecords,
} from '../support/scenario';
import {
  clickAndConfirm,
  clickButton,
  dropNextReply,
  expect,
  expectNoText,
  expectText,
  fillFields,
  getButton,
  getCheckbox,
  getField,
  getRadio,
  openTab,
  test,
} from './fixtures';
import { dumpDeviceStorage, getPatientRow, saveCheckIn, waitUntilStored } from './flows';

let care;
test.beforeEach(async () => {
  care = await seedCare();
  await writeRecords([
    buildCheckInRecord(care, getDate(-1), 3, { note: 'Earlier words' }),
    buildMessageRecord(care, 'patient', 'Hello'),
    ...buildNoteRecords(care, getDate(), 'Private hypothesis'),
  ]);
});

async function openSettings(openDevice, role) {
  const page = await openDevice(care[role]);
  await page
    .getByRole(role === 'patient' ? 'button' : 'tab', { name: 'Settings', exact: true })
    .click();
  return page;
}

async function submitDeletion(page) {
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await clickButton(page, 'Delete permanently');
}

async function deleteAccount(page) {
  await submitDeletion(page);
  await expect(getButton(page, 'I am a patient')).toBeVisible();
}

test('a patient moves to another psychologist and each sees only their own period', async ({
  openDevice,
}) => {
  const newPsychologist = await seedUser('psychologist', { name: 'Nina Teste' });
  const invite = await seedInvite(newPsychologist, care.patient, Date.now());
  const patient = await openSettings(openDevice, 'patient');
  await clickButton(patient, /Your psychologist/);
  await clickAndConfirm(patient, 'End link');
  await clickButton(patient, 'Enter an invite code');
  await getField(patient, 'Invite code').fill(invite.invite_code);
  await getCheckbox(patient, 'I agree to share').click();
  await clickButton(patient, 'Accept invitation');
  await expectText(patient, 'Nothing pending');
  await saveCheckIn(patient, 'Good', 'Later words');

  for (const [psychologist, visibleText, hiddenText] of [
    [newPsychologist, 'Later words', /Earlier words/],
    [care.psychologist, 'Earlier words', /Later words/],
  ]) {
    const page = await openDevice(psychologist);
    if (psychologist === care.psychologist) await clickButton(page, 'Archived patients');
    await getPatientRow(page).click();
    await expectText(page, visibleText);
    await expectNoText(page, hiddenText);
  }
});

test('a changed name reaches the dashboard', async ({ openDevice }) => {
  const patient = await openSettings(openDevice, 'patient');
  await clickButton(patient, /View and edit profile/);
  await getField(patient, 'Full name').fill('  Paula   Nova ');
  await clickButton(patient, 'Save');
  await expect(getPatientRow(await openDevice(care.psychologist), 'Paula Nova')).toBeVisible();
});

test('an emergency contact reaches the psychologist', async ({ openDevice }) => {
  const patient = await openSettings(openDevice, 'patient');
  await clickButton(patient, /Your psychologist/);
  await fillFields(patient, { 'Contact’s name': 'Lia', 'Contact’s phone': '11900000001' });
  await clickButton(patient, 'Save contact');

  const psychologist = await openDevice(care.psychologist);
  await getPatientRow(psychologist).click();
  await clickButton(psychologist, 'More actions');
  await expect(getButton(psychologist, /Lia · \(11\) 90000-0001/)).toBeVisible();
});

test('the chosen language and theme survive a restart', async ({ openDevice }) => {
  const page = await openSettings(openDevice, 'psychologist');
  await getRadio(page, 'Dark').click();
  await getRadio(page, 'Português').click();
  await page.reload();
  await expect(getRadio(page, 'Escuro')).toBeChecked();
});

test('a typed reminder time is stored in its clean form', async ({ openDevice }) => {
  const page = await openSettings(openDevice, 'patient');
  await page.getByRole('switch').click();
  await getField(page, 'Reminder time').fill('7h45');
  await clickButton(page, 'Save');
  await expect
    .poll(() => readDocument('users', care.patient.id))
    .toMatchObject({ notifications_enabled: true, reminder_time: '07:45' });
});

test('a reminder without permission shows the banner', async ({ openDevice }) => {
  await updateDocument('users', care.patient.id, { notifications_enabled: true });
  await expectText(await openDevice(care.patient), 'Notifications are not allowed');
});

for (const [role, ownText, foreignText] of [
  ['patient', 'Earlier words', 'Private hypothesis'],
  ['psychologist', 'Private hypothesis', 'Earlier words'],
]) {
  test(`a ${role}'s download has their own records only`, async ({ openDevice }) => {
    const page = await openSettings(openDevice, role);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      clickButton(page, 'Download my data'),
    ]);
    const json = await readFile(await download.path(), 'utf8');

    expect(JSON.parse(json)).toMatchObject({
      profile: {
        email: care[role].email,
        created_at: new Date(care[role].created_at).toISOString(),
      },
      messages: [{ body: 'Hello' }],
    });
    expect([json.includes(ownText), json.includes(foreignText)]).toEqual([true, false]);
  });
}

test("deleting a patient's account clears the device and the login", async ({ openDevice }) => {
  const { name, email, cpf, phone, id } = care.patient;
  const personalData = [name, email, cpf, phone, 'Earlier words'];
  const page = await openSettings(openDevice, 'patient');
  const listStored = () =>
    dumpDeviceStorage(page).then((dump) => personalData.filter((value) => dump.includes(value)));
  for (const value of personalData) await waitUntilStored(page, value);

  await deleteAccount(page);

  await expect(async () => expect(await listStored()).toEqual([])).toPass({ timeout: 25_000 });
  expect(await auth.getUser(id).catch(ignoreMissingUser)).toBeNull();
});

test('a deletion interrupted by a restart still clears the drafts from the device', async ({
  openDevice,
}) => {
  const page = await openDevice(care.patient);
  await getRadio(page, 'Good').click();
  await getField(page, 'Note').fill('Unsaved words');
  await waitUntilStored(page, 'Unsaved words');
  await page.goto('/settings');
  await dropNextReply(page, /eraseAccount/);
  await submitDeletion(page);
  await expectText(page, 'Cannot connect');

  await page.reload();
  await expect(async () =>
    expect((await dumpDeviceStorage(page)).includes('Unsaved words')).toBe(false),
  ).toPass({ timeout: 25_000 });
});

test("a deleted patient's psychologist keeps the notes and the thread", async ({ openDevice }) => {
  const psychologist = await openDevice(care.psychologist);
  await getPatientRow(psychologist).click();
  await deleteAccount(await openSettings(openDevice, 'patient'));

  await expectText(psychologist, 'Private hypothesis');
  await clickButton(psychologist, 'Message');
  for (const text of ['deleted user', 'Hello']) await expectText(psychologist, text);
});

test("a deleted psychologist's patient keeps the thread and can still check in", async ({
  openDevice,
}) => {
  const patient = await openDevice(care.patient);
  await deleteAccount(await openSettings(openDevice, 'psychologist'));

  await saveCheckIn(patient, 'Good');
  await expect
    .poll(() => readDocument('checkIns', `${care.patient.id}_${getDate()}`))
    .toMatchObject({ link_id: null });
  await openTab(patient, 'Messages');
  await clickButton(patient, /deleted user/);
  await expectText(patient, 'Hello');
});
