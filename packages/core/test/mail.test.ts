import { afterEach, describe, expect, test, vi } from 'vitest';
import { calendarFile, LANGUAGES, MAIL_KINDS, mailDeadline, mailDue, serviceMessage, type MailFacts } from '../src';

const service = {
  id: 'service-1',
  title: '3rd anniversary',
  standardKey: 'year3',
  date: '2027-03-14',
  leadDays: 7,
} as const;

describe('due time', () => {
  test.each([
    ['2027-01-06T00:00Z', '2027-03-06T23:00Z', false],
    ['2027-03-06T22:59Z', '2027-03-06T23:00Z', false],
    ['2027-03-06T23:01Z', '2027-03-06T23:06Z', true],
    ['2027-03-14T14:54Z', '2027-03-14T14:59Z', true],
  ])('edited at %s, it goes at %s', (editedAt, at, late) => {
    expect(mailDue(service, '08:00', new Date(editedAt))).toEqual({ at: new Date(at), late });
  });

  test('nothing goes once the service has begun, or its day in Japan is over', () => {
    expect(mailDeadline(service)).toEqual(new Date('2027-03-14T15:00Z'));
    expect(mailDue(service, '08:00', new Date('2027-03-14T14:55Z'))).toBeNull();
    expect(mailDue({ ...service, time: '08:00', leadDays: 0 }, '08:00', new Date(0))).toBeNull();
  });
});

describe('message', () => {
  const facts: MailFacts = {
    kind: 'invitation',
    language: 'ja',
    senderName: '山田 花子',
    person: { name: '山田 太郎' },
    service: { ...service, time: '11:00', venue: '青山斎場' },
    replyable: true,
  };

  test('in Japanese it names the rite, the era year and the weekday', () => {
    const { subject, text } = serviceMessage(facts, 'LINK');
    expect(subject).toBe('故 山田 太郎 三回忌のご案内（令和9年3月14日）');
    expect(text).toContain('日付：令和9年（2027年）3月14日 日曜日\n時刻：11:00より\n場所：青山斎場\n');
  });

  test('it leaves out what is not known, and gives the old day only if that changed', () => {
    const moved = { ...facts, language: 'en', kind: 'moved', service } as const;
    expect(serviceMessage({ ...moved, previous: service }, 'LINK').text).not.toMatch(/Time:|Venue:|Previously/);
    expect(serviceMessage({ ...moved, previous: { date: '2027-03-13' } }, '').text).toContain(
      'Previously: Sat 13 Mar 2027',
    );
  });

  test.each(LANGUAGES.flatMap((language) => MAIL_KINDS.map((kind) => ({ language, kind }))))(
    '$kind in $language is calm, suits every sect and ends with the stop link',
    (variant) => {
      const { subject, text } = serviceMessage({ ...facts, ...variant }, 'LINK');
      expect(subject + text).not.toMatch(/[!！]|冥福|追善|undefined|null/);
      expect(text).toMatch(/山田 太郎[^]*山田 花子[^]*\nLINK\n$/);
    },
  );
});

describe('calendar file', () => {
  afterEach(() => void vi.unstubAllGlobals());
  const entries = [
    { id: 'a', title: '月命日', date: '2027-12-31' },
    { id: 'b', title: '三回忌, 法要', date: '2027-03-14', time: '08:30', venue: '青山斎場' },
  ];

  test('holds whole days as dates and times as Japan time', () => {
    const file = calendarFile(entries, new Date(0));
    expect(file).toContain('UID:a@memorial-reminder');
    expect(file).toContain('DTSTART;VALUE=DATE:20271231\r\nDTEND;VALUE=DATE:20280101\r\n');
    expect(file).toContain(
      'DTSTART:20270313T233000Z\r\nDTEND:20270314T003000Z\r\nSUMMARY:三回忌\\, 法要\r\nLOCATION:青山斎場',
    );
  });

  test.each([undefined, {}])('is the same where crypto is %o, and leaves it so', (crypto) => {
    const expected = calendarFile(entries, new Date(0));
    vi.stubGlobal('crypto', crypto && {});
    expect(calendarFile(entries, new Date(0))).toBe(expected);
    expect(globalThis.crypto).toEqual(crypto);
  });
});
