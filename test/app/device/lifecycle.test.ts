import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@entretempo/domain';
import { buildMessageRecord, toSampleInstant } from '../../../dev/seed/records';
import {
  listDocuments,
  listenToSource,
  restartConnection,
  setListenerError,
  writeRecords,
} from '../standIns/firestore';
import { callFunction } from '../standIns/functions';
import { setAppState } from '../standIns/systemEvents';
import { advanceTime, pressButton, pressControl, t } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { NOW, PATIENT, PSYCHOLOGIST, TODAY } from '../support/practice';

describe('read receipts', () => {
  /** Exceeds the time for which the list requires a message to stay in view. */
  const VIEW_TIME_MS = 1000;
  const care = { psychologist: PSYCHOLOGIST, patient: PATIENT, linkId: PATIENT.active_link_id };
  const message = buildMessageRecord(care, 'psychologist', 'Claro que podemos.', {
    created_at: NOW,
  });

  beforeEach(() => writeRecords([message]));

  test('a message in view is marked read', async () => {
    await launchApp(PATIENT, 'messages');
    await advanceTime(VIEW_TIME_MS);
    expect(callFunction.mock.calls).toEqual([
      ['markMessagesRead', { lastSeenMessageId: message.id }],
    ]);
  });

  test('the receipt waits for the foreground', async () => {
    await setAppState('background');
    await launchApp(PATIENT, 'messages');
    await advanceTime(VIEW_TIME_MS);
    expect(callFunction).not.toHaveBeenCalled();

    await setAppState('active');
    expect(callFunction).toHaveBeenCalledWith('markMessagesRead', expect.anything());
  });

  test('the preview on Home sends no receipt', async () => {
    await launchApp(PATIENT);
    await advanceTime(VIEW_TIME_MS);
    expect(screen.getByText(message.data.body)).toBeVisible();
    expect(callFunction).not.toHaveBeenCalled();
  });
});

describe('a failed listener', () => {
  function countAttempts() {
    return listenToSource.mock.calls.filter(([source]) => source.collection === 'summaries').length;
  }

  beforeEach(async () => {
    setListenerError('summaries', 'unreachable');
    await launchApp(PSYCHOLOGIST);
  });

  test('is attached again after a delay that doubles up to 30 seconds', async () => {
    for (const delayMs of [1000, 2000, 4000, 8000, 16_000, 30_000]) {
      const attemptCount = countAttempts();
      await advanceTime(delayMs - 1);
      expect(countAttempts()).toBe(attemptCount);
      await advanceTime(1);
      expect(countAttempts()).toBe(attemptCount + 1);
    }
  });

  test('replaces the error with data once an attempt succeeds', async () => {
    expect(screen.getByText(t('error.unreachable'))).toBeVisible();
    setListenerError('summaries', null);
    await advanceTime(1000);
    expect(screen.getByText('Diego Alves')).toBeVisible();
  });

  test('is attached at once, on a new connection, on return to the foreground', async () => {
    await setAppState('background');
    await setAppState('active');
    expect(restartConnection).toHaveBeenCalledTimes(1);
    expect(countAttempts()).toBe(2);
  });
});

describe('midnight', () => {
  beforeEach(async () => {
    jest.setSystemTime(toSampleInstant(TODAY, '23:59'));
    await launchApp(PATIENT);
    await pressControl('radio', t('mood.4'));
  });

  test('an open app asks for the check-in of the new date', async () => {
    await pressButton(t('checkIn.save'));
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Quinta-feira, 21 de janeiro')).toBeVisible();
    expect(screen.getByText(t('checkIn.question'))).toBeVisible();
  });

  test('a suspended app takes the new date on return, before any timer fires', async () => {
    await pressButton(t('checkIn.save'));
    await setAppState('background');
    jest.setSystemTime(toSampleInstant('2027-01-21', '08:00'));
    await setAppState('active');
    expect(screen.getByText('Quinta-feira, 21 de janeiro')).toBeVisible();
  });

  test('a check-in started before it is saved under the new date', async () => {
    await advanceTime(MINUTE_MS);
    expect(screen.getByText(t('checkIn.carriedOver', { date: '20 jan' }))).toBeVisible();
    await pressButton(t('checkIn.save'));
    expect(listDocuments('checkIns').at(-1)).toMatchObject({ date: '2027-01-21', mood: 4 });
  });
});
