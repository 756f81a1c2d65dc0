import type { Page } from '@playwright/test';
import { addDays, japanClock } from '@memorial/core';

export const inDays = (days: number) => addDays(japanClock(new Date()).date, days);

/** What the Notify E-mails screen shows for one address. */
export const addressRow = (page: Page, address: string) => page.getByRole('group', { name: address, exact: true });
