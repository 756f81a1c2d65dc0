import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { fromRoot } from '../../scripts/expo';
import { joinClub, signIn } from '../../testing/api';
import { freePort } from '../../testing/postgres';
import { aPerson } from '../../testing/records';

const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', [...args, '--ignore-scripts'], { cwd });

it('installed from its tarball, serves the app and the API and keeps records in DATA_DIR', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'memorial-package-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  await npm(fromRoot(''), 'pack', '--pack-destination', folder);
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--prefer-offline', `./${tarball}`);

  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    PATH: process.env.PATH,
    PORT: `${port}`,
    DATA_DIR: join(folder, 'kept'),
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
  };
  async function serve() {
    const server = spawn(join(folder, 'node_modules/.bin/memorial-reminder'), {
      cwd: folder,
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    onTestFinished(() => void server.kill('SIGKILL'));
    await expect.poll(async () => (await fetch(`${url}/health`)).status, { timeout: 90_000 }).toBe(200);
    return async () => {
      server.kill();
      expect(await once(server, 'exit')).toEqual([0, null]);
    };
  }

  const stop = await serve();
  const page = await (await fetch(url)).text();
  expect((await fetch(url + /<script src="([^"]+)"/.exec(page)![1])).status).toBe(200);
  const member = await joinClub(url);
  const person = aPerson();
  await member.push({ deceased: [person] });
  await stop();
  expect(existsSync(join(folder, 'kept', 'database'))).toBe(true);

  const stopAgain = await serve();
  expect((await (await signIn(url, member)).pull()).records.deceased).toMatchObject([person]);
  await stopAgain();
});
