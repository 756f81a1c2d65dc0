import { expect, test } from 'vitest';
import { inDays } from '../../../../testing/days';
import { edited } from '../../../../testing/records';
import { later, mailRig, sentAtOf, statesOf } from './support';

const rig = mailRig();
const minutesAgo = (minutes: number) => later(new Date(), -minutes).toISOString();

/** A database restored from a backup of an hour ago: its last run is that old when the worker starts. */
async function restartAfterRestore() {
  await rig.run(new Date());
  await rig.server.sql(`update mail_runs set seen_at = now() - interval '1 hour'`);
  await rig.run(new Date());
}

test('a phone that knows of mail sent after the backup prevents a second copy', async () => {
  const { member, service } = await rig.family(2);
  await restartAfterRestore();
  await member.push({ services: [{ ...service, emailSentAt: minutesAgo(30) }] });
  expect(await rig.run()).toMatchObject({ sent: 0 });
  expect(await statesOf(member)).toEqual(['sent_earlier', 'sent_earlier']);
  expect(await sentAtOf(member)).toBeNull();
});

test.each([90, 0, -90])('an emailSentAt of %i minutes ago, outside the lost time, is not believed', async (minutes) => {
  const { member, service } = await rig.family();
  await restartAfterRestore();
  await member.push({ services: [edited(service, { emailSentAt: minutesAgo(minutes) })] });
  expect(await rig.run()).toMatchObject({ sent: 1 });
});

test('staff can hold what fell due after the backup, and later mail goes as usual', async () => {
  const overdue = await rig.family(1, { date: inDays(3) });
  const ahead = await rig.family();
  const held = await rig.server.sql(`select staff.hold_mail_after_restore(now() + interval '10 minutes') as held`);
  expect(held).toEqual([{ held: 1 }]);
  await rig.run();
  expect(rig.recipients()).toEqual([ahead.address]);
  expect(await statesOf(overdue.member)).toEqual(['unconfirmed']);
});
