import type { SessionAnswer } from '@memorial/core';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { randomToken, sha256 } from '../secrets';
import { readProfile } from './profile';
import { sessions } from './tables';

export interface Session {
  id: string;
  accountId: string;
}

/** Only a hash of the token is kept. It never lapses: the app may go unopened for a year. */
export async function answerSignIn(db: Database, accountId: string, phoneName?: string | null): Promise<SessionAnswer> {
  const token = randomToken();
  await db.insert(sessions).values({ accountId, tokenHash: sha256(token), phoneName: phoneName || null });
  return { token, ...(await readProfile(db, accountId)) };
}

/** Also notes the visit, once an hour. A crash may lose that note, so the request does not wait for the disk. */
export async function findSession(db: Database, token: string): Promise<Session | undefined> {
  const { rows } = await db.execute<{ id: string; accountId: string }>(sql`
    with found as (select id, account_id, last_seen_at from sessions where token_hash = ${sha256(token)}),
    noted as (
      update sessions set last_seen_at = now()
      where id = (select id from found where last_seen_at < now() - interval '1 hour')
      returning set_config('synchronous_commit', 'off', true))
    select id, account_id as "accountId" from found`);
  return rows[0];
}
