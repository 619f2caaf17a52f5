/** A problem that the operator can mend. Its message says how, in one line. */
export class StartupError extends Error {}

export function exitWithReason(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
