import type { Language } from '../language';
import { addDays, addMonths, type CalendarDate } from './dates';

type Rite = Record<Language, string> & ({ days: number } | { years: number }) & { suggested?: true };

// The day of death counts as day 1, and from the 3rd on the year of death counts as year 1.
const RITES = {
  day7: { days: 6, en: '7th day', ja: '初七日', suggested: true },
  day14: { days: 13, en: '14th day', ja: '二七日' },
  day21: { days: 20, en: '21st day', ja: '三七日' },
  day28: { days: 27, en: '28th day', ja: '四七日' },
  day35: { days: 34, en: '35th day', ja: '五七日' },
  day42: { days: 41, en: '42nd day', ja: '六七日' },
  day49: { days: 48, en: '49th day', ja: '四十九日', suggested: true },
  day100: { days: 99, en: '100th day', ja: '百箇日' },
  year1: { years: 1, en: '1st anniversary', ja: '一周忌', suggested: true },
  year3: { years: 2, en: '3rd anniversary', ja: '三回忌', suggested: true },
  year7: { years: 6, en: '7th anniversary', ja: '七回忌', suggested: true },
  year13: { years: 12, en: '13th anniversary', ja: '十三回忌', suggested: true },
  year17: { years: 16, en: '17th anniversary', ja: '十七回忌', suggested: true },
  year23: { years: 22, en: '23rd anniversary', ja: '二十三回忌', suggested: true },
  year25: { years: 24, en: '25th anniversary', ja: '二十五回忌' },
  year27: { years: 26, en: '27th anniversary', ja: '二十七回忌', suggested: true },
  year33: { years: 32, en: '33rd anniversary', ja: '三十三回忌', suggested: true },
  year37: { years: 36, en: '37th anniversary', ja: '三十七回忌' },
  year50: { years: 49, en: '50th anniversary', ja: '五十回忌' },
} satisfies Record<string, Rite>;

export type ServiceKey = keyof typeof RITES;
export const SERVICE_KEYS = Object.keys(RITES) as ServiceKey[];

export interface StandardService {
  key: ServiceKey;
  date: CalendarDate;
}

/** The day on which a service truly falls, whenever the family holds it. */
export function standardServiceDate(deathDate: CalendarDate, key: ServiceKey): CalendarDate {
  const rite: Rite = RITES[key];
  return 'days' in rite ? addDays(deathDate, rite.days) : addMonths(deathDate, rite.years * 12);
}

function servicesOf(deathDate: CalendarDate, suggested: boolean): StandardService[] {
  return SERVICE_KEYS.filter((key) => 'suggested' in RITES[key] === suggested).map((key) => ({
    key,
    date: standardServiceDate(deathDate, key),
  }));
}

/** The ten services that the app suggests, in order. */
export const standardServices = (deathDate: CalendarDate): StandardService[] => servicesOf(deathDate, true);

/** The services that fewer families hold, offered under "More". */
export const furtherServices = (deathDate: CalendarDate): StandardService[] => servicesOf(deathDate, false);

export const standardServiceTitle = (key: ServiceKey, language: Language): string => RITES[key][language];

/** A standard service is named in the reader's language; any other keeps the title that was typed. */
export function serviceTitle(service: { title: string; standardKey?: ServiceKey | null }, language: Language): string {
  return service.standardKey ? standardServiceTitle(service.standardKey, language) : service.title;
}
