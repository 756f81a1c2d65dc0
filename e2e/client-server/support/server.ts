import { afterAll, afterEach, beforeEach, vi } from 'vitest';
import { startTestServer } from '../../../testing/server';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const YEAR = 365 * DAY;

/** Moves the true time, which the server reads. A phone adds its `clockError`. */
export const letPass = (milliseconds: number) => vi.setSystemTime(Date.now() + milliseconds);

/** The real server for a whole test file, on a clock that moves only with `letPass`. */
export async function serverOnTestClock(settings?: Record<string, string>) {
  const server = await startTestServer(settings);
  afterAll(() => server.close());
  beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
  afterEach(() => void vi.useRealTimers());
  return server;
}
