/** A problem that the developer can fix. `message` is one line with the cause and the remedy. */
export class SetupError extends Error {}

/** Runs a script's entry point. Only unexpected errors are printed with a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
