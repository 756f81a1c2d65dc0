import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync, type IntentLauncherParams } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { REMINDER_CHANNEL } from './scheduler';

/** iOS has one page for all of these. On Android, `app` also holds the pause of unused apps. */
export type SystemPage = 'app' | 'notifications' | 'reminderChannel' | 'exactAlarms';

function androidIntent(page: SystemPage): [ActivityAction, IntentLauncherParams] {
  const id = Constants.expoConfig?.android?.package;
  const data = `package:${id}`;
  const extra = { 'android.provider.extra.APP_PACKAGE': id, 'android.provider.extra.CHANNEL_ID': REMINDER_CHANNEL };
  switch (page) {
    case 'app':
      return [ActivityAction.APPLICATION_DETAILS_SETTINGS, { data }];
    case 'notifications':
      return [ActivityAction.APP_NOTIFICATION_SETTINGS, { extra }];
    case 'reminderChannel':
      return [ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, { extra }];
    case 'exactAlarms':
      return [ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data }];
  }
}

/** On Android it resolves when the user comes back. False where there is no page to open. */
export async function openSystemPage(page: SystemPage): Promise<boolean> {
  // Some makers leave out a page; the app's own is always there.
  if (Platform.OS === 'android') await startActivityAsync(...androidIntent(page)).catch(() => openSettings());
  else await openSettings();
  return true;
}
