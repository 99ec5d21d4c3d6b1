import { act, screen, within } from '@testing-library/react-native';
import { buildCheckInRecord } from '../../../dev/seed/records';
import { listDocuments, updateDocument, writeRecords } from '../standIns/firestore';
import { setConnected } from '../standIns/netInfo';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  queryDialog,
  t,
} from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { NOW, PATIENT, TODAY } from '../support/practice';

describe('an activity draft', () => {
  const PROMPT = 'Como foi a pausa?';
  const AUTOSAVE_DELAY_MS = 2000;

  async function saveDraftOnOtherDevice(status = 'draft') {
    const { id } = listDocuments('assignments').find(
      (assignment) => assignment.patient_id === PATIENT.id && assignment.status === 'pending',
    );
    const data = {
      patient_id: PATIENT.id,
      state: 'draft',
      answers: { moment: 'Do computador' },
      utc_offset_minutes: -180,
      updated_at: NOW + 1,
    };
    await act(async () => {
      writeRecords([{ collection: 'responses', id, data }]);
      updateDocument('assignments', id, { status });
    });
  }

  beforeEach(() => launchApp(PATIENT, 'activities'));

  test('keeps a trailing space through an autosave', async () => {
    await pressButton(/Pausa do dia/);
    await fillField(PROMPT, 'Hoje eu ');
    await advanceTime(AUTOSAVE_DELAY_MS);
    expect(listDocuments('responses')).toHaveLength(1);
    expect(screen.getByLabelText(PROMPT)).toHaveProp('value', 'Hoje eu ');
  });

  test('can be shortened after an autosave', async () => {
    await pressButton(/Pausa do dia/);
    for (const text of ['Hoje eu senti', 'Hoje']) {
      await fillField(PROMPT, text);
      await advanceTime(AUTOSAVE_DELAY_MS);
    }
    expect(listDocuments('responses')[0].answers.moment).toBe('Hoje');
  });

  test('is merged with one that another device saved meanwhile', async () => {
    await pressButton(/Pausa do dia/);
    await fillField(PROMPT, 'Do celular');
    await saveDraftOnOtherDevice();
    await advanceTime(AUTOSAVE_DELAY_MS);
    expect(listDocuments('responses')[0].answers.moment).toBe('Do computador\n\nDo celular');
  });

  test('that cannot be loaded is not replaced without a question', async () => {
    await saveDraftOnOtherDevice();
    await act(async () => setConnected(false));
    await pressButton(/Pausa do dia/);
    await advanceTime(3000);
    await pressButton(t('activity.submit'));
    expect(within(queryDialog()).getByText(t('activity.unreachableDraftTitle'))).toBeVisible();
  });

  test('stays readable after its activity is cancelled', async () => {
    await saveDraftOnOtherDevice('cancelled');
    await pressControl('tab', t('activities.tab.done'));
    await pressButton(/Cancelada/);
    expect(screen.getByText('Do computador')).toBeVisible();
  });
});

describe('the check-in form', () => {
  async function saveCheckInOnOtherDevice() {
    const care = { patient: PATIENT, linkId: PATIENT.active_link_id };
    const record = buildCheckInRecord(care, TODAY, 3, {
      note: 'Do computador',
      updated_at: NOW + 60_000,
    });
    await act(async () => writeRecords([record]));
  }

  beforeEach(async () => {
    await launchApp(PATIENT);
    await pressControl('radio', t('mood.4'));
    await fillField(t('checkIn.note'), 'Do celular');
  });

  test('shows a note that another device saved meanwhile', async () => {
    await saveCheckInOnOtherDevice();
    expect(screen.getByLabelText(t('checkIn.note'))).toHaveProp(
      'value',
      'Do computador\n\nDo celular',
    );
  });

  test('includes the note of a refused save', async () => {
    await act(async () => setConnected(false));
    await pressButton(t('checkIn.save'));
    await saveCheckInOnOtherDevice();
    await act(async () => setConnected(true));
    await pressButton(t('checkIn.edit'));
    expect(screen.getByLabelText(t('checkIn.note'))).toHaveProp(
      'value',
      'Do computador\n\nDo celular',
    );
  });
});
