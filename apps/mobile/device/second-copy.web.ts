import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '@/data/store/storage';

const table = createStore('memorial-second-copy', 'rows');

export const secondCopy: KeyValueStorage = {
  getAllKeys: () => keys<string>(table),
  async multiGet(wanted) {
    const texts = await getMany<string | undefined>([...wanted], table);
    return wanted.map((key, index) => [key, texts[index] ?? null] as const);
  },
  multiSet: (pairs) => setMany(pairs, table),
  multiRemove: (unwanted) => delMany([...unwanted], table),
};
