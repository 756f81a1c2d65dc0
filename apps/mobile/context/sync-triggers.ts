import { navigationRef } from '@/app/routes';
import { SIGN_IN_LAPSED } from '@/data/account/session';
import { scheduleSync } from '@/data/sync/schedule';
import { allFinished } from '@/data/turns';
import { account } from './account';
import { onBackInReach } from './network';
import { openRecords, store } from './records';
import { session } from './session';
import { sync } from './sync';
import { showSuccess } from './toast';
import { i18n } from './translation';

const catchUp = (): Promise<void> => allFinished([account.reportSignOuts(), session.getState().profile && sync.syncAll()]);

/** For the background task: it needs no screen, does nothing when signed out, and a failed sync is no error. */
export async function syncInBackground(): Promise<void> {
  await openRecords();
  await catchUp().catch(() => undefined);
}

async function explainLapse(): Promise<void> {
  if (await account.concludeDeletion()) showSuccess(i18n.t('account.deletion.done'));
  else if (navigationRef.isReady()) navigationRef.navigate('SignIn');
}

export function startSync(): () => void {
  const schedule = scheduleSync(store, catchUp);

  function refresh(): void {
    schedule.now();
    // The card may have changed on the server: a confirmed address, a suspension.
    if (session.getState().profile) account.refreshProfile().catch(() => undefined);
  }

  const stops = [
    schedule.stop,
    onBackInReach(refresh),
    session.subscribe(({ profile }, before) => {
      if (profile?.account.id === before.profile?.account.id) return;
      if (!profile && store.readLocal(SIGN_IN_LAPSED)) void explainLapse();
      else schedule.now();
    }),
  ];
  refresh();
  return () => stops.forEach((stop) => stop());
}
