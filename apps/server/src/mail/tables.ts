import type { ChangeNoticeRequest, DeliveryCause, DeliveryState, MailKind } from '@memorial/core';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownedByAccount } from '../accounts/tables';
import { instant } from '../db/columns';

/** `sending` runs from the commit just before the body leaves to the relay's reply. A retry is `waiting`. */
export type LedgerState = Exclude<DeliveryState, 'retrying'> | 'sending';

export const INVITATION = 0;

/** The ledger. Only a `waiting` row is ever sent, and a row whose message may have arrived is never removed. */
export const deliveries = pgTable(
  'mail_deliveries',
  {
    /** Also the secret of the message's stop link, so staff views leave it out. */
    id: uuid('id').primaryKey().defaultRandom(),
    accountId: ownedByAccount(),
    serviceId: uuid('service_id').notNull(),
    deceasedId: uuid('deceased_id').notNull(),
    address: text('address').notNull(),
    /** 0 for the invitation, then the number of the service's notice. */
    revision: integer('revision').notNull().default(INVITATION),
    kind: text('kind').$type<MailKind>().notNull().default('invitation'),
    state: text('state').$type<LedgerState>().notNull(),
    cause: text('cause').$type<DeliveryCause>(),
    /** When a waiting row is due; for any other, when it came to its state. */
    at: instant('at').notNull(),
    /** The usual moment from which `at` was planned. Null once the owner has asked for the message. */
    moment: instant('moment'),
    deadline: instant('deadline').notNull(),
    attempts: integer('attempts').notNull().default(0),
    /** By the database's clock. Only a run that starts later tries again. */
    triedAt: instant('tried_at'),
    /** The row was resent, and the copy before may have arrived. */
    inDoubt: boolean('in_doubt').notNull().default(false),
    /** The day whose allowance it has used, so that retries are not counted. */
    countedOn: date('counted_on'),
    runId: uuid('run_id'),
    /** Grows with each claim, so that a run that lost the row cannot write to it. */
    claim: integer('claim').notNull().default(0),
    /** Sent, and the service's `emailSentAt` may not say so yet. */
    unreported: boolean('unreported').notNull().default(false),
    createdAt: instant('created_at').notNull().defaultNow(),
  },
  (table) => [
    unique('mail_deliveries_once').on(table.accountId, table.serviceId, table.revision, table.address),
    index('mail_deliveries_due')
      .on(table.at, table.accountId, table.serviceId)
      .where(sql`${table.state} = 'waiting' and ${table.runId} is null`),
    index('mail_deliveries_claimed')
      .on(table.runId)
      .where(sql`${table.runId} is not null`),
    index('mail_deliveries_over_limit')
      .on(table.accountId)
      .where(sql`${table.state} = 'waiting' and ${table.cause} = 'daily_limit'`),
    index('mail_deliveries_unreported')
      .on(table.accountId, table.serviceId)
      .where(sql`${table.unreported}`),
  ],
);

export type LedgerRow = typeof deliveries.$inferSelect;

export type NoticeContent = { version: 1 } & Pick<ChangeNoticeRequest, 'person' | 'service' | 'previous'>;

export const notices = pgTable(
  'mail_notices',
  {
    accountId: ownedByAccount(),
    requestId: uuid('request_id').notNull(),
    serviceId: uuid('service_id').notNull(),
    revision: integer('revision').notNull(),
    /** Equal for notices that say the same. */
    digest: text('digest').notNull(),
    /** Erased when nothing more can be sent from it. */
    content: jsonb('content').$type<NoticeContent>(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.requestId] }),
    unique('mail_notices_in_order').on(table.accountId, table.serviceId, table.revision),
    index('mail_notices_with_content')
      .on(table.accountId)
      .where(sql`${table.content} is not null`),
  ],
);

export const stops = pgTable(
  'mail_stops',
  { accountId: ownedByAccount(), address: text('address').notNull() },
  (table) => [primaryKey({ columns: [table.accountId, table.address] })],
);

/** Messages used of an account's allowance, by day in Japan. */
export const allowances = pgTable(
  'mail_allowances',
  { accountId: ownedByAccount(), day: date('day').notNull(), used: integer('used').notNull() },
  (table) => [primaryKey({ columns: [table.accountId, table.day] })],
);

/** Runs in progress, the last finished one, and those that ended a pause. All times are the database's. */
export const runs = pgTable('mail_runs', {
  id: uuid('id').primaryKey().defaultRandom(),
  startedAt: instant('started_at').notNull().defaultNow(),
  seenAt: instant('seen_at').notNull().defaultNow(),
  finishedAt: instant('finished_at'),
  /** Set when this database knows of no run for a while before this one: downtime, or time lost in a restore. */
  pausedSince: instant('paused_since'),
  sent: integer('sent').notNull().default(0),
  relayFault: text('relay_fault'),
});
