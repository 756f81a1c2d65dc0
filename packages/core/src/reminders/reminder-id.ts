import type { CalendarDate } from '../calendar';

/** One for each person and day, and in date order when sorted. Phones hold these across updates of the app. */
export const reminderId = (date: CalendarDate, deceasedId: string): string => `${date}/${deceasedId}`;

/** Undefined for any other notification of the app. */
export function parseReminderId(id: string): { date: CalendarDate; deceasedId: string } | undefined {
  const [, date, deceasedId] = /^(\d{4}-\d\d-\d\d)\/(.+)$/.exec(id) ?? [];
  return date && deceasedId ? { date, deceasedId } : undefined;
}
