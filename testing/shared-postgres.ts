import { startPostgres } from './postgres';

/** Vitest's global setup: one cluster for the whole run, in which `createDatabase` makes a database for each test. */
export default async function setup(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.TEST_POSTGRES_URL) return undefined;
  const cluster = await startPostgres();
  process.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.stop;
}
