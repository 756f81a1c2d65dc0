import type { KeyValueStorage } from '../apps/mobile/data/store/storage';

/** Storage that writes one key at a time, as iOS does, and dies after `life.writes` of them. */
export function mortalStorage(life: { writes: number }, rows = new Map<string, string>()): KeyValueStorage {
  const step = (write: () => unknown) => {
    if (life.writes-- <= 0) throw new Error('The app died');
    write();
  };
  return {
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => step(() => rows.set(key, text))),
    multiRemove: async (keys) => keys.forEach((key) => step(() => rows.delete(key))),
  };
}
