import { addDays, japanClock } from '@memorial/core';

/** Counted from today in Japan. */
export const inDays = (days: number) => addDays(japanClock(new Date()).date, days);
