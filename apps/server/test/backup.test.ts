import { expect, test } from 'vitest';
import { callerOf, signIn } from '../../../testing/api';
import { backUp } from '../../../testing/backup';
import { aPicture, photoForm } from '../../../testing/photos';
import { aPerson } from '../../../testing/records';
import { serverForFile } from './support/shared-server';

const server = await serverForFile();

test('a restore keeps sign-ins, cursors and photos from before the backup', async () => {
  const member = await server.join();
  await member.push({ deceased: [aPerson()] });
  const { url } = (await member.call('POST', '/media', photoForm(await aPicture().png().toBuffer()))).body;
  const { cursor } = await member.pull();
  const restored = await (await backUp(server))();

  const call = callerOf(restored.url, member.token);
  expect((await call('GET', `/sync?since=${cursor}`)).body).toMatchObject({ cursor, reset: false });
  expect((await call('GET', url)).body).toEqual((await member.call('GET', url)).body);
  expect((await restored.join()).member.memberNo).not.toBe(member.member.memberNo);
});

test('a phone learns of a restore and mends it, even after another phone wrote more than was lost', async () => {
  const member = await server.join();
  const [early, lost] = [aPerson(), aPerson()];
  await member.push({ deceased: [early] });
  const restore = await backUp(server);
  await member.push({ deceased: [lost] });
  const { cursor } = await member.pull();

  const restored = await restore();
  const [first, second] = [await signIn(restored.url, member), await signIn(restored.url, member)];
  for (let n = 0; n < 3; n++) await second.push({ deceased: [aPerson()] });
  const secondCursor = (await second.pull()).cursor;

  const afterUpload = await first.call('PUT', `/sync?since=${cursor}`, { records: { deceased: [aPerson()] } });
  const merge = await first.pull(afterUpload.body.cursor);
  expect([merge.reset, merge.records.deceased.length]).toEqual([true, 5]);
  await first.push({ deceased: [early, lost] });
  expect((await first.pull(merge.cursor)).reset).toBe(false);
  expect((await second.pull(secondCursor)).records.deceased).toContainEqual(expect.objectContaining(lost));
});

test('a restore that loses an upload is noticed although the phone never pulled after it', async () => {
  const member = await server.join();
  const { cursor } = await member.pull();
  const restore = await backUp(server);
  const upload = await member.call('PUT', `/sync?since=${cursor}`, { records: { deceased: [aPerson()] } });
  const phone = await signIn((await restore()).url, member);
  expect((await phone.pull(upload.body.cursor)).reset).toBe(true);
});
