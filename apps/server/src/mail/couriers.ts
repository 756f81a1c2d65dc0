import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Parcel } from './claim';
import type { Composer, Letter, Recipient } from './compose';
import type { LedgerWriter } from './ledger-writer';
import { RelayFault, RelayLink } from './relay-link';
import type { SmtpOptions } from './smtp-options';

const DEFAULT_CONNECTIONS = 5;
const PARCELS_PER_CONNECTION = 20;
const SECONDS_IN_HAND = 5;

/** Carries a run's parcels to the relay over a bounded number of connections. */
export class Couriers {
  /** Why the relay takes nothing, once every connection has been refused. */
  fault?: RelayFault;
  /** How many parcels to claim at a time: enough to keep every connection busy, and leave the rest to other workers. */
  readonly batchSize: number;
  private readonly connections: number;
  private readonly queue: Parcel[] = [];
  private readonly idle: RelayLink[] = [];
  private readonly composed = new WeakMap<Letter, (to: Recipient) => string>();
  private readonly progress = new EventEmitter();
  // One connection goes first, so that a wrong login is tried once and does not lock the relay's account.
  private allowed = 1;
  private proven = false;
  private busy = 0;
  private nextSlot = 0;

  constructor(
    private readonly smtp: SmtpOptions,
    private readonly sender: string,
    private readonly compose: Composer,
    private readonly ledger: LedgerWriter,
    private readonly log: Logger,
  ) {
    this.connections = smtp.maxConnections ?? DEFAULT_CONNECTIONS;
    const paced = Math.ceil((smtp.rateLimit ?? Infinity) * SECONDS_IN_HAND);
    this.batchSize = Math.min(this.connections * PARCELS_PER_CONNECTION, paced);
  }

  get working(): boolean {
    return this.busy > 0;
  }

  get hungry(): boolean {
    return this.queue.length < this.batchSize;
  }

  add(parcels: Parcel[]): void {
    this.queue.push(...parcels);
    this.dispatch();
  }

  /** Resolves when more parcels are wanted, when all are done, or after `ms`. */
  async changed(ms: number): Promise<void> {
    await once(this.progress, 'change', { signal: AbortSignal.timeout(ms) }).catch(() => undefined);
  }

  /** Finishes the messages in flight and leaves the others. */
  async close(): Promise<void> {
    this.allowed = 0;
    this.proven = true;
    while (this.working) await once(this.progress, 'change');
    for (const link of this.idle.splice(0)) link.close();
  }

  private dispatch(): void {
    while (this.busy < this.allowed) {
      const parcel = this.queue.shift();
      if (!parcel) return;
      if (this.queue.length === this.batchSize - 1) this.progress.emit('change');
      this.busy += 1;
      void this.carry(parcel)
        .catch((error: Error) => this.setBack(parcel, error))
        .finally(() => {
          this.busy -= 1;
          this.dispatch();
          if (!this.working) this.progress.emit('change');
        });
    }
  }

  /** A relay may allow fewer connections than we do, so each refusal costs one, and only the last ends the run. */
  private setBack(parcel: Parcel, error: Error): void {
    this.queue.unshift(parcel);
    this.allowed -= 1;
    if (this.allowed === 0) this.fault = error instanceof RelayFault ? error : new RelayFault(error);
  }

  private async link(): Promise<RelayLink> {
    for (let link = this.idle.pop(); link; link = this.idle.pop()) if (link.usable) return link;
    const link = await RelayLink.open(this.smtp);
    if (!this.proven) {
      this.proven = true;
      this.allowed = this.connections;
      this.dispatch();
    }
    return link;
  }

  private async waitForSlot(perSecond: number): Promise<void> {
    const now = performance.now();
    const slot = Math.max(now, this.nextSlot);
    this.nextSlot = slot + 1000 / perSecond;
    await sleep(slot - now);
  }

  private messageFor(parcel: Parcel): string | undefined {
    const { letter } = parcel;
    try {
      const copyFor = this.composed.get(letter) ?? this.compose(letter, new Date());
      this.composed.set(letter, copyFor);
      return copyFor(parcel);
    } catch (err) {
      this.log.error({ err }, 'mail not composed');
      return undefined;
    }
  }

  private async carry(parcel: Parcel): Promise<void> {
    const message = this.messageFor(parcel);
    // It fails alone, and does not stand in front of everyone else's mail.
    if (!message) return this.ledger.record(parcel, { state: 'failed', cause: 'message_refused' });
    const link = await this.link();
    if (this.smtp.rateLimit) await this.waitForSlot(this.smtp.rateLimit);
    const outcome = await link.send(this.sender, parcel.address, message, () => this.ledger.handOver(parcel));
    this.ledger.record(parcel, outcome);
    this.idle.push(link);
  }
}
