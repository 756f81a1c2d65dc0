import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Language } from '@memorial/core';
import { currentSettings, store } from '@/context/records';
import type { SyncedSettings } from '@/data/store/settings';

export const useSettings = (): SyncedSettings => useStore(store.state, useShallow(currentSettings));

export const useLanguage = (): Language => useStore(store.state, () => currentSettings().language);
