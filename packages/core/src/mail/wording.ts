import type { MailKind } from '../api/mail';
import type { Language } from '../language';

interface Names {
  sender: string;
  person: string;
  title: string;
}

interface Wording {
  occasion: (names: Names) => string;
  subject: Record<MailKind, (occasion: string) => string>;
  greeting: string;
  opening: Record<MailKind, (names: Names) => string>;
  closing: Record<MailKind, string>;
  row: (label: string, value: string) => string;
  labels: Record<'person' | 'service' | 'date' | 'time' | 'venue' | 'previous', string>;
  time: (time: string) => string;
  signature: (sender: string) => string;
  attachment: Record<MailKind, string>;
  origin: (sender: string) => string;
  reply: (sender: string) => string;
  noReply: (sender: string) => string;
  stop: (sender: string) => string;
  cancelled: (occasion: string) => string;
}

// The Japanese suits every sect: it says neither 冥福 nor 追善.
export const MAIL_WORDING: Record<Language, Wording> = {
  en: {
    occasion: ({ person, title }) => `Memorial service for ${person}: ${title}`,
    subject: {
      invitation: (occasion) => occasion,
      moved: (occasion) => `Changed: ${occasion}`,
      cancelled: (occasion) => `Cancelled: ${occasion}`,
    },
    greeting: 'Dear family and friends,',
    opening: {
      invitation: ({ person }) => `We will be holding a memorial service for ${person}, as follows.`,
      moved: ({ person }) => `The arrangements for the memorial service for ${person} have changed. They are now:`,
      cancelled: ({ person }) => `We are sorry to tell you that this memorial service for ${person} is cancelled.`,
    },
    closing: {
      invitation: 'We would be grateful if you could join us.',
      moved: 'We are sorry for the trouble, and hope that you can still join us.',
      cancelled: 'Thank you for your understanding.',
    },
    row: (label, value) => `${label}: ${value}`,
    labels: {
      person: 'In memory of',
      service: 'Service',
      date: 'Date',
      time: 'Time',
      venue: 'Venue',
      previous: 'Previously',
    },
    time: (time) => `${time} (Japan time)`,
    signature: (sender) => `With kind regards,\n${sender}`,
    attachment: {
      invitation: 'Open the attached file to add the service to your calendar.',
      moved: 'Open the attached file to update your calendar.',
      cancelled: 'If the service is in your calendar, please remove it.',
    },
    origin: (sender) => `Memorial Reminder sent this message on behalf of ${sender}.`,
    reply: (sender) => `A reply goes to ${sender}.`,
    noReply: (sender) => `Please contact ${sender} directly, as a reply will not reach them.`,
    stop: (sender) => `To receive no more of these messages from ${sender}:`,
    cancelled: (occasion) => `Cancelled: ${occasion}`,
  },
  ja: {
    occasion: ({ person, title }) => `故 ${person} ${title}`,
    subject: {
      invitation: (occasion) => `${occasion}のご案内`,
      moved: (occasion) => `【変更】${occasion}のご案内`,
      cancelled: (occasion) => `【中止】${occasion}についてのお知らせ`,
    },
    greeting: '皆様',
    opening: {
      invitation: ({ person, title }) =>
        `このたび、故 ${person} の${title}を下記のとおり営むことになりましたので、ご案内申し上げます。`,
      moved: ({ person, title }) =>
        `先にご案内いたしました故 ${person} の${title}につきまして、下記のとおり変更させていただきます。`,
      cancelled: ({ person, title }) =>
        `先にご案内いたしました故 ${person} の${title}は、都合により中止させていただくことになりました。`,
    },
    closing: {
      invitation: 'ご多用のところ恐縮ですが、ご参列いただけましたら幸いに存じます。',
      moved: 'ご迷惑をおかけいたしますが、何卒よろしくお願い申し上げます。',
      cancelled: 'ご迷惑をおかけいたしますが、何卒ご了承くださいますようお願い申し上げます。',
    },
    row: (label, value) => `${label}：${value}`,
    labels: { person: '故人', service: '法要', date: '日付', time: '時刻', venue: '場所', previous: '変更前' },
    time: (time) => `${time}より`,
    signature: (sender) => sender,
    attachment: {
      invitation: '添付のファイルを開くと、カレンダーに予定を追加できます。',
      moved: '添付のファイルを開くと、カレンダーの予定を更新できます。',
      cancelled: 'カレンダーに予定を追加された方は、削除をお願いいたします。',
    },
    origin: (sender) => `このメールは、${sender} 様のご依頼により、アプリ「命日ごよみ」がお送りしています。`,
    reply: (sender) => `ご返信は ${sender} 様に届きます。`,
    noReply: (sender) => `ご返信は届きませんので、${sender} 様へ直接ご連絡ください。`,
    stop: (sender) => `${sender} 様からのご案内メールを停止するには、こちらを開いてください。`,
    cancelled: (occasion) => `【中止】${occasion}`,
  },
};
