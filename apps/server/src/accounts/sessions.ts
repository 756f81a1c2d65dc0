import type { SessionAnswer } from '@memorial/core';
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
export async function answerSignIn(db: Database, accountId: string, phoneName?: string | null): Promise<SessionAnswer> {
  const token = randomToken();
  await db.insert(sessions).values({ accountId, tokenHash: sha256(token), phoneName: phoneName || null });
  return { token, ...(await readProfile(db, accountId)) };
}

export async function findSession(db: Database, token: string): Promise<Session | undefined> {
  const [found] = await db
    .select({
      id: sessions.id,
      accountId: sessions.accountId,
      seenLately: sql<boolean>`${sessions.lastSeenAt} > now() - interval '1 hour'`,
    })
    .from(sessions)
    .where(eq(sessions.tokenHash, sha256(token)));
  if (!found) return undefined;
  const { seenLately, ...session } = found;
  if (!seenLately)
    await db
      .update(sessions)
      .set({ lastSeenAt: sql`now()` })
      .where(eq(sessions.id, session.id));
  return session;
}
