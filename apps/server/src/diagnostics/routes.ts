import { faultReportSchema, REPORT_LIMITS, type FaultReport } from '@memorial/core';
import { sql } from 'drizzle-orm';
import { accounts } from '../accounts/tables';
import type { Database } from '../db/database';
import type { Routes } from '../http/routes';
import { throttle, type ThrottleRule } from '../http/throttle';
import { faultReports, reportingInstalls } from './tables';

export const REPORTS_PER_INSTALL: ThrottleRule = { name: 'reports-install', limit: 60, minutes: 60 };
/** A mobile carrier puts many phones behind one address. */
export const REPORTS_PER_NETWORK_ADDRESS: ThrottleRule = { name: 'reports-network', limit: 1000, minutes: 60 };

function storeReport(db: Database, report: FaultReport, accountId: string | null): Promise<void> {
  // Read under a lock, because the account may be being deleted at this moment.
  const owner = sql`(select ${accounts.id} from ${accounts} where ${accounts.id} = ${accountId} for key share)`;
  return db.transaction(async (tx) => {
    await tx
      .insert(reportingInstalls)
      .values({ id: report.installId, accountId: owner })
      .onConflictDoUpdate({
        target: reportingInstalls.id,
        set: {
          accountId: sql`coalesce(excluded.account_id, ${reportingInstalls.accountId})`,
          lastReportAt: sql`now()`,
        },
      });
    await tx
      .insert(faultReports)
      .values({ ...report, at: new Date(report.at) })
      .onConflictDoNothing();
  });
}

export const diagnosticRoutes: Routes = (app, { db }) => {
  app.post(
    '/diagnostics',
    {
      config: { access: 'optional' },
      bodyLimit: REPORT_LIMITS.bytes,
      schema: { body: faultReportSchema },
      onRequest: ({ ip }) => throttle(db, REPORTS_PER_NETWORK_ADDRESS, ip),
    },
    async ({ body, session }, reply) => {
      await throttle(db, REPORTS_PER_INSTALL, body.installId);
      await storeReport(db, body, session?.accountId ?? null);
      return reply.code(204).send();
    },
  );
};
