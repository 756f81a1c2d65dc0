import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { createDatabase, dumpDatabase, postgresProgram } from './postgres';
import { startTestServer, type TestServer } from './server';

/** Backs up as docs/operating.md says. The function that it returns restores, and starts a server on the result. */
export async function backUp(server: TestServer) {
  const folder = mkdtempSync(join(tmpdir(), 'memorial-backup-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'memorial.dump');
  await dumpDatabase(server.databaseUrl, '--format=custom', `--file=${file}`);
  return async () => {
    const DATABASE_URL = await createDatabase();
    await promisify(execFile)(postgresProgram('pg_restore'), [
      '--no-owner',
      '--exit-on-error',
      `--dbname=${DATABASE_URL}`,
      file,
    ]);
    const restored = await startTestServer({ DATABASE_URL });
    onTestFinished(restored.close);
    return restored;
  };
}
