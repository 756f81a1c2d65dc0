import { lt, sql } from 'drizzle-orm';
import type { Job } from '../jobs';
import { doAskedRuns } from './asked-runs';
import { runMail } from './run';
import { allowances } from './tables';

const RUN_EVERY_SECONDS = 5;
// pg-boss gives a job 15 minutes, and would then start another beside it.
const LONGEST_RUN_MS = 10 * 60_000;

/** Cron alone could be over a minute late, so each run queues the next, and cron only restarts the chain. */
export const sendMailJob: Job = {
  name: 'send-mail',
  cron: '* * * * *',
  async run(context, _data, stopping) {
    // Queued first, so that other workers join in while this one is busy.
    await context.boss.send(sendMailJob.name, {}, { startAfter: RUN_EVERY_SECONDS });
    const end = Date.now() + LONGEST_RUN_MS;
    const shouldStop = (): boolean => stopping.aborted || Date.now() > end;
    await doAskedRuns(context, shouldStop);
    const { relayFault, ...tally } = await runMail(context, { shouldStop });
    if (relayFault) context.log.warn({ code: relayFault }, 'mail relay unavailable');
    if (Object.values(tally).some(Boolean)) context.log.info(tally, 'service e-mails handled');
  },
};

export const sweepMailAllowancesJob: Job = {
  name: 'sweep-mail-allowances',
  cron: '11 18 * * *',
  run: ({ db }) => db.delete(allowances).where(lt(allowances.day, sql`current_date - 1`)),
};
