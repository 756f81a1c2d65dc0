import type { Page } from '@playwright/test';

/** What the Notify E-mails screen shows for one address. */
export const addressRow = (page: Page, address: string) => page.getByRole('group', { name: address, exact: true });
