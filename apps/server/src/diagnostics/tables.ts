import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { instant } from '../db/columns';

/** One report sent while signed in ties all of an install's reports to the account, so all of them go with it. */
export const reportingInstalls = pgTable(
  'reporting_installs',
  {
    id: uuid('id').primaryKey(),
    accountId: uuid('account_id').references(() => accounts.id, { onDelete: 'cascade' }),
    lastReportAt: instant('last_report_at').notNull().defaultNow(),
  },
  (table) => [index('reporting_installs_account').on(table.accountId)],
);

export const faultReports = pgTable(
  'fault_reports',
  {
    id: uuid('id').primaryKey(),
    installId: uuid('install_id')
      .notNull()
      .references(() => reportingInstalls.id, { onDelete: 'cascade' }),
    /** By the phone's clock. */
    at: instant('happened_at').notNull(),
    receivedAt: instant('received_at').notNull().defaultNow(),
    code: text('code').notNull(),
    errorClass: text('error_class'),
    refusal: text('refusal'),
    frames: text('frames').array().notNull(),
    screen: text('screen'),
    appVersion: text('app_version'),
    os: text('os').notNull(),
    osVersion: text('os_version'),
    trail: text('trail').array().notNull(),
  },
  (table) => [index('fault_reports_install').on(table.installId), index('fault_reports_age').on(table.receivedAt)],
);
