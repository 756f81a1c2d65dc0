import { addDays, type CalendarDate, type MemorialEvent } from '../calendar';
import { LIMITS } from '../records';
import { reminderId } from './reminder-id';

export interface RemindedDay {
  id: string;
  deceasedId: string;
  date: CalendarDate;
  /** What the reminder is about. A service lies after `date` when this is its advance reminder. */
  events: MemorialEvent[];
}

export type DayFilter = (id: string, date: CalendarDate, event: MemorialEvent) => boolean;

const FAR_FUTURE = '9000-01-01';

/**
 * Collects the nearest `count` of any number of days. As it fills, `horizon` moves closer,
 * so callers can stop early instead of working out days that would be thrown away.
 */
export class NearestDays {
  horizon: CalendarDate = FAR_FUTURE;
  /** No service after this day has an advance reminder within the horizon. */
  serviceHorizon: CalendarDate = FAR_FUTURE;
  /** On the horizon itself, the last person who still fits. */
  private lastPerson = '';
  private readonly days = new Map<string, RemindedDay>();

  constructor(
    private readonly count: number,
    private readonly wanted: DayFilter,
  ) {}

  add(deceasedId: string, date: CalendarDate, event: MemorialEvent): void {
    if (date > this.horizon || (date === this.horizon && deceasedId > this.lastPerson)) return;
    const id = reminderId(date, deceasedId);
    if (!this.wanted(id, date, event)) return;
    const day = this.days.get(id);
    if (day) day.events.push(event);
    else this.days.set(id, { id, deceasedId, date, events: [event] });
    if (this.days.size >= this.count * 2) this.trim();
  }

  inOrder(): RemindedDay[] {
    this.trim();
    return [...this.days.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  private trim(): void {
    const ids = [...this.days.keys()].sort();
    const last = this.days.get(ids[this.count - 1] ?? '');
    if (!last) return;
    this.horizon = last.date;
    this.lastPerson = last.deceasedId;
    this.serviceHorizon = addDays(last.date, LIMITS.leadDays);
    for (const id of ids.slice(this.count)) this.days.delete(id);
  }
}
