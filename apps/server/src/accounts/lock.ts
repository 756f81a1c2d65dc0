import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { notSignedIn } from '../http/access';
import type { Session } from './sessions';
import { accounts, sessions } from './tables';

/** Whoever writes an account's data takes this lock first. False when the account has been deleted. */
export async function lockAccount(tx: Database, accountId: string): Promise<boolean> {
  const rows = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  return rows.length > 0;
}

/** Keeps the account as it is until the transaction ends. False when it no longer meets `unchanged`. */
export async function holdAccount(tx: Database, accountId: string, unchanged: SQL): Promise<boolean> {
  const rows = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.id, accountId), unchanged))
    .for('share');
  return rows.length > 0;
}

/** For a change of credentials. A reset may have signed this phone out while its password was being checked. */
export async function lockSignedIn(tx: Database, { id, accountId }: Session): Promise<void> {
  await lockAccount(tx, accountId);
  if ((await tx.$count(sessions, eq(sessions.id, id))) === 0) throw notSignedIn();
}
