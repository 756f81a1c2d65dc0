import type { TokenVault } from '@/data/account/session';

const KEY = 'session';

export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
};
