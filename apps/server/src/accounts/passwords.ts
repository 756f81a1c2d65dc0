import { hash, verify } from '@node-rs/argon2';
import { forgetTries, throttle } from '../http/throttle';
import type { Database } from '../db/database';
import { TRIES_PER_EMAIL } from './limits';

/** Argon2id with 19 MiB and two passes, the library's defaults. */
export const hashPassword = (password: string): Promise<string> => hash(password);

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
