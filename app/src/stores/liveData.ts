import { computeBackoffMs, type ErrorCode, type Instant } from '@entretempo/domain';
import { create } from 'zustand';
import { reportCrash } from '../services/crashes/crashReporting';
import { restartConnection } from '../services/firestore/database';
import { listenToSource, type LiveSource } from '../services/firestore/reads';
import type { KeyValueTable } from '../services/storage/keyValueTable';

export interface Live<T> {
  /** Undefined until the cache or the server has answered. */
  data: T | undefined;
  /** Why `data` is missing or stale. */
  errorCode: ErrorCode | null;
  /** True while a connected listener keeps `data` current. */
  isLive: boolean;
  /** When the server last confirmed `data`. */
  updatedAt: Instant | null;
}

interface Subscription {
  referenceCount: number;
  failureCount: number;
  stopListening?: () => void;
  retryTimer?: ReturnType<typeof setTimeout>;
  disconnectTimer?: ReturnType<typeof setTimeout>;
  closeTimer?: ReturnType<typeof setTimeout>;
}

export const LOADING: Live<never> = {
  data: undefined,
  errorCode: null,
  isLive: false,
  updatedAt: null,
};

/** An unused listener stays open this long, so that returning to a screen costs no reads. */
const IDLE_TIMEOUT_MS = 60_000;
/** A routine reconnection is shorter than this and is not shown. */
const DISCONNECT_GRACE_MS = 2000;

/** Keyed by the JSON of each `LiveSource`. */
export const useLiveDataStore = create<Record<string, Live<unknown>>>(() => ({}));

const subscriptions = new Map<string, Subscription>();
let cache: KeyValueTable | null = null;

function updateState(key: string, changes: Partial<Live<unknown>>): void {
  useLiveDataStore.setState((states) => ({ [key]: { ...(states[key] ?? LOADING), ...changes } }));
}

function detachListener(subscription: Subscription): void {
  subscription.stopListening?.();
  clearTimeout(subscription.retryTimer);
  clearTimeout(subscription.disconnectTimer);
}

function attachListener(key: string, subscription: Subscription): void {
  detachListener(subscription);
  subscription.stopListening = listenToSource(JSON.parse(key) as LiveSource, {
    onData: (data) => {
      clearTimeout(subscription.disconnectTimer);
      subscription.failureCount = 0;
      const confirmed = { data, updatedAt: Date.now() };
      updateState(key, { ...confirmed, errorCode: null, isLive: true });
      cache?.write(key, confirmed).catch(reportCrash);
    },
    onDisconnect: () => {
      clearTimeout(subscription.disconnectTimer);
      subscription.disconnectTimer = setTimeout(
        () => updateState(key, { errorCode: 'unreachable', isLive: false }),
        DISCONNECT_GRACE_MS,
      );
    },
    onError: (errorCode) => {
      clearTimeout(subscription.disconnectTimer);
      subscription.failureCount += 1;
      if (errorCode === 'not_allowed') {
        updateState(key, { ...LOADING, errorCode });
        cache?.remove(key).catch(reportCrash);
        return;
      }
      updateState(key, { errorCode, isLive: false });
      subscription.retryTimer = setTimeout(
        () => attachListener(key, subscription),
        computeBackoffMs(subscription.failureCount, 1000, 30_000),
      );
    },
  });
}

async function loadFromCache(key: string, subscription: Subscription): Promise<void> {
  const cached = await cache?.read(key);
  const state = useLiveDataStore.getState()[key] ?? LOADING;
  const isStillNeeded =
    subscriptions.get(key) === subscription &&
    state.data === undefined &&
    state.errorCode !== 'not_allowed';
  if (cached && isStillNeeded) updateState(key, cached);
}

function openSubscription(key: string): Subscription {
  const subscription = { referenceCount: 0, failureCount: 0 };
  subscriptions.set(key, subscription);
  loadFromCache(key, subscription).catch(reportCrash);
  attachListener(key, subscription);
  return subscription;
}

function closeSubscription(subscription: Subscription, key: string): void {
  detachListener(subscription);
  clearTimeout(subscription.closeTimer);
  subscriptions.delete(key);
  useLiveDataStore.setState(({ [key]: closedState, ...otherStates }) => otherStates, true);
}

/** Keeps the source with this key loaded and live. Returns the function that releases it. */
export function retainSource(key: string): () => void {
  const subscription = subscriptions.get(key) ?? openSubscription(key);
  clearTimeout(subscription.closeTimer);
  subscription.referenceCount += 1;

  return () => {
    subscription.referenceCount -= 1;
    if (subscription.referenceCount > 0 || subscriptions.get(key) !== subscription) return;
    subscription.closeTimer = setTimeout(
      () => closeSubscription(subscription, key),
      IDLE_TIMEOUT_MS,
    );
  };
}

export function reconnectSources(): void {
  restartConnection().catch(reportCrash);
  subscriptions.forEach((subscription, key) => {
    if (subscription.failureCount > 0) attachListener(key, subscription);
  });
}

/** Drops every listener and all loaded data, and switches to another user's cache. */
export function resetLiveData(userCache: KeyValueTable | null): void {
  subscriptions.forEach(closeSubscription);
  cache = userCache;
}
