import { expect, test } from 'vitest';
import { couponsOn, isExpired, publishedOn } from '../src';

const coupon = (id: string, validFrom: string, validTo: string) => ({
  id,
  shopName: '',
  offer: '',
  code: '',
  validFrom,
  validTo,
});

test('coupons that have begun are listed by their end, with the expired ones last', () => {
  const today = '2027-03-10';
  const listed = couponsOn(
    [
      coupon('long expired', '2026-01-01', '2026-02-01'),
      coupon('yesterday', '2027-01-01', '2027-03-09'),
      coupon('next year', today, '2028-03-10'),
      coupon('not begun', '2027-03-11', '2027-03-12'),
      coupon('last day', '2027-01-01', today),
    ],
    today,
  );
  expect(listed.map((each) => [each.id, isExpired(each, today)])).toEqual([
    ['last day', false],
    ['next year', false],
    ['yesterday', true],
    ['long expired', true],
  ]);
});

test('an announcement carries its date in Japan', () => {
  expect(publishedOn({ id: '', title: '', body: '', publishedAt: '2027-03-09T15:00:00.000Z' })).toBe('2027-03-10');
});
