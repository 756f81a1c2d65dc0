import { describe, expect, it } from 'vitest';
import { readAddressList } from '../src';

const BOTH = ['taro@example.com', 'keiko@example.org'];
const numbered = (count) => Array.from({ length: count }, (_, index) => `relative${index}@example.com`);

describe('a typed or pasted list of addresses', () => {
  it.each([
    ' Taro@Example.com ',
    'ｔａｒｏ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    'Taro <taro@example.com>',
    '"Yamada, Taro" <taro@example.com>',
    'Yamada, Taro <taro@example.com>',
    '"old@example.net; work" <taro@example.com>',
    '山田　太郎＜taro@example.com＞',
    '山田 マリー taro@example.com',
    '山田：taro@example.com',
    'taro@example.com (Taro)',
    'To: taro@example.com.',
    'mailto:taro@example.com',
    'taro@example.com,',
    'taro@example.com, TARO@example.com',
  ])('reads %j as one address', (typed) => {
    expect(readAddressList(typed, [])).toEqual({ accepted: ['taro@example.com'], refused: [] });
  });

  it.each([',', ', ', '，', '、', ';', '；', '\n', '\r\n', '\t', ' ', '　', ',\n\n'])('splits on %j', (separator) => {
    const named = ['"Yamada, Taro" <taro@example.com>', 'Keiko Sato <keiko@example.org>'];
    for (const entries of [BOTH, named, [BOTH[0], named[1]], [named[0], BOTH[1]]]) {
      expect(readAddressList(entries.join(separator), [])).toEqual({ accepted: BOTH, refused: [] });
    }
  });

  it.each([
    'taro yamada@example.com',
    'taro,yamada@example.com',
    'taro@example.co,jp',
    'taro@example.co .jp',
    'taro @example.com',
    'taro@example',
    '山田',
  ])('refuses %j whole instead of taking a part of it', (text) => {
    expect(readAddressList(text, [])).toEqual({
      accepted: [],
      refused: [{ text, reason: expect.stringContaining('not an e-mail address') }],
    });
  });

  it('takes the good ones and gives each other its own reason', () => {
    const typed = 'ta..ro@example.com, keiko@example.org, oops, Taro@example.com';
    expect(readAddressList(typed, ['taro@example.com'])).toEqual({
      accepted: ['keiko@example.org'],
      refused: [
        { text: 'ta..ro@example.com', reason: expect.stringContaining('does not deliver') },
        { text: 'oops', reason: expect.stringContaining('not an e-mail address') },
        { text: 'taro@example.com', reason: expect.stringContaining('already on the list') },
      ],
    });
  });

  it('adds up to the limit', () => {
    expect(readAddressList(BOTH.join(), numbered(9), 'ja')).toEqual({
      accepted: [BOTH[0]],
      refused: [{ text: BOTH[1], reason: expect.stringContaining('10件まで') }],
    });
  });

  it('refuses an empty field and an endless one', () => {
    expect(readAddressList(' , ', []).refused).toEqual([{ text: '', reason: 'Please enter an e-mail address.' }]);
    const text = numbered(50_000).join();
    expect(readAddressList(text, []).refused).toEqual([{ text, reason: expect.stringContaining('too long') }]);
  });
});
