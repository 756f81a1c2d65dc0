import { defineText } from './define-text';

export const sync = defineText(
  {
    title: 'Backup',
    trouble: 'The backup is not complete',
    doneAt: 'Backed up at {{moment}}',
    lastAt: 'Last backed up at {{moment}}',
    never: 'Not backed up yet',
    waiting_one: '1 change waiting',
    waiting_other: '{{count}} changes waiting',
    now: 'Back up now',
    restoring: {
      records: 'Bringing in your records: {{done}} so far',
      photos: 'Bringing in your photos: {{done}} of {{total}}',
    },
    failure: {
      offline: 'No connection. The backup continues by itself once the phone is online.',
      server: 'Our server is having trouble. Your records are safe on this phone, and the backup will be tried again.',
      token: 'This phone’s sign-in could not be read. Please sign in again.',
      phone: 'The backup could not be completed. Please check that the phone has free space.',
    },
    refused: {
      invalid: '{{name}} could not be backed up. Please open it, check it and save it again.',
      future_date: '{{name}} could not be backed up, because the death date is in the future.',
      limit: '{{name}} could not be backed up, because the account is full.',
      unnamed: 'A record',
      photos_one: '1 photo could not be backed up. It stays on this phone.',
      photos_other: '{{count}} photos could not be backed up. They stay on this phone.',
    },
  },
  {
    title: 'バックアップ',
    trouble: 'バックアップが未完了です',
    doneAt: '{{moment}} にバックアップ済み',
    lastAt: '前回のバックアップ：{{moment}}',
    never: 'まだバックアップしていません',
    waiting_other: '{{count}}件の変更が送信待ちです',
    now: '今すぐバックアップ',
    restoring: {
      records: '記録を取り込んでいます（{{done}}件）',
      photos: '写真を取り込んでいます（{{total}}枚中{{done}}枚）',
    },
    failure: {
      offline: '通信できません。つながりしだい、自動でバックアップします。',
      server: 'サーバーで問題が起きています。記録はこの端末に残っており、あとで自動でやり直します。',
      token: 'この端末のログイン情報を読み取れませんでした。もう一度ログインしてください。',
      phone: 'バックアップを完了できませんでした。端末の空き容量をお確かめください。',
    },
    refused: {
      invalid: '「{{name}}」をバックアップできませんでした。内容を確かめて、保存し直してください。',
      future_date: '「{{name}}」は命日が未来の日付のため、バックアップできませんでした。',
      limit: '「{{name}}」は保存できる件数を超えたため、バックアップできませんでした。',
      unnamed: '記録',
      photos_other: '写真{{count}}枚をバックアップできませんでした。写真はこの端末に残っています。',
    },
  },
);
