// An in-memory version of `services/firestore`. It applies no rules and fires no triggers.
import { executeQuery } from './executeQuery';
import NetInfo, { networkState } from './netInfo';

const records = new Map();
const listeners = new Set();

export const SERVER_TIME = Symbol('serverTimestamp');

export function readDocument(collection, id) {
  const record = records.get(`${collection}/${id}`);
  return record ? { ...record.data, id } : null;
}

export function listDocuments(collection) {
  return [...records.values()]
    .filter((record) => record.collection === collection)
    .map(({ id, data }) => ({ ...data, id }));
}

function storeDocument(collection, id, fields) {
  const data = Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      value === SERVER_TIME ? Date.now() : value,
    ]),
  );
  records.set(`${collection}/${id}`, { collection, id, data });
}

function readSource(source) {
  return 'id' in source
    ? readDocument(source.collection, source.id)
    : executeQuery(source, listDocuments(source.collection));
}

/** Like the SDK, reports a snapshot only when the data or the connection has changed. */
function notifyListeners() {
  for (const listener of listeners) {
    const snapshot = networkState.isConnected ? JSON.stringify(readSource(listener.source)) : null;
    if (snapshot === listener.lastSnapshot) continue;
    listener.lastSnapshot = snapshot;
    if (snapshot === null) listener.observer.onDisconnect();
    else listener.observer.onData(JSON.parse(snapshot));
  }
}

NetInfo.addEventListener(notifyListeners);

function requireConnection() {
  if (!networkState.isConnected)
    throw Object.assign(new Error('The client is offline'), { code: 'unavailable' });
}

/** Error codes by collection name. */
const listenerErrors = new Map();

function endFailingListeners() {
  for (const listener of listeners) {
    const errorCode = listenerErrors.get(listener.source.collection);
    if (!errorCode) continue;
    listeners.delete(listener);
    listener.observer.onError(errorCode);
  }
}

/** Ends current and future listeners of `collection` with `errorCode`. Null stops the failures. */
export function setListenerError(collection, errorCode) {
  listenerErrors.set(collection, errorCode);
  endFailingListeners();
}

export function writeRecords(seedRecords) {
  seedRecords.forEach(({ collection, id, data }) => storeDocument(collection, id, data));
  notifyListeners();
}

export function updateDocument(collection, id, changes) {
  writeRecords([{ collection, id, data: { ...readDocument(collection, id), ...changes } }]);
}

export function resetFirestore() {
  records.clear();
  listenerErrors.clear();
}

export const restartConnection = jest.fn(async () => undefined);

export const listenToSource = jest.fn((source, observer) => {
  const listener = { source, observer };
  listeners.add(listener);
  queueMicrotask(() => {
    endFailingListeners();
    notifyListeners();
  });
  return () => listeners.delete(listener);
});

export async function fetchAllResults(spec) {
  requireConnection();
  return readSource(spec);
}

export async function runWrite(body) {
  requireConnection();
  const result = await body({
    read: async (collection, id) => readDocument(collection, id),
    set: storeDocument,
    update: updateDocument,
    delete: (collection, id) => records.delete(`${collection}/${id}`),
  });
  notifyListeners();
  return result;
}
