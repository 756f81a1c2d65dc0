import { z } from 'zod';
import type { Language } from '../language';
import type { CalendarDate } from './dates';
import { parseTypedDate, type TypedDate } from './typed-date';
import { parseTypedTime, type TypedTime } from './typed-time';

function valueOrIssue(parsed: TypedDate | TypedTime, context: z.RefinementCtx): string {
  if (parsed.ok) return 'date' in parsed ? parsed.date : parsed.time;
  context.addIssue({ code: 'custom', message: parsed.reason });
  return z.NEVER;
}

/** A form field that takes typed text and gives `YYYY-MM-DD`. */
export const typedDate = (language: Language): z.ZodType<CalendarDate, string> =>
  z.string().transform((text, context) => valueOrIssue(parseTypedDate(text, language), context));

/** As `typedDate`, and null when left empty. */
export const optionalTypedDate = (language: Language): z.ZodType<CalendarDate | null, string> =>
  z.string().transform((text, context) => (text.trim() ? valueOrIssue(parseTypedDate(text, language), context) : null));

/** A form field that takes typed text and gives `HH:mm`. */
export const typedTime = (language: Language): z.ZodType<string, string> =>
  z.string().transform((text, context) => valueOrIssue(parseTypedTime(text, language), context));

/** As `typedTime`, and null when left empty. */
export const optionalTypedTime = (language: Language): z.ZodType<string | null, string> =>
  z.string().transform((text, context) => (text.trim() ? valueOrIssue(parseTypedTime(text, language), context) : null));
