/** The server pulls a stamp further ahead than this back to its own time. */
export const STAMP_LEAD_MS = 5 * 60_000;

/** The stamp of an edit made at `nowMs`: later than the version that it edits, whatever the clock says. */
export function stampAfter(previous: string | undefined, nowMs: number): string {
  return new Date(previous ? Math.max(nowMs, Date.parse(previous) + 1) : nowMs).toISOString();
}

/** The one conflict rule, deletions included: the later stamp wins, and on a tie the server's copy stays. */
export function beatsServerCopy(fromPhone: { updatedAt: string }, onServer: { updatedAt: string }): boolean {
  return fromPhone.updatedAt > onServer.updatedAt;
}
