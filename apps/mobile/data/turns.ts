export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in the order given. A task that fails does not stop the next. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const turn = last.then(task);
    last = turn.catch(() => undefined);
    return turn;
  };
}

/** As `Promise.all`, but a failure waits for the others, so that nothing is still running when it is handled. */
export async function allFinished(tasks: unknown[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
