const DEADLINE_MS = 10_000;

/** A call to the system that never answers would otherwise hold up every later rebuild. */
export function withinDeadline<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The system did not answer')), DEADLINE_MS);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
