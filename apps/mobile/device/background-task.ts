import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'memorial-upkeep';
const EVERY_MINUTES = 4 * 60;

/** Call it as the bundle loads: the system may start the app for this alone, with no screen. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** The system runs it when it likes, if at all. */
export const registerBackgroundTask = (): Promise<void> => registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
