// React Native's preset mocks these modules without a way to emit their events.
import { act } from '@testing-library/react-native';
import { AppState, BackHandler, Linking } from 'react-native';

function captureListeners(nativeModule, eventName) {
  const listeners = new Set();
  nativeModule.addEventListener = (name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

const appStateListeners = captureListeners(AppState, 'change');
const backListeners = captureListeners(BackHandler, 'hardwareBackPress');
const urlListeners = captureListeners(Linking, 'url');

Linking.openURL.mockResolvedValue(true);

export async function setAppState(status) {
  AppState.currentState = status;
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

export async function openDeepLink(url) {
  await act(async () => urlListeners.forEach((listener) => listener({ url })));
}

/** Resolves to false when no listener handles the press, in which case Android leaves the app. */
export function pressHardwareBack() {
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}
