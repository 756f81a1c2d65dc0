import { defineText } from './define-text';

export const home = defineText(
  {
    heading: 'Remembering',
    died: 'Died {{date}}',
    addTitle: 'Add a person',
    manual: 'Enter manually',
    scan: 'Scan QR',
    empty: {
      title: 'No one registered yet',
      message: 'Add someone you wish to remember. You will be reminded of each memorial day.',
    },
    search: 'Search by name',
    noMatch: 'No one has that name. Try part of the name, or its reading.',
    setAside: {
      title: 'Some saved details could not be read',
      message: 'Nothing was erased. Please check that everyone is here. What was backed up comes back by itself.',
    },
  },
  {
    heading: '大切な方',
    died: '{{date}}没',
    addTitle: '故人を登録',
    manual: '手入力で登録',
    scan: 'QRコードで登録',
    empty: {
      title: 'まだ登録がありません',
      message: '大切な方を登録すると、月命日や祥月命日、法要の日をお知らせします。',
    },
    search: 'お名前で探す',
    noMatch: '該当する方が見つかりません。お名前の一部や、ふりがなでお試しください。',
    setAside: {
      title: '読み取れない記録がありました',
      message: '登録した方がそろっているかお確かめください。バックアップ済みの記録は自動で戻ります。',
    },
  },
);
