import { seedUser } from '../support/scenario';
import { listSeriousViolations } from './accessibility';
import {
  clickButton,
  dropNextReply,
  expect,
  expectText,
  fillFields,
  getButton,
  signIn,
  test,
  waitForMail,
} from './fixtures';

const NEW_PASSWORD = 'anotherpassword2';

async function requestCode(page, { email }) {
  await clickButton(page, 'Sign in');
  await clickButton(page, 'Forgot password');
  await fillFields(page, { 'E-mail': email.toUpperCase() });
  await clickButton(page, 'Send code');
  return (await waitForMail(email)).code;
}

async function submitCode(page, code) {
  await fillFields(page, {
    '6-digit code': `${code.slice(0, 3)} ${code.slice(3)}`,
    'New password': NEW_PASSWORD,
  });
  await Promise.all([
    page.waitForResponse(/verifyResetCode/),
    clickButton(page, 'Change password'),
  ]);
}

test('five wrong codes lock the reset until a new code changes the password @check-4', async ({
  openDevice,
}) => {
  const user = await seedUser('patient');
  const page = await openDevice();
  const code = await requestCode(page, user);
  const wrongCode = code === '000000' ? '000001' : '000000';

  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await submitCode(page, wrongCode);
    await expectText(page, attempt < 5 ? 'Wrong code' : 'Code locked after 5 attempts');
  }
  await submitCode(page, code);
  await expectText(page, 'Code locked after 5 attempts');

  await clickButton(page, 'Send a new code');
  await submitCode(page, (await waitForMail(user.email, 2)).code);
  await expect(page).toHaveURL('/sign-in');
  await signIn(page, user, NEW_PASSWORD);
});

test('the code step has no serious accessibility violation', async ({ openDevice }) => {
  const page = await openDevice();
  await requestCode(page, await seedUser('patient'));
  await expectText(page, 'Step 2 of 2');
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('a retried code request whose reply was lost sends one e-mail, and its code works', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await dropNextReply(page, /requestPasswordReset/);
  const code = await requestCode(page, await seedUser('patient'));
  await expectText(page, 'Cannot connect');
  await clickButton(page, 'Try again');
  await submitCode(page, code);
  await expect(page).toHaveURL('/sign-in');
});

test('a reset signs other devices out', async ({ openDevice }) => {
  const user = await seedUser('patient');
  const otherDevice = await openDevice(user);
  const page = await openDevice();
  await submitCode(page, await requestCode(page, user));
  await expect(getButton(otherDevice, 'I am a patient')).toBeVisible();
});

for (const functionName of ['verifyResetCode', 'finishPasswordReset']) {
  test(`a lost reply from ${functionName} can be retried with the same code`, async ({
    openDevice,
  }) => {
    const user = await seedUser('patient');
    const page = await openDevice();
    await fillFields(page, {
      '6-digit code': await requestCode(page, user),
      'New password': NEW_PASSWORD,
    });
    await dropNextReply(page, new RegExp(functionName));
    await clickButton(page, 'Change password');
    await expectText(page, 'Cannot connect');

    await clickButton(page, 'Try again');
    await expect(page).toHaveURL('/sign-in');
    await signIn(page, user, NEW_PASSWORD);
  });
}
