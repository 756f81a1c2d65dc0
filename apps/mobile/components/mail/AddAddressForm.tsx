import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readAddressList, type RefusedEntry } from '@memorial/core';
import { PillButton } from '@/components/button/PillButton';
import { TextField } from '@/components/input/TextField';
import { editor, newId } from '@/context/records';
import { showSuccess } from '@/context/toast';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLanguage } from '@/hooks/useSettings';

/** Each reason once, after the entries that it is for. A lone entry is in plain sight in the field. */
function explain(refused: RefusedEntry[]): string {
  const entriesFor = (reason: string): string[] =>
    refused.length > 1 ? [refused.flatMap((entry) => (entry.reason === reason ? entry.text : [])).join(', ')] : [];
  const reasons = new Set(refused.map(({ reason }) => reason));
  return [...reasons].flatMap((reason) => [...entriesFor(reason), reason]).join('\n');
}

/** Takes what it can of a pasted list. The rest stays in the field, with its reasons. */
export function AddAddressForm({ deceasedId, existing }: { deceasedId: string; existing: string[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, handleSubmit, reset, setError, formState } = useForm({ defaultValues: { typed: '' } });
  useLeaveGuard(formState.isDirty);

  const [add, busy] = useAction(
    handleSubmit(async ({ typed }) => {
      const { accepted, refused } = readAddressList(typed, existing, language);
      if (accepted.length) {
        // Rows saved at one moment are listed by id, so sorted ids keep the order in which they were typed.
        const ids = accepted.map(() => newId()).sort();
        await editor.save(
          ...ids.map((id, index) => ({
            kind: 'notifyEmails' as const,
            id,
            fields: { deceasedId, address: accepted[index] },
          })),
        );
        reset({ typed: refused.map(({ text }) => text).join(', ') }, { keepDefaultValues: true });
        showSuccess(t('notify.added', { count: accepted.length }));
      }
      if (refused.length) setError('typed', { message: explain(refused) });
    }),
  );

  return (
    <>
      <TextField
        control={control}
        name="typed"
        label={t('notify.addLabel')}
        hint={t('notify.addHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => void add()}
      />
      <PillButton label={t('common.add')} busy={busy} onPress={add} />
    </>
  );
}
