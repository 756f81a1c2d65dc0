import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Announcement } from '@memorial/core';

// Apart from the reminders' channel, so that silencing the company's news does not silence a memorial day.
const CHANNEL = 'announcements';

export async function raiseAnnouncement({ id, title }: Announcement, heading: string): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  const isAndroid = Platform.OS === 'android';
  const importance = Notifications.AndroidImportance.DEFAULT;
  if (isAndroid) await Notifications.setNotificationChannelAsync(CHANNEL, { name: heading, importance });
  await Notifications.scheduleNotificationAsync({
    identifier: `announcement-${id}`,
    content: { title: heading, body: title, data: { announcementId: id } },
    trigger: isAndroid ? { channelId: CHANNEL } : null,
  });
}

/** Also tells of the tap that launched the app. */
export function onAnnouncementTapped(listener: (announcementId: string) => void): () => void {
  function tell(response: Notifications.NotificationResponse | null): void {
    const id = response?.notification.request.content.data?.announcementId;
    if (typeof id !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(id);
  }
  const taps = Notifications.addNotificationResponseReceivedListener(tell);
  tell(Notifications.getLastNotificationResponse());
  return () => taps.remove();
}
