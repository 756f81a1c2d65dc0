import { japanClock, qrCodeIn, type QrRecord, type RedeemBody } from '@memorial/core';
import { eq, inArray, sql } from 'drizzle-orm';
import { lockAccount } from '../accounts/lock';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import type { Job } from '../jobs';
import { qrCodes, qrPeople, qrServices } from './tables';

const notRecognised = (): ApiError => new ApiError('not_found', 'This code is not recognised');

export async function redeem(db: Database, body: RedeemBody, accountId?: string): Promise<QrRecord> {
  const code = qrCodeIn(body.code);
  if (!code) throw notRecognised();

  return db.transaction(async (tx) => {
    // The account may be being deleted at this moment. The code needs none.
    const redeemedBy = accountId && (await lockAccount(tx, accountId)) ? accountId : null;
    // The lock makes the second of two phones wait, and then see the code as used.
    const [issued] = await tx.select().from(qrCodes).where(eq(qrCodes.code, code)).for('update');
    if (!issued) throw notRecognised();
    const [person] = await tx.select().from(qrPeople).where(eq(qrPeople.code, code));

    const isRepeat = Boolean(body.deceasedId) && person?.deceasedId === body.deceasedId;
    if (issued.redeemedAt && !isRepeat) throw new ApiError('already_registered', 'Already registered');
    if (!person || (!isRepeat && issued.expiresAt < japanClock(new Date()).date)) throw notRecognised();

    if (!body.preview && !isRepeat) {
      await tx.update(qrCodes).set({ redeemedAt: new Date(), redeemedBy }).where(eq(qrCodes.code, code));
      await tx
        .update(qrPeople)
        .set({ deceasedId: body.deceasedId ?? null })
        .where(eq(qrPeople.code, code));
    }
    const services = await tx
      .select()
      .from(qrServices)
      .where(eq(qrServices.code, code))
      .orderBy(qrServices.date, qrServices.position);
    return { ...person, services, expiresAt: issued.expiresAt };
  });
}

/** Thirty days leave time to repeat a Save and for staff to reset the code. After that only the code is kept. */
export const forgetQrPeopleJob: Job = {
  name: 'forget-qr-people',
  cron: '23 18 * * *',
  run({ db }) {
    const finished = sql`coalesce(${qrCodes.redeemedAt}, ${qrCodes.expiresAt}) < now() - interval '30 days'`;
    return db
      .delete(qrPeople)
      .where(inArray(qrPeople.code, db.select({ code: qrCodes.code }).from(qrCodes).where(finished)));
  },
};
