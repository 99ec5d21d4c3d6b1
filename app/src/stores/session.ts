import { create } from 'zustand';
import { getServices } from '../services/appServices';
import { confirmPassword, deleteLogin, signOutUser } from '../services/auth/signIn';
import { callFunction } from '../services/backend/callFunction';
import { reportCrash } from '../services/crashes/crashReporting';
import { removeExportedFiles } from '../services/device/files';
import {
  openUserStorage,
  pruneStorage,
  requestErasure,
  type UserStorage,
} from '../services/storage/userStorage';
import { useDeviceStore } from './device';
import { loadDrafts } from './drafts';
import { reconnectSources, resetLiveData } from './liveData';
import { getOutbox, startOutbox, stopOutbox } from './outbox';

interface SessionState {
  /** The user whose cache, drafts and outbox are loaded. */
  userId: string | null;
  /** False in a second browser tab, which cannot open SQLite. */
  hasStorage: boolean;
  /** While true, losing access to the profile is expected and does not sign the user out. */
  isDeletingAccount: boolean;
}

const NO_SESSION: SessionState = { userId: null, hasStorage: false, isDeletingAccount: false };

export const useSessionStore = create<SessionState>(() => NO_SESSION);

let lastSwitch = Promise.resolve();
let unsubscribeFromDevice: (() => void) | undefined;

async function closeSession(): Promise<void> {
  useSessionStore.setState(NO_SESSION);
  unsubscribeFromDevice?.();
  stopOutbox();
  resetLiveData(null);
  removeExportedFiles();
  await loadDrafts(null);
}

async function openSession(userId: string, storage: UserStorage | null): Promise<void> {
  resetLiveData(storage?.cache ?? null);
  await Promise.all([
    loadDrafts(storage?.drafts ?? null),
    startOutbox(userId, storage?.outbox ?? null),
  ]);

  unsubscribeFromDevice = useDeviceStore.subscribe((device, previous) => {
    if ((device.isOnline && !previous.isOnline) || (device.isForeground && !previous.isForeground))
      resumeSync();
  });
  useSessionStore.setState({ userId, hasStorage: storage !== null });
}

export function resumeSync(): void {
  reconnectSources();
  void getOutbox().flush();
}

/** Loads the local state of `userId`, or unloads it for null. Unsent records stay on the device. */
export function switchSession(userId: string | null): Promise<void> {
  async function performSwitch(): Promise<void> {
    await closeSession();
    await pruneStorage(userId).catch(reportCrash);
    if (!userId) return getServices().pushGateway?.cancelLocal().catch(reportCrash);
    try {
      await openSession(userId, await openUserStorage(userId));
    } catch (error) {
      // Unreadable storage is left untouched, and the app works online without it.
      reportCrash(error);
      await closeSession();
      await openSession(userId, null);
    }
  }
  lastSwitch = lastSwitch.then(performSwitch, performSwitch);
  return lastSwitch;
}

/** Signs out and removes everything the device holds for the user, unsent records included. */
export async function signOutAndErase(userId: string): Promise<void> {
  try {
    await requestErasure(userId);
    await switchSession(null);
  } finally {
    await signOutUser();
  }
}

export async function deleteAccount(userId: string, password: string): Promise<void> {
  await confirmPassword(password);
  useSessionStore.setState({ isDeletingAccount: true });
  // If the app stops after the tombstone is written, the forced sign-out then clears the device.
  await requestErasure(userId);
  await callFunction('eraseAccount', {});
  // If this fails, the hourly job deletes the login of the erased account.
  await deleteLogin().catch(reportCrash);
  await signOutAndErase(userId);
}
