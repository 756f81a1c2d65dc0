import { setTimeout as sleep } from 'node:timers/promises';
import { japanInstant } from '@memorial/core';
import { onTestFinished } from 'vitest';
import { inDays } from '../../../../testing/days';

const MARGIN_MS = 30_000;

/** For a test in which it and the server must agree on today's date. */
export async function clearOfMidnight() {
  const left = japanInstant({ date: inDays(1), time: '00:00' }).getTime() - Date.now();
  if (left < MARGIN_MS) await sleep(left + 100);
}

/** Spares this test the five seconds between a worker's mail runs. */
export function hurryMailRuns(sql: (text: string) => Promise<unknown>) {
  const hurry = `update pgboss.job set start_after = now() where name = 'send-mail' and state = 'created'`;
  // The database may close before the test ends.
  const timer = setInterval(() => sql(hurry).catch(() => undefined), 250);
  onTestFinished(() => clearInterval(timer));
}
