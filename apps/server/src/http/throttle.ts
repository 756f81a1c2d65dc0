import { inArray, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Job } from '../jobs';
import { sha256 } from '../secrets';
import { ApiError } from './errors';
import { throttles } from './tables';

export interface ThrottleRule {
  name: string;
  limit: number;
  minutes: number;
}

const keyOf = (rule: ThrottleRule, subject: string): string => sha256(`${rule.name}:${subject}`);

/** Counts one try by `subject` across all processes, and refuses with 429 past the rule's limit. */
export async function throttle(db: Database, rule: ThrottleRule, subject: string): Promise<void> {
  const lapsed = sql`${throttles.endsAt} <= now()`;
  const [tally] = await db
    .insert(throttles)
    .values({ key: keyOf(rule, subject), count: 1, endsAt: sql`now() + make_interval(mins => ${rule.minutes})` })
    .onConflictDoUpdate({
      target: throttles.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${throttles.count} + 1 end`,
        endsAt: sql`case when ${lapsed} then excluded.ends_at else ${throttles.endsAt} end`,
      },
    })
    .returning({ count: throttles.count, seconds: sql<number>`ceil(extract(epoch from ends_at - now()))::int` });
  if (tally && tally.count > rule.limit) {
    const message = `Too many tries. Please wait ${Math.ceil(tally.seconds / 60)} minutes.`;
    throw new ApiError('too_many_requests', message, { retryAfterSeconds: tally.seconds });
  }
}

export async function forgetTries(db: Database, rules: ThrottleRule[], subject: string): Promise<void> {
  const keys = rules.map((rule) => keyOf(rule, subject));
  await db.delete(throttles).where(inArray(throttles.key, keys));
}

export const sweepThrottlesJob: Job = {
  name: 'sweep-throttles',
  cron: '7 * * * *',
  run: ({ db }) => db.delete(throttles).where(lte(throttles.endsAt, sql`now()`)),
};
