import { useStore } from 'zustand';
import type { Profile } from '@memorial/core';
import { session } from '@/context/session';

/** The account and member, while this phone is signed in. */
export const useProfile = (): Profile | undefined => useStore(session, ({ profile }) => profile);
