import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/environment';
import { clickButton, expect, fillFields, getCheckbox, getField, getRadio } from './fixtures';

export const createEmailAddress = () => `${randomUUID()}@entretempo.test`;
export const getPatientRow = (page, name = 'Paula Teste') => page.getByRole('button', { name });

export async function submitPsychologistSignUp(page, overrides = {}) {
  await clickButton(page, 'I am a psychologist');
  await fillFields(page, {
    'Full name': 'Sofia Teste',
    'E-mail': createEmailAddress(),
    Password: TEST_PASSWORD,
    'CPF or CNPJ': '12.abc.345/01de-35',
    CRP: '061234',
    'Mobile number': '+55 11 90000-0000',
    ...overrides,
  });
  await getCheckbox(page, 'accept this notice').click();
  await clickButton(page, 'Create account');
}

export async function submitPatientSignUp(page, code, email = createEmailAddress()) {
  await page.goto(`/invite?code=${code}`);
  await fillFields(page, {
    'Full name': 'Paula Teste',
    'E-mail': email,
    Password: TEST_PASSWORD,
    CPF: '52998224725',
    'Mobile number': '11900000000',
  });
  await getCheckbox(page, 'I agree to share').click();
  await getCheckbox(page, 'accept this notice').click();
  await clickButton(page, 'Create account');
}

export async function submitInvite(page, email) {
  await clickButton(page, 'Invite patient');
  await fillFields(page, { 'Patient’s name': 'Paula', 'Patient’s e-mail': email });
  await clickButton(page, 'Send invite');
}

/** From Home: a face, an optional note, then Save. */
export async function saveCheckIn(page, moodLabel, note) {
  await getRadio(page, moodLabel).click();
  if (note) await getField(page, 'Note').fill(note);
  await clickButton(page, 'Save check-in');
}

/** Returns the raw contents of localStorage and of the SQLite files. */
export function dumpDeviceStorage(page) {
  return page.evaluate(async () => {
    async function readEntry(handle) {
      if (handle.kind === 'file') return (await handle.getFile()).text();
      return (await Array.fromAsync(handle.values(), readEntry)).join('');
    }
    return JSON.stringify(localStorage) + (await readEntry(await navigator.storage.getDirectory()));
  });
}

/** Waits for an asynchronous cache or draft write, so that a reload does not race with it. */
export function waitUntilStored(page, text) {
  return expect(async () =>
    expect((await dumpDeviceStorage(page)).includes(text)).toBe(true),
  ).toPass({ timeout: 25_000 });
}
