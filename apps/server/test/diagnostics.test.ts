import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { callerOf } from '../../../testing/api';
import { aReport } from '../../../testing/reports';
import { startTestServer, type TestServer } from '../../../testing/server';
import { expireReportsJob } from '../src/diagnostics/expire';
import { REPORTS_PER_INSTALL, REPORTS_PER_NETWORK_ADDRESS } from '../src/diagnostics/routes';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(() => server.sql('truncate reporting_installs, throttles cascade'));

const send = async (report: unknown, call = server.call) => (await call('POST', '/diagnostics', report)).status;
const storedIds = async () => (await server.sql('select id from fault_reports')).map(({ id }) => id);

it('takes a report without an account or with a dead token, and takes it once', async () => {
  const report = aReport();
  expect(await send(report)).toBe(204);
  expect(await send(report, callerOf(server.url, 'signed-out-long-ago'))).toBe(204);
  expect(await storedIds()).toEqual([report.id]);
});

it('refuses free text in every field, and any field that is not listed', async () => {
  const report = aReport();
  for (const field of [...Object.keys(report), 'message']) {
    for (const value of ['Yamada', ['Yamada'], ['Yamada.js:1:2'], ['main:1:2\nYamada'], '1.0\nYamada']) {
      expect(await send({ ...report, [field]: value }), field).toBe(400);
    }
  }
  expect(await storedIds()).toEqual([]);
  expect(server.logs.join('')).not.toContain('Yamada');
});

it('has room for the longest report, and refuses a larger body unread', async () => {
  const frames = Array(20).fill(`${'a'.repeat(32)}:1234567:123456789`);
  expect(await send(aReport({ frames, trail: Array(15).fill('storage-write-failed') }))).toBe(204);
  expect(await send(aReport({ frames: [...frames, 'main:1:1'] }))).toBe(400);
  expect(await send(aReport({ frames: Array(1000).fill('main:1:1') }))).toBe(413);
});

it('limits an install without stopping the others, and then their network address', async () => {
  const installId = randomUUID();
  for (let sent = 0; sent < REPORTS_PER_INSTALL.limit; sent++) expect(await send(aReport({ installId }))).toBe(204);
  expect(await send(aReport({ installId }))).toBe(429);
  expect(await send(aReport())).toBe(204);

  await server.sql('update throttles set count = $1', [REPORTS_PER_NETWORK_ADDRESS.limit]);
  expect(await send(aReport())).toBe(429);
});

it('shows staff the reports grouped by cause and version', async () => {
  const installId = randomUUID();
  await send(aReport({ installId }));
  await send(aReport({ installId, screen: 'Settings' }));
  await send(aReport({ trail: ['launch', 'offline'] }));
  await send(aReport({ frames: ['main:1:4711', 'main:1:99'] }));
  await send(aReport({ appVersion: '1.1.0' }));

  expect(await server.sql('select * from staff.faults')).toMatchObject([
    { code: 'fatal-error', installs: 2, reports: 3, screens: 'Home Settings', last_trail: 'launch offline' },
    { app_version: '1.1.0', reports: 1 },
    { app_version: '1.0.0', reports: 1, last_stack: 'main:1:4711 main:1:99' },
  ]);
});

it('ties all reports of a signed-in install to the member, and removes them with the account', async () => {
  const [member, installId, strangers] = [await server.join(), randomUUID(), aReport()];
  await send(aReport({ installId }));
  await send(aReport({ installId }), member.call);
  await send(aReport({ installId }));
  await send(strangers);
  const tied = await server.sql('select from staff.fault_reports where member_no = $1', [member.member.memberNo]);
  expect(tied).toHaveLength(3);

  await server.sql('delete from accounts where id = $1', [member.account.id]);
  expect(await storedIds()).toEqual([strangers.id]);
});

it('keeps a report for 90 days from its arrival, whatever the clock of the phone said', async () => {
  const [old, recent] = [aReport({ at: '2999-01-01T00:00:00.000Z' }), aReport({ at: '1970-01-01T00:00:00.000Z' })];
  for (const [report, days] of [
    [old, '91 days'],
    [recent, '89 days'],
  ] as const) {
    await send(report);
    await server.sql('update fault_reports set received_at = now() - $2::interval where id = $1', [report.id, days]);
    await server.sql('update reporting_installs set last_report_at = now() - $2::interval where id = $1', [
      report.installId,
      days,
    ]);
  }

  await expireReportsJob.run(server.context, {}, new AbortController().signal);
  expect(await storedIds()).toEqual([recent.id]);
  expect(await server.sql('select id from reporting_installs')).toEqual([{ id: recent.installId }]);
});
