import type { RecordStore } from '../store/record-store';

const AFTER_EDIT_MS = 1000;
const WHILE_IDLE_MS = 5 * 60_000;
const FIRST_RETRY_MS = 3000;

export interface Schedule {
  /** Tries at once, as on launch, on return to the app and on reconnecting. */
  now(): void;
  stop(): void;
}

/** Runs `sync` shortly after edits, again with back-off when it fails, and now and then for other phones' changes. */
export function scheduleSync(store: RecordStore, sync: () => Promise<unknown>): Schedule {
  let nextTry: ReturnType<typeof setTimeout> | undefined;
  let afterEdit: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function tryIn(delay: number): void {
    clearTimeout(nextTry);
    // The spread keeps phones from all returning together after an outage.
    if (!stopped) nextTry = setTimeout(attempt, Math.min(delay, WHILE_IDLE_MS) * (0.75 + Math.random() / 4));
  }

  function attempt(): void {
    clearTimeout(nextTry);
    sync().then(
      () => {
        failures = 0;
        tryIn(WHILE_IDLE_MS);
      },
      () => tryIn(FIRST_RETRY_MS * 2 ** failures++),
    );
  }

  const unsubscribe = store.state.subscribe(({ records, pendingCount }, before) => {
    if (records === before.records || !pendingCount) return;
    clearTimeout(afterEdit);
    afterEdit = setTimeout(() => store.state.getState().pendingCount && attempt(), AFTER_EDIT_MS);
  });

  return {
    now() {
      failures = 0;
      attempt();
    },
    stop() {
      stopped = true;
      unsubscribe();
      clearTimeout(nextTry);
      clearTimeout(afterEdit);
    },
  };
}
