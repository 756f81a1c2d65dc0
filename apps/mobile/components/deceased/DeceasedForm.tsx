import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { useStore } from 'zustand';
import { deceasedFormSchema, deceasedFormText, LIMITS, type DeceasedDetails } from '@memorial/core';
import { SaveButton } from '@/components/button/SaveButton';
import { DateField } from '@/components/input/DateField';
import { PhotoField } from '@/components/input/PhotoField';
import { TextField } from '@/components/input/TextField';
import { Notice } from '@/components/item/Notice';
import { store } from '@/context/records';
import { showSuccess } from '@/context/toast';
import { findRecord } from '@/data/store/find-record';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useIsStored } from '@/hooks/useRecords';
import { useSavePerson, type BeforeStore } from '@/hooks/useSavePerson';
import { useLanguage } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';

interface Props {
  /** The person to edit, or the id that a new one will get. */
  id: string;
  /** What a new person's form starts with. */
  initial?: Partial<DeceasedDetails>;
  beforeStore?: BeforeStore;
  /** Stands above Save. */
  children?: ReactNode;
}

// Correction and autofill would put the user's own name, or a common word, in place of a rare name.
const NAME_INPUT = { autoCorrect: false, autoComplete: 'off', autoCapitalize: 'words' } as const;

/** The fields and the Save button, for a `Screen`. Saving leads to the person's Detail. */
export function DeceasedForm({ id, initial = {}, beforeStore, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const today = useToday();
  const [original] = useState(() => findRecord(store.state.getState(), 'deceased', id));
  const isStored = useIsStored('deceased', id);
  const isFull = useStore(store.state, ({ records }) => records.deceased.length >= LIMITS.people);

  // A death entered in Japan can still be "tomorrow" where the phone is now.
  const latest = original && original.deathDate > today ? original.deathDate : today;
  const resolver = useMemo(() => zodResolver(deceasedFormSchema(latest, language)), [latest, language]);
  const { control, formState, getFieldState, handleSubmit, setFocus, trigger } = useForm({
    resolver,
    defaultValues: deceasedFormText(original ?? initial, language),
    mode: 'onTouched',
  });
  const release = useLeaveGuard(formState.isDirty);
  const savePerson = useSavePerson({ id, original, beforeStore });

  // Mending the death date may also mend the birthday's error.
  const deathDate = useWatch({ control, name: 'deathDate' });
  useEffect(() => {
    if (getFieldState('birthDate').invalid) void trigger('birthDate');
  }, [deathDate, getFieldState, trigger]);

  const save = handleSubmit(async (details) => {
    if (!(await savePerson(details))) return;
    release();
    showSuccess(t('common.saved'));
    navigation.dispatch(StackActions.popTo('DeceasedDetail', { deceasedId: id, justAdded: !original }));
  });

  const thenTo = (next: keyof DeceasedDetails): TextInputProps => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(next),
  });

  return (
    <>
      {original && !isStored && <Notice message={t('deceased.form.deletedMeanwhile')} />}
      {!original && !isStored && isFull && (
        <Notice trouble message={t('deceased.form.full', { limit: LIMITS.people })} />
      )}
      <PhotoField control={control} name="photoUrl" />
      <TextField control={control} name="name" label={t('deceased.form.name')} {...NAME_INPUT} {...thenTo('reading')} />
      <TextField
        control={control}
        name="reading"
        label={t('deceased.form.reading')}
        {...NAME_INPUT}
        {...thenTo('deathDate')}
      />
      <DateField
        control={control}
        name="deathDate"
        label={t('deceased.form.deathDate')}
        notFuture
        {...thenTo('birthDate')}
      />
      <DateField
        control={control}
        name="birthDate"
        label={t('deceased.birthday')}
        notFuture
        {...thenTo('posthumousName')}
      />
      <TextField
        control={control}
        name="posthumousName"
        label={t('deceased.posthumousName')}
        {...NAME_INPUT}
        {...thenTo('notes')}
      />
      <TextField
        control={control}
        name="notes"
        label={t('deceased.notes')}
        hint={t('deceased.form.notesHint')}
        multiline
      />
      {children}
      <SaveButton onSave={save} />
    </>
  );
}
