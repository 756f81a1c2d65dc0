import type { Page } from '@playwright/test';
import { button, field } from './phone';

/** From an empty Home, in English, up to but not including Save. */
export async function fillInPerson(page: Page, deathDate: string): Promise<void> {
  await button(page, 'Enter manually').click();
  await field(page, 'Name (required)').fill('Taro Yamada');
  await field(page, 'Death date (required)').fill(deathDate);
}
