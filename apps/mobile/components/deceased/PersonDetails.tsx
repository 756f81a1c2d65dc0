import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSuggestionSoon, type Deceased } from '@memorial/core';
import { PillButton } from '@/components/button/PillButton';
import { AfterFirstFrame } from '@/components/layout/AfterFirstFrame';
import { Section } from '@/components/layout/Section';
import { ServiceList } from '@/components/services/ServiceList';
import { SuggestedServices } from '@/components/services/SuggestedServices';
import { Words } from '@/components/text/Words';
import { useAction } from '@/hooks/useAction';
import { useDeletion } from '@/hooks/useDeletion';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { ComingDays } from './ComingDays';
import { NotifyAddresses } from './NotifyAddresses';
import { PastDays } from './PastDays';
import { PersonPanel } from './PersonPanel';

export function PersonDetails({ person, justAdded }: { person: Deceased; justAdded?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const services = useRecords('services').filter(({ deceasedId }) => deceasedId === person.id);
  const { deletePerson } = useDeletion();
  // Settled once, so that the sections do not change places under the user's finger.
  const [suggestFirst] = useState(() => justAdded || hasSuggestionSoon(person.deathDate, services, today));

  const [remove] = useAction(async () => {
    if (await deletePerson(person)) navigation.dispatch(StackActions.popToTop());
  });

  const props = { person, services, today };
  return (
    <>
      <PersonPanel person={person} />
      <AfterFirstFrame>
        {suggestFirst && <SuggestedServices {...props} />}
        <ServiceList {...props} />
        <ComingDays {...props} />
        {!suggestFirst && <SuggestedServices {...props} />}
        <NotifyAddresses deceasedId={person.id} />
        {person.notes ? (
          <Section title={t('deceased.notes')}>
            <Words selectable>{person.notes}</Words>
          </Section>
        ) : null}
        <PastDays {...props} />
        <PillButton look="danger" label={t('deceased.remove.button')} onPress={remove} />
      </AfterFirstFrame>
    </>
  );
}
