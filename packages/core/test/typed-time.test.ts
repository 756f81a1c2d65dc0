import { describe, expect, it } from 'vitest';
import { optionalTypedTime, parseTypedTime, typedTime } from '../src';

describe('a typed time', () => {
  it.each([
    ...[
      '10:30',
      '1030',
      '１０：３０',
      '10.30',
      '10時30分',
      '十時半',
      '午前10時半から',
      '10:30 AM',
      '10:30:00',
      ' 10 30 ',
    ].map((text) => [text, '10:30']),
    ...['午後2時半', '2:30 pm', '2.30p.m.', 'PM2:30', '午後二時三十分', '午後14時30分', '14:30〜'].map((text) => [
      text,
      '14:30',
    ]),
    ...['8', '8時', '800', '0800', '8am', '朝8時', "8 o'clock"].map((text) => [text, '08:00']),
    ...['正午', 'noon', '12 pm', '午後0時', '午後12時'].map((text) => [text, '12:00']),
    ...['0:00', '12am', '午前零時'].map((text) => [text, '00:00']),
    ['夜7時5分', '19:05'],
  ])('%s is %s', (text, time) => {
    expect(parseTypedTime(text)).toEqual({ ok: true, time });
  });

  it.each([
    ['24:00', 'no such time', '存在しない時刻'],
    ['10:60', 'no such time', '存在しない時刻'],
    ['14:00 am', 'no such time', '存在しない時刻'],
    ['午前12時', 'noon or midnight', '昼か夜中か'],
    ['10:3', 'cannot be read', '読み取れません'],
    ['10:30-11:30', 'cannot be read', '読み取れません'],
    ['', 'Please enter a time', '入力してください'],
  ])('%s is refused with its cause', (text, english, japanese) => {
    expect(parseTypedTime(text)).toEqual({ ok: false, reason: expect.stringMatching(english) });
    expect(parseTypedTime(text, 'ja')).toEqual({ ok: false, reason: expect.stringMatching(japanese) });
  });

  it('is required or optional as a form field', () => {
    expect(typedTime('en').parse('2 pm')).toBe('14:00');
    expect(typedTime('en').safeParse('').success).toBe(false);
    expect(optionalTypedTime('en').parse('')).toBeNull();
    expect(optionalTypedTime('en').safeParse('25:00').success).toBe(false);
  });
});
