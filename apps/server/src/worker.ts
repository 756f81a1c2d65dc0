import { confirmationMailJob, resetMailJob, sweepSecretsJob } from './accounts/mail-jobs';
import { forgetQrPeopleJob } from './company/redeem';
import type { ServerContext } from './context';
import { expireReportsJob } from './diagnostics/expire';
import { sweepThrottlesJob } from './http/throttle';
import { createBoss, type Job } from './jobs';
import { summariseError } from './logger';
import { sendMailJob, sweepMailAllowancesJob } from './mail/jobs';
import { sweepPhotosJob } from './media/sweep';

// prettier-ignore
export const JOBS: readonly Job[] = [
  confirmationMailJob,
  resetMailJob,
  sendMailJob,
  sweepMailAllowancesJob,
  sweepPhotosJob,
  sweepSecretsJob,
  expireReportsJob,
  forgetQrPeopleJob,
  sweepThrottlesJob,
];

const POLL_SECONDS = 1;
const STOP_TIMEOUT_MS = 20_000;

export async function startWorker(context: ServerContext): Promise<{ stop(): Promise<void> }> {
  const { log } = context;
  const stopping = new AbortController();
  const boss = createBoss(context.pool, { works: true });
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  await boss.start();

  for (const job of JOBS) {
    const worker: string = await boss.work<object>(
      job.name,
      { pollingIntervalSeconds: POLL_SECONDS },
      async (batch) => {
        try {
          for (const { data } of batch) await job.run(context, data, stopping.signal);
          // Look for the next job at once, not after the polling pause.
          boss.notifyWorker(worker);
        } catch (err) {
          log.error({ err, job: job.name }, 'job failed');
          // pg-boss stores what is thrown.
          throw summariseError(err);
        }
      },
    );
  }

  return {
    async stop() {
      stopping.abort();
      await boss.stop({ timeout: STOP_TIMEOUT_MS });
    },
  };
}
