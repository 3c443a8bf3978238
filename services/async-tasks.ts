/** Rejection handler for work that is repeated later or whose failure loses nothing. */
export function ignoreError(): void {}

/** Calls made while `task` is running receive the result of that run. */
export function shareConcurrentCalls<Result>(
  task: () => Promise<Result>,
): () => Promise<Result> {
  let activeRun: Promise<Result> | null = null;
  return () => {
    activeRun ??= task().finally(() => {
      activeRun = null;
    });
    return activeRun;
  };
}

/** Calls made while `task` is running share one further run, which starts after it. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let previousRun: Promise<void> = Promise.resolve();
  let nextRun: Promise<void> | null = null;
  return () => {
    if (nextRun === null) {
      nextRun = previousRun.then(() => {
        nextRun = null;
        return task();
      });
      previousRun = nextRun.catch(ignoreError);
    }
    return nextRun;
  };
}

/** Resolves when `promise` settles or after `timeoutMs`, whichever is first. */
function waitForSettlement(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    void promise.catch(ignoreError).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Starts each task `intervalMs` after the previous one, or as soon as that one has settled. */
export function createStaggeredRunner(
  intervalMs: number,
): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let nextStart: Promise<void> = Promise.resolve();
  return task => {
    const result = nextStart.then(task);
    nextStart = nextStart.then(() => waitForSettlement(result, intervalMs));
    return result;
  };
}

export type KeyedMutex = <Result>(
  keys: string[],
  task: () => Promise<Result>,
) => Promise<Result>;

/** Tasks that have a key in common run one at a time, in call order. */
export function createKeyedMutex(): KeyedMutex {
  const lastRunByKey = new Map<string, Promise<unknown>>();
  return (keys, task) => {
    const result = Promise.all(keys.map(key => lastRunByKey.get(key))).then(
      task,
    );
    const run: Promise<void> = result.catch(ignoreError).then(() => {
      keys
        .filter(key => lastRunByKey.get(key) === run)
        .forEach(key => lastRunByKey.delete(key));
    });
    keys.forEach(key => lastRunByKey.set(key, run));
    return result;
  };
}
