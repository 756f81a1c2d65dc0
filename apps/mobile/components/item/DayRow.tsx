import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daysBetween, eventName, formatDay, type CalendarDate, type MemorialEvent } from '@memorial/core';
import { Words, type Tone } from '@/components/text/Words';
import { tw } from '@/constants/theme';
import { useLanguage } from '@/hooks/useSettings';
import { Chip } from './Chip';

const SOON_DAYS = 7;

interface Props {
  name: string;
  date: CalendarDate;
  time?: string | null;
  tone?: Tone;
  /** Stands at the right, or underneath where that leaves too little room. */
  children?: ReactNode;
}

/** An occasion and its day. */
export function DayRow({ name, date, time, tone, children }: Props): ReactElement {
  const language = useLanguage();
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5`}>
      <View style={tw`max-w-full`}>
        <Words type="strong" tone={tone}>
          {name}
        </Words>
        <Words type="small" tone="secondary">
          {formatDay(date, language, time)}
        </Words>
      </View>
      {children}
    </View>
  );
}

export function DaysLeft({ date, today }: { date: CalendarDate; today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const count = daysBetween(today, date);
  return (
    <Chip label={count === 0 ? t('timeline.today') : t('timeline.daysLeft', { count })} bright={count <= SOON_DAYS} />
  );
}

export function EventRow({ event, today }: { event: MemorialEvent; today: CalendarDate }): ReactElement {
  const language = useLanguage();
  return (
    <DayRow
      name={eventName(event, language)}
      date={event.date}
      time={event.kind === 'service' ? event.service.time : null}
    >
      {event.date >= today && <DaysLeft date={event.date} today={today} />}
    </DayRow>
  );
}
