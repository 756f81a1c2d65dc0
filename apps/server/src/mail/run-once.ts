import { parseArgs } from 'node:util';
import { instantSchema } from '@memorial/core';
import { readConfig, StartupError } from '../config';
import { openContext } from '../context';
import { summariseError } from '../logger';
import { runMail } from './run';

function readMoment(production: boolean): Date | undefined {
  let at: string | undefined;
  try {
    ({ at } = parseArgs({ options: { at: { type: 'string' } } }).values);
  } catch {
    throw new StartupError('Usage: npm run mail:run -- [--at 2027-03-06T23:00:00Z]');
  }
  if (at === undefined) return undefined;
  if (production) throw new StartupError('--at is refused in production, where it would send real mail early.');
  // Seconds may be left out.
  const moment = instantSchema.safeParse(at.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')).data;
  if (!moment) throw new StartupError('--at needs a moment with its zone, such as 2027-03-06T23:00:00Z.');
  return new Date(moment);
}

try {
  const config = readConfig();
  const at = readMoment(config.production);
  const context = await openContext(config);
  let interrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => (interrupted = true));
  try {
    const summary = await runMail(context, { now: () => at ?? new Date(), shouldStop: () => interrupted });
    const { sent, retrying, failed, unconfirmed, relayFault } = summary;
    console.log(`${sent} sent, ${retrying} to retry, ${failed} refused, ${unconfirmed} unconfirmed`);
    if (relayFault) console.log(`The relay is unavailable (${relayFault}). What is due waits for the next run.`);
    if (interrupted) process.exitCode = 1;
  } finally {
    await context.close();
  }
} catch (error) {
  console.error(error instanceof StartupError ? error.message : summariseError(error));
  process.exitCode = 1;
}
