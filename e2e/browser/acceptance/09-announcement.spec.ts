import { button, expect, test, text } from '../../support/test';

test('check 9: a new announcement arrives as a push, the badge shows 1, and opening it clears the badge', async ({
  server,
  newPhone,
}) => {
  const raised: string[] = [];
  const page = await newPhone({
    now: new Date(),
    async prepare(page) {
      await page.exposeFunction('raised', (body: string) => raised.push(body));
      await page.addInitScript(`window.Notification = class extends Notification {
        constructor(title, options) { super(title, options); raised(options.body); }
      }`);
    },
  });
  await button(page, 'Announcements').click();
  await expect(text(page, 'No announcements')).toBeVisible();
  await button(page, 'Back').click();

  await server.sql(`select staff.publish_announcement(title => 'New Year hours', body => 'We are open every day.')`);
  await page.clock.fastForward(30_000);

  await expect.poll(() => raised).toEqual(['New Year hours']);
  await expect(button(page, 'Announcements, 1 unread')).toHaveText('1');
  await button(page, 'Announcements, 1 unread').click();
  await button(page, /^New Year hours, .*, unread$/).click();
  await expect(text(page, 'We are open every day.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Announcements')).toHaveText('');

  await page.context().setOffline(true);
  await button(page, 'Announcements').click();
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(text(page, 'New Year hours')).toBeVisible();
  expect(raised).toHaveLength(1);
});
