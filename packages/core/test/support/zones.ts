import { afterEach, vi } from 'vitest';

/** With daylight saving at 02:00 (Los Angeles), at midnight (Santiago) and by half an hour (Lord Howe), and both ends of the day. */
export const ZONES = [
  'Asia/Tokyo',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const moveTo = (zone) => vi.stubEnv('TZ', zone);

afterEach(() => vi.unstubAllEnvs());
