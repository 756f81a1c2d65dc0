import { z } from 'zod';
import { formatDate, optionalTypedDate, typedDate, type CalendarDate } from '../../calendar';
import type { Language } from '../../language';
import { LIMITS } from '../limits';
import { bornBeforeDeath, type Deceased } from '../schemas';
import { requiredText } from '../text-fields';
import { optionalText } from './form-fields';

const WORDING = {
  en: { future: 'The death date cannot be in the future.', order: 'The birthday must be before the death date.' },
  ja: { future: '命日に未来の日付は入力できません。', order: '命日より前の日付を入力してください。' },
};

type TypedField = 'name' | 'reading' | 'posthumousName' | 'birthDate' | 'deathDate' | 'notes';

/** The form as it is typed. */
export type DeceasedFormText = Record<TypedField, string> & { photoUrl: string | null };
/** The form as it is stored. */
export type DeceasedDetails = Pick<Deceased, TypedField | 'photoUrl'>;

const DATES: unknown[] = ['birthDate', 'deathDate'];

export function deceasedFormSchema(
  today: CalendarDate,
  language: Language,
): z.ZodType<DeceasedDetails, DeceasedFormText> {
  const wording = WORDING[language];
  return z
    .object({
      photoUrl: z.string().nullable(),
      name: requiredText(LIMITS.nameLength, language),
      reading: optionalText(LIMITS.nameLength, language),
      deathDate: typedDate(language).refine((date) => date <= today, wording.future),
      birthDate: optionalTypedDate(language),
      posthumousName: optionalText(LIMITS.nameLength, language),
      notes: optionalText(LIMITS.notesLength, language),
    })
    .refine(bornBeforeDeath, {
      path: ['birthDate'],
      message: wording.order,
      // As soon as both dates can be read, even if the name is still missing.
      when: ({ issues }) => !issues.some(({ path }) => DATES.includes(path?.[0])),
    });
}

export const deceasedFormText = (person: Partial<DeceasedDetails>, language: Language): DeceasedFormText => ({
  photoUrl: person.photoUrl ?? null,
  name: person.name ?? '',
  reading: person.reading ?? '',
  deathDate: person.deathDate ? formatDate(person.deathDate, language) : '',
  birthDate: person.birthDate ? formatDate(person.birthDate, language) : '',
  posthumousName: person.posthumousName ?? '',
  notes: person.notes ?? '',
});
