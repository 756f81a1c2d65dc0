import { addMonths, nextEvent, type CalendarDate, type MemorialEvent } from '../calendar';
import type { Deceased, MemorialService } from './schemas';

const KATAKANA_OFFSET = 0x60;

/** For comparing only: without spaces, width, case, or the difference between the two kana. */
const folded = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s・]/g, '')
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));

type Identity = Pick<Deceased, 'name' | 'deathDate'>;

export const seemsSamePerson = (a: Identity, b: Identity): boolean =>
  a.deathDate === b.deathDate && folded(a.name) === folded(b.name);

export function matchesSearch({ name, reading, posthumousName }: Deceased, search: string): boolean {
  const wanted = folded(search);
  return !wanted || [name, reading, posthumousName].some((known) => known && folded(known).includes(wanted));
}

export interface PersonWithNextEvent {
  person: Deceased;
  next: MemorialEvent;
}

/** Whoever's day comes soonest stands first. */
export function byNextEvent(
  people: readonly Deceased[],
  services: readonly MemorialService[],
  today: CalendarDate,
): PersonWithNextEvent[] {
  const own = new Map(people.map(({ id }) => [id, [] as MemorialService[]]));
  // Every month holds a memorial day, so a service further off is never the next event.
  const horizon = addMonths(today, 2);
  for (const service of services) {
    if (service.date >= today && service.date <= horizon) own.get(service.deceasedId)?.push(service);
  }
  const rank = ({ person, next }: PersonWithNextEvent): string =>
    next.date + (person.reading || person.name) + person.id;
  return people
    .map((person) => ({ person, next: nextEvent(person, own.get(person.id) ?? [], today) }))
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}
