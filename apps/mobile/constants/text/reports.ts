import { defineText } from './define-text';

export const reports = defineText(
  {
    title: 'Fault reports',
    send: 'Send fault reports',
    about:
      'When something goes wrong, the app tells the funeral company where. A report never holds names, photos or anything that you typed.',
    see: 'See the reports',
    counts: '{{sent}} sent, {{waiting}} waiting',
    installId: 'Random number of this installation',
    asSent: 'These are the latest reports, exactly as they are sent. The funeral company keeps them for {{days}} days.',
    none: 'No reports',
    noneMessage: 'If something goes wrong, its report will appear here.',
    off: 'Fault reports are turned off.',
    sent: 'Sent',
    waiting: 'Waiting to be sent',
    crashed: {
      title: 'This screen could not be shown',
      message: 'The records that you saved are safe. You can go on from the Home screen.',
      again: 'It has happened again. Your records are safe, and you can save a copy. Updating the app may help.',
      goOn: 'Go to Home',
    },
  },
  {
    title: '不具合の報告',
    send: '不具合の報告を送る',
    about: '不具合が起きたとき、その場所を葬儀社に知らせます。お名前や写真、入力した内容は一切含まれません。',
    see: '報告の内容を見る',
    counts: '送信済み{{sent}}件、送信待ち{{waiting}}件',
    installId: 'このアプリに付けた無作為の番号',
    asSent: '最近の報告を、送る内容のまま表示しています。葬儀社での保存期間は{{days}}日です。',
    none: '報告はありません',
    noneMessage: '不具合が起きると、その報告がここに表示されます。',
    off: '不具合の報告は送らない設定です。',
    sent: '送信済み',
    waiting: '送信待ち',
    crashed: {
      title: '表示できませんでした',
      message: '保存した記録は無事です。ホーム画面から続けてお使いいただけます。',
      again: '問題が続いています。記録は無事で、控えも保存できます。アプリを更新すると直ることがあります。',
      goOn: 'ホームに戻る',
    },
  },
);
