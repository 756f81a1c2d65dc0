import type { FaultReporter } from '@memorial/core';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
    onHandled(): void;
  }): void;
}

/** Tells of every error that nothing caught, and then lets React Native deal with it as before. */
export function catchCrashes(report: FaultReporter): () => void {
  const previous = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, fatal) => {
    report(fatal ? 'fatal-error' : 'uncaught-error', error);
    previous(error, fatal);
  });

  // Hermes has room for one tracker. React Native installs its own in development only.
  if (!__DEV__) {
    (HermesInternal as Hermes | null)?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) => report('unhandled-rejection', reason),
      onHandled: () => undefined,
    });
  }
  return () => ErrorUtils.setGlobalHandler(previous);
}
