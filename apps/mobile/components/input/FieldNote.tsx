import type { ReactElement } from 'react';
import { Words } from '@/components/text/Words';
import { tw } from '@/constants/theme';

/** What stands under a field: its error, or else a hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <Words type="small" tone={error ? 'error' : 'link'} role={error ? 'alert' : undefined} style={tw`px-4`}>
      {error || hint}
    </Words>
  );
}
