import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calendarFile, comingDayEntries, eventKey, SHARED_CALENDAR_YEARS, upcomingEvents } from '@memorial/core';
import { PillButton } from '@/components/button/PillButton';
import { ShowMore } from '@/components/button/ShowMore';
import { EventRow } from '@/components/item/DayRow';
import { RuledList } from '@/components/layout/RuledList';
import { Section } from '@/components/layout/Section';
import { Words } from '@/components/text/Words';
import { shareFile } from '@/device/share-file';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/hooks/useSettings';
import type { PersonProps } from './person-props';

const AT_FIRST = 3;
const STEP = 12;

export function ComingDays({ person, services, today }: PersonProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [count, setCount] = useState(AT_FIRST);

  const [share, sharing] = useAction(
    async () => {
      const content = calendarFile(comingDayEntries(person, services, today, language), new Date());
      await shareFile({ name: 'memorial-days.ics', mimeType: 'text/calendar', content });
    },
    () => t('timeline.shareFailed'),
  );

  return (
    <Section title={t('timeline.coming')}>
      <RuledList>
        {upcomingEvents(person, services, today, count).map((event) => (
          <EventRow key={eventKey(event)} event={event} today={today} />
        ))}
      </RuledList>
      <ShowMore label={t('timeline.more')} onPress={() => setCount(count + STEP)} />
      <PillButton look="outline" label={t('timeline.share')} busy={sharing} onPress={share} />
      <Words type="small" tone="secondary" center>
        {t('timeline.shareNote', { years: SHARED_CALENDAR_YEARS })}
      </Words>
    </Section>
  );
}
