import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../testing/server';
import { spawnServer } from '../../../testing/server-process';
import { readConfig } from '../src/config';

test('production refuses to start, naming every missing setting', async () => {
  await expect(spawnServer({ NODE_ENV: 'production', SMTP_URL: '' })).rejects.toThrow(
    /exited with 1.*DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL/s,
  );
});

test('a wrong setting is named, and its value, which may hold a password, is not', () => {
  const read = () => readConfig({ PORT: 'eighty', DATABASE_URL: 'mysql://user:secret@127.0.0.1/db' });
  expect(read).toThrow(/PORT.*DATABASE_URL/s);
  expect(read).not.toThrow(/secret/);
});

test('the defaults stay on this machine', () => {
  expect(readConfig({})).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://127.0.0.1:3000',
    smtpUrl: 'smtp://127.0.0.1:1025',
  });
});

test('the browser build is served beside the API, which stays closed', async () => {
  const WEB_DIR = mkdtempSync(join(tmpdir(), 'memorial-web-'));
  onTestFinished(() => rmSync(WEB_DIR, { recursive: true }));
  writeFileSync(join(WEB_DIR, 'index.html'), '<p>The app</p>');
  const server = await startTestServer({ WEB_DIR });
  onTestFinished(server.close);

  expect(await server.call('GET', '/')).toMatchObject({ status: 200, body: '<p>The app</p>' });
  expect(await server.call('GET', '/missing.js')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
  expect((await server.call('GET', '/%00')).status).toBeLessThan(500);
  expect((await server.call('GET', '/sync')).status).toBe(401);

  const headers = { origin: 'http://localhost:8081', 'access-control-request-method': 'PUT' };
  const preflight = await fetch(`${server.url}/sync`, { method: 'OPTIONS', headers });
  expect([preflight.status, preflight.headers.get('access-control-allow-methods')]).toEqual([
    204,
    'GET, POST, PUT, DELETE',
  ]);
});

test('the migrations cover every table as it is declared', async () => {
  const modules = Object.values(import.meta.glob('../src/*/tables.ts', { eager: true }));
  const meta = new URL('../migrations/meta/', import.meta.url);
  const latest = readdirSync(meta)
    .filter((name) => name.endsWith('_snapshot.json'))
    .sort()
    .at(-1);
  const migrated = JSON.parse(readFileSync(new URL(latest, meta), 'utf8'));
  expect(await generateMigration(migrated, generateDrizzleJson(Object.assign({}, ...modules)))).toEqual([]);
});
