import { isDeepStrictEqual } from 'node:util';
import { beatsServerCopy, STAMP_LEAD_MS, stampAfter, type SyncedRecord } from '@memorial/core';
import type { StoredRecord } from './store';

export const personOf = (record: SyncedRecord): string | undefined =>
  ('deceasedId' in record && record.deceasedId) || undefined;

/** `ownerId` and `emailSentAt` are the server's. Only a service that is new to the account brings its own. */
function withServerFields(
  { kind, record }: StoredRecord,
  stored: SyncedRecord | undefined,
  ownerId: string,
): SyncedRecord {
  if (record.deleted) return record;
  if (kind === 'deceased' || kind === 'treeMembers') return { ...record, ownerId } as SyncedRecord;
  if (kind !== 'services') return record;
  const source = stored && !stored.deleted ? stored : record;
  return { ...record, emailSentAt: ('emailSentAt' in source && source.emailSentAt) || null } as SyncedRecord;
}

/** What to write when a phone sends `sent`; undefined for a plain replay. */
export function mergeRecord(
  sent: StoredRecord,
  stored: StoredRecord | undefined,
  accountId: string,
  now: Date,
): StoredRecord | undefined {
  const { kind } = sent;
  const record = withServerFields(sent, stored?.record, accountId);
  // The winner is written again, so that it reaches a phone that had read past it.
  if (stored?.futureStamp === record.updatedAt) return stored;
  if (Date.parse(record.updatedAt) > now.getTime() + STAMP_LEAD_MS) {
    const updatedAt = stampAfter(stored?.record.updatedAt, now.getTime());
    return { kind, record: { ...record, updatedAt }, futureStamp: record.updatedAt };
  }
  if (!stored || beatsServerCopy(record, stored.record)) return { kind, record, futureStamp: stored?.futureStamp };
  return isDeepStrictEqual(record, stored.record) ? undefined : stored;
}

/** A deleted person takes their services and addresses along. A tree member stays, unlinked. */
export function withoutPerson(row: StoredRecord, deletedAt: string): StoredRecord {
  const { id, updatedAt } = row.record;
  const record =
    row.kind === 'treeMembers'
      ? { ...row.record, deceasedId: null }
      : { id, updatedAt: stampAfter(updatedAt, Date.parse(deletedAt)), deleted: true };
  return { ...row, record: record as SyncedRecord };
}
