import type { ReactElement } from 'react';
import { PillButton, type ButtonLook } from '@/components/button/PillButton';
import { Notice } from '@/components/item/Notice';
import type { Submission } from '@/hooks/useAccountForm';

export function SubmitButton({
  form,
  ...button
}: {
  form: Submission;
  label: string;
  look?: ButtonLook;
}): ReactElement {
  return (
    <>
      {form.failure ? <Notice trouble message={form.failure} /> : null}
      <PillButton onPress={form.submit} busy={form.busy} {...button} />
    </>
  );
}
