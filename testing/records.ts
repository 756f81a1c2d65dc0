import { randomUUID } from 'node:crypto';
import {
  DEFAULT_SETTINGS,
  SETTINGS_ID,
  stampAfter,
  type Deceased,
  type MemorialService,
  type NotifyEmail,
  type SettingsRecord,
  type Tombstone,
  type TreeLink,
  type TreeMember,
} from '@memorial/core';

const fresh = () => ({ id: randomUUID(), updatedAt: new Date().toISOString(), deleted: false as const });

export const aPerson = (fields: Partial<Deceased> = {}): Deceased => ({
  ...fresh(),
  name: '山田 太郎',
  deathDate: '2024-01-31',
  source: 'manual',
  ...fields,
});

export const aService = (deceasedId: string, fields: Partial<MemorialService> = {}): MemorialService => ({
  ...fresh(),
  deceasedId,
  title: '三十三回忌',
  date: '2056-01-31',
  leadDays: 7,
  status: 'planned',
  ...fields,
});

export const anAddress = (deceasedId: string, fields: Partial<NotifyEmail> = {}): NotifyEmail => ({
  ...fresh(),
  deceasedId,
  address: `relative-${randomUUID().slice(0, 8)}@example.com`,
  ...fields,
});

export const aTreeMember = (fields: Partial<TreeMember> = {}): TreeMember => ({
  ...fresh(),
  name: '山田 一郎',
  gender: 'unspecified',
  ...fields,
});

export const aTreeLink = (fromId: string, toId: string, fields: Partial<TreeLink> = {}): TreeLink => ({
  ...fresh(),
  fromId,
  toId,
  type: 'parent',
  ...fields,
});

export const someSettings = (fields: Partial<SettingsRecord> = {}): SettingsRecord => ({
  ...fresh(),
  ...DEFAULT_SETTINGS,
  id: SETTINGS_ID,
  language: 'en',
  ...fields,
});

/** The record as a phone would send it after an edit made now. */
export function edited<Row extends { updatedAt: string }>(record: Row, fields: Partial<Row> = {}): Row {
  return { ...record, updatedAt: stampAfter(record.updatedAt, Date.now()), ...fields };
}

export function tombstoneOf({ id, updatedAt }: { id: string; updatedAt: string }): Tombstone {
  return edited({ id, updatedAt, deleted: true });
}
