import { hash, verify } from '@node-rs/argon2';
import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../db/database';
import { notSignedIn } from '../http/access';
import { ApiError } from '../http/errors';
import { forgetTries, throttle } from '../http/throttle';
import { sha256 } from '../secrets';
import { TRIES_PER_EMAIL } from './limits';
import { accounts, mailedSecrets, sessions } from './tables';

/** Argon2id with 19 MiB and two passes, the library's defaults. */
export const hashPassword = (password: string): Promise<string> => hash(password);

/** Slow, because a few digits under a fast hash could be found from a copy of the database. */
export const hashResetCode = (email: string, code: string): Promise<string> =>
  hash(code, { salt: Buffer.from(sha256(email)) });

/** Throttled. An address without an account costs the same work, so the time taken tells nothing. */
export async function checkPassword(
  db: Database,
  { email, passwordHash }: { email: string; passwordHash?: string },
  password: string,
): Promise<boolean> {
  await throttle(db, TRIES_PER_EMAIL.password, email);
  const matches = passwordHash ? await verify(passwordHash, password) : await hashPassword(password).then(() => false);
  if (matches) await forgetTries(db, [TRIES_PER_EMAIL.password], email);
  return matches;
}

/** Asks a signed-in member for the password once more. Each of `typed` counts as a try. Returns their e-mail address. */
export async function requirePassword(
  db: Database,
  accountId: string,
  typed: string[],
  field: string,
): Promise<string> {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId));
  if (!account) throw notSignedIn();
  for (const password of typed) if (await checkPassword(db, account, password)) return account.email;
  throw new ApiError('wrong_password', 'The password is wrong.', { field });
}

/** Also ends every sign-in but `keptSession`, and every reset code. */
export async function replacePassword(
  tx: Database,
  accountId: string,
  passwordHash: string,
  keptSession?: string,
): Promise<void> {
  await tx.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
  await tx
    .delete(sessions)
    .where(and(eq(sessions.accountId, accountId), keptSession ? ne(sessions.id, keptSession) : undefined));
  await tx.delete(mailedSecrets).where(and(eq(mailedSecrets.accountId, accountId), eq(mailedSecrets.purpose, 'reset')));
}
