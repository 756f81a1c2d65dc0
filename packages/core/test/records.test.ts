import { describe, expect, it } from 'vitest';
import { boundedText, emailAddress, parseRecord, photoIdOf, photoUrlOf, requiredText, splitNotifyEmails } from '../src';

const id = '3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a59';
const stamp = { id, updatedAt: '2024-02-01T00:00:00.000Z' };
const taro = { ...stamp, name: 'Taro', deathDate: '2024-01-31' };
const service = { ...stamp, deceasedId: id, title: '49th day', date: '2024-03-19' };
const messageOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

describe('a record from outside', () => {
  it('gets its defaults and loses unknown fields', () => {
    expect(parseRecord('deceased', { ...taro, role: 'staff' }).data).toEqual({
      ...taro,
      source: 'manual',
      deleted: false,
    });
    expect(parseRecord('services', service).data).toMatchObject({ leadDays: 7, status: 'planned' });
  });

  it('keeps old dates and old kanji forms as they are', () => {
    const ancestor = { ...taro, name: '\ufa19田 𠮷蔵', birthDate: '1895-03-01', deathDate: '1945-08-06' };
    expect(parseRecord('deceased', ancestor).data).toMatchObject(ancestor);
  });

  it('has its stamp put in UTC, so that stamps compare as text', () => {
    expect(parseRecord('deceased', { ...taro, updatedAt: '2024-02-01T09:00:00+09:00' }).data.updatedAt).toBe(
      stamp.updatedAt,
    );
  });

  it('keeps no content once deleted', () => {
    expect(parseRecord('deceased', { ...taro, deleted: true }).data).toEqual({ ...stamp, deleted: true });
  });

  it('names its photo by id alone', () => {
    expect(photoIdOf(parseRecord('deceased', { ...taro, photoUrl: photoUrlOf(id) }).data.photoUrl)).toBe(id);
  });

  it.each([
    ['deceased', 'name', { ...taro, name: '　' }],
    ['deceased', 'deathDate', { ...taro, deathDate: '2023-02-29' }],
    ['deceased', 'birthDate', { ...taro, birthDate: '2024-01-31' }],
    ['deceased', 'photoUrl', { ...taro, photoUrl: 'file:///cache/photo.jpg' }],
    ['deceased', 'updatedAt', { ...taro, updatedAt: 'yesterday' }],
    ['deceased', 'id', { ...taro, id: '1' }],
    ['services', 'leadDays', { ...service, leadDays: 31 }],
    ['services', 'leadDays', { ...service, leadDays: -1 }],
    ['services', 'time', { ...service, time: '24:00' }],
    ['treeMembers', 'birthDate', { ...taro, birthDate: '2025-01-01' }],
  ])('of kind %s is refused for a bad %s', (kind, field, record) => {
    expect(parseRecord(kind, record).error.issues.map(({ path }) => path[0])).toEqual([field]);
  });

  it.each([null, undefined, 7, 'text', [[]]])('is refused, not thrown at, when it is %j', (value) => {
    expect(parseRecord('deceased', value).success).toBe(false);
  });
});

describe('a text field', () => {
  it('counts characters as people do, and names the limit', () => {
    expect(boundedText(100).safeParse('𠮷'.repeat(100)).success).toBe(true);
    expect(messageOf(boundedText(100), '𠮷'.repeat(101))).toMatch('100 characters');
    expect(messageOf(requiredText(100, 'ja'), 'あ'.repeat(1_000_000))).toMatch('100文字');
  });

  it.each(['a\0b', 'a\ud842'])('refuses %j, which the database cannot store', (text) => {
    expect(messageOf(boundedText(100), text)).toMatch('cannot be stored');
  });
});

describe('an e-mail address', () => {
  it.each([
    ' Taro@Example.com ',
    'ｔａｒｏ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    'Taro <taro@example.com>',
    'mailto:taro@example。com',
  ])('%s is one and the same', (typed) => expect(emailAddress().parse(typed)).toBe('taro@example.com'));

  it.each([
    ['ta..ro@example.com', 'does not deliver'],
    ['taro.@example.com', 'does not deliver'],
    ['taro@example', 'not an e-mail address'],
    ['taro@example.com\nBcc: jiro@example.com', 'not an e-mail address'],
    ['', 'Please enter'],
  ])('%j is refused with its cause', (typed, cause) => {
    expect(messageOf(emailAddress(), typed)).toMatch(cause);
  });

  it('is mailed only among the oldest ten, and once, in whatever order the rows come', () => {
    const rows = [...'aabcdefghijk'].map((name, n) => ({
      id: `${n + 10}`,
      updatedAt: stamp.updatedAt,
      address: `${name}@example.com`,
    }));
    const { mailed, excess } = splitNotifyEmails([...rows].reverse());
    expect(mailed).toHaveLength(10);
    expect(excess).toEqual([rows[1], rows[11]]);
  });
});
