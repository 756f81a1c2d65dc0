import type { Language } from '../language';
import { emailAddress } from './email-address';
import { LIMITS } from './limits';

const LONGEST_LIST = 3000;

const WORDING = {
  en: {
    repeated: 'This address is already on the list.',
    full: `One person can have up to ${LIMITS.addressesPerPerson} addresses. Remove one to add another.`,
    tooLong: `This is too long. Please enter up to ${LIMITS.addressesPerPerson} addresses.`,
  },
  ja: {
    repeated: 'このアドレスはすでに登録されています。',
    full: `登録できるアドレスは、お一人につき${LIMITS.addressesPerPerson}件までです。追加するには、どれかを削除してください。`,
    tooLong: `入力が長すぎます。アドレスは${LIMITS.addressesPerPerson}件までにしてください。`,
  },
};

const QUOTED_NAME = /"[^"\n]*"[ \t]*(?=<)/g;
const NAMED_ADDRESS = /(?<=^|[\s,;、>])[^@<>\n;]*(<[^<>\n]*>)/g;
// A comma with no space beside it may be a mistyped dot, so `entriesIn` decides on those.
const SEPARATOR = /[\n\r\t;、]|,\s|\s,/;
const WHOLE_ADDRESS = /^[^@]+@[^@]+$/;
/** `山田`, `(Taro)`, `To:`. Nothing like these can be a piece of an address. */
const LABEL = /^[^\x20-\x7e。ー]+$|^[ぁ-ヿ]{2,}$|^\([^@]*\)$|^[^@]*:$/;

/** `taro yamada@example.com` and `taro@example.co,jp` stay whole: their halves are strangers' addresses. */
function entriesIn(piece: string): string[] {
  const words = piece.split(/[\s,]+/).filter((word) => word && !LABEL.test(word));
  if (!words.length || !words.every((word) => WHOLE_ADDRESS.test(word))) return [piece.trim()];
  return words.map((word) => word.replace(/^[^@]*:|[.。]$/g, ''));
}

const splitList = (typed: string): string[] =>
  typed
    .normalize('NFKC')
    .replace(QUOTED_NAME, '')
    .replace(NAMED_ADDRESS, '\n$1\n')
    .split(SEPARATOR)
    .filter((piece) => /[^\s,]/.test(piece))
    .flatMap(entriesIn);

export interface RefusedEntry {
  text: string;
  reason: string;
}

/** Reads one address or a pasted list, beside those that the person has already. */
export function readAddressList(
  typed: string,
  existing: readonly string[],
  language: Language = 'en',
): { accepted: string[]; refused: RefusedEntry[] } {
  const wording = WORDING[language];
  if (typed.length > LONGEST_LIST) return { accepted: [], refused: [{ text: typed, reason: wording.tooLong }] };
  const entries = splitList(typed);
  const schema = emailAddress(language);
  const accepted: string[] = [];
  const refused: RefusedEntry[] = [];
  for (const text of entries.length ? entries : ['']) {
    const { data: address, error } = schema.safeParse(text);
    if (error) refused.push({ text, reason: error.issues.map(({ message }) => message).join(' ') });
    else if (accepted.includes(address)) continue;
    else if (existing.includes(address)) refused.push({ text: address, reason: wording.repeated });
    else if (existing.length + accepted.length < LIMITS.addressesPerPerson) accepted.push(address);
    else refused.push({ text: address, reason: wording.full });
  }
  return { accepted, refused };
}
