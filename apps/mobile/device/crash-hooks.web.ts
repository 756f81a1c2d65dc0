import type { FaultReporter } from '@memorial/core';

export function catchCrashes(report: FaultReporter): () => void {
  const listening = new AbortController();
  // An event without an error is a notice of the browser's own, or comes from another origin's script.
  addEventListener('error', ({ error }) => error && report('uncaught-error', error), listening);
  addEventListener('unhandledrejection', ({ reason }) => report('unhandled-rejection', reason), listening);
  return () => listening.abort();
}
