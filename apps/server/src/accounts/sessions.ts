import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { randomToken, sha256 } from '../secrets';
import { sessions } from './tables';

export interface Session {
  id: string;
  accountId: string;
}

/** Returns the token, of which only a hash is kept. It never lapses: the app may go unopened for a year. */
export async function openSession(db: Database, accountId: string, phoneName?: string | null): Promise<string> {
  const token = randomToken();
  await db.insert(sessions).values({ accountId, tokenHash: sha256(token), phoneName: phoneName || null });
  return token;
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
