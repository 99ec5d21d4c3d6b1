import { startCrashReceiver } from '../support/crashReceiver';
import {
  buildCheckInRecord,
  getDate,
  seedCare,
  seedRecord,
  updateDocument,
} from '../support/scenario';
import { clickButton, expect, expectText, ports, test } from './fixtures';
import { waitUntilStored } from './flows';

// The tests take turns on the receiver's port.
test.describe.configure({ mode: 'default' });

let receiver;
let care;
let page;
test.beforeEach(async ({ openDevice }) => {
  receiver = await startCrashReceiver(ports.web);
  care = await seedCare();
  await seedRecord(buildCheckInRecord(care, getDate(), 3, { note: 'Clinical words' }));
  page = await openDevice(care.patient);
  await expectText(page, 'First step');
});

test.afterEach(({ pageErrors }) => {
  // These tests raise errors on purpose.
  pageErrors.length = 0;
  receiver.stop();
});

test('a rendering crash is reported and shows a recovery screen that works', async () => {
  await updateDocument('progress', care.patient.id, { recent_streaks: [null] });
  await expectText(page, 'Something went wrong');
  await expect.poll(() => receiver.reports.join()).toContain('"type":"TypeError"');

  await updateDocument('progress', care.patient.id, {
    recent_streaks: [{ from: '2020-01-01', to: '2020-01-01' }],
  });
  await waitUntilStored(page, '2020-01-01');
  await clickButton(page, 'Restart');
  await expectText(page, 'Clinical words');
});

test('a crash report holds no personal or clinical text, even from the message and the URL', async () => {
  await page.goto('/invite?code=ACDE2345');
  await page.waitForFunction(() => '__SENTRY__' in window);
  await clickButton(page, 'Back');
  await page.getByText('Clinical words').click();
  await page.evaluate((text) => {
    console.warn(text);
    setTimeout(() => {
      throw new RangeError(text);
    });
  }, `${care.patient.name} ${care.patient.email}\nat Clinical words (home)`);

  await expect.poll(() => receiver.reports.join()).toContain('"type":"RangeError"');
  expect(receiver.reports.join()).not.toMatch(
    new RegExp(`Paula|Clinical|ACDE2345|${care.patient.email}|${care.patient.id}`),
  );
});
