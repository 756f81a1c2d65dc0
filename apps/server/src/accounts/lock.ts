import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { accounts } from './tables';

/** Whoever writes an account's data takes this lock first. False when the account has been deleted. */
export async function lockAccount(tx: Database, accountId: string): Promise<boolean> {
  const rows = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  return rows.length > 0;
}
