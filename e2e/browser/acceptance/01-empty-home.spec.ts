import { audit, button, expect, test, text } from '../../support/test';

test('check 1: a fresh install shows the empty state with two add buttons', async ({ newPhone }) => {
  const page = await newPhone();
  await expect(text(page, 'No one registered yet')).toBeVisible();
  await expect(button(page, 'Enter manually')).toBeVisible();
  await expect(button(page, 'Scan QR')).toBeVisible();
  await audit(page);
});
