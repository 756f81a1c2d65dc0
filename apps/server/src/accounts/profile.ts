import { addDays, japanClock, memberBirthDate, type CalendarDate, type Profile } from '@memorial/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { notSignedIn } from '../http/access';
import { ApiError } from '../http/errors';
import { accounts, members } from './tables';

/** The latest date that can be "today" on a phone. */
export const latestToday = (now: Date): CalendarDate => addDays(japanClock(now).date, 1);

export const emailTaken = (): ApiError =>
  new ApiError('email_taken', 'This e-mail address already has an account.', { field: 'email' });

export function checkBirthDate(birthDate: CalendarDate): void {
  const issue = memberBirthDate(latestToday(new Date())).safeParse(birthDate).error?.issues[0];
  if (issue) throw new ApiError('invalid_request', issue.message, { field: 'birthDate' });
}

export async function readProfile(db: Database, accountId: string): Promise<Profile> {
  const [row] = await db
    .select({ account: accounts, member: members })
    .from(accounts)
    .innerJoin(members, eq(members.accountId, accounts.id))
    .where(eq(accounts.id, accountId));
  if (!row) throw notSignedIn();
  const { id, email, emailConfirmedAt, createdAt } = row.account;
  return {
    account: { id, email, emailConfirmed: emailConfirmedAt !== null, createdAt: createdAt.toISOString() },
    member: { ...row.member, consentAt: row.member.consentAt.toISOString() },
  };
}
