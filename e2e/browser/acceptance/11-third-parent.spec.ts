import { signInAs } from '../../support/club';
import { button, expect, field, tab, test, text } from '../../support/test';

test('check 11: a third parent is refused', async ({ newPhone, server }) => {
  const member = await server.join();
  const page = await newPhone();
  await signInAs(page, member);

  async function saveAs(name: string) {
    await field(page, 'Name (required)').fill(name);
    await button(page, 'Save').click();
    await expect(button(page, name)).toBeInViewport();
  }

  async function addParent() {
    await button(page, 'Add a relative of Ichiro').click();
    await button(page, 'Add parent').click();
  }

  await tab(page, 'Family Tree').click();
  await button(page, 'Add the first member').click();
  await saveAs('Ichiro');
  for (const name of ['Taro', 'Hanako']) {
    await addParent();
    await saveAs(name);
  }
  await addParent();
  await expect(text(page, 'A member can have at most 2 parents.')).toBeVisible();
  await expect(field(page, 'Name (required)')).toHaveCount(0);

  const onServer = async () => {
    const { treeMembers, treeLinks } = (await member.pull()).records;
    return [treeMembers.length, treeLinks.length];
  };
  await expect.poll(onServer).toEqual([3, 2]);
});
