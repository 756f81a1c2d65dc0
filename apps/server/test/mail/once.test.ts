import { addDays } from '@memorial/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anAddress, edited, tombstoneOf } from '../../../../testing/records';
import { DAY, DUE, later, mailRig, overviewOf, sentAtOf, statesOf } from './support';

const rig = mailRig();

test('three runs in a row, or three at once, send one message an address', async () => {
  const first = await rig.family(10);
  for (let run = 0; run < 3; run++) await rig.run();
  const others = await Promise.all([rig.family(10), rig.family(10), rig.family(10), rig.family(10)]);
  await Promise.all([1, 2, 3].map(() => rig.run(DUE, `${rig.sink.url}?maxConnections=1`)));
  expect(rig.recipients()).toEqual([first, ...others].flatMap(({ addresses }) => addresses).sort());
});

test('a stale phone that clears emailSentAt or moves the service causes no second e-mail', async () => {
  const { member, service } = await rig.family();
  await rig.run();
  await member.push({ services: [edited(service, { emailSentAt: null, date: addDays(DAY, 1) })] });
  expect(await rig.run(later(DUE, 24 * 60))).toMatchObject({ sent: 0 });
  expect(await sentAtOf(member)).toBe(DUE.toISOString());
});

test('an address added later gets its one copy', async () => {
  const { member, person, address } = await rig.family();
  await rig.run();
  const added = anAddress(person.id);
  await member.push({ notifyEmails: [added] });
  await rig.run(later(DUE, 60));
  expect(rig.recipients()).toEqual([address, added.address].sort());
  expect(await sentAtOf(member)).toBe(DUE.toISOString());
});

test('an address removed and added again is not mailed twice', async () => {
  const { member, person, entries, address } = await rig.family();
  await rig.run();
  await member.push({ notifyEmails: [tombstoneOf(entries[0])] });
  await member.push({ notifyEmails: [anAddress(person.id, { address: address.toUpperCase() })] });
  expect(await rig.run()).toMatchObject({ sent: 0 });
});

test('a service deleted and brought back is not mailed twice, and gets its emailSentAt again', async () => {
  const { member, service } = await rig.family();
  await rig.run();
  const tombstone = tombstoneOf(service);
  await member.push({ services: [tombstone] });
  expect(await statesOf(member)).toEqual([]);
  await member.push({ services: [edited({ ...service, updatedAt: tombstone.updatedAt })] });
  expect(await rig.run(later(DUE, 1))).toMatchObject({ sent: 0 });
  expect(await sentAtOf(member)).toBe(DUE.toISOString());
});

test('of twelve rows from two offline phones, the first ten different addresses are mailed', async () => {
  const { member, person, entries, addresses } = await rig.family(10);
  const updatedAt = later(new Date(), 1).toISOString();
  const eleventh = anAddress(person.id, { updatedAt });
  await member.push({ notifyEmails: [eleventh, anAddress(person.id, { address: addresses[0], updatedAt })] });
  await rig.run();
  expect(rig.recipients()).toEqual([...addresses].sort());

  await member.push({ notifyEmails: [tombstoneOf(entries[1])] });
  await rig.run();
  expect(rig.recipients()).toEqual([...addresses, eleventh.address].sort());
});

test('a service that comes with emailSentAt is not mailed by itself, though its addresses come later', async () => {
  const emailSentAt = later(new Date(), -600).toISOString();
  const { member, person } = await rig.family(1, { emailSentAt });
  await member.push({ notifyEmails: [anAddress(person.id)] });
  expect(await rig.run()).toMatchObject({ sent: 0 });
  expect(await statesOf(member)).toEqual(['sent_earlier', 'sent_earlier']);
  expect(await sentAtOf(member)).toBe(emailSentAt);

  await rig.server.sql(`update mail_deliveries set at = at - interval '1 day'`);
  const nextDay = anAddress(person.id);
  await member.push({ notifyEmails: [nextDay] });
  await rig.run();
  expect(rig.recipients()).toEqual([nextDay.address]);
});

const WITHDRAWALS = {
  'the person is deleted': ({ member, person }) => member.push({ deceased: [tombstoneOf(person)] }),
  'the service is deleted': ({ member, service }) => member.push({ services: [tombstoneOf(service)] }),
  'the service is cancelled': ({ member, service }) =>
    member.push({ services: [edited(service, { status: 'cancelled' })] }),
  'the service is done': ({ member, service }) => member.push({ services: [edited(service, { status: 'done' })] }),
  'the service is put off': ({ member, service }) =>
    member.push({ services: [edited(service, { date: addDays(DAY, 9) })] }),
  'the address is removed': ({ member, entries }) => member.push({ notifyEmails: [tombstoneOf(entries[0])] }),
  'the owner signs out': ({ member }) => member.call('POST', '/auth/logout'),
  'the member is suspended': () => rig.server.sql(`update members set status = 'suspended'`),
  'the account is deleted': ({ member }) => member.call('DELETE', '/account', { password: member.password }),
};

test.each(Object.entries(WITHDRAWALS))('nothing goes if %s, even in the middle of a run', async (_name, act) => {
  await act(await rig.family());
  expect(await rig.run()).toMatchObject({ sent: 0 });

  for (const [step, reply] of [['recipient'], ['body', 451]] as const) {
    const family = await rig.family();
    const { reached, release } = rig.stall(step);
    const running = rig.run();
    await reached;
    await act(family);
    release(reply);
    await running;
    await rig.run();
  }
  expect(rig.recipients()).toEqual([]);
});

test('an edit during the run goes out in place of the old text', async () => {
  const { member, service } = await rig.family();
  const { reached, release } = rig.stall('recipient');
  const running = rig.run();
  await reached;
  await member.push({ services: [edited(service, { venue: '増上寺' })] });
  release();
  await running;
  expect(rig.sink.messages.map(({ text }) => text)).toEqual([expect.stringContaining('増上寺')]);
});

test('deleting a person leaves no address that was never mailed', async () => {
  const { member, person } = await rig.family(3);
  await member.push({ deceased: [tombstoneOf(person)] });
  expect(await rig.server.sql('select from mail_deliveries')).toEqual([]);
});

test('whatever edits, faults and runs interleave, each address gets one copy', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom('toggle', 'cancel', 'delete', 'move', 'run', 'fault'), fc.nat(2)), {
    minLength: 8,
    maxLength: 14,
  });
  const property = fc.asyncProperty(steps, async (script) => {
    const family = await rig.family(3);
    const { member, entries } = family;
    let stamp = Date.now();
    const save = (kind, record) => member.push({ [kind]: [{ ...record, updatedAt: new Date(++stamp) }] });
    const running = [];
    for (const [action, index] of script) {
      const fault = [451, 'cut', undefined][index];
      if (action === 'toggle') await save('notifyEmails', { ...entries[index], deleted: stamp % 2 === 0 });
      if (action === 'cancel') await save('services', { ...family.service, status: 'cancelled' });
      if (action === 'delete') await save('services', { id: family.service.id, deleted: true });
      if (action === 'move') await save('services', { ...family.service, date: addDays(DAY, -index) });
      if (action === 'fault') rig.sink.fault = (step) => (step === 'body' ? fault : undefined);
      if (action === 'run') running.push(rig.run());
    }
    await Promise.all(running);
    rig.sink.fault = undefined;
    await save('services', family.service);
    for (const entry of entries) await save('notifyEmails', entry);
    await rig.run(later(DUE, 60));

    expect(family.addresses.map((address) => rig.sink.to(address).length)).toEqual([1, 1, 1]);
    for (const { state } of (await overviewOf(member)).deliveries) expect(['sent', 'unconfirmed']).toContain(state);
  });
  await fc.assert(property, { seed: 49, numRuns: 10 });
});
