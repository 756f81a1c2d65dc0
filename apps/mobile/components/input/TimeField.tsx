import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatTimeInFull, parseTypedTime } from '@memorial/core';
import { useLanguage } from '@/hooks/useSettings';
import { PickerButton } from './PickerButton';
import { TextField, type FieldProps } from './TextField';

const USUAL_TIME = '10:00';

/** A time of day, typed or picked, that says how it was read. The form holds the text; `typedTime` reads it. */
export function TimeField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field } = useController({ control: props.control, name: props.name });
  const typed = parseTypedTime(field.value ?? '');

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      hint={typed.ok ? formatTimeInFull(typed.time, language) : t('fields.timeExample')}
      accessory={
        <PickerButton
          mode="time"
          label={props.label}
          initial={typed.ok ? typed.time : USUAL_TIME}
          onPick={(time) => {
            field.onChange(time);
            field.onBlur();
          }}
        />
      }
      {...props}
    />
  );
}
