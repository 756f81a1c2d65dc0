import { beatsServerCopy, type RecordKind, type SyncedRecord } from '@memorial/core';
import type { Write } from '../store/record-store';
import type { Entries } from '../store/visible-records';

export interface Pulled {
  kind: RecordKind;
  record: SyncedRecord;
}

/** What a queued edit takes from the server's older copy. */
function withServerParts(kind: RecordKind, mine: SyncedRecord, theirs: SyncedRecord, touched: string[]): SyncedRecord {
  if (mine.deleted || theirs.deleted) return mine;
  if (kind === 'settings') {
    const changedHere = Object.entries(mine).filter(([key]) => touched.includes(key));
    return { ...theirs, ...Object.fromEntries(changedHere), updatedAt: mine.updatedAt };
  }
  return 'emailSentAt' in theirs && theirs.emailSentAt ? { ...mine, emailSentAt: theirs.emailSentAt } : mine;
}

const isMailed = (record: SyncedRecord): boolean => 'emailSentAt' in record && Boolean(record.emailSentAt);

/** A restored server has the same version of a service, but must hear that it was mailed or it would mail it again. */
const hasForgottenMail = (mine: SyncedRecord, theirs: SyncedRecord): boolean =>
  mine.updatedAt === theirs.updatedAt && !theirs.deleted && isMailed(mine) && !isMailed(theirs);

/** The server's copy replaces the phone's, unless a later edit is waiting here. */
export function mergePulled(entries: Entries, pulled: Pulled[], touchedSettings: string[]): Write[] {
  return pulled.flatMap(({ kind, record }) => {
    const mine = entries[kind].get(record.id);
    const merged =
      mine?.pending && (beatsServerCopy(mine.record, record) || hasForgottenMail(mine.record, record))
        ? { ...mine, record: withServerParts(kind, mine.record, record, touchedSettings) }
        : { record, pending: false };
    return JSON.stringify(merged) === JSON.stringify(mine) ? [] : { kind, ...merged };
  });
}
