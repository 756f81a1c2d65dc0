import { defineText } from './define-text';

export const settings = defineText(
  {
    inBrowser: {
      title: "Change this in the browser's settings",
      message: 'Select the icon at the left of the address bar, allow it for this site, then load the page again.',
    },
  },
  {
    inBrowser: {
      title: 'ブラウザの設定で変更してください',
      message: 'アドレス欄の左にあるアイコンからこのサイトに許可を与え、ページを読み込み直してください。',
    },
  },
);
