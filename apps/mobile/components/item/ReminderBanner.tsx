import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PillButton } from '@/components/button/PillButton';
import { allowNotifications, reminders } from '@/context/reminders';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import { Notice } from './Notice';

/** Shows what keeps reminders from arriving, with the button that mends it. Nothing when all is well. */
export function ReminderBanner(): ReactElement | null {
  const { t } = useTranslation();
  const anyoneRegistered = useRecords('deceased').length > 0;
  const problem = useStore(reminders.status, ({ permission = 'granted', failed }) => {
    if (permission === 'granted') return failed ? 'failed' : undefined;
    // The system has not asked yet, and will at the first save.
    return permission === 'askable' && !anyoneRegistered ? undefined : permission;
  });
  const [mend, busy] = useAction(problem === 'failed' ? reminders.rebuild : allowNotifications, () =>
    t('reminders.systemRefused'),
  );
  if (!problem) return null;

  const labels = {
    failed: 'common.retry',
    askable: 'reminders.allow',
    blocked: 'common.openSettings',
    channelOff: 'common.openSettings',
  } as const;
  return (
    <Notice trouble title={t(`reminders.problem.${problem}.title`)} message={t(`reminders.problem.${problem}.message`)}>
      <PillButton look="outline" label={t(labels[problem])} busy={busy} onPress={() => mend()} />
    </Notice>
  );
}
