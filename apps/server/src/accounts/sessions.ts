import type { LoginBody, SessionAnswer } from '@memorial/core';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { randomToken, sha256 } from '../secrets';
import { readProfile } from './profile';
import { sessions } from './tables';

export interface Session {
  id: string;
  accountId: string;
}

/** Only a hash of the token is kept. It never lapses: the app may go unopened for a year. */
export async function answerSignIn(
  db: Database,
  accountId: string,
  { phoneName, attemptId }: Pick<LoginBody, 'phoneName' | 'attemptId'>,
): Promise<SessionAnswer> {
  const token = randomToken();
  const tokenHash = sha256(token);
  // A second try of one attempt lands on the same row.
  const id = attemptId ? sql`md5(${accountId + attemptId})::uuid` : undefined;
  await db
    .insert(sessions)
    .values({ id, accountId, tokenHash, phoneName: phoneName || null })
    .onConflictDoUpdate({ target: sessions.id, set: { tokenHash }, setWhere: eq(sessions.accountId, accountId) });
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
