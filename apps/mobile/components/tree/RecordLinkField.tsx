import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDate, treeMemberFormText, type TreeMemberDetails, type TreeMemberFormText } from '@memorial/core';
import { LinkRow } from '@/components/item/LinkRow';
import { Panel } from '@/components/layout/Panel';
import { tw } from '@/constants/theme';
import { choose } from '@/context/dialog';
import { useRecords } from '@/hooks/useRecords';
import { useLanguage } from '@/hooks/useSettings';

interface Props {
  form: UseFormReturn<TreeMemberFormText, unknown, TreeMemberDetails>;
}

const NONE = 'none';

/** Links the member to a registered person, whose name and dates fill whatever is still empty. */
export function RecordLinkField({ form: { control, getValues, setValue } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const people = useRecords('deceased');
  const deceasedId = useWatch({ control, name: 'deceasedId' });
  if (!people.length) return null;

  async function pick(): Promise<void> {
    const options = people.map(({ id, name, deathDate }) => ({
      value: id,
      label: `${name}\n${formatDate(deathDate, language)}`,
    }));
    const chosen = await choose({
      title: t('tree.form.deceased'),
      choices: [...options, { value: NONE, label: t('tree.form.notLinked') }].map((option) => ({
        ...option,
        look: option.value === (deceasedId ?? NONE) ? 'filled' : 'outline',
      })),
    });
    if (!chosen) return;
    const person = people.find(({ id }) => id === chosen);
    setValue('deceasedId', person?.id ?? null, { shouldDirty: true });
    if (!person) return;
    const known = treeMemberFormText(person, language);
    for (const name of ['name', 'birthDate', 'deathDate'] as const) {
      if (!getValues(name).trim()) setValue(name, known[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  const linked = people.find(({ id }) => id === deceasedId);
  return (
    <Panel style={tw`py-2`}>
      <LinkRow label={t('tree.form.deceased')} detail={linked?.name ?? t('tree.form.notLinked')} onPress={pick} />
    </Panel>
  );
}
