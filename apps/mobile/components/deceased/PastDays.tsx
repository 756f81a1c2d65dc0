import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  dateParts,
  eventKey,
  eventName,
  eventsBetween,
  formatDay,
  formatYear,
  pastEvents,
  addMonths,
} from '@memorial/core';
import { PillButton } from '@/components/button/PillButton';
import { RoundButton } from '@/components/button/RoundButton';
import { FactRow } from '@/components/item/FactRow';
import { Rule } from '@/components/layout/Panel';
import { Section } from '@/components/layout/Section';
import { Words } from '@/components/text/Words';
import { tw } from '@/constants/theme';
import { useLanguage } from '@/hooks/useSettings';
import type { PersonProps } from './person-props';

/** One year at a time, so that a century of days weighs no more than a year of them. */
export function PastDays({ person, services, today }: PersonProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const [chosenYear, setChosenYear] = useState(Infinity);

  const [earliest] = eventsBetween(person, services, person.deathDate, addMonths(person.deathDate, 1));
  const [latest] = pastEvents(person, services, today, 1);
  if (!earliest || !latest) return null;
  const [first, last] = [dateParts(earliest.date).year, dateParts(latest.date).year];
  const year = Math.min(Math.max(chosenYear, first), last);
  const yearEnd = `${year}-12-31`;
  const events = eventsBetween(person, services, `${year}-01-01`, year === last ? latest.date : yearEnd);

  return (
    <Section title={t('timeline.past')}>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`w-12`}>
          {year > first && (
            <RoundButton icon="back" label={t('timeline.earlierYear')} onPress={() => setChosenYear(year - 1)} />
          )}
        </View>
        <Words type="subheading" center aria-live="polite" style={tw`flex-1`}>
          {formatYear(yearEnd, language)}
        </Words>
        <View style={tw`w-12`}>
          {year < last && (
            <RoundButton icon="forward" label={t('timeline.laterYear')} onPress={() => setChosenYear(year + 1)} />
          )}
        </View>
      </View>
      <Rule />
      {events.map((event) => (
        <FactRow key={eventKey(event)} label={eventName(event, language)} value={formatDay(event.date, language)} />
      ))}
      {last > first && (
        <PillButton
          look="link"
          label={t(year > first ? 'timeline.firstYear' : 'timeline.lastYear')}
          onPress={() => setChosenYear(year > first ? first : last)}
        />
      )}
    </Section>
  );
}
