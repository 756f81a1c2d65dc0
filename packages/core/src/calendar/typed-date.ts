import type { Language } from '../language';
import { EARLIEST_DATE, LATEST_DATE } from '../records/limits';
import { addDays, dateOf, dateParts, daysInMonth, weekdayOf, type CalendarDate } from './dates';
import { ERAS, type Era } from './eras';
import { formatDate, formatDateInFull, formatDay, MONTH_NAMES } from './format';
import { plainTypedText } from './typed-text';
import { readWrittenDate, type WrittenDate, type WrittenYear } from './written-date';

export type TypedDate = { ok: true; date: CalendarDate } | { ok: false; reason: string };

const EXAMPLE = { en: 'Example: 2024-01-31, 31 Jan 2024 or R6.1.31', ja: '例：令和6年1月31日、2024/1/31' };
const [FIRST_YEAR, LAST_YEAR] = [dateParts(EARLIEST_DATE).year, dateParts(LATEST_DATE).year];

const en = {
  empty: 'Please enter a date.',
  unreadable: `This cannot be read as a date. ${EXAMPLE.en}`,
  incomplete: `Please give the year, the month and the day. ${EXAMPLE.en}`,
  ambiguousOrder: `This is ambiguous: the day and the month could be either way round. Please put the year first. ${EXAMPLE.en}`,
  ambiguousYear: `The year is ambiguous. Please write all four digits, or name the era. ${EXAMPLE.en}`,
  unknownEra: `Only the eras from Meiji to Reiwa can be read. Please use the Western year. ${EXAMPLE.en}`,
  noSuchYear: `Please enter a year from ${FIRST_YEAR} to ${LAST_YEAR}.`,
  noSuchMonth: 'There is no such month. Please enter a month from 1 to 12.',
  yearsDisagree: 'The era year and the Western year are not the same year. Please check them.',
  noSuchDay: (year: number, month: number) =>
    `There is no such day: ${MONTH_NAMES[month - 1]} ${year} has ${daysInMonth(year, month)} days.`,
  beforeEra: (era: Era) =>
    `The ${era.en} era began on ${formatDate(era.start, 'en')}. Please check the era and the year.`,
  afterEra: (era: Era, last: CalendarDate) =>
    `The ${era.en} era ended on ${formatDate(last, 'en')}. Please check the era and the year.`,
  otherWeekday: (date: CalendarDate) =>
    `The day of the week does not match: that date is ${formatDateInFull(date, 'en')}.`,
};

const ja: typeof en = {
  empty: '日付を入力してください。',
  unreadable: `日付として読み取れません。${EXAMPLE.ja}`,
  incomplete: `年・月・日をすべて入力してください。${EXAMPLE.ja}`,
  ambiguousOrder: `月と日の順序を判断できません。年から順に入力してください。${EXAMPLE.ja}`,
  ambiguousYear: `何年かを判断できません。元号を付けるか、西暦4桁で入力してください。${EXAMPLE.ja}`,
  unknownEra: `読み取れる元号は明治から令和までです。西暦で入力してください。${EXAMPLE.ja}`,
  noSuchYear: `西暦${FIRST_YEAR}年から${LAST_YEAR}年までの日付を入力してください。`,
  noSuchMonth: '存在しない月です。1月から12月までで入力してください。',
  yearsDisagree: '和暦と西暦の年が一致しません。ご確認ください。',
  noSuchDay: (year, month) => `存在しない日付です。${year}年${month}月は${daysInMonth(year, month)}日までです。`,
  beforeEra: (era) => `${era.ja}は${formatDate(era.start, 'ja')}からです。元号と年をご確認ください。`,
  afterEra: (era, last) => `${era.ja}は${formatDate(last, 'ja')}までです。元号と年をご確認ください。`,
  otherWeekday: (date) => `曜日が一致しません。この日付は${formatDay(date, 'ja')}です。`,
};

const WORDING = { en, ja };

const westernYear = ({ era, count }: WrittenYear): number => (era ? dateParts(era.start).year + count - 1 : count);

// Taisho and Showa were proclaimed on the day the emperor died, so records give that day to either era.
const SHARED_DAYS = ['1912-07-30', '1926-12-25'];

function outsideEra(date: CalendarDate, era: Era, wording: typeof en): string | undefined {
  if (date < era.start) return wording.beforeEra(era);
  const next = ERAS[ERAS.indexOf(era) - 1];
  if (!next || date < next.start || (date === next.start && SHARED_DAYS.includes(date))) return undefined;
  return wording.afterEra(era, addDays(next.start, -1));
}

function problemWith(written: WrittenDate, date: CalendarDate, wording: typeof en): string | undefined {
  const { month, day, secondYear, weekday } = written;
  const year = westernYear(written.year);
  if (year < FIRST_YEAR || year > LAST_YEAR) return wording.noSuchYear;
  if (month < 1 || month > 12) return wording.noSuchMonth;
  if (day < 1 || day > daysInMonth(year, month)) return wording.noSuchDay(year, month);
  if (secondYear && westernYear(secondYear) !== year) return wording.yearsDisagree;
  if (weekday !== undefined && weekday !== weekdayOf(date)) return wording.otherWeekday(date);
  return written.year.era && outsideEra(date, written.year.era, wording);
}

/** Reads a date as people type it or copy it from a tablet or certificate. It never guesses. */
export function parseTypedDate(text: string, language: Language = 'en'): TypedDate {
  const wording = WORDING[language];
  const plain = plainTypedText(text);
  if (!plain) return { ok: false, reason: plain === '' ? wording.empty : wording.unreadable };

  const written = readWrittenDate(plain);
  if (typeof written === 'string') return { ok: false, reason: wording[written] };

  const date = dateOf({ ...written, year: westernYear(written.year) });
  const reason = problemWith(written, date, wording);
  return reason ? { ok: false, reason } : { ok: true, date };
}
