import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Deceased } from '@memorial/core';
import type { ScreenProps } from '@/app/routes';
import { PillButton } from '@/components/button/PillButton';
import { RoundButton } from '@/components/button/RoundButton';
import { ComingDays } from '@/components/deceased/ComingDays';
import { NotifyAddresses } from '@/components/deceased/NotifyAddresses';
import { PastDays } from '@/components/deceased/PastDays';
import { PersonGone } from '@/components/deceased/PersonGone';
import { PersonPanel } from '@/components/deceased/PersonPanel';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { ServiceList } from '@/components/services/ServiceList';
import { SuggestedServices } from '@/components/services/SuggestedServices';
import { Words } from '@/components/text/Words';
import { useAction } from '@/hooks/useAction';
import { useMemorialWrites } from '@/hooks/useMemorialWrites';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

export function DeceasedDetailScreen({ navigation, route }: ScreenProps<'DeceasedDetail'>): ReactElement {
  const { t } = useTranslation();
  const { deceasedId, justAdded } = route.params;
  const [suggestFirst] = useState(justAdded);
  const today = useToday();
  const person = useRecord('deceased', deceasedId);
  const services = useRecords('services').filter((service) => service.deceasedId === deceasedId);
  const { deletePerson } = useMemorialWrites();

  const [remove] = useAction(async (unwanted: Deceased) => {
    if (await deletePerson(unwanted)) navigation.popToTop();
  });

  if (!person) {
    return (
      <Screen title={t('deceased.title')}>
        <PersonGone />
      </Screen>
    );
  }

  const props = { person, services, today };
  return (
    <Screen
      // A tapped reminder can put another person on this screen.
      key={deceasedId}
      title={t('deceased.title')}
      actions={
        <RoundButton
          icon="edit"
          label={t('common.edit')}
          onPress={() => navigation.navigate('DeceasedForm', { deceasedId })}
        />
      }
    >
      <PersonPanel person={person} />
      {suggestFirst && <SuggestedServices {...props} />}
      <ServiceList {...props} />
      <ComingDays {...props} />
      {!suggestFirst && <SuggestedServices {...props} />}
      <NotifyAddresses deceasedId={deceasedId} />
      {person.notes ? (
        <Section title={t('deceased.notes')}>
          <Words selectable>{person.notes}</Words>
        </Section>
      ) : null}
      <PastDays {...props} />
      <PillButton look="danger" label={t('deceased.remove.button')} onPress={() => remove(person)} />
    </Screen>
  );
}
