export type AddCleanup = (cleanupStep: () => Promise<void>) => void;

export interface Stoppable {
  stop(): Promise<void>;
}

/** Runs the steps that `start` registers, in reverse order, on `stop` or when `start` fails. */
export async function startWithCleanup<Result>(
  start: (addCleanup: AddCleanup) => Promise<Result>,
): Promise<Result & Stoppable> {
  const cleanupSteps: (() => Promise<void>)[] = [];
  let cleanup: Promise<void> | undefined;

  async function runCleanup(): Promise<void> {
    for (const cleanupStep of cleanupSteps.toReversed()) {
      await cleanupStep();
    }
  }

  try {
    const result = await start(cleanupStep => cleanupSteps.push(cleanupStep));
    return {...result, stop: () => (cleanup ??= runCleanup())};
  } catch (error) {
    await runCleanup();
    throw error;
  }
}
