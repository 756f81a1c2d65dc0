import { ERAS, type Era } from './eras';
import { JAPANESE_WEEKDAYS, MONTH_NAMES, WEEKDAY_NAMES } from './format';

export interface WrittenYear {
  era?: Era;
  count: number;
}

/** What the text says, before anyone asks whether there is such a day. */
export interface WrittenDate {
  year: WrittenYear;
  month: number;
  day: number;
  /** The same year counted the other way, as in 令和6年（2024年）. */
  secondYear?: WrittenYear;
  weekday?: number;
}

export type WritingProblem = 'unreadable' | 'incomplete' | 'ambiguousOrder' | 'ambiguousYear' | 'unknownEra';

const WEEKDAY =
  /\(([日月火水木金土])(?:曜日?)?(?:.?祝)?\)|\(?([日月火水木金土])曜日?\)?|\(?\b(sun|mon|tue|wed|thu|fri|sat)(?:s|r|rs|day|sday|nesday|rsday|urday)?\b\.?\)?/;

// What stands around the date on a tablet, a gravestone or a certificate.
const SURROUNDINGS = [
  /(?:享年|行年) ?\d+ ?[歳才]?|\d+ ?[歳才]/g,
  /(?:午[前後] ?)?\d{1,2} ?時(?: ?\d{1,2} ?分| ?半)?頃?|t?\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]m)?/g,
  /(?:生|没|歿|死亡)年月日|命日|誕生日|西暦|死[亡去]|逝去|永眠|往生|[示入]寂|遷化|帰[幽天]|召天|[出誕]生|生ま?れ|[没歿沒寂生亡卒逝]/g,
  /\b(?:died|born|on|the|of)\b/g,
];
const ZODIAC_YEAR = /[甲乙丙丁戊己庚辛壬癸]?[子丑寅卯辰巳午未申酉戌亥]/;
const BRACKETED_YEAR = /\( ?([^\d()]*?)[ .]?(\d{1,4}) ?年? ?\)/;
const PART_OF_A_DATE = /^\d{1,4}(?:[年月 ./-]+(?:\d{1,4} ?[月日]?)?)?$/;
const MONTH_NAME = /(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*/;

function eraNamed(name: string): Era | undefined {
  const plain = name.replace(/ō|ô|ou/g, 'o');
  return ERAS.find(({ en, ja }) => [ja, ja[0], en.toLowerCase(), en[0]?.toLowerCase()].includes(plain));
}

function writtenYear(eraName: string, digits: string): WrittenYear | WritingProblem {
  if (!eraName) return digits.length === 4 ? { count: Number(digits) } : 'ambiguousYear';
  const era = eraNamed(eraName);
  if (era) return { era, count: Number(digits) };
  return /^[\u4e00-\u9fff]{2}$/.test(eraName) ? 'unknownEra' : 'unreadable';
}

type Fields = [era: string, year: string, month: number, day: number];

function fieldsWithMonthName(text: string, name: string): Fields | WritingProblem {
  const month = MONTH_NAMES.findIndex((full) => full.toLowerCase().startsWith(name)) + 1;
  const rest = text.replace(name, ' ').replace(/(\d)(?:st|nd|rd|th)\b/, '$1');
  if (!month || /[^\d ,./-]/.test(rest)) return 'unreadable';
  const [first, second, third] = rest.match(/\d+/g) ?? [];
  if (third) return 'unreadable';
  if (!first || !second) return 'incomplete';
  return first.length === 4 ? ['', first, month, Number(second)] : ['', second, month, Number(first)];
}

function fieldsInNumbers(text: string): Fields | WritingProblem {
  const [, era = '', numbers = ''] = /^([^\d ./-]*)[ ./-]*(.*)$/.exec(text) ?? [];
  const unbroken = era ? /^(\d\d)(\d\d)(\d\d)$/ : /^(\d{4}|\d\d)(\d\d)(\d\d)$/;
  const [, first, second, third] =
    unbroken.exec(numbers) ?? /^(\d{1,4})[年 ,./-]+(\d{1,2})[月 ,./-]+(\d{1,2}|\d{4}) ?日?$/.exec(numbers) ?? [];
  if (!first || !second || !third) {
    return PART_OF_A_DATE.test(numbers) && (!era || eraNamed(era)) ? 'incomplete' : 'unreadable';
  }
  const [a, b] = [Number(first), Number(second)];
  if (third.length < 4) return [era, first, b, Number(third)];
  // With the year last, only a number above 12 tells the day from the month.
  if (era || first.length > 2) return 'unreadable';
  if (a !== b && a <= 12 && b <= 12) return 'ambiguousOrder';
  return ['', third, Math.min(a, b), Math.max(a, b)];
}

function weekdayNamed(name: string): number {
  const english = WEEKDAY_NAMES.findIndex((full) => full.toLowerCase().startsWith(name));
  return english < 0 ? JAPANESE_WEEKDAYS.indexOf(name) : english;
}

/** Takes apart text that `plainTypedText` has tidied. */
export function readWrittenDate(plain: string): WrittenDate | WritingProblem {
  const weekdayName = WEEKDAY.exec(plain)?.slice(1).join('');
  const bare = SURROUNDINGS.reduce((text, pattern) => text.replace(pattern, ' '), plain.replace(WEEKDAY, ' '))
    .replace(ZODIAC_YEAR, '')
    .replace(/元(?= ?[年./)-])/g, '1')
    .replace('正月', '1月')
    .replace('朔日', '1日');

  const bracketed = BRACKETED_YEAR.exec(bare);
  const secondYear = bracketed ? writtenYear(bracketed[1] ?? '', bracketed[2] ?? '') : undefined;
  if (typeof secondYear === 'string') return 'unreadable';

  const text = bare.replace(BRACKETED_YEAR, ' ').replace(/^[ ,.:()]+|[ ,.()]+$/g, '');
  const monthName = MONTH_NAME.exec(text)?.[0];
  const fields = monthName ? fieldsWithMonthName(text, monthName) : fieldsInNumbers(text);
  if (typeof fields === 'string') return fields;

  const [era, digits, month, day] = fields;
  const year = writtenYear(era, digits);
  if (typeof year === 'string') return year;
  return { year, month, day, secondYear, weekday: weekdayName ? weekdayNamed(weekdayName) : undefined };
}
