import { z } from 'zod';
import { formatDate, optionalTypedDate, type CalendarDate } from '../calendar';
import type { Language } from '../language';
import { bornBeforeDeath, LIMITS, requiredText, treeMemberSchema, type TreeMember } from '../records';
import { optionalText } from '../records/forms/form-fields';
import { birthOrderIssue, LIFE_DATE_WORDING } from '../records/forms/life-dates';

type TypedField = 'name' | 'birthDate' | 'deathDate' | 'notes';
type ChosenField = 'gender' | 'photoUrl' | 'deceasedId';

export type TreeMemberFormText = Record<TypedField, string> & Required<Pick<TreeMember, ChosenField>>;
export type TreeMemberDetails = Pick<TreeMember, TypedField | ChosenField>;

export function treeMemberFormSchema(
  today: CalendarDate,
  language: Language,
): z.ZodType<TreeMemberDetails, TreeMemberFormText> {
  const pastDate = (message: string): z.ZodType<CalendarDate | null, string> =>
    optionalTypedDate(language).refine((date) => !date || date <= today, message);
  return z
    .object({
      photoUrl: z.string().nullable(),
      name: requiredText(LIMITS.nameLength, language),
      gender: treeMemberSchema.shape.gender.unwrap(),
      birthDate: pastDate(LIFE_DATE_WORDING[language].futureBirth),
      deathDate: pastDate(LIFE_DATE_WORDING[language].futureDeath),
      deceasedId: z.string().nullable(),
      notes: optionalText(LIMITS.notesLength, language),
    })
    .refine(bornBeforeDeath, birthOrderIssue(language));
}

export const treeMemberFormText = (member: Partial<TreeMemberDetails>, language: Language): TreeMemberFormText => ({
  photoUrl: member.photoUrl ?? null,
  name: member.name ?? '',
  gender: member.gender ?? 'unspecified',
  birthDate: member.birthDate ? formatDate(member.birthDate, language) : '',
  deathDate: member.deathDate ? formatDate(member.deathDate, language) : '',
  deceasedId: member.deceasedId ?? null,
  notes: member.notes ?? '',
});
