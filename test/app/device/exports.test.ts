import { act, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { files } from '../standIns/fileSystem';
import { listDocuments, updateDocument } from '../standIns/firestore';
import { setConnected } from '../standIns/netInfo';
import { printAsync } from '../standIns/print';
import { pressButton, pressControl, t } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { PATIENT, PSYCHOLOGIST, SESSION_NOTE } from '../support/practice';

function readSharedFile() {
  const [uri] = shareAsync.mock.lastCall;
  return files.get(uri);
}

describe('the report', () => {
  const PDF_URI = 'file:///cache/exports/entretempo-2027-01-01-2027-01-20.pdf';

  beforeEach(() => launchApp(PSYCHOLOGIST, 'patients/link-diego/report'));

  test('is shared as a PDF named after its period', async () => {
    await pressButton(t('report.share'));
    expect(shareAsync).toHaveBeenCalledWith(PDF_URI, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
    expect(readSharedFile()).toContain('Diego Alves');
  });

  test('omits private notes by default', async () => {
    await pressButton(t('report.share'));
    expect(readSharedFile()).not.toContain(SESSION_NOTE);
  });

  test('includes private notes on request', async () => {
    await pressControl('checkbox', t('report.includeNotes'));
    await pressButton(t('report.share'));
    expect(readSharedFile()).toContain(SESSION_NOTE);
  });

  test('includes both texts of a note that two devices edited', async () => {
    const conflict = { version_id: 'other', body: 'Do outro aparelho.' };
    updateDocument('clinicalNotes', listDocuments('clinicalNotes').at(-1).id, { conflict });
    await pressControl('checkbox', t('report.includeNotes'));
    await pressButton(t('report.share'));
    expect(readSharedFile()).toContain(conflict.body);
  });

  test('replaces the file of the previous export', async () => {
    await pressButton(t('report.share'));
    await pressButton(t('report.share'));
    expect(shareAsync).toHaveBeenCalledTimes(2);
    expect([...files.keys()]).toEqual([PDF_URI]);
  });

  test('is printed on A4', async () => {
    await pressButton(t('report.print'));
    expect(printAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        html: expect.stringContaining('Diego Alves'),
        width: 595,
        height: 842,
      }),
    );
  });

  test('shows no error when the user closes the print dialog', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await pressButton(t('report.print'));
    expect(printAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(t('error.unexpected'))).toBeNull();
  });

  test('is not shared offline', async () => {
    await act(async () => setConnected(false));
    await pressButton(t('report.share'));
    expect(screen.getByText(t('error.unreachable'))).toBeVisible();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('the data download', () => {
  beforeEach(async () => {
    await launchApp(PATIENT, 'settings');
    await pressButton(t('settings.download'));
  });

  test('is shared as a JSON file', async () => {
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/entretempo-2027-01-20.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  test('holds the profile and every check-in of the patient', async () => {
    const { profile, checkIns } = JSON.parse(readSharedFile());
    expect(profile.name).toBe('Ana Souza');
    expect(checkIns).toHaveLength(7);
  });

  test('is removed on sign-out', async () => {
    await pressButton(t('settings.signOut'));
    expect(files.size).toBe(0);
  });
});
