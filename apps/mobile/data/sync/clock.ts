import { stampAfter } from '@memorial/core';
import { allEntries, type Write } from '../store/record-store';
import type { Entries } from '../store/visible-records';

const NOT_WORTH_CORRECTING_MS = 1000;

const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

/** The server read its clock somewhere between the call and its answer. The offset moves only as far as that demands. */
export function correctedOffset(offset: number, serverTime: string, sentAt: number, answeredAt: number): number {
  const corrected = clamp(offset, Date.parse(serverTime) - answeredAt, Date.parse(serverTime) - sentAt);
  return Math.abs(corrected - offset) > NOT_WORTH_CORRECTING_MS ? corrected : offset;
}

/**
 * Gives each new edit its final stamp, once, before it is compared or sent; a replay then carries the same one.
 * The edit was made between the last backup and now. The fresh offset places it, unless the phone's clock has been set
 * since the edit: then the stamp that it was given at the time may fit instead.
 */
export function settleDrafts(entries: Entries, offset: number, lastBackup: number, serverNow: number): Write[] {
  return allEntries(entries).flatMap(({ kind, record, draft }) => {
    if (!draft) return [];
    const corrected = draft.madeAt + offset;
    const fitting = [corrected, Date.parse(record.updatedAt)].find((time) => time >= lastBackup && time <= serverNow);
    const updatedAt = stampAfter(draft.after, fitting ?? clamp(corrected, lastBackup, serverNow));
    return { kind, record: { ...record, updatedAt }, pending: true };
  });
}
