import ical, { foldLines, ICalCalendarMethod, ICalEventStatus, type ICalEventData } from 'ical-generator';
import { addDays, japanInstant, type CalendarDate } from './dates';

export interface CalendarEntry {
  /** The same for the same occasion, so that a second import updates the entry and adds none. */
  id: string;
  title: string;
  date: CalendarDate;
  /** Japan time. Without one, the entry takes the whole day. */
  time?: string | null;
  venue?: string | null;
  /** A calendar replaces an entry only by one with a higher revision. */
  revision?: number;
  cancelled?: boolean;
}

const SERVICE_LENGTH_MS = 3_600_000;

function eventOf(entry: CalendarEntry, stamp: Date): ICalEventData {
  const { date, time } = entry;
  const start = time ? japanInstant({ date, time }) : new Date(date);
  return {
    id: `${entry.id}@memorial-reminder`,
    sequence: entry.revision ?? 0,
    stamp,
    start,
    end: time ? new Date(start.getTime() + SERVICE_LENGTH_MS) : new Date(addDays(date, 1)),
    allDay: !time,
    summary: entry.title,
    location: entry.venue || null,
    status: entry.cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
}

/** ical-generator draws a default id that we always replace from `crypto.randomUUID`, which Hermes lacks. */
function lendingRandomUuid<Result>(build: () => Result): Result {
  const host = globalThis as { crypto?: { randomUUID?: () => string } };
  const own = host.crypto;
  if (own?.randomUUID) return build();
  const lent = own ?? (host.crypto = {});
  Object.assign(lent, { randomUUID: () => '' });
  try {
    return build();
  } finally {
    if (own) delete own.randomUUID;
    else delete host.crypto;
  }
}

// The library measures every character of every line, which is nearly all of a file's cost. These need no folding.
const SHORT_LINE = /^[ -~]{0,74}$/;
const END = 'END:VCALENDAR';
const FRAME = { prodId: '//Memorial Reminder//Memorial Reminder//EN', method: ICalCalendarMethod.PUBLISH };
let opening: string | undefined;

/** The text of an .ics file. For a memorial service, give the service's own id. */
export function calendarFile(entries: readonly CalendarEntry[], now: Date): string {
  const calendar = lendingRandomUuid(() => ical({ ...FRAME, events: entries.map((entry) => eventOf(entry, now)) }));
  const lines = calendar.events().join('').split('\r\n');
  opening ??= ical(FRAME).toString().replace(END, '');
  return `${opening}${lines.map((line) => (SHORT_LINE.test(line) ? line : foldLines(line))).join('\r\n')}${END}\r\n`;
}
