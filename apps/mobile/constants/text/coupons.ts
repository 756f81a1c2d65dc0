import { defineText } from './define-text';

export const coupons = defineText(
  {
    one: 'Coupon',
    empty: { title: 'No coupons', message: 'Offers from partner shops will appear here.' },
    withdrawn: 'This coupon has been withdrawn',
    validTo: 'Valid until {{date}}',
    expired: 'Expired on {{date}}',
    code: 'Coupon code',
    showAtCounter: 'Show at counter',
  },
  {
    one: 'クーポン',
    empty: { title: 'クーポンはありません', message: '提携店のクーポンが届くと、ここに表示されます。' },
    withdrawn: 'このクーポンは掲載を終了しました',
    validTo: '{{date}}まで有効',
    expired: '期限切れ（{{date}}まで）',
    code: 'クーポン番号',
    showAtCounter: 'お店で見せる',
  },
);
