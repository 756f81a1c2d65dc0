import type { Page } from '@playwright/test';
import { aPicture } from '../../../testing/photos';
import { aPerson, aService, aTreeMember } from '../../../testing/records';
import { button, expect, fill, launchApp, tab, test, text } from '../../support/test';

const MEMBER = { 'E-mail address': 'hanako@example.com', Password: 'a long password' };
const DETAILS = {
  'Full name': '山田 花子',
  Reading: 'やまだ はなこ',
  'Phone number': '０９０ー１２３４ー５６７８',
  'Date of birth': 'S25.4.1',
};

const portraitWidths = (page: Page) =>
  page
    .locator('img[src^="blob:"]')
    .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));

test('check 12: after a reinstall, signing in restores the member card, records, photos, settings and reminders', async ({
  newPhone,
}) => {
  const kiyo = aPerson({ name: 'Kiyo Sato', deathDate: '1998-08-03' });
  const old = await newPhone({
    records: { deceased: [kiyo], services: [aService(kiyo.id)], treeMembers: [aTreeMember({ name: 'Ichiro' })] },
  });
  await button(old, 'Add').click();
  await button(old, 'Enter manually').click();
  const [chooser] = await Promise.all([old.waitForEvent('filechooser'), button(old, 'Gallery').click()]);
  await chooser.setFiles({
    name: 'taro.png',
    mimeType: 'image/png',
    buffer: await aPicture(300, 300).png().toBuffer(),
  });
  await expect(button(old, 'Remove the photo')).toBeVisible();
  await fill(old, { 'Name (required)': 'Taro Yamada', 'Death date (required)': '2024-01-31' });
  await button(old, 'Save').click();
  await expect(button(old, 'Add a service')).toBeVisible();
  await button(old, 'Back').click();

  await tab(old, 'Club').click();
  await expect(text(old, 'Member card')).toBeHidden();
  await fill(old, { ...DETAILS, ...MEMBER });
  await old.getByRole('checkbox').click();
  await button(old, 'Join the club').click();
  const memberNo = await text(old, /^\d{8}$/).innerText();
  await expect(text(old, /^Backed up at/)).toBeVisible();

  // A change made offline waits, and goes by itself on reconnecting.
  await old.context().setOffline(true);
  await button(old, 'Settings').click();
  await old.getByRole('switch').first().click();
  await expect(text(old, '1 change waiting')).toBeVisible();
  await old.context().setOffline(false);
  await expect(text(old, /^Backed up at/)).toBeVisible();
  await old.context().close();

  const next = await newPhone();
  await expect(text(next, 'No one registered yet')).toBeVisible();
  await button(next, 'Changed phones? Sign in').click();
  await fill(next, { ...MEMBER, 'E-mail address': ' Ｈａｎａｋｏ@example.com ' });
  await button(next, 'Sign in').click();
  await expect(button(next, /Kiyo Sato/)).toBeVisible();
  await expect(button(next, /Taro Yamada/)).toBeVisible();
  await expect.poll(() => portraitWidths(next)).toEqual([300]);

  await button(next, 'Settings').click();
  await expect(next.getByRole('switch').first()).not.toBeChecked();
  await button(next, /^Reminder check/).click();
  await expect(text(next, '60 reminders')).toBeVisible();

  // All of it is now on the phone itself.
  await next.route(/\/(sync|media|account)\b/, (route) => route.abort());
  await launchApp(next);
  await expect.poll(() => portraitWidths(next)).toEqual([300]);
  await tab(next, 'Family Tree').click();
  await expect(text(next, 'Ichiro')).toBeVisible();
  await tab(next, 'Club').click();
  await expect(text(next, memberNo)).toBeVisible();
  await expect(text(next, '山田 花子')).toBeVisible();
});
