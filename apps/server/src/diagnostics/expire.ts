import { REPORT_LIMITS } from '@memorial/core';
import { lt, sql } from 'drizzle-orm';
import type { Job } from '../jobs';
import { faultReports, reportingInstalls } from './tables';

export const expireReportsJob: Job = {
  name: 'expire-reports',
  cron: '23 * * * *',
  async run({ db }) {
    const oldest = sql`now() - make_interval(days => ${REPORT_LIMITS.keptDays})`;
    await db.delete(faultReports).where(lt(faultReports.receivedAt, oldest));
    await db.delete(reportingInstalls).where(lt(reportingInstalls.lastReportAt, oldest));
  },
};
