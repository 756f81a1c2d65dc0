import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { installQueues, type Job } from '../jobs';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_LOCK = `hashtext('memorial-reminder migrations')`;

/** Brings tables and job queues up to date. Processes that start together take turns. */
export async function migrateDatabase(pool: pg.Pool, jobs: readonly Job[]): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(drizzle(client), { migrationsFolder });
    await installQueues(client, jobs);
    await client.query(`select pg_advisory_unlock(${MIGRATION_LOCK})`);
    client.release();
  } catch (error) {
    // Closing the connection frees the lock.
    client.release(true);
    throw error;
  }
}
