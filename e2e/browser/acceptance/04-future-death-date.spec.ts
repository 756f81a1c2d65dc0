import { fillInPerson } from '../../support/registration';
import { button, expect, field, test, text } from '../../support/test';

test('check 4: a future death date blocks the save', async ({ newPhone }) => {
  const page = await newPhone({ now: '2027-01-06T00:30:00+09:00' });
  await fillInPerson(page, '2027-01-07');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The death date cannot be in the future.');
  await expect(field(page, 'Death date (required)')).toBeFocused();

  await field(page, 'Death date (required)').fill('2027-01-06');
  await button(page, 'Save').dblclick();
  await expect(text(page, 'In memory')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, /^Died /)).toHaveText(['Died 6 Jan 2027']);
});
