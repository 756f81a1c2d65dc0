import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { holdAccount, lockAccount } from './lock';
import { accounts, mailedSecrets } from './tables';

/** False when the account has left this address since it was read, so that the secret must not be mailed. */
export function keepSecret(
  db: Database,
  { id, email }: { id: string; email: string },
  secret: Omit<typeof mailedSecrets.$inferInsert, 'accountId'>,
): Promise<boolean> {
  return db.transaction(async (tx) => {
    const held = await holdAccount(tx, id, eq(accounts.email, email));
    if (held) await tx.insert(mailedSecrets).values({ ...secret, accountId: id });
    return held;
  });
}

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

/** Locks the secret's account. False if the secret was spent, or the address changed, while waiting for the lock. */
export async function lockOwnerOfSecret(
  tx: Database,
  accountId: string,
  purpose: 'confirm' | 'reset',
  secretHash: string,
): Promise<boolean> {
  await lockAccount(tx, accountId);
  return (await ownerOfSecret(tx, purpose, secretHash)) === accountId;
}

export async function confirmEmail(db: Database, accountId: string): Promise<void> {
  await db
    .update(accounts)
    .set({ emailConfirmedAt: sql`now()` })
    .where(and(eq(accounts.id, accountId), isNull(accounts.emailConfirmedAt)));
}
