import { expect, onTestFinished, test } from 'vitest';
import { aPerson } from '../../../testing/records';
import { refusal, serverForFile } from './support/shared-server';

const server = await serverForFile();
const { pool } = server.context;

/** The link breaks as the pool hands it out for the `nth` time from now. */
function cutLink(nth) {
  const count = (client) => --nth === 0 && client.connection.stream.destroy();
  pool.on('acquire', count);
  onTestFinished(() => void pool.off('acquire', count));
}

test.each([
  ['a query', 1],
  ['the start of a transaction', 2],
])('a link that breaks at %s gives 503, and costs the pool no place', async (_step, nth) => {
  const member = await server.join();
  const records = { deceased: [aPerson()] };
  cutLink(nth);
  expect(await member.call('PUT', '/sync', { records })).toMatchObject(refusal(503, 'unavailable'));
  expect(pool.idleCount).toBe(pool.totalCount);
  expect((await member.push(records)).rejected).toEqual([]);
});

test('the database ends a transaction whose process has vanished', async () => {
  expect(await server.sql('show idle_in_transaction_session_timeout')).toEqual([
    { idle_in_transaction_session_timeout: '30s' },
  ]);
});
