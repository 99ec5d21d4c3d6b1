import { buildNoteRecords, getDate, seedCare, writeRecords } from '../support/scenario';
import {
  blockServices,
  clickAndConfirm,
  clickButton,
  expect,
  expectNoText,
  expectText,
  getButton,
  getField,
  getRadio,
  openTab,
  test,
} from './fixtures';
import { getPatientRow } from './flows';

let care;
test.beforeEach(async () => {
  care = await seedCare();
  await writeRecords(buildNoteRecords(care, getDate(-30), 'Relata insônia'));
});

async function openNotes(openDevice) {
  const page = await openDevice(care.psychologist);
  await getPatientRow(page).click();
  await openTab(page, 'Notes');
  await expect(getButton(page, 'Edit note').first()).toBeVisible();
  return page;
}

async function editNote(page, text) {
  await clickButton(page, 'Edit note');
  await getField(page, 'Edit note').fill(text);
  await getButton(page, 'Save note').last().click();
}

test('a draft survives a reload without the backend and is sent later', async ({ openDevice }) => {
  const page = await openNotes(openDevice);
  await getField(page, 'Note text').fill('Half a thought');
  await expectText(page, 'Draft saved');
  const restoreBackend = await blockServices(page, ['firestore']);
  await page.reload();

  await openTab(page, 'Notes');
  await clickButton(page, 'Save note');
  await expectText(page, 'Pending sync');
  await restoreBackend();
  await expectNoText(page, 'Pending sync');
  await expectText(await openNotes(openDevice), 'Half a thought');
});

test('an edit keeps the earlier version', async ({ openDevice }) => {
  const page = await openNotes(openDevice);
  await editNote(page, 'Sono melhor');
  await clickButton(page, 'Edited · see versions');
  await expect(page.getByRole('dialog')).toContainText(/Sono melhor.*Relata insônia/);
});

/** Returns the device whose edit arrived first. */
async function editOnTwoDevices(openDevice) {
  const [phone, laptop] = [await openNotes(openDevice), await openNotes(openDevice)];
  await phone.context().setOffline(true);
  await editNote(phone, 'From the phone');
  await editNote(laptop, 'From the laptop');
  await expectText(laptop, 'Note saved');
  await expectNoText(laptop, 'Pending sync');

  await phone.context().setOffline(false);
  await expectText(laptop, 'Also edited on another device:');
  return laptop;
}

test('edits from two devices keep both texts', async ({ openDevice }) => {
  const laptop = await editOnTwoDevices(openDevice);
  for (const text of ['From the phone', 'From the laptop']) await expectText(laptop, text);
});

test('search finds the text that another device replaced', async ({ openDevice }) => {
  const laptop = await editOnTwoDevices(openDevice);
  await laptop.getByRole('searchbox', { name: 'Search notes' }).fill('laptop');
  await expectText(laptop, '1 note found');
});

test('a deleted note can be restored', async ({ openDevice }) => {
  const page = await openNotes(openDevice);
  await clickAndConfirm(page, 'Delete note');
  await expectText(page, 'No notes yet');
  await getRadio(page, 'Deleted').click();
  await clickButton(page, 'Restore');
  await expectText(page, 'No deleted notes');
  await getRadio(page, 'Current').click();
  await expectText(page, 'Relata insônia');
});

test.describe('with more than one page', () => {
  test.beforeEach(() =>
    writeRecords(
      Array.from({ length: 15 }, (_, index) =>
        buildNoteRecords(care, getDate(-index), `Note ${index}`),
      ).flat(),
    ),
  );

  test('search finds a note beyond the first page, without accents', async ({ openDevice }) => {
    const page = await openNotes(openDevice);
    await expectNoText(page, 'Relata insônia');
    await page.getByRole('searchbox', { name: 'Search notes' }).fill('INSONIA');
    await expectText(page, 'Relata insônia');
  });

  test('the next page adds the remaining notes once', async ({ openDevice }) => {
    const page = await openNotes(openDevice);
    await clickButton(page, 'Show more');
    await expect(getButton(page, 'Edit note')).toHaveCount(16);
  });
});
