import { expect, test } from 'vitest';
import { memberBirthDate, nameReading, newPassword, phoneNumber, resetCode, stampAfter } from '../src';

const messageOf = (schema, typed) => schema.safeParse(typed).error?.issues[0].message;

test.each([
  '090-1234-5678',
  '０９０ー１２３４ー５６７８',
  '+81 90 1234 5678',
  '+81 (0)90 1234 5678',
  ' 090 1234 5678 ',
])('the phone number %s is one and the same', (typed) => expect(phoneNumber().parse(typed)).toBe('09012345678'));

test('landlines and foreign numbers are accepted', () => {
  expect(phoneNumber().parse('03（1234）5678')).toBe('0312345678');
  expect(phoneNumber().parse('+1 (415) 555-0100')).toBe('+14155550100');
});

test.each(['', '1234-5678', '090-1234', 'call me', '0'.repeat(100)])(
  'the phone number "%s" is refused with an example',
  (typed) => {
    expect(messageOf(phoneNumber('ja'), typed)).toContain('例：090-1234-5678');
  },
);

test.each(['やまだ はなこ', 'ヤマダ　ハナコ', 'ﾔﾏﾀﾞ ﾊﾅｺ', 'Hanako Yamada'])(
  'the reading %s is kept as typed',
  (typed) => {
    expect(nameReading().parse(` ${typed} `)).toBe(typed);
  },
);

test('a reading in kanji is refused, saying what to use', () => {
  expect(messageOf(nameReading(), '山田')).toContain('hiragana');
});

test('a password needs eight characters, of either width', () => {
  expect(messageOf(newPassword(), '1234567')).toContain('8 characters');
  expect(newPassword().parse('ｓａｋｕｒａ１２')).toBe('sakura12');
  expect(messageOf(newPassword(), 'x'.repeat(201))).toContain('200');
});

test('a reset code may be typed with gaps or in full width', () => {
  expect(resetCode().parse(' ０１２３ ４５-６７')).toBe('01234567');
  expect(messageOf(resetCode(), '1234')).toContain('8 digits');
});

test('a member is not born in the future', () => {
  expect(memberBirthDate('2027-01-06').parse('2027-01-06')).toBe('2027-01-06');
  expect(messageOf(memberBirthDate('2027-01-06'), '2027-01-07')).toContain('future');
});

test('an edit is stamped later than the version it edits, even by a slow clock', () => {
  expect(stampAfter('2027-01-06T00:00:00.000Z', Date.parse('2020-01-01'))).toBe('2027-01-06T00:00:00.001Z');
  expect(stampAfter('2020-01-01T00:00:00.000Z', Date.parse('2027-01-06'))).toBe('2027-01-06T00:00:00.000Z');
});
