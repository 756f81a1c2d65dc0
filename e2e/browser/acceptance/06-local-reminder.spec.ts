import { aPerson } from '../../../testing/records';
import { button, expect, field, test, text } from '../../support/test';

test('check 6: a reminder appears at the reminder time, lead days before a service, with no account or network', async ({
  newPhone,
}) => {
  const page = await newPhone({
    now: '2027-03-07T07:00:00+09:00',
    records: { deceased: [aPerson({ name: 'Taro Yamada', deathDate: '2024-01-31' })] },
  });
  await page.context().setOffline(true);
  await button(page, /Taro Yamada/).click();
  await button(page, 'Add a service').click();
  await field(page, 'Title (required)').fill('Spring service');
  await field(page, 'Date (required)').fill('2027-03-14');
  await button(page, 'Save').click();
  await expect(text(page, /^Spring service/).first()).toBeVisible();
  await button(page, 'Back').click();

  const reminder = page.getByRole('dialog', { name: 'Taro Yamada' });
  await page.clock.fastForward('50:00');
  await expect(reminder).toBeHidden();
  await page.clock.fastForward('11:00');
  await expect(reminder).toContainText('Spring service is in 7 days: Sun 14 Mar 2027.');
  await button(page, 'Open the record').click();
  await expect(button(page, 'Add a service')).toBeVisible();

  // The next to appear is the one for the day itself, so the first was not doubled.
  await page.clock.fastForward(7 * 86_400_000);
  await expect(reminder).toContainText('Spring service is today');
  await button(page, 'Close').click();
  await expect(reminder).toBeHidden();
});
