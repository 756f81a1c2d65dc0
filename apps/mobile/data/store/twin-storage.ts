import type { FaultReporter } from '@memorial/core';
import { decodeRow, isStoreKey, type Row } from './rows';
import type { KeyValueStorage } from './storage';

const SET_ASIDE = 'set-aside.';

export interface Loaded {
  rows: Row[];
  /** Rows came from the second copy or were lost, so what the phone holds may be behind its sync cursor. */
  damaged: boolean;
  setAsideCount: number;
}

export interface TwinStorage {
  load(): Promise<Loaded>;
  write(pairs: [string, string][]): Promise<void>;
  erase(keys: string[]): Promise<void>;
}

/**
 * AsyncStorage can come up empty after a failed open, on both systems. So every row is also written to a second
 * copy, which fills in whatever the first lacks.
 */
export function createTwinStorage(
  first: KeyValueStorage,
  second: KeyValueStorage,
  reportFault: FaultReporter,
): TwinStorage {
  const onSecondFailed = (error: unknown): void => reportFault('second-copy-failed', error);

  async function read(
    storage: KeyValueStorage,
    keys: string[],
  ): Promise<{ rows: Row[]; good: [string, string][]; bad: [string, string][] }> {
    const found = { rows: [] as Row[], good: [] as [string, string][], bad: [] as [string, string][] };
    for (const [key, text] of keys.length ? await storage.multiGet(keys) : []) {
      const row = decodeRow(key, text ?? '');
      if (row) found.rows.push(row);
      (row ? found.good : found.bad).push([key, text ?? '']);
    }
    return found;
  }

  // The bytes move to a key of their own, where no later save can overwrite them.
  async function setAside(storage: KeyValueStorage, bad: [string, string][]): Promise<void> {
    if (!bad.length) return;
    reportFault('record-unreadable');
    await storage.multiSet(bad.map(([key, text]) => [`${SET_ASIDE}${Date.now()}.${key}`, text]));
    await storage.multiRemove(bad.map(([key]) => key));
  }

  async function load(): Promise<Loaded> {
    const [firstKeys, secondKeys] = await Promise.all([first.getAllKeys(), second.getAllKeys()]);
    const main = await read(first, firstKeys.filter(isStoreKey));
    const inFirst = new Set(main.good.map(([key]) => key));
    const spare = await read(
      second,
      secondKeys.filter((key) => isStoreKey(key) && !inFirst.has(key)),
    );

    await setAside(first, main.bad);
    await setAside(second, spare.bad);
    if (spare.good.length) {
      reportFault('store-recovered');
      await first.multiSet(spare.good).catch((error: unknown) => reportFault('storage-write-failed', error));
    }
    const inSecond = new Set(secondKeys);
    const uncopied = main.good.filter(([key]) => !inSecond.has(key));
    if (uncopied.length) await second.multiSet(uncopied).catch(onSecondFailed);

    return {
      rows: [...main.rows, ...spare.rows],
      damaged: main.bad.length + spare.bad.length + spare.good.length > 0,
      setAsideCount: firstKeys.filter((key) => key.startsWith(SET_ASIDE)).length + main.bad.length,
    };
  }

  return {
    load,
    async write(pairs) {
      await first.multiSet(pairs);
      await second.multiSet(pairs).catch(onSecondFailed);
    },
    // The second copy goes first: a row left only there would come back at the next start.
    async erase(keys) {
      await second.multiRemove(keys);
      await first.multiRemove(keys);
    },
  };
}
