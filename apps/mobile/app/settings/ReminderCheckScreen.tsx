import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterFirstFrame } from '@/components/layout/AfterFirstFrame';
import { Screen } from '@/components/layout/Screen';
import { MailTroubleNotice } from '@/components/mail/MailTroubleNotice';
import { refreshMail } from '@/context/mail';
import { reminders } from '@/context/reminders';
import { AndroidAdvice } from './check/AndroidAdvice';
import { BackupAndMail } from './check/BackupAndMail';
import { HeldReminders } from './check/HeldReminders';
import { Verdict } from './check/Verdict';

export function ReminderCheckScreen(): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    void reminders.rebuild();
    void refreshMail();
  }, []);

  return (
    <Screen title={t('reminders.check.title')}>
      <Verdict />
      <AfterFirstFrame>
        <MailTroubleNotice always />
        <HeldReminders />
        <AndroidAdvice />
        <BackupAndMail />
      </AfterFirstFrame>
    </Screen>
  );
}
