import { AppError } from '@entretempo/domain';
import { create } from 'zustand';
import { createDirectOutbox } from '../services/sync/directOutbox';
import { openOutbox, type Outbox, type OutboxOptions } from '../services/sync/outbox';
import type { OutboxEntry, OutboxRecord } from '../services/sync/outboxRecord';
import type { OutboxTable } from '../services/sync/outboxTable';
import { sendEntry } from '../services/sync/sendEntry';

export const useOutboxStore = create<{ records: OutboxRecord[] }>(() => ({ records: [] }));

let outbox: Outbox | null = null;

export function getOutbox(): Outbox {
  if (!outbox) throw new AppError('session_expired');
  return outbox;
}

/** Resolves once the entry is durable. */
export async function saveEntry(entry: OutboxEntry): Promise<void> {
  const { save, flush } = getOutbox();
  await save(entry);
  void flush();
}

export async function startOutbox(userId: string, table: OutboxTable | null): Promise<void> {
  const options: OutboxOptions = {
    send: (entry) => sendEntry(userId, entry),
    onChange: (records) => useOutboxStore.setState({ records }),
    getNow: () => Date.now(),
  };
  outbox = table ? await openOutbox(table, options) : createDirectOutbox(options);
  void outbox.flush();
}

export function stopOutbox(): void {
  outbox?.close();
  outbox = null;
  useOutboxStore.setState({ records: [] });
}
