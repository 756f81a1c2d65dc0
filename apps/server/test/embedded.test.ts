import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { signIn } from '../../../testing/api';
import { aPerson, aService } from '../../../testing/records';
import { startTestServer } from '../../../testing/server';

test('the embedded database keeps an account and its records over a restart', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'memorial-data-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const first = await startTestServer({ DATA_DIR, ROLE: 'all' });
  const member = await first.join();
  const person = aPerson();
  await member.push({ deceased: [person], services: [aService(person.id)] });
  await first.close();

  const second = await startTestServer({ DATA_DIR });
  const { records } = await (await signIn(second.url, member)).pull();
  await second.close();
  expect(records.deceased).toMatchObject([person]);
});
