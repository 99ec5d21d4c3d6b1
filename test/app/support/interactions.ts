import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { getTranslator } from '../../../app/src/i18n/translator';

export const { t } = getTranslator('pt');

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

let pressCount = 0;

/** Nothing is laid out here, so each press gets its own position unless `pageY` is given. */
export async function pressControl(role, name, pageY = (pressCount += 1) * 100) {
  await fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: { pageX: 0, pageY } });
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

/** Sends what VoiceOver and TalkBack send for a swipe up or down. */
export async function adjustSlider(label, actionName) {
  await fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export function queryDialog() {
  return screen.container.queryAll((element) => element.type === 'Modal')[0] ?? null;
}
