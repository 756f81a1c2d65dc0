import { expect, test } from 'vitest';
import { registration } from '../../../testing/api';
import { aPerson } from '../../../testing/records';
import { createLogger } from '../src/logger';
import { refusal, serverForFile } from './support/shared-server';

const server = await serverForFile({ LOG_LEVEL: 'debug' });

test('requests are logged by route, without URL, token or body', async () => {
  const member = await server.join({ email: 'marker@example.com', fullName: 'marker', password: 'marker marker' });
  for (const path of ['/auth/confirm?token=marker', '/marker', '/media/marker', '/%E0marker', '/sync?since=marker'])
    await member.call('GET', path);
  await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"marker',
  });

  expect(server.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'GET', route: '/media/:id', status: 400 }),
  );
  expect(server.logs.join()).not.toMatch(new RegExp(`marker|${member.token}|127\\.0\\.0\\.1(?!:)`));
});

test('a database error keeps its code and place but not the data that it quotes, and nothing is half written', async () => {
  const member = await server.join();
  await server.sql(`alter table members add constraint no_more check (false) not valid`);
  await server.sql(`alter table sync_marks add constraint no_more check (false) not valid`);
  const answers = [
    await server.call(
      'POST',
      '/auth/register',
      registration({ email: 'marker2@example.com', fullName: 'x\n    at marker (marker.js:1:1)' }),
    ),
    await member.call('PUT', '/sync', { records: { deceased: [aPerson({ name: 'marker' })] } }),
  ];
  expect(answers).toMatchObject([refusal(500, 'internal'), refusal(500, 'internal')]);
  expect(
    await server.sql(`select 1 from accounts where email = 'marker2@example.com' union select 1 from records`),
  ).toEqual([]);

  const { err } = JSON.parse(server.logs.find((line) => line.includes('request failed')));
  expect(err.cause).toMatchObject({ code: '23514', constraint: 'no_more' });
  expect(err.frames.join()).toContain('sign-in-routes');
  expect(JSON.stringify([server.logs, answers])).not.toContain('marker');
});

test('the logger drops what careless code hands it', () => {
  const lines = [];
  const log = createLogger('info', { write: (line) => lines.push(line) });
  const err = Object.assign(new Error('marker'), { code: 'marker@example.com', detail: 'marker', cause: 'marker' });
  log.error(err);
  log.error({ err });
  log.error({ err }, err.message);
  log.error({ err: 'marker' }, 'failed');
  log.info('sent to %s', 'marker');
  log.info({ name: 'marker', body: { name: 'marker' }, sent: 3 }, 'done');
  expect(lines).toHaveLength(6);
  expect(lines.join()).not.toContain('marker');
  expect(JSON.parse(lines[5])).toMatchObject({ sent: 3, msg: 'done' });
});
