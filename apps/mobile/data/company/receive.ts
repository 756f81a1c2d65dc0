import type { Announcement } from '@memorial/core';
import { localValue } from '@/data/store/local-values';
import type { RecordStore } from '@/data/store/record-store';
import { ANNOUNCEMENTS } from './lists';

const NOTIFIED = localValue<string[]>('announcementsNotified', []);

/** Takes a message of any `PushChannel` into the list, and raises its one notification. */
export async function receiveAnnouncement(
  store: RecordStore,
  announcement: Announcement,
  notify: (announcement: Announcement) => Promise<void>,
): Promise<void> {
  await store.writeLocal(ANNOUNCEMENTS.items, (items) => [
    announcement,
    ...(items ?? []).filter(({ id }) => id !== announcement.id),
  ]);
  let isFirst = false;
  // Noted before it is raised, and in the store's turn, so that neither a restart nor a second copy repeats it.
  await store.writeLocal(NOTIFIED, (ids) => {
    isFirst = !ids.includes(announcement.id);
    return isFirst ? [...ids, announcement.id] : ids;
  });
  if (isFirst) await notify(announcement);
}
