/** Something that stays on this phone and never syncs. Its name is part of the stored format. */
export interface LocalValue<Value> {
  name: string;
  fallback: Value;
}

export const localValue = <Value>(name: string, fallback: Value): LocalValue<Value> => ({ name, fallback });

export const valueIn = <Value>(local: Record<string, unknown>, { name, fallback }: LocalValue<Value>): Value =>
  (local[name] ?? fallback) as Value;

/** The server's clock less the phone's, in milliseconds. Edits are stamped with it added. */
export const CLOCK_OFFSET = localValue('clockOffset', 0);

/** Where the last pull ended. Without one, the next sync pulls everything. */
export const SYNC_CURSOR = localValue<string | null>('syncCursor', null);

/** How many unreadable rows the user has been told of. */
export const SET_ASIDE_TOLD_OF = localValue('setAsideToldOf', 0);
