import type { AxiosInstance } from 'axios';
import type { ZodType } from 'zod';
import { announcementListSchema, couponListSchema, type Announcement, type Coupon } from '@memorial/core';
import { localValue, type LocalValue } from '@/data/store/local-values';
import type { RecordStore } from '@/data/store/record-store';

/** A list that the company publishes. The phone keeps the last copy, and which of its items were opened. */
export interface CompanyList<Item> {
  path: string;
  schema: ZodType<{ items: Item[] }>;
  /** `null` until the server has answered once. */
  items: LocalValue<Item[] | null>;
  readIds: LocalValue<string[]>;
}

const companyList = <Item>(name: string, schema: CompanyList<Item>['schema']): CompanyList<Item> => ({
  path: `/${name}`,
  schema,
  items: localValue<Item[] | null>(name, null),
  readIds: localValue<string[]>(`${name}Read`, []),
});

export const ANNOUNCEMENTS = companyList<Announcement>('announcements', announcementListSchema);
export const COUPONS = companyList<Coupon>('coupons', couponListSchema);

export async function downloadList<Item>(
  { api, store }: { api: AxiosInstance; store: RecordStore },
  list: CompanyList<Item>,
): Promise<Item[]> {
  const { items } = list.schema.parse((await api.get(list.path)).data);
  if (JSON.stringify(items) !== JSON.stringify(store.readLocal(list.items))) await store.writeLocal(list.items, items);
  return items;
}

export async function markRead(store: RecordStore, { readIds }: CompanyList<unknown>, id: string): Promise<void> {
  if (!store.readLocal(readIds).includes(id)) await store.writeLocal(readIds, (ids) => [...ids, id]);
}
