import { LIMITS } from '@memorial/core';
import type { Write } from '../store/record-store';

/** Far below the server's limit, so that a request gets through a slow link and a broken one loses little. */
const BATCH_CHARACTERS = 100_000;

export function inBatches(writes: Write[]): Write[][] {
  const batches: Write[][] = [];
  let batch: Write[] = [];
  let characters = Infinity;
  for (const write of writes) {
    if (characters >= BATCH_CHARACTERS || batch.length === LIMITS.syncRecords) {
      batches.push((batch = []));
      characters = 0;
    }
    batch.push(write);
    characters += JSON.stringify(write.record).length;
  }
  return batches;
}
