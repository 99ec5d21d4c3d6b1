import { commitBatch } from '../../functions/src/platform/documents';
import type { SeedRecord } from './records';

const BATCH_SIZE = 400;

export async function writeRecords(records: SeedRecord[]): Promise<void> {
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    await commitBatch((writer) => {
      for (const { collection, id, data } of records.slice(start, start + BATCH_SIZE))
        writer.set(collection, id, data);
    });
  }
}
