import type { Delivery, MailOverview } from '@memorial/core';
import { localValue } from '../store/local-values';

/** The server's last word on the account's e-mails, for when the phone is offline. */
export const MAIL_CACHE = localValue<MailOverview | null>('mailOverview', null);

// About 1 MB. Android cannot read back a stored value of 2 MB.
const MOST_DELIVERIES = 4000;
const SOONEST_LOOK_MS = 2000;
const SLOWEST_LOOK_MS = 5 * 60_000;
const LONGEST_WAIT_MS = 3_600_000;

export const isUnderWay = ({ state }: Pick<Delivery, 'state'>): boolean => state === 'waiting' || state === 'retrying';

/** Messages that simply wait for their day are the first to go, since the phone can work those out. */
export function smallEnoughToKeep(overview: MailOverview): MailOverview {
  if (overview.deliveries.length <= MOST_DELIVERIES) return overview;
  const telling = overview.deliveries.filter(({ state, cause }) => state !== 'waiting' || cause);
  return { ...overview, deliveries: telling.slice(-MOST_DELIVERIES) };
}

/** When to ask again: just after the next message is due, and less and less often while one is overdue. */
export function msUntilNextLook({ deliveries }: MailOverview, now: number): number | undefined {
  const waits = deliveries.filter(isUnderWay).map(({ at }) => {
    const ahead = Date.parse(at) - now;
    return SOONEST_LOOK_MS + (ahead > 0 ? ahead : Math.min(-ahead, SLOWEST_LOOK_MS));
  });
  return waits.length ? Math.min(LONGEST_WAIT_MS, ...waits) : undefined;
}
