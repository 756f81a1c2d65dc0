import type { Delivery, MailOverview } from '@memorial/core';
import { and, eq, sql } from 'drizzle-orm';
import { readProfile } from '../accounts/profile';
import type { Database } from '../db/database';
import { dailyLimit } from './standing';
import { deliveries, stops, type LedgerRow } from './tables';

/** A later notice to the same address has taken this one's place. */
export const SUPERSEDED = sql<boolean>`(mail_deliveries.revision > 0 and exists (
  select from mail_deliveries later
  where (later.account_id, later.service_id, later.address)
      = (mail_deliveries.account_id, mail_deliveries.service_id, mail_deliveries.address)
    and later.revision > mail_deliveries.revision))`;

// Invitations of a deleted service are kept only so that it is not mailed again if it comes back.
const OF_LIVE_SERVICE = sql`exists (
  select from records s
  where (s.account_id, s.kind, s.id) = (mail_deliveries.account_id, 'services', mail_deliveries.service_id::text)
    and not s.deleted)`;

function asOwnerSees({ state, cause }: LedgerRow, suspended: boolean): Pick<Delivery, 'state' | 'cause'> {
  if (state === 'sending') return { state: 'waiting', cause: null };
  if (state !== 'waiting') return { state, cause };
  if (suspended) return { state, cause: 'suspended' };
  return { state: cause === 'deferred' || cause === 'relay_unavailable' ? 'retrying' : state, cause };
}

export async function readOverview(db: Database, accountId: string): Promise<MailOverview> {
  const { account, member } = await readProfile(db, accountId);
  const shown = sql`case when revision = 0 then ${OF_LIVE_SERVICE} else state = 'sent' or not ${SUPERSEDED} end`;
  const rows = await db
    .select()
    .from(deliveries)
    .where(and(eq(deliveries.accountId, accountId), shown))
    .orderBy(deliveries.createdAt, deliveries.revision, deliveries.address);
  const stopped = await db.select().from(stops).where(eq(stops.accountId, accountId)).orderBy(stops.address);
  return {
    deliveries: rows.map((row) => {
      const { id, serviceId, deceasedId, address, kind } = row;
      const seen = asOwnerSees(row, member.status === 'suspended');
      return { id, serviceId, deceasedId, address, kind, ...seen, at: row.at.toISOString() };
    }),
    stoppedAddresses: stopped.map(({ address }) => address),
    senderName: member.fullName,
    replyable: account.emailConfirmed,
    dailyLimit: dailyLimit(account.emailConfirmed),
  };
}
