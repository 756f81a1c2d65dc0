import { startBackgroundTask } from './background';
import { startPhotoSweep } from './photos';
import { startReminders } from './reminders';

/** What runs while the app is open. Each starts once the records are read, and returns how to stop it. */
const FEATURES: (() => () => void)[] = [startReminders, startBackgroundTask, startPhotoSweep];

export function startFeatures(): () => void {
  const stops = FEATURES.map((start) => start());
  return () => stops.forEach((stop) => stop());
}
