import { randomBytes } from 'node:crypto';
import type { RecordKind, SyncedRecord } from '@memorial/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { lockAccount } from '../accounts/lock';
import type { Database } from '../db/database';
import { readHead, type Head } from './cursor';
import { records, syncMarks } from './tables';

export interface StoredRecord {
  kind: RecordKind;
  record: SyncedRecord;
  futureStamp?: string | null;
}

export function readRecords(db: Database, accountId: string, ...conditions: SQL[]): Promise<StoredRecord[]> {
  return db
    .select({ kind: records.kind, record: records.data, futureStamp: records.futureStamp })
    .from(records)
    .where(and(eq(records.accountId, accountId), ...conditions));
}

/** Puts the rows at the end of the account's order, where every phone will find them. The caller holds the lock. */
export async function writeRecords(tx: Database, accountId: string, head: Head, rows: StoredRecord[]): Promise<Head> {
  if (rows.length === 0) return head;
  const written = rows.map(({ kind, record, futureStamp }) => ({ kind, record, futureStamp }));
  await tx.execute(sql`
    insert into records (account_id, kind, id, seq, updated_at, deleted, data, future_stamp)
    select ${accountId}, kind, record ->> 'id', ${head.seq} + place, (record ->> 'updatedAt')::timestamptz,
           (record ->> 'deleted')::boolean, record, future_stamp
    from rows from (jsonb_to_recordset(${JSON.stringify(written)}) as (kind text, record jsonb, "futureStamp" text))
         with ordinality as written (kind, record, future_stamp, place)
    on conflict (account_id, kind, id) do update
    set seq = excluded.seq, updated_at = excluded.updated_at, deleted = excluded.deleted, data = excluded.data,
        future_stamp = excluded.future_stamp`);
  const next = { seq: head.seq + rows.length, mark: randomBytes(8).toString('hex') };
  await tx.insert(syncMarks).values({ accountId, ...next });
  return next;
}

/** Tells the phones that services were mailed. `updatedAt` stays, so that no edit on a phone loses to this. */
export async function setEmailSentAt(
  tx: Database,
  accountId: string,
  serviceIds: string[],
  sentAt: Date,
): Promise<void> {
  await lockAccount(tx, accountId);
  const unmarked = await readRecords(
    tx,
    accountId,
    eq(records.kind, 'services'),
    sql`${records.id} = any(${sql.param(serviceIds)}) and not ${records.deleted} and ${records.data} ->> 'emailSentAt' is null`,
  );
  const marked = unmarked.map((row) => ({ ...row, record: { ...row.record, emailSentAt: sentAt.toISOString() } }));
  await writeRecords(tx, accountId, await readHead(tx, accountId), marked);
}
