import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { State, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { listDocuments } from '../standIns/firestore';
import { setConnected } from '../standIns/netInfo';
import { adjustSlider, pressButton, pressControl, t } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { PATIENT, TODAY } from '../support/practice';

// The gestures have no test id, so these spies expose them.
jest.mock('react-native-gesture-handler', () => {
  const actual = jest.requireActual('react-native-gesture-handler');
  return {
    // A spread would read every lazy export, and some of them warn.
    __proto__: actual,
    usePanGesture: jest.fn(actual.usePanGesture),
    useTapGesture: jest.fn(actual.useTapGesture),
  };
});

function findTodayCheckIn() {
  return listDocuments('checkIns').find((checkIn) => checkIn.date === TODAY);
}

beforeEach(() => launchApp(PATIENT));

test('two taps from Home save a check-in', async () => {
  await pressControl('radio', t('mood.4'));
  await pressButton(t('checkIn.save'));
  expect(screen.getByText('Hoje, 15:00 · Bem')).toBeVisible();
  expect(findTodayCheckIn()).toMatchObject({
    patient_id: PATIENT.id,
    mood: 4,
    utc_offset_minutes: -180,
  });
});

test('a double tap on a face does not press the control that appears under it', async () => {
  await pressControl('radio', t('mood.4'), 0);
  await pressControl('button', t('checkIn.save'), 0);
  expect(findTodayCheckIn()).toBeUndefined();
});

test('a check-in saved offline is sent when the connection returns', async () => {
  await act(async () => setConnected(false));
  await pressControl('radio', t('mood.4'));
  await pressButton(t('checkIn.save'));
  expect(findTodayCheckIn()).toBeUndefined();

  await act(async () => setConnected(true));
  expect(findTodayCheckIn()).toMatchObject({ mood: 4 });
});

describe('the crisis notice of mood 1', () => {
  beforeEach(async () => {
    await act(async () => setConnected(false));
    await pressControl('radio', t('mood.1'));
  });

  test.each([
    ['Ligar: CVV 188', 'tel:188'],
    ['Ligar: SAMU 192', 'tel:192'],
  ])('"%s" opens %s, offline too', async (label, url) => {
    await pressButton(label);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  test('shows the number on a device that cannot call', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:188'));
    await pressButton(t('crisis.callCvv'));
    expect(screen.getByText(t('common.cannotCall', { phone: '188' }))).toBeVisible();
  });
});

describe('the intensity slider', () => {
  const label = t('checkIn.intensity');

  async function incrementSlider(stepCount) {
    for (let step = 0; step < stepCount; step += 1) await adjustSlider(label, 'increment');
  }

  beforeEach(() => pressControl('radio', t('mood.4')));

  test('reports that it has no value before the first action', async () => {
    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ text: t('scale.unset') });
  });

  test('chooses 0 on the first increment', async () => {
    await incrementSlider(1);
    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ now: 0, text: '0 de 10' });
  });

  test.each([
    ['tap', useTapGesture],
    ['drag', usePanGesture],
  ])('takes the value under a %s', async (_name, useGesture) => {
    // The track is 300 points long and starts 14 points from the edge.
    await fireEvent(screen.getByLabelText(label), 'layout', {
      nativeEvent: { layout: { width: 328 } },
    });
    const gesture = useGesture.mock.results.at(-1).value;
    await act(async () =>
      fireGestureHandler(gesture, [
        { state: State.BEGAN, x: 224 },
        { state: State.ACTIVE, x: 224 },
        { state: State.END, x: 224 },
      ]),
    );
    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ now: 7 });
  });

  test('stops at 10', async () => {
    await incrementSlider(12);
    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ now: 10 });
  });

  test('saves the value that the accessibility actions chose', async () => {
    await incrementSlider(4);
    await adjustSlider(label, 'decrement');
    await pressButton(t('checkIn.save'));
    expect(findTodayCheckIn()).toMatchObject({ intensity: 2 });
  });
});
