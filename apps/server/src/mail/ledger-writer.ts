import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { DeliveryCause } from '@memorial/core';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Parcel } from './claim';
import type { Outcome } from './relay-link';
import { mayLeave } from './standing';

interface Entry {
  parcel: Parcel;
  state: Outcome['state'] | 'sending';
  cause: DeliveryCause | null;
  answer?: (granted: boolean) => void;
}

type Result = 'written' | 'refused' | 'busy';

/** Minutes from each failed try to the next. The first retry comes with the next run. */
const BACK_OFF = [0, 1, 5, 15, 30, 60];
const BUSY_PAUSE_MS = 10;
const DATABASE_PAUSE_MS = 500;
const DATABASE_PATIENCE_MS = 60_000;

/**
 * Commits hand-overs and outcomes. Whatever gathers during one commit shares the next, so a busy run pays for far
 * fewer commits than messages.
 */
export class LedgerWriter {
  readonly tally = { sent: 0, waiting: 0, failed: 0, unconfirmed: 0 };
  /** The database's first error. From then on nothing is handed over. */
  failure?: Error;
  private queue: Entry[] = [];
  private writing?: Promise<void>;

  constructor(
    private readonly db: Database,
    private readonly runId: string,
    private readonly now: () => Date,
  ) {}

  /** True once `sending` is committed: from then on no run will send this row again by itself. */
  handOver(parcel: Parcel): Promise<boolean> {
    if (this.failure) return Promise.resolve(false);
    return new Promise((answer) => this.add({ parcel, state: 'sending', cause: null, answer }));
  }

  record(parcel: Parcel, outcome: Outcome): void {
    if (outcome.state !== 'waiting' || outcome.cause) this.tally[outcome.state] += 1;
    this.add({ parcel, ...outcome });
  }

  async flushed(): Promise<void> {
    while (this.writing) await this.writing;
  }

  private add(entry: Entry): void {
    this.queue.push(entry);
    this.writing ??= this.writeAll();
  }

  private async writeAll(): Promise<void> {
    let giveUpAt = Infinity;
    do {
      await nextTurn();
      const entries = this.queue.splice(0);
      try {
        const results = await this.write(entries);
        entries.forEach((entry, index) => {
          if (results[index] === 'busy') this.queue.push(entry);
          else entry.answer?.(results[index] === 'written');
        });
        if (results.every((result) => result === 'busy')) await sleep(BUSY_PAUSE_MS);
      } catch (error) {
        this.failure ??= error as Error;
        for (const { answer } of entries) answer?.(false);
        // What the relay said is known only here, so it is worth waiting out a restart. Failing that, it is unconfirmed.
        giveUpAt = Math.min(giveUpAt, Date.now() + DATABASE_PATIENCE_MS);
        if (Date.now() < giveUpAt) this.queue.push(...entries.filter(({ answer }) => !answer));
        await sleep(DATABASE_PAUSE_MS);
      }
    } while (this.queue.length > 0);
    this.writing = undefined;
  }

  /**
   * A row that an upload has locked is reported as busy and not waited for, so one account neither stalls the others
   * nor deadlocks with them. An outcome also corrects a row that was marked unconfirmed while this run seemed dead.
   */
  private async write(entries: Entry[]): Promise<Result[]> {
    const now = this.now();
    const asked = entries.map(({ parcel: { id, claim }, state, cause }, place) => ({ place, id, claim, state, cause }));
    const ids = sql.param(asked.map(({ id }) => id));
    const { rows } = await this.db.execute<{ written: number[]; busy: number[] }>(sql`
      with asked as (
        select * from json_to_recordset(${JSON.stringify(asked)}) as a (place int, id uuid, claim int, state text, cause text)
      ), free as (
        select array(select id from mail_deliveries where id = any(${ids}) for no key update skip locked) as ids
      ), written as (
        update mail_deliveries d set
          state = a.state,
          run_id = case when a.state = 'sending' then d.run_id end,
          cause = case when a.state in ('sending', 'waiting') then coalesce(a.cause, d.cause) else a.cause end,
          attempts = d.attempts + (a.cause is not null)::int,
          tried_at = case when a.cause is null then d.tried_at else now() end,
          unreported = a.state = 'sent' and d.revision = 0,
          at = case
            when a.state not in ('sending', 'waiting') then ${now}
            when a.cause is null then d.at
            else least(d.deadline, greatest(d.at, ${now}::timestamptz
              + make_interval(mins => (${sql.param(BACK_OFF)}::int[])[least(d.attempts + 1, ${BACK_OFF.length})]))) end
        from asked a
        where d.id = any((select ids from free)::uuid[]) and (d.id, d.claim) = (a.id, a.claim) and case
          when a.state = 'sending' then d.run_id = ${this.runId} and d.state = 'waiting' and ${mayLeave(now)}
          else d.run_id = ${this.runId} or d.state = 'unconfirmed' and a.state <> 'waiting' end
        returning a.place)
      select array(select place from written) as written, array(
        select place from asked a
        where case when a.id = any(free.ids) then false else (select true from mail_deliveries where id = a.id) end) as busy
      from free`);
    const results = entries.map((): Result => 'refused');
    for (const place of rows[0]?.written ?? []) results[place] = 'written';
    for (const place of rows[0]?.busy ?? []) results[place] = 'busy';
    return results;
  }
}
