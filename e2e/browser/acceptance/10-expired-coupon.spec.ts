import { button, expect, tab, test, text } from '../../support/test';

const GREY = 'rgb(149, 152, 154)';

test('check 10: a coupon that ended yesterday is greyed at the end of the list', async ({ server, newPhone }) => {
  await server.sql(`select staff.publish_coupon(shop, '10% off', 'TEN', staff.today() + days)
    from (values ('Incense shop', -1), ('Caterer', 30), ('Flower shop', 0)) as coupons (shop, days)`);
  // Japan's date decides, wherever the phone is.
  const page = await newPhone({ timezoneId: 'America/Los_Angeles' });
  await tab(page, 'Coupons, 2 unread').click();

  const top = async (shop: string) => (await text(page, shop).boundingBox())?.y ?? NaN;
  await expect.poll(async () => (await top('Caterer')) - (await top('Flower shop'))).toBeGreaterThan(0);
  expect(await top('Incense shop')).toBeGreaterThan(await top('Caterer'));
  await expect(text(page, 'Incense shop')).toHaveCSS('color', GREY);
  await expect(text(page, 'Flower shop')).not.toHaveCSS('color', GREY);
  await expect(button(page, /^Incense shop/)).toContainText('Expired on');
});
