import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { daysBetween, eventName, formatDay, type CalendarDate, type MemorialEvent } from '@memorial/core';
import { Words, type Tone } from '@/components/text/Words';
import { tw } from '@/constants/theme';
import { useLanguage } from '@/hooks/useSettings';
import { useTextScale } from '@/hooks/useTypeStyle';
import { Chip } from './Chip';

const SOON_DAYS = 7;
const YEAR_DAYS = 365.25;
// On a narrower screen, or in larger text, the date takes a line of its own.
const ROOMY_WIDTH = 350;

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
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / (useTextScale() * fontScale) >= ROOMY_WIDTH;
  const day = (
    <Words type="small" tone="secondary">
      {formatDay(date, language, time)}
    </Words>
  );
  return (
    <View style={tw`gap-0.5`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
        <View style={tw`max-w-full`}>
          <Words type="strong" tone={tone}>
            {name}
          </Words>
          {roomy && day}
        </View>
        {children}
      </View>
      {!roomy && day}
    </View>
  );
}

export function DaysLeft({ date, today }: { date: CalendarDate; today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const count = daysBetween(today, date);
  if (count === 0) return <Chip label={t('timeline.today')} bright />;
  if (count >= 2 * YEAR_DAYS) return <Chip label={t('timeline.yearsLeft', { years: Math.round(count / YEAR_DAYS) })} />;
  return <Chip label={t('timeline.daysLeft', { count })} bright={count <= SOON_DAYS} />;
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
