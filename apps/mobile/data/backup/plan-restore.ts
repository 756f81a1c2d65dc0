import { DEFAULT_SETTINGS, RECORD_KINDS, type LiveRecord, type RecordKind, type SyncedRecord } from '@memorial/core';
import type { Write } from '../store/record-store';
import type { Entries, VisibleRecords } from '../store/visible-records';

export interface Step extends Write {
  record: LiveRecord;
  /** `revived` had been deleted since the file was saved. */
  outcome: 'added' | 'updated' | 'revived';
}

export interface RestoreRules {
  /** Whether what was deleted since the file was saved comes back. */
  revive: boolean;
  /** The settings that may have been chosen on this phone, even where they equal the default. */
  chosenSettings: readonly string[];
  stampAfter(previous: string): string;
}

/** The records without which this one is not shown. */
function parentsOf(kind: RecordKind, record: LiveRecord): [RecordKind, string][] {
  if ('fromId' in record) return [record.fromId, record.toId].map((id) => ['treeMembers', id]);
  const person = kind !== 'treeMembers' && 'deceasedId' in record && record.deceasedId;
  return person ? [['deceased', person]] : [];
}

const sentAtOf = (record?: SyncedRecord): string | undefined =>
  (record && 'emailSentAt' in record && record.emailSentAt) || undefined;

/**
 * What a restore would write. As in a sync the later edit wins, and a record keeps its stamp, so a later edit that
 * only the server holds wins too. Planning again after it has been written gives nothing.
 */
export function planRestore(entries: Entries, saved: VisibleRecords, rules: RestoreRules): Step[] {
  const { revive, chosenSettings, stampAfter } = rules;
  const steps = new Map<string, Step>();
  const here = (kind: RecordKind, id: string): SyncedRecord | undefined => entries[kind].get(id)?.record;
  const stepOf = (kind: RecordKind, id: string): Step | undefined => steps.get(`${kind}/${id}`);
  const put = (kind: RecordKind, outcome: Step['outcome'], record: LiveRecord): void =>
    void steps.set(`${kind}/${record.id}`, { kind, outcome, record, pending: true });

  /** An address or a link that was removed by itself was removed on purpose, and stays so. */
  function comesBack(kind: RecordKind, record: LiveRecord, deletedAt: string): boolean {
    if (kind !== 'notifyEmails' && kind !== 'treeLinks') return revive;
    return parentsOf(kind, record).some(
      (parent) => stepOf(...parent)?.outcome === 'revived' && (here(...parent)?.updatedAt ?? '') <= deletedAt,
    );
  }

  function settle(kind: RecordKind, record: LiveRecord): void {
    if (!parentsOf(kind, record).every((parent) => stepOf(...parent) ?? here(...parent)?.deleted === false)) return;
    const mine = here(kind, record.id);
    const savedIsLater = !mine || record.updatedAt > mine.updatedAt;
    if (!mine || mine.deleted) {
      if (savedIsLater) put(kind, 'added', record);
      else if (mine && comesBack(kind, record, mine.updatedAt)) {
        put(kind, 'revived', { ...record, updatedAt: stampAfter(mine.updatedAt) });
      }
      return;
    }
    // Whichever copy knows that the e-mail went is right about that.
    const emailSentAt = sentAtOf(mine) ?? sentAtOf(record);
    if (savedIsLater || emailSentAt !== sentAtOf(mine)) {
      put(kind, 'updated', { ...(savedIsLater ? record : mine), ...(emailSentAt && { emailSentAt }) });
    }
  }

  /** Deleting a person unlinked their place in the tree. */
  function relink({ id, deceasedId }: LiveRecord<'treeMembers'>): void {
    const mine = entries.treeMembers.get(id)?.record;
    if (!deceasedId || stepOf('deceased', deceasedId)?.outcome !== 'revived') return;
    if (!mine || mine.deleted || mine.deceasedId || stepOf('treeMembers', id)) return;
    put('treeMembers', 'updated', { ...mine, deceasedId, updatedAt: stampAfter(mine.updatedAt) });
  }

  /** Choosing the language on a new phone makes its settings the later ones, but says nothing about the others. */
  function fillInSettings(record: LiveRecord<'settings'>): void {
    const mine = entries.settings.get(record.id)?.record;
    if (!mine || mine.deleted || stepOf('settings', mine.id)) return;
    const unset = (Object.keys(DEFAULT_SETTINGS) as (keyof typeof DEFAULT_SETTINGS)[]).filter(
      (key) => !chosenSettings.includes(key) && mine[key] === DEFAULT_SETTINGS[key] && mine[key] !== record[key],
    );
    if (unset.length)
      put('settings', 'updated', { ...mine, ...Object.fromEntries(unset.map((key) => [key, record[key]])) });
  }

  for (const kind of RECORD_KINDS) for (const record of saved[kind]) settle(kind, record);
  saved.treeMembers.forEach(relink);
  saved.settings.forEach(fillInSettings);
  return [...steps.values()];
}
