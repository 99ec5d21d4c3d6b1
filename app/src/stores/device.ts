import { MINUTE_MS, toLocalDate, type Instant, type LocalDate } from '@entretempo/domain';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { observeConnectivity } from '../services/device/connectivity';

interface DeviceState {
  /** A hint: true does not prove that the backend is reachable. */
  isOnline: boolean;
  isForeground: boolean;
  /** Updated every minute and on return to the foreground. */
  now: Instant;
  today: LocalDate;
}

function readClock(): Pick<DeviceState, 'now' | 'today'> {
  const now = Date.now();
  return { now, today: toLocalDate(now) };
}

export const useDeviceStore = create<DeviceState>(() => ({
  isOnline: true,
  isForeground: AppState.currentState !== 'background',
  ...readClock(),
}));

function tickClock(): void {
  useDeviceStore.setState(readClock());
  setTimeout(tickClock, MINUTE_MS - (Date.now() % MINUTE_MS));
}

/** Call once; the observers last as long as the app. */
export function observeDevice(): void {
  tickClock();
  observeConnectivity((isOnline) => useDeviceStore.setState({ isOnline }));
  AppState.addEventListener('change', (status) =>
    useDeviceStore.setState({ isForeground: status === 'active', ...readClock() }),
  );
}

export function useToday(): LocalDate {
  return useDeviceStore((device) => device.today);
}
