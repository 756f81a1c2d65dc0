import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { splitServices } from '@memorial/core';
import { PillButton } from '@/components/button/PillButton';
import { ShowMore } from '@/components/button/ShowMore';
import type { PersonProps } from '@/components/deceased/person-props';
import { RuledList } from '@/components/layout/RuledList';
import { Section } from '@/components/layout/Section';
import { Words } from '@/components/text/Words';
import { useServiceRoom } from '@/hooks/useServiceRoom';
import { ServiceRow } from './ServiceRow';

const AT_FIRST = 5;
const STEP = 20;

export function ServiceList({ person, services, today }: PersonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRoom = useServiceRoom(person.id);
  const [count, setCount] = useState(AT_FIRST);
  const { ahead, others } = splitServices(services, today);
  return (
    <Section title={t('services.title')}>
      {services.length === 0 && <Words tone="secondary">{t('services.none')}</Words>}
      <RuledList>
        {[...ahead, ...others].slice(0, count).map((service) => (
          <ServiceRow key={service.id} service={service} deathDate={person.deathDate} today={today} />
        ))}
      </RuledList>
      {services.length > count && (
        <ShowMore
          label={t('services.more', { count: services.length - count })}
          onPress={() => setCount(count + STEP)}
        />
      )}
      <PillButton
        look="outline"
        label={t('services.add')}
        onPress={() => hasRoom(1) && navigation.navigate('ServiceForm', { deceasedId: person.id })}
      />
    </Section>
  );
}
