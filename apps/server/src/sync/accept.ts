import { RECORD_KINDS, type RecordKind, type Rejection, type SyncedRecord } from '@memorial/core';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { mergeRecord, personOf, withoutPerson } from './merge';
import { readRecords, type StoredRecord } from './store';
import { records } from './tables';

/** A record as it now stands and as it stood before. */
export interface RecordChange extends StoredRecord {
  previous?: SyncedRecord;
}

/**
 * Rows an account may hold, tombstones included. The app's own limits are far lower; offline phones can pass those
 * together, and then every row is kept.
 */
export const ROW_CEILINGS: Record<RecordKind, number> = {
  settings: 1,
  deceased: 10_000,
  services: 200_000,
  notifyEmails: 50_000,
  treeMembers: 10_000,
  treeLinks: 30_000,
};

const keyOf = (kind: RecordKind, id: string): string => `${kind}/${id}`;
const keyOfRow = ({ kind, record }: StoredRecord): string => keyOf(kind, record.id);

async function countRows(tx: Database, accountId: string, kinds: RecordKind[]): Promise<Map<RecordKind, number>> {
  if (kinds.length === 0) return new Map();
  const counts = await tx
    .select({ kind: records.kind, rows: count() })
    .from(records)
    .where(and(eq(records.accountId, accountId), inArray(records.kind, [...new Set(kinds)])))
    .groupBy(records.kind);
  return new Map(counts.map(({ kind, rows }) => [kind, rows]));
}

/** The stored copies of what was sent, the people that it refers to, and whatever refers to a person being deleted. */
async function readAffected(tx: Database, accountId: string, sent: StoredRecord[]): Promise<Map<string, StoredRecord>> {
  const ids = sent.flatMap(({ record }) => [record.id, personOf(record) ?? []].flat());
  const leaving = sent
    .filter(({ kind, record }) => kind === 'deceased' && record.deleted)
    .map(({ record }) => record.id);
  const rows = [
    await readRecords(tx, accountId, inArray(records.kind, RECORD_KINDS), sql`${records.id} = any(${sql.param(ids)})`),
    leaving.length > 0 ? await readRecords(tx, accountId, inArray(records.deceasedId, leaving)) : [],
  ];
  return new Map(rows.flat().map((row) => [keyOfRow(row), row]));
}

/** Settles an upload against what is stored, and returns the rows to write. */
export async function acceptRecords(
  tx: Database,
  accountId: string,
  sent: StoredRecord[],
  now: Date,
): Promise<{ changes: RecordChange[]; rejected: Rejection[] }> {
  const before = await readAffected(tx, accountId, sent);
  const growing = sent.filter((row) => !before.has(keyOfRow(row))).map((row) => row.kind);
  const counts = await countRows(tx, accountId, growing);
  const current = new Map(before);
  const changes = new Map<string, RecordChange>();
  const rejected: Rejection[] = [];

  function put(row: StoredRecord): void {
    const key = keyOfRow(row);
    current.set(key, row);
    changes.set(key, { ...row, previous: before.get(key)?.record });
  }

  for (const row of sent) {
    const stored = current.get(keyOfRow(row));
    const rows = (counts.get(row.kind) ?? 0) + 1;
    if (!stored && rows > ROW_CEILINGS[row.kind]) {
      rejected.push({ kind: row.kind, id: row.record.id, code: 'limit' });
      continue;
    }
    if (!stored) counts.set(row.kind, rows);
    const merged = mergeRecord(row, stored, accountId, now);
    if (merged) put(merged);
  }

  for (const row of current.values()) {
    const person = current.get(keyOf('deceased', personOf(row.record) ?? ''))?.record;
    if (person?.deleted) put(withoutPerson(row, person.updatedAt));
  }
  return { changes: [...changes.values()], rejected };
}
