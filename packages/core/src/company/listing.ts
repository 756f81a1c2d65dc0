import type { Announcement, Coupon } from '../api';
import { daysBetween, japanClock, type CalendarDate } from '../calendar';

export const newestFirst = (announcements: readonly Announcement[]): Announcement[] =>
  [...announcements].sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));

/** A coupon is good through its last day. `today` is Japan's, as everywhere for coupons. */
export const isExpired = (coupon: Coupon, today: CalendarDate): boolean => coupon.validTo < today;

/** Those that have begun: the soonest to end first, then the expired ones, the latest first. */
export function couponsOn(coupons: readonly Coupon[], today: CalendarDate): Coupon[] {
  const distance = ({ validTo }: Coupon): number => Math.abs(daysBetween(today, validTo));
  return coupons
    .filter(({ validFrom }) => validFrom <= today)
    .sort((a, b) => Number(isExpired(a, today)) - Number(isExpired(b, today)) || distance(a) - distance(b));
}

export const publishedOn = ({ publishedAt }: Announcement): CalendarDate => japanClock(new Date(publishedAt)).date;
