import { aPerson } from '../../../testing/records';
import { audit, button, expect, test, text } from '../../support/test';

test('check 8: with notifications denied, Home shows the permission banner and the timeline still works', async ({
  newPhone,
}) => {
  const page = await newPhone({
    permissions: [],
    now: '2027-03-07T12:00:00+09:00',
    records: { deceased: [aPerson({ name: 'Taro Yamada', deathDate: '2024-01-31' })] },
  });
  const banner = page.getByRole('alert').filter({ hasText: 'Notifications are off' });
  await expect(banner).toBeVisible();
  await expect(text(page, 'Wed 31 Mar 2027')).toBeVisible();
  await audit(page);

  await button(page, 'Open Settings').click();
  await expect(page.getByRole('dialog')).toContainText('browser’s settings');
  await button(page, 'Close').click();

  await page.context().grantPermissions(['notifications']);
  await page.clock.fastForward('01:00');
  await expect(banner).toBeHidden();
});
