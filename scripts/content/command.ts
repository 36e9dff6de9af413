/** Runs a command's body. An editor gets a failure as one sentence, not as a stack. */
export function runCommand(main: () => void | Promise<void>) {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    });
}
