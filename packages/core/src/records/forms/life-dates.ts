import type { z } from 'zod';
import type { Language } from '../../language';

export const LIFE_DATE_WORDING = {
  en: {
    futureBirth: 'The birthday cannot be in the future.',
    futureDeath: 'The death date cannot be in the future.',
    order: 'The birthday must be before the death date.',
  },
  ja: {
    futureBirth: '生年月日に未来の日付は入力できません。',
    futureDeath: '命日に未来の日付は入力できません。',
    order: '命日より前の日付を入力してください。',
  },
};

const DATES: unknown[] = ['birthDate', 'deathDate'];

/** How a form reports a broken `bornBeforeDeath`: as soon as both dates can be read, whatever else is wrong. */
export const birthOrderIssue = (language: Language): z.core.$ZodCustomParams => ({
  path: ['birthDate'],
  message: LIFE_DATE_WORDING[language].order,
  when: ({ issues }) => !issues.some(({ path }) => DATES.includes(path?.[0])),
});
