import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runStaffCommand } from './staff-command';

await runStaffCommand(async ({ url }) => {
  // Ctrl+C belongs to psql, which cancels a line with it.
  process.on('SIGINT', () => undefined);
  // Anyone on the machine can read a command line.
  const address = new URL(url);
  const PGPASSWORD = decodeURIComponent(address.password) || process.env.PGPASSWORD;
  address.password = '';

  const env = { ...process.env, PGPASSWORD, PGCLIENTENCODING: process.env.PGCLIENTENCODING ?? 'UTF8' };
  const psql = spawn('psql', [`--dbname=${address.href}`, ...process.argv.slice(2)], { stdio: 'inherit', env });
  const [status] = await once(psql, 'exit').catch(() => {
    throw new Error('The console needs psql. Install the PostgreSQL client: postgresql-client, or libpq on macOS.');
  });
  process.exitCode = status ?? 1;
});
