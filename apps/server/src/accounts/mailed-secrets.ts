import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { accounts, mailedSecrets } from './tables';

/** The account to which a link or code that is still good was mailed. */
export async function ownerOfSecret(
  db: Database,
  purpose: 'confirm' | 'reset',
  secretHash: string,
): Promise<string | undefined> {
  const [secret] = await db
    .select({ accountId: mailedSecrets.accountId })
    .from(mailedSecrets)
    .where(
      and(
        eq(mailedSecrets.secretHash, secretHash),
        eq(mailedSecrets.purpose, purpose),
        gt(mailedSecrets.expiresAt, sql`now()`),
      ),
    );
  return secret?.accountId;
}

export async function confirmEmail(db: Database, accountId: string): Promise<void> {
  await db
    .update(accounts)
    .set({ emailConfirmedAt: sql`now()` })
    .where(and(eq(accounts.id, accountId), isNull(accounts.emailConfirmedAt)));
}
