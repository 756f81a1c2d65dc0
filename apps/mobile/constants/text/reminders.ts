import { defineText } from './define-text';

export const reminders = defineText(
  {
    channel: 'Memorial days and services',
    allow: 'Allow notifications',
    open: 'Open the record',
    systemRefused: 'The phone did not accept this. Please try again.',
    ask: {
      title: 'Be reminded of memorial days',
      message:
        'At {{time}} on each monthly death day, anniversary and service, the app can tell you with a notification. The phone will ask for your permission next.',
      later: 'Not now',
    },
    problem: {
      askable: {
        title: 'Notifications are off',
        message: 'Reminders cannot reach you until you allow notifications.',
      },
      blocked: {
        title: 'Notifications are off',
        message: "Reminders cannot reach you. Please turn on notifications in the phone's settings.",
      },
      channelOff: {
        title: 'Reminder notifications are off',
        message: "Please turn on “Memorial days and services” in the phone's settings.",
      },
      failed: {
        title: 'Some reminders could not be set',
        message: 'The app keeps trying. If this stays, please restart the phone.',
      },
    },
    test: { title: 'Test reminder', body: 'Reminders of memorial days will arrive like this.' },
  },
  {
    channel: '命日と法要',
    allow: '通知を許可する',
    open: '記録を開く',
    systemRefused: '端末が操作を受け付けませんでした。もう一度お試しください。',
    ask: {
      title: '大切な日を通知でお知らせします',
      message: '月命日・祥月命日・法要の日の{{time}}に、通知でお知らせします。次に出る確認で「許可」を選んでください。',
      later: 'あとで',
    },
    problem: {
      askable: { title: '通知がオフになっています', message: '通知を許可するまで、命日や法要の通知は届きません。' },
      blocked: {
        title: '通知がオフになっています',
        message: 'このままでは命日や法要の通知が届きません。端末の設定で通知をオンにしてください。',
      },
      channelOff: {
        title: '命日と法要の通知がオフになっています',
        message: '端末の設定で「命日と法要」をオンにしてください。',
      },
      failed: {
        title: '一部の通知を予約できませんでした',
        message: '自動でやり直します。この表示が続くときは、端末を再起動してください。',
      },
    },
    test: { title: 'テスト通知', body: '命日や法要の通知は、このように届きます。' },
  },
);
