import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { TRANSLATORS } from '../../../app/src/i18n/translator';

export const { t } = TRANSLATORS.pt;

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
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
