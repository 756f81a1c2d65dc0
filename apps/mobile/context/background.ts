import { defineBackgroundTask, registerBackgroundTask } from '@/device/background-task';
import { checkAnnouncements } from './company';
import { reportFault } from './faults';
import { catchUpOnMail } from './mail';
import { openRecords } from './records';
import { reminders } from './reminders';
import { catchUp } from './sync-triggers';

/** What the background task does once the records are read. No feature has been started then. */
const JOBS: (() => Promise<unknown>)[] = [() => catchUp().then(catchUpOnMail), checkAnnouncements];

defineBackgroundTask(async () => {
  await openRecords();
  // First, because the system may end the task early; and last, for any records that a job brought.
  await reminders.rebuild();
  await Promise.allSettled(JOBS.map((job) => job()));
  await reminders.rebuild();
});

export function startBackgroundTask(): () => void {
  registerBackgroundTask().catch((error: unknown) => reportFault('schedule-failed', error));
  return () => undefined;
}
