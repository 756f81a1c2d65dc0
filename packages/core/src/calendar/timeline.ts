import type { Language } from '../language';
import type { Deceased, MemorialService } from '../records/schemas';
import { addDays, addMonths, type CalendarDate } from './dates';
import { memorialDayName, memorialDays, type MemorialDay } from './memorial-days';
import { serviceTitle } from './standard-services';

export type MemorialEvent = MemorialDay | { kind: 'service'; date: CalendarDate; service: MemorialService };

type Person = Pick<Deceased, 'id' | 'deathDate'>;
type Services = readonly MemorialService[];

export const eventName = (event: MemorialEvent, language: Language): string =>
  event.kind === 'service' ? serviceTitle(event.service, language) : memorialDayName(event.kind, language);

/** Differs between any two events of one person. */
export const eventKey = (event: MemorialEvent): string =>
  event.kind === 'service' ? `${event.date} ${event.service.time ?? ''} ${event.service.id}` : event.date;

function comesFirst(a: MemorialEvent, b: MemorialEvent): boolean {
  if (a.date !== b.date) return a.date < b.date;
  if (a.kind !== 'service' || b.kind !== 'service') return a.kind === 'service';
  const [timeA, timeB] = [a.service.time ?? '24:00', b.service.time ?? '24:00'];
  return timeA === timeB ? a.service.id < b.service.id : timeA < timeB;
}

/** Sorts in place: by day, a day's services first and by their time. */
export const inEventOrder = (events: MemorialEvent[]): MemorialEvent[] =>
  events.sort((a, b) => (comesFirst(a, b) ? -1 : 1));

function servicesHeldFor(person: Person, services: Services): MemorialEvent[] {
  return services
    .filter((service) => service.deceasedId === person.id && !service.deleted && service.status !== 'cancelled')
    .map((service) => ({ kind: 'service', date: service.date, service }));
}

/** A person's memorial days and services (not the cancelled ones) between two dates, both included, in order. */
export function eventsBetween(
  person: Person,
  services: Services,
  from: CalendarDate,
  to: CalendarDate,
): MemorialEvent[] {
  const held = servicesHeldFor(person, services).filter(({ date }) => date >= from && date <= to);
  return inEventOrder([...held, ...memorialDays(person.deathDate, from, to)]);
}

/** The next `count` events, today's included. A service that is marked done is no longer ahead. */
export function upcomingEvents(
  person: Person,
  services: Services,
  today: CalendarDate,
  count: number,
): MemorialEvent[] {
  // Every month holds one memorial day, so this span holds enough.
  const to = addMonths(today > person.deathDate ? today : person.deathDate, count + 1);
  return eventsBetween(person, services, today, to)
    .filter((event) => event.kind !== 'service' || event.service.status !== 'done')
    .slice(0, count);
}

/** The last `count` events before today, newest first. Fewer come back once the first is reached. */
export function pastEvents(person: Person, services: Services, today: CalendarDate, count: number): MemorialEvent[] {
  const held = servicesHeldFor(person, services).filter(({ date }) => date < today);
  const days = memorialDays(person.deathDate, addMonths(today, -count - 1), addDays(today, -1));
  return inEventOrder([...held, ...days])
    .reverse()
    .slice(0, count);
}

/** There always is one: memorial days do not end. */
export const nextEvent = (person: Person, services: Services, today: CalendarDate): MemorialEvent =>
  upcomingEvents(person, services, today, 1)[0] as MemorialEvent;
