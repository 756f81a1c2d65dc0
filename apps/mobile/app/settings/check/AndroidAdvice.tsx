import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PillButton } from '@/components/button/PillButton';
import { Rule } from '@/components/layout/Panel';
import { Section } from '@/components/layout/Section';
import { Words } from '@/components/text/Words';
import { reminders } from '@/context/reminders';
import { openSystemSettings } from '@/context/system-settings';
import type { SystemPage } from '@/device/system-settings';
import { useAction } from '@/hooks/useAction';

const ANDROID_12 = 31;

/** Two system switches that the app's libraries cannot read, so it can only lead to them. */
export function AndroidAdvice(): ReactElement | null {
  const { t } = useTranslation();
  const [open] = useAction(
    async (page: SystemPage) => {
      await openSystemSettings(page);
      // An alarm stays inexact until it is set again.
      await reminders.rearm();
    },
    () => t('reminders.systemRefused'),
  );
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return null;

  return (
    <Section title={t('reminders.android.title')}>
      <Words>{t('reminders.android.exact')}</Words>
      <PillButton look="outline" label={t('reminders.android.openExact')} onPress={() => open('exactAlarms')} />
      <Rule />
      <Words>{t('reminders.android.pause')}</Words>
      <PillButton look="outline" label={t('reminders.android.openPause')} onPress={() => open('app')} />
    </Section>
  );
}
