import { MINIMUM_REACTION_MS, selectPatientRecords } from '@entretempo/domain';
import { runQuery, seedCare } from '../support/scenario';
import { listSeriousViolations } from './accessibility';
import {
  clickButton,
  expect,
  expectNoText,
  expectText,
  getButton,
  openTab,
  test,
} from './fixtures';
import { getPatientRow } from './flows';

const INK_NAMES = {
  'rgb(77, 163, 255)': 'Blue',
  'rgb(245, 230, 66)': 'Yellow',
  'rgb(245, 80, 46)': 'Red',
  'rgb(255, 255, 255)': 'White',
};

let care;
let page;
test.beforeEach(async ({ openDevice }) => {
  care = await seedCare();
  page = await openDevice(care.patient, { reducedMotion: 'reduce' });
  await openTab(page, 'Games');
});

const readSessions = () => runQuery(selectPatientRecords('gameSessions', care.patient.id));

test('memory is played offline to its result, which then reaches the psychologist', async ({
  openDevice,
}) => {
  await page.context().setOffline(true);
  await clickButton(page, /Memory pairs/);
  // A constant random source leaves the deck in order, so card N pairs with card N + 8.
  const originalRandom = await page.evaluateHandle(() => Math.random);
  await page.evaluate(() => (Math.random = () => 0.5));
  await clickButton(page, 'Start');
  await originalRandom.evaluate((random) => (Math.random = random));

  const cardNumbers = [7, 8, ...[1, 2, 3, 4, 5, 6, 7, 8].flatMap((number) => [number, number + 8])];
  for (const number of cardNumbers) await clickButton(page, new RegExp(`^Card ${number},`));
  for (const text of ['Round complete', 'Pending sync']) await expectText(page, text);
  expect(await listSeriousViolations(page)).toEqual([]);

  await page.context().setOffline(false);
  await expectNoText(page, 'Pending sync');
  const [{ score, duration_ms }] = await readSessions();
  expect(Math.abs(score - (980 - 2 * Math.floor(duration_ms / 1000)))).toBeLessThanOrEqual(2);

  const psychologist = await openDevice(care.psychologist);
  await getPatientRow(psychologist).click();
  await openTab(psychologist, 'Games');
  await expectText(psychologist, `${score} points`);
});

test('Stroop is played through practice to its result, and only the scored round is saved', async () => {
  async function answerTrials(trialCount) {
    for (let index = 0; index < trialCount; index += 1) {
      await expectText(page, `${index} of ${trialCount}`);
      await page.waitForTimeout(MINIMUM_REACTION_MS);
      await clickButton(
        page,
        INK_NAMES[
          await page
            .getByTestId('stroop-word')
            .evaluate((element) => getComputedStyle(element).color)
        ],
      );
    }
  }
  await clickButton(page, /Colours and words/);
  await clickButton(page, 'Start with a practice round');
  await answerTrials(4);
  await clickButton(page, 'Start');
  await answerTrials(24);

  await expectText(page, 'Round complete');
  await expect.poll(readSessions).toHaveLength(1);
  expect((await readSessions())[0].score).toBeGreaterThanOrEqual(24 * 20);
});

test('the number sequence grows after a success and ends on the second miss', async () => {
  // Each digit shows for one second, so the page records them instead of the test polling.
  const shownDigits = await page.evaluateHandle(() => {
    const elements = new Set();
    new MutationObserver(() =>
      document
        .querySelectorAll('[data-testid=sequence-digit]')
        .forEach((element) => elements.add(element)),
    ).observe(document.body, { childList: true, subtree: true });
    return elements;
  });
  await clickButton(page, /Number sequence/);
  await clickButton(page, 'Start');

  for (const [length, digitOffset] of [
    [3, 0],
    [4, 1],
    [4, 1],
  ]) {
    await expectText(page, 'Your turn');
    const digits = await shownDigits.evaluate((elements) =>
      [...elements].map((element) => Number(element.textContent)),
    );
    for (const digit of digits.slice(-length))
      await clickButton(page, String((digit + digitOffset) % 10));
  }

  await expectText(page, 'Round complete');
  await expect.poll(readSessions).toMatchObject([{ game: 'sequence', score: 30 }]);
});

test('an abandoned game saves nothing', async () => {
  await clickButton(page, /Memory pairs/);
  await clickButton(page, 'Start');
  await clickButton(page, /^Card 1,/);
  await clickButton(page, 'Back');
  await expect(getButton(page, /Memory pairs/)).not.toContainText('Personal best');
  expect(await readSessions()).toEqual([]);
});
