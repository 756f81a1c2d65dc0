import { z } from 'zod';
import { formatDate, optionalTypedDate, typedDate, type CalendarDate } from '../../calendar';
import type { Language } from '../../language';
import { LIMITS } from '../limits';
import { bornBeforeDeath, type Deceased } from '../schemas';
import { requiredText } from '../text-fields';
import { optionalText } from './form-fields';
import { birthOrderIssue, LIFE_DATE_WORDING } from './life-dates';

type TypedField = 'name' | 'reading' | 'posthumousName' | 'birthDate' | 'deathDate' | 'notes';

/** The form as it is typed. */
export type DeceasedFormText = Record<TypedField, string> & { photoUrl: string | null };
/** The form as it is stored. */
export type DeceasedDetails = Pick<Deceased, TypedField | 'photoUrl'>;

export function deceasedFormSchema(
  today: CalendarDate,
  language: Language,
): z.ZodType<DeceasedDetails, DeceasedFormText> {
  return z
    .object({
      photoUrl: z.string().nullable(),
      name: requiredText(LIMITS.nameLength, language),
      reading: optionalText(LIMITS.nameLength, language),
      deathDate: typedDate(language).refine((date) => date <= today, LIFE_DATE_WORDING[language].futureDeath),
      birthDate: optionalTypedDate(language),
      posthumousName: optionalText(LIMITS.nameLength, language),
      notes: optionalText(LIMITS.notesLength, language),
    })
    .refine(bornBeforeDeath, birthOrderIssue(language));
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
