import { DAY_MS } from '@entretempo/domain';
import { seedInvite, seedUser, updateDocument } from '../support/scenario';
import {
  clickAndConfirm,
  clickButton,
  expect,
  expectText,
  getButton,
  getField,
  getRadio,
  submitSignIn,
  test,
  waitForMail,
} from './fixtures';
import {
  createEmailAddress,
  getPatientRow,
  saveCheckIn,
  submitInvite,
  submitPatientSignUp,
  submitPsychologistSignUp,
} from './flows';

const seedOpenInvite = async (invitedAt = Date.now()) =>
  seedInvite(
    await seedUser('psychologist'),
    { name: 'Paula', email: createEmailAddress() },
    invitedAt,
  );

test('typing a CRP shows its mask @check-1', async ({ openDevice }) => {
  const page = await openDevice();
  await clickButton(page, 'I am a psychologist');
  await getField(page, 'CRP').pressSequentially('061234');
  await expect(getField(page, 'CRP')).toHaveValue('06/1234');
});

test('an invalid CPF blocks sign-up, with the error at the field @check-1', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await submitPsychologistSignUp(page, { 'CPF or CNPJ': '52998224726' });
  await expect(page.getByRole('alert')).toHaveText('Invalid CPF or CNPJ. Check each character');
  await expect(getField(page, 'CPF or CNPJ')).toBeFocused();
});

test('a mask keeps the caret through a mid-text edit', async ({ openDevice }) => {
  const page = await openDevice();
  await clickButton(page, 'I am a patient');
  await getField(page, 'CPF').fill('529.112.247-25');
  for (const key of [...Array(8).fill('ArrowLeft'), 'Backspace', 'Backspace', '9', '8'])
    await page.keyboard.press(key);
  await expect(getField(page, 'CPF')).toHaveValue('529.982.247-25');
});

test('an invited patient signs up and their check-in reaches the dashboard live @check-2', async ({
  openDevice,
}) => {
  const email = createEmailAddress();
  const psychologist = await openDevice();
  await submitPsychologistSignUp(psychologist);
  await expectText(psychologist, 'No patients yet');
  await submitInvite(psychologist, email);

  const { code, html } = await waitForMail(email);
  expect(code).toHaveLength(8);
  expect(html).toContain(`/invite?code=${code}`);
  await expectText(psychologist, code);
  await clickButton(psychologist, 'Back');

  const patient = await openDevice();
  await submitPatientSignUp(patient, code, email);
  await expect(getPatientRow(psychologist)).toContainText('none yet');
  await saveCheckIn(patient, 'Good');
  await expect(getPatientRow(psychologist)).toContainText(/100%.*4\.0.*Today/);
});

test('a second sign-up with the same code is refused @check-3', async ({ openDevice }) => {
  const { invite_code: code } = await seedOpenInvite();
  const first = await openDevice();
  await submitPatientSignUp(first, code);
  await expectText(first, 'How are you?');

  const second = await openDevice();
  await submitPatientSignUp(second, code);
  await expectText(second, 'Invite code already used');
});

test('wrong and expired codes get their own messages and can be corrected', async ({
  openDevice,
}) => {
  const page = await openDevice();
  async function resubmitWith({ invite_code: code }) {
    await getField(page, 'Invite code').fill(`${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
    await clickButton(page, 'Create account');
  }

  await submitPatientSignUp(page, 'AAAAAAAA');
  await expectText(page, 'Invite code not found');
  await resubmitWith(await seedOpenInvite(Date.now() - 15 * DAY_MS));
  await expectText(page, 'Invite code expired');
  await resubmitWith(await seedOpenInvite());
  await expectText(page, 'How are you?');
});

test('a returning patient signs in from the invite link and finds the code filled in', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await page.goto('/invite?code=ACDE2345');
  await clickButton(page, 'I have an account');
  await submitSignIn(page, await seedUser('patient'));
  await expect(getButton(page, 'Accept invitation')).toBeVisible();
  await expect(getField(page, 'Invite code')).toHaveValue('ACDE2345');
});

test('a wrong password is reported on the form', async ({ openDevice }) => {
  const page = await openDevice();
  await clickButton(page, 'Sign in');
  await submitSignIn(page, await seedUser('patient'), 'wrongpassword1');
  await expectText(page, 'Wrong e-mail or password');
});

test('the login and the URL survive a reload, and Back still works', async ({ openDevice }) => {
  const page = await openDevice(await seedUser('psychologist'));
  await clickButton(page, 'Invite patient');
  await expect(page).toHaveURL('/invite-patient');
  await page.reload();
  await expect(getButton(page, 'Send invite')).toBeVisible();
  await page.goBack();
  await expectText(page, 'No patients yet');
});

test.describe('the invite list', () => {
  async function openInviteList(openDevice, changes) {
    const psychologist = await seedUser('psychologist');
    const invite = await seedInvite(
      psychologist,
      { name: 'Paula', email: createEmailAddress() },
      Date.now(),
    );
    await updateDocument('careLinks', invite.id, changes);
    const page = await openDevice(psychologist);
    await getRadio(page, 'Invites 1').click();
    return { page, invite };
  }

  test('shows a failed e-mail and resends it', async ({ openDevice }) => {
    const { page, invite } = await openInviteList(openDevice, { mail_status: 'failed' });
    await expectText(page, 'E-mail failed');
    await clickButton(page, 'Resend');
    await expectText(page, 'E-mail sent');
    expect((await waitForMail(invite.invite_email)).code).toBe(invite.invite_code);
  });

  test('is offered on the dashboard when only the oldest of many e-mails failed', async ({
    openDevice,
  }) => {
    const psychologist = await seedUser('psychologist');
    for (const mailStatus of ['failed', ...Array(7).fill('sent')]) {
      const invitee = { name: 'Paula', email: createEmailAddress() };
      const invite = await seedInvite(psychologist, invitee, Date.now());
      await updateDocument('careLinks', invite.id, { mail_status: mailStatus });
    }
    const page = await openDevice(psychologist);
    await clickButton(page, 'View');
    await expectText(page, 'E-mail failed');
  });

  test('revokes an invite', async ({ openDevice }) => {
    const { page } = await openInviteList(openDevice, { mail_status: 'sent' });
    await clickAndConfirm(page, 'Revoke');
    await expectText(page, 'No open invites');
  });
});
