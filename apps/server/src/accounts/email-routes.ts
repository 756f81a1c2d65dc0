import { changeEmailBodySchema, profileSchema } from '@memorial/core';
import { eq } from 'drizzle-orm';
import { sessionOf } from '../http/access';
import type { Routes } from '../http/routes';
import { throttle } from '../http/throttle';
import { TRIES_PER_EMAIL } from './limits';
import { lockSignedIn } from './lock';
import { queueConfirmation } from './mail-jobs';
import { requirePassword } from './passwords';
import { emailTaken, readProfile } from './profile';
import { accounts, mailedSecrets } from './tables';

const UNIQUE_VIOLATION = '23505';

export const emailRoutes: Routes = (app, context) => {
  const { db } = context;
  const schema = { body: changeEmailBodySchema, response: { 200: profileSchema } };

  app.put('/account/email', { schema }, async (request) => {
    const session = sessionOf(request);
    const { accountId } = session;
    const { email, password } = request.body;
    const before = await requirePassword(db, accountId, [password], 'password');
    // The same request again, after a lost reply.
    if (email === before) return readProfile(db, accountId);

    // By account, since each change mails an address that nobody has confirmed.
    await throttle(db, TRIES_PER_EMAIL.confirmationMail, accountId);
    await db
      .transaction(async (tx) => {
        await lockSignedIn(tx, session);
        await tx.update(accounts).set({ email, emailConfirmedAt: null }).where(eq(accounts.id, accountId));
        // What was mailed to the old address proves nothing about the new one.
        await tx.delete(mailedSecrets).where(eq(mailedSecrets.accountId, accountId));
      })
      .catch((error: { cause?: { code?: string } }) => {
        throw error.cause?.code === UNIQUE_VIOLATION ? emailTaken() : error;
      });
    await queueConfirmation(context, accountId);
    return readProfile(db, accountId);
  });
};
