import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { reminders } from '@/context/reminders';
import { AndroidAdvice } from './check/AndroidAdvice';
import { HeldReminders } from './check/HeldReminders';
import { Verdict } from './check/Verdict';

export function ReminderCheckScreen(): ReactElement {
  const { t } = useTranslation();
  useEffect(() => void reminders.rebuild(), []);

  return (
    <Screen title={t('reminders.check.title')}>
      <Verdict />
      <HeldReminders />
      <AndroidAdvice />
    </Screen>
  );
}
