import { z } from 'zod';
import { LIMITS, memberBirthDate, nameReading, phoneNumber, requiredText, typedDate } from '@memorial/core';
import { useLanguage } from './useSettings';
import { useToday } from './useToday';

type Typed = z.ZodType<string, string>;

export function useMemberDetailsSchema(): z.ZodObject<Record<'fullName' | 'reading' | 'phone' | 'birthDate', Typed>> {
  const language = useLanguage();
  return z.object({
    fullName: requiredText(LIMITS.nameLength, language),
    reading: nameReading(language),
    phone: phoneNumber(language),
    birthDate: typedDate(language).pipe(memberBirthDate(useToday(), language)),
  });
}
