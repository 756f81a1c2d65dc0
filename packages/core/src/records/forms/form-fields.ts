import type { z } from 'zod';
import type { Language } from '../../language';
import { boundedText } from '../text-fields';

/** Null when left empty. */
export const optionalText = (limit: number, language: Language): z.ZodType<string | null, string> =>
  boundedText(limit, language).transform((text) => text || null);

/** Storing only these keeps whatever a sync changed in the other fields while the form was open. */
export function changedFields<Fields extends object>(before: Partial<Fields>, after: Fields): Partial<Fields> {
  const changed = Object.entries(after).filter(
    ([name, value]) => (value ?? '') !== (before[name as keyof Fields] ?? ''),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
