import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { callerOf, joinClub, signIn } from '../../../testing/api';
import { aPicture, photoForm } from '../../../testing/photos';
import { queryOnce, startPostgres } from '../../../testing/postgres';
import { aPerson } from '../../../testing/records';
import { spawnServer } from '../../../testing/server-process';
import { startSmtpSink } from '../../../testing/smtp';

// Two API processes and two workers in production mode, started together on an empty database.
const [cluster, inbox] = await Promise.all([startPostgres(), startSmtpSink()]);
const settings = {
  NODE_ENV: 'production',
  DATABASE_URL: cluster.url,
  SMTP_URL: inbox.url,
  MAIL_FROM: 'office@example.com',
  PUBLIC_URL: 'https://memorial.example.com/',
};
const processes = await Promise.all(
  ['api', 'api', 'worker', 'worker'].map((ROLE) => spawnServer({ ...settings, ROLE })),
);
const [first, second] = processes;
afterAll(async () => {
  await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
  await Promise.all([cluster.stop(), inbox.close()]);
});

const PATIENT = { timeout: 45_000 };
const sql = (text, values?) => queryOnce(cluster.url, text, values);
const health = async ({ url }) => (await callerOf(url)('GET', '/health')).status;

test('a member who joins through one API process is restored through the other', async () => {
  const member = await joinClub(first.url);
  const { url } = (await member.call('POST', '/media', photoForm(await aPicture().png().toBuffer()))).body;
  const person = aPerson({ photoUrl: url });
  await member.push({ deceased: [person] });

  const newPhone = await signIn(second.url, member);
  expect(newPhone.member).toEqual(member.member);
  expect((await newPhone.pull()).records.deceased).toMatchObject([person]);
  expect((await newPhone.call('GET', url)).status).toBe(200);
});

test('two workers send each account mail once, with links to the public address', async () => {
  const members = await Promise.all([first, second, first, second].map(({ url }) => joinClub(url)));
  await expect
    .poll(() => sql(`select 1 from pgboss.job where name = 'confirmation-mail' and state <> 'completed'`), PATIENT)
    .toEqual([]);
  expect(members.map(({ email }) => inbox.to(email).length)).toEqual([1, 1, 1, 1]);
  expect(inbox.messages[0].text).toContain('https://memorial.example.com/auth/confirm?');
});

test('production lets no other origin call the API from a browser', async () => {
  const { headers } = await fetch(`${first.url}/health`, { headers: { origin: 'https://other.example.com' } });
  expect(headers.get('access-control-allow-origin')).toBeNull();
});

test('all four outlast a crash of the database', async () => {
  const member = await joinClub(first.url);
  await cluster.halt();
  expect([await health(first), await health(second)]).toEqual([503, 503]);
  // Not 401, which would send the user to Sign in.
  expect((await member.call('GET', '/sync')).status).toBe(503);

  await cluster.resume();
  await expect.poll(() => Promise.all([first, second].map(health)), PATIENT).toEqual([200, 200]);
  expect((await member.push({ deceased: [aPerson()] })).rejected).toEqual([]);
  await inbox.waitFor((await joinClub(second.url)).email);
});

test('on SIGTERM each finishes the request in hand and exits cleanly', async () => {
  const member = await joinClub(first.url);
  const blocker = new pg.Client(cluster.url);
  await blocker.connect();
  onTestFinished(() => blocker.end());
  await blocker.query('begin; lock table records');
  const upload = member.push({ deceased: [aPerson()] });
  await expect.poll(() => sql(`select 1 from pg_locks where not granted`), PATIENT).not.toEqual([]);

  const exits = Promise.all(processes.map(({ stop }) => stop()));
  await expect.poll(first.output, PATIENT).toContain('shutting down');
  await blocker.query('commit');
  expect((await upload).rejected).toEqual([]);
  expect(await exits).toEqual([0, 0, 0, 0]);
});
