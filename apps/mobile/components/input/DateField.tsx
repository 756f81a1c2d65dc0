import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDateInFull, parseTypedDate } from '@memorial/core';
import { useLanguage } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { PickerButton } from './PickerButton';
import { TextField, type FieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The picker then stops at today. A typed date is for the form's schema to refuse. */
  notFuture?: boolean;
}

/** A date, typed or picked, that says how it was read. The form holds the text; `typedDate` reads it. */
export function DateField<Values extends FieldValues, Output>({
  notFuture,
  ...props
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { field } = useController({ control: props.control, name: props.name });
  const typed = parseTypedDate(field.value ?? '');
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      hint={typed.ok ? formatDateInFull(typed.date, language) : t('fields.dateExample')}
      accessory={
        <PickerButton
          mode="date"
          label={props.label}
          initial={typed.ok && !(notFuture && typed.date > today) ? typed.date : today}
          latest={notFuture ? today : undefined}
          onPick={(date) => {
            field.onChange(formatDate(date, language));
            field.onBlur();
          }}
        />
      }
      {...props}
    />
  );
}
