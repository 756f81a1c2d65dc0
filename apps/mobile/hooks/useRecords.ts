import { useStore } from 'zustand';
import type { LiveRecord, RecordKind } from '@memorial/core';
import { store } from '@/context/records';

export function useRecords<Kind extends RecordKind>(kind: Kind): LiveRecord<Kind>[] {
  return useStore(store.state, ({ records }): LiveRecord<Kind>[] => records[kind]);
}

/** Nothing once the record is deleted, which a sync can do at any moment. */
export function useRecord<Kind extends RecordKind>(kind: Kind, id?: string | null): LiveRecord<Kind> | undefined {
  return useStore(store.state, ({ records }) =>
    (records[kind] as LiveRecord<Kind>[]).find((record) => record.id === id),
  );
}
