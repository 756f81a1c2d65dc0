import type { Announcement } from '@memorial/core';

let onTap: ((announcementId: string) => void) | undefined;

export async function raiseAnnouncement({ id, title }: Announcement, heading: string): Promise<void> {
  if (!('Notification' in window) || Notification.permission !== 'granted') return;
  new Notification(heading, { body: title, tag: id }).onclick = () => {
    window.focus();
    onTap?.(id);
  };
}

export function onAnnouncementTapped(listener: (announcementId: string) => void): () => void {
  onTap = listener;
  return () => (onTap = undefined);
}
