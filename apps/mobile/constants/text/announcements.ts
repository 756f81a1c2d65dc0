import { defineText } from './define-text';

export const announcements = defineText(
  {
    one: 'Announcement',
    notification: 'New announcement',
    empty: { title: 'No announcements', message: 'News from your funeral company will appear here.' },
    withdrawn: 'This announcement has been withdrawn',
    list: {
      unread: 'unread',
      notUpdated: 'The list could not be updated',
      lastCopy: 'This is the list as it was last received.',
      noCopy: 'The list will appear once it can be received.',
    },
  },
  {
    one: 'お知らせ',
    notification: '新しいお知らせ',
    empty: { title: 'お知らせはありません', message: '葬儀社からのお知らせが届くと、ここに表示されます。' },
    withdrawn: 'このお知らせは掲載を終了しました',
    list: {
      unread: '未読',
      notUpdated: '一覧を更新できませんでした',
      lastCopy: '前回受け取った内容を表示しています。',
      noCopy: '通信できるようになると、ここに一覧が表示されます。',
    },
  },
);
