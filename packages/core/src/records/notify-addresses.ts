import { LIMITS } from './limits';
import type { NotifyEmail } from './schemas';

/** Oldest first, then by id: the order in which every phone and the server settle a broken limit. */
export function inStableOrder<Row extends { id: string; updatedAt: string }>(rows: readonly Row[]): Row[] {
  const rank = (row: Row): string => row.updatedAt + row.id;
  return [...rows].sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}

/** Two offline phones can together repeat an address or pass the limit. Only `mailed` get e-mails. */
export function splitNotifyEmails(rows: readonly NotifyEmail[]): { mailed: NotifyEmail[]; excess: NotifyEmail[] } {
  const mailed: NotifyEmail[] = [];
  const excess: NotifyEmail[] = [];
  for (const row of inStableOrder(rows)) {
    const fits = mailed.length < LIMITS.addressesPerPerson && !mailed.some(({ address }) => address === row.address);
    (fits ? mailed : excess).push(row);
  }
  return { mailed, excess };
}
