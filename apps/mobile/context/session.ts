import { createStore } from 'zustand/vanilla';
import type { Profile } from '@memorial/core';

export interface Session {
  token?: string;
  /** Present while this phone is signed in. */
  profile?: Profile;
}

export const session = createStore<Session>(() => ({}));
