import { aTreeLink, aTreeMember } from '../../testing/records';
import { audit, button, expect, tab, test } from '../support/test';

/** `a>b` makes a the parent of b, and `a=b` marries them. The first member named is the one edited last. */
function familyOf(sketch: string) {
  const names = [...new Set(sketch.split(/[ >=]/))];
  const treeMembers = names.map((name, index) =>
    aTreeMember({ name, updatedAt: new Date(1e12 - index).toISOString() }),
  );
  const treeLinks = sketch.split(' ').map((link, index) => {
    const [from, to] = link.split(/[>=]/).map((name) => treeMembers[names.indexOf(name)].id);
    return aTreeLink(from, to, {
      type: link.includes('>') ? 'parent' : 'spouse',
      updatedAt: new Date(index).toISOString(),
    });
  });
  return { treeMembers, treeLinks };
}

const ADD_RELATIVE = '[aria-label^="Add a relative"]';

const FAMILY =
  'Taro=Hanako Taro=Kiyo Taro>Ichiro Hanako>Ichiro Taro>Keiko Hanako>Keiko Taro>Jiro Kiyo>Jiro Kiyo>Yumi ' +
  'Gen=Ume Gen>Taro Ume>Taro Ichiro=Mari Ichiro>Ken Mari>Ken Shozo>Mari Gen>Saburo Ume>Saburo';

test('the tree opens on people, and can be dragged, pinched and zoomed', async ({ newPhone }) => {
  const page = await newPhone({ records: familyOf(FAMILY) });
  await tab(page, 'Family Tree').click();
  const taro = button(page, 'Taro');
  const box = async () => (await taro.boundingBox())!;
  await expect(taro).toBeInViewport({ ratio: 1 });

  const start = await box();
  await page.mouse.move(start.x + 50, start.y + 50);
  await page.mouse.down();
  await page.mouse.move(start.x + 50, start.y - 50, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await box()).y).toBeLessThan(start.y - 50);
  await expect(button(page, 'Save')).toHaveCount(0);

  const touch = await page.context().newCDPSession(page);
  const fingers = (spread: number) => [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 400 }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(40) });
  for (const spread of [50, 60, 70, 80, 90]) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(spread) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await box()).width).toBeGreaterThan(start.width * 1.1);

  for (let taps = 0; taps < 5; taps++) await button(page, 'Zoom out').click();
  for (const name of new Set(FAMILY.split(/[ >=]/))) await expect(button(page, name)).toBeInViewport({ ratio: 0.99 });
});

test('a large tree shows the cards in view first, and then all the others', async ({ newPhone }) => {
  const sketch = Array.from({ length: 99 }, (_, index) => `m${Math.floor(index / 3)}>m${index + 1}`).join(' ');
  const page = await newPhone({ records: familyOf(sketch) });
  const firstDrawn = page.evaluate(
    (selector) =>
      new Promise<number>((resolve) =>
        new MutationObserver(() => {
          const { length } = document.querySelectorAll(selector);
          if (length) resolve(length);
        }).observe(document.body, { childList: true, subtree: true }),
      ),
    ADD_RELATIVE,
  );
  await tab(page, 'Family Tree').click();
  expect(await firstDrawn).toBeLessThan(25);
  await expect(button(page, 'm0')).toBeInViewport();
  await expect(page.locator(ADD_RELATIVE)).toHaveCount(100, { timeout: 60_000 });
});

for (const language of ['en', 'ja'] as const) {
  test(`the tree's screens hold at 320 wide with large text (${language})`, async ({ newPhone }) => {
    const records = familyOf(`${FAMILY} Shozo>Taro`);
    records.treeMembers[0].name = 'Taro 山田 太郎左衛門';
    const page = await newPhone({ language, width: 320, largeText: true, records });
    await tab(page, /Family Tree|家系図/).click();
    await button(page, /^(Review|確認する)$/).waitFor();
    await audit(page);
    await button(page, records.treeMembers[0].name).click();
    await button(page, /^(Save|保存)$/).waitFor();
    await audit(page);
  });
}
