import type { LiveRecord, RecordKind } from '@memorial/core';
import type { StoreState } from './record-store';

export function findRecord<Kind extends RecordKind>(
  { records }: StoreState,
  kind: Kind,
  id?: string | null,
): LiveRecord<Kind> | undefined {
  return id ? (records[kind] as LiveRecord<Kind>[]).find((record) => record.id === id) : undefined;
}
