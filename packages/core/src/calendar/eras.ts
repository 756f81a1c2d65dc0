import { dateParts, type CalendarDate } from './dates';

export interface Era {
  en: string;
  ja: string;
  start: CalendarDate;
}

/** Newest first. A table, because Hermes' Intl has the Japanese calendar on some systems only. */
export const ERAS: readonly Era[] = [
  { en: 'Reiwa', ja: '令和', start: '2019-05-01' },
  { en: 'Heisei', ja: '平成', start: '1989-01-08' },
  { en: 'Showa', ja: '昭和', start: '1926-12-25' },
  { en: 'Taisho', ja: '大正', start: '1912-07-30' },
  { en: 'Meiji', ja: '明治', start: '1868-01-01' },
];

export function eraYearOf(date: CalendarDate): { era: Era; year: number } | undefined {
  const era = ERAS.find(({ start }) => start <= date);
  return era && { era, year: dateParts(date).year - dateParts(era.start).year + 1 };
}
