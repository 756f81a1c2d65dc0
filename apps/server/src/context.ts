import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Config } from './config';
import { connect, type Connection } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createBoss } from './jobs';
import { createLogger } from './logger';
import { JOBS } from './worker';

/** What routes and jobs work with. */
export interface ServerContext extends Connection {
  config: Config;
  log: Logger;
  /** For sending jobs. */
  boss: PgBoss;
}

/** Connects and migrates. */
export async function openContext(config: Config, log = createLogger(config.logLevel)): Promise<ServerContext> {
  const connection = await connect(config, log);
  try {
    await migrateDatabase(connection.pool, JOBS);
    return { ...connection, config, log, boss: await createBoss(connection.pool, { works: false }).start() };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
