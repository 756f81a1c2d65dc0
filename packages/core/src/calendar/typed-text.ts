const LONGEST_TYPED = 200;

const DIGITS = ['〇○◯零', '一壱壹', '二弐貳', '三参參', '四', '五伍', '六', '七', '八', '九'];
const KANJI_DIGIT = new RegExp(`[${DIGITS.join('')}]`, 'g');
const COUNTED_NUMBER = /^(?:(\d?)千)?(?:(\d?)百)?(?:(\d?)十)?(\d?)$/;

/** `2十3` is 23. A run that is no number stays as it is, and so is refused later. */
function countedNumber(run: string): string {
  const places = COUNTED_NUMBER.exec(run)?.slice(1);
  if (!places) return run;
  // A missing place is 0; a bare 十, 百 or 千 is one of them.
  return String(Number(places.map((digit, place) => (digit === '' && place < 3 ? 1 : digit || 0)).join('')));
}

/**
 * Typed text in lower case, with ASCII digits and punctuation and single spaces.
 * Undefined when it is far too long to be a date or a time.
 */
export function plainTypedText(typed: string): string | undefined {
  const text = typed.trim();
  if (text.length > LONGEST_TYPED) return undefined;
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/[ー‐‑–—―−]/g, '-')
    .replace(/[。・]/g, '.')
    .replace(/、/g, ',')
    .replace(/[廿卄]/g, '二十')
    .replace(/[卅丗]/g, '三十')
    .replace(/拾/g, '十')
    .replace(KANJI_DIGIT, (kanji) => String(DIGITS.findIndex((forms) => forms.includes(kanji))))
    .replace(/[\d千百十]+/g, (run) => (/\D/.test(run) ? countedNumber(run) : run))
    .replace(/\s+/g, ' ')
    .trim();
}
