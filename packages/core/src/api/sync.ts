import { z } from 'zod';
import { RECORD_KINDS, type RecordBatch } from '../records';

const recordKindSchema = z.enum(RECORD_KINDS);

/** Each record is read by itself with `parseRecord`, so that one bad record never blocks the rest. */
const unreadBatchSchema = z.object(
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, z.array(z.unknown()).nullish()])),
);

/** The query of `GET /sync` and `PUT /sync`: the last cursor that either of them answered. */
export const syncQuerySchema = z.object({ since: z.string().max(200).optional() });

export const pullAnswerSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  /** The server has lost history that the phone saw. Records come from the start, and the phone uploads all it has. */
  reset: z.boolean(),
  serverTime: z.string(),
  records: unreadBatchSchema,
});

export const pushBodySchema = z.object({ records: unreadBatchSchema });

const rejectionSchema = z.object({
  kind: recordKindSchema,
  /** Empty when the record had no readable id. */
  id: z.string(),
  code: z.enum(['invalid', 'future_date', 'limit']),
});

/** A record that lost to a later one is not rejected: the winner comes with the next pull. */
export const pushAnswerSchema = z.object({
  rejected: z.array(rejectionSchema),
  /**
   * Keep it in place of `since`. It reads on from the same place and also vouches for this upload, so a restore that
   * loses the upload is noticed even if the phone never pulled after it.
   */
  cursor: z.string(),
  serverTime: z.string(),
});

export type PullAnswer = Omit<z.infer<typeof pullAnswerSchema>, 'records'> & { records: RecordBatch };
export type PushBody = z.infer<typeof pushBodySchema>;
export type PushAnswer = z.infer<typeof pushAnswerSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
