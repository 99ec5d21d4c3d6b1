import { MINUTE_MS } from '@entretempo/domain';
import {
  buildMessageRecord,
  readDocument,
  seedCare,
  seedRecord,
  writeRecords,
} from '../support/scenario';
import {
  clickButton,
  expect,
  expectText,
  getButton,
  getCheckbox,
  getField,
  getText,
  openTab,
  test,
} from './fixtures';
import { getPatientRow } from './flows';

let care;
test.beforeEach(async () => {
  care = await seedCare();
});

async function openThread(openDevice, role) {
  const page = await openDevice(care[role]);
  await openTab(page, 'Messages');
  if (role === 'psychologist') await getPatientRow(page).click();
  return page;
}

test('a message appears within 3 seconds and then shows as read @check-10', async ({
  openDevice,
}) => {
  const [psychologist, patient] = [
    await openThread(openDevice, 'psychologist'),
    await openThread(openDevice, 'patient'),
  ];
  await expectText(patient, 'No messages yet');
  await getField(psychologist, 'Message').fill('How was your week?');
  await clickButton(psychologist, 'Send');

  await expect(getText(patient, 'How was your week?')).toBeVisible({ timeout: 3000 });
  await expectText(psychologist, /· Read$/);
});

test('an encouragement shows on Home and stays unread until the thread is opened', async ({
  openDevice,
}) => {
  const [psychologist, patient] = [
    await openThread(openDevice, 'psychologist'),
    await openThread(openDevice, 'patient'),
  ];
  await openTab(patient, 'Home');
  await getCheckbox(psychologist, 'Encouragement').click();
  await clickButton(psychologist, 'Small steps');
  await clickButton(psychologist, 'Send');

  await expect(patient.getByRole('tab', { name: 'Messages 1 unread' })).toBeVisible();
  await expectText(psychologist, /· Sent$/);
  await clickButton(patient, /Small steps count too/);
  await expectText(psychologist, /· Read$/);
});

test("a patient's message marks their dashboard row", async ({ openDevice }) => {
  const page = await openDevice(care.psychologist);
  await seedRecord(buildMessageRecord(care, 'patient', 'Hello'));
  await expect(getPatientRow(page)).toHaveAccessibleName(/1 unread/);
});

test('offline, sending is off and the text is kept', async ({ openDevice }) => {
  const page = await openThread(openDevice, 'patient');
  await getField(page, 'Message').fill('Written offline');
  await page.context().setOffline(true);
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getButton(page, 'Try again').last()).toBeVisible();

  await page.context().setOffline(false);
  await clickButton(page, 'Send');
  await expectText(page, /· Sent$/);
});

test.describe('a long thread', () => {
  let messages;
  test.beforeEach(async () => {
    messages = Array.from({ length: 45 }, (_, index) =>
      buildMessageRecord(care, 'psychologist', `Message ${index + 1}`, {
        created_at: Date.now() - (45 - index) * MINUTE_MS,
      }),
    );
    await writeRecords(messages);
  });

  test('opens at the latest message and follows a new one', async ({ openDevice }) => {
    const page = await openThread(openDevice, 'patient');
    await expect(getText(page, 'Message 45')).toBeInViewport();
    const { id } = await seedRecord(buildMessageRecord(care, 'psychologist', 'Message 46'));
    await expect(getText(page, 'Message 46')).toBeInViewport();
    await expect.poll(async () => (await readDocument('messages', id)).read_at).not.toBeNull();
  });

  test('marks each message that arrives as read', async ({ openDevice }) => {
    const page = await openThread(openDevice, 'patient');
    await expect(getText(page, 'Message 45')).toBeInViewport();
    for (const body of ['Message 46', 'Message 47', 'Message 48']) {
      const { id } = await seedRecord(buildMessageRecord(care, 'psychologist', body));
      await expect.poll(async () => (await readDocument('messages', id)).read_at).not.toBeNull();
    }
  });

  test('loads older messages on scroll', async ({ openDevice }) => {
    const page = await openThread(openDevice, 'patient');
    await getText(page, 'Message 45').hover();
    await expect(async () => {
      await page.mouse.wheel(0, -900);
      await expect(getText(page, 'Message 1')).toBeInViewport({ timeout: 300 });
    }).toPass({ timeout: 25_000 });
  });
});
