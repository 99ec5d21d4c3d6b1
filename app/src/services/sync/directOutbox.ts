import { AppError } from '@entretempo/domain';
import { replaceRecord, type Outbox, type OutboxOptions } from './outbox';
import type { OutboxRecord } from './outboxRecord';

/** The outbox of a session without device storage: an entry is durable only once the server has it. */
export function createDirectOutbox({ send, onChange, getNow }: OutboxOptions): Outbox {
  let records: OutboxRecord[] = [];
  let revision = 0;
  let isClosed = false;

  return {
    save: async (entry) => {
      const refusal = await send(entry);
      if (refusal) throw new AppError(refusal);
      revision += 1;
      records = replaceRecord(records, {
        ...entry,
        revision,
        state: 'synced',
        errorCode: null,
        changedAt: getNow(),
      });
      if (!isClosed) onChange(records);
    },
    // No record is ever pending or refused.
    flush: () => Promise.resolve(),
    retry: () => Promise.resolve(),
    discard: () => Promise.resolve(),
    close: () => {
      isClosed = true;
    },
  };
}
