import { defineText } from './define-text';

export const timeline = defineText(
  {
    today: 'Today',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    coming: 'Coming days',
    more: 'Show more',
    share: 'Share as a calendar file',
    shareNote: 'The planned services, and the memorial days of the next {{years}} years.',
    shareFailed: 'The calendar file could not be shared. Please try again.',
    past: 'Past days',
    earlierYear: 'Earlier year',
    laterYear: 'Later year',
    firstYear: 'Go to the first year',
    lastYear: 'Go to the latest year',
  },
  {
    today: '本日',
    daysLeft_other: 'あと{{count}}日',
    coming: 'これからの日',
    more: 'さらに表示',
    share: 'カレンダー用に共有',
    shareNote: '予定している法要と、この先{{years}}年分の月命日・祥月命日が入ります。',
    shareFailed: 'カレンダー用のファイルを共有できませんでした。もう一度お試しください。',
    past: 'これまでの日',
    earlierYear: '前の年',
    laterYear: '次の年',
    firstYear: '最初の年を見る',
    lastYear: '最近の年を見る',
  },
);
