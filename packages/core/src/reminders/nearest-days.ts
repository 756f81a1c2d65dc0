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
  private readonly days = new Map<string, RemindedDay>();
  private trimAt: number;

  constructor(
    private readonly count: number,
    private readonly wanted: DayFilter,
  ) {
    this.trimAt = count;
  }

  add(deceasedId: string, date: CalendarDate, event: MemorialEvent): void {
    if (date > this.horizon) return;
    const id = reminderId(date, deceasedId);
    if (!this.wanted(id, date, event)) return;
    const day = this.days.get(id);
    if (day) day.events.push(event);
    else this.days.set(id, { id, deceasedId, date, events: [event] });
    if (this.days.size >= this.trimAt) this.trim();
  }

  inOrder(): RemindedDay[] {
    return [...this.days.values()].sort((a, b) => (a.id < b.id ? -1 : 1)).slice(0, this.count);
  }

  private trim(): void {
    const dates = Array.from(this.days.values(), ({ date }) => date).sort();
    this.horizon = dates[this.count - 1] ?? this.horizon;
    this.serviceHorizon = addDays(this.horizon, LIMITS.leadDays);
    for (const { id, date } of this.days.values()) if (date > this.horizon) this.days.delete(id);
    this.trimAt = this.days.size * 2;
  }
}
