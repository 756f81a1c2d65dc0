import type { Announcement } from '@memorial/core';
import type { PushChannel } from '@/data/company/push-channel';

/** The `PushChannel` for tests: a fixed token, and messages from a list. */
export function createLocalPushChannel(announcements: Announcement[]): PushChannel & { emit(): Promise<void> } {
  const listeners = new Set<(announcement: Announcement) => unknown>();
  return {
    register: async () => 'local-push-token',
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit() {
      await Promise.all(announcements.flatMap((each) => [...listeners].map((listener) => listener(each))));
    },
  };
}
