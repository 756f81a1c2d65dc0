import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changedFields, serviceFormSchema, serviceFormText, type Deceased, type MemorialService } from '@memorial/core';
import { PillButton } from '@/components/button/PillButton';
import { SaveButton } from '@/components/button/SaveButton';
import { Notice } from '@/components/item/Notice';
import { Words } from '@/components/text/Words';
import { editor, newId } from '@/context/records';
import { showSuccess } from '@/context/toast';
import { useAction } from '@/hooks/useAction';
import { useDeletion } from '@/hooks/useDeletion';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecord } from '@/hooks/useRecords';
import { useServiceRoom } from '@/hooks/useServiceRoom';
import { useLanguage } from '@/hooks/useSettings';
import { ServiceFields } from './ServiceFields';

export function ServiceForm({ person, serviceId }: { person: Deceased; serviceId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { deleteService } = useDeletion();
  const hasRoom = useServiceRoom(person.id);
  // Made once, so that saving twice cannot make two services.
  const [id] = useState(() => serviceId ?? newId());
  const current = useRecord('services', id);
  const [original] = useState(current);
  const [deleting, setDeleting] = useState(false);

  const [initial] = useState(() => serviceFormText(original ?? {}, language));
  const resolver = useMemo(
    () => zodResolver(serviceFormSchema(person.deathDate, language)),
    [person.deathDate, language],
  );
  const form = useForm({ resolver, defaultValues: initial, mode: 'onTouched' });
  const release = useLeaveGuard(form.formState.isDirty);

  function leave(): void {
    release();
    if (navigation.isFocused()) navigation.goBack();
  }

  const save = form.handleSubmit(async (details) => {
    if (!current && !hasRoom(1)) return;
    // A standard title that is merely shown in another language has not been changed.
    const fields = changedFields({ ...original, title: initial.title }, details);
    // The defaults make the record whole again if a sync deleted it meanwhile.
    await editor.save({ kind: 'services', id, fields, defaults: { ...original, deceasedId: person.id } });
    showSuccess(t('common.saved'));
    leave();
  });

  const [remove] = useAction(async (unwanted: MemorialService) => {
    setDeleting(true);
    if (await deleteService(unwanted)) leave();
    else setDeleting(false);
  });

  return (
    <>
      <Words type="heading">{person.name}</Words>
      {original && !current && !deleting && <Notice message={t('services.form.deletedMeanwhile')} />}
      <ServiceFields form={form} deathDate={person.deathDate} isNew={!original} />
      <SaveButton onSave={save} />
      {original && current && (
        <PillButton look="danger" label={t('services.remove.button')} onPress={() => remove(current)} />
      )}
    </>
  );
}
