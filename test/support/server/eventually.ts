import { vi } from 'vitest';

/** Waits for what a job does, for long enough on a busy machine. */
export function eventually<Result>(check: () => Result | Promise<Result>) {
  return vi.waitFor(check, { timeout: 30_000 });
}
