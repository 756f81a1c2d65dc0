import { useStore } from 'zustand';
import { store } from '@/context/records';
import { valueIn, type LocalValue } from '@/data/store/local-values';

export const useLocalValue = <Value>(value: LocalValue<Value>): Value =>
  useStore(store.state, ({ local }) => valueIn(local, value));
