import { z } from 'zod';
import type { Language } from '../language';

const WORDING = {
  en: {
    empty: 'Please enter an e-mail address.',
    malformed: 'This is not an e-mail address. Example: taro@example.com',
    oldCarrierForm:
      'Mail does not deliver to an address with two dots in a row, or a dot just before the @. Please ask for another address.',
  },
  ja: {
    empty: 'メールアドレスを入力してください。',
    malformed: 'メールアドレスの形式が正しくありません。例：taro@example.com',
    oldCarrierForm:
      '「.」が続くアドレスや、「@」の直前に「.」があるアドレスにはメールが届きません。別のアドレスをお尋ねください。',
  },
};

const LONGEST_ADDRESS = 254;
const LONGEST_TYPED = 1000;
const ADDRESS = /^[a-z0-9!#$%&'*+/=?^_`{|}~.-]{1,64}@(?:[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{1,62}$/;
const MISPLACED_DOT = /^\.|\.\.|\.@/;

function bareAddress(typed: string): string {
  // A Japanese keyboard gives 。 for the dot and ー for the hyphen.
  const text = typed
    .normalize('NFKC')
    .replace(/。/g, '.')
    .replace(/[ー‐−]/g, '-')
    .replace(/\p{Cf}/gu, '')
    .trim();
  return (/^[^<>]*<([^<>]*)>$/.exec(text)?.[1] ?? text)
    .trim()
    .replace(/^mailto:/i, '')
    .toLowerCase();
}

function problemWith(address: string): keyof typeof WORDING.en | undefined {
  if (!address) return 'empty';
  if (address.length > LONGEST_ADDRESS || !ADDRESS.test(address)) return 'malformed';
  return MISPLACED_DOT.test(address) ? 'oldCarrierForm' : undefined;
}

/** One address as people type or paste it, in the lower-case form in which it is stored and compared. */
export function emailAddress(language: Language = 'en'): z.ZodString {
  const wording = WORDING[language];
  return z
    .string()
    .refine((typed) => typed.length <= LONGEST_TYPED, { message: wording.malformed, abort: true })
    .overwrite((typed) => bareAddress(typed.slice(0, LONGEST_TYPED)))
    .superRefine((address, context) => {
      const problem = problemWith(address);
      if (problem) context.addIssue({ code: 'custom', message: wording[problem] });
    });
}
