import { chunk, LIMITS } from '@aplomb/core';
import { aLine } from '../support/builders';
import type { Caller } from '../support/Caller';

/** Pushes this many new lines, in as many calls as that takes. */
export async function fillProject(
  owner: Caller,
  projectId: string,
  lineCount: number,
) {
  const lines = Array.from({ length: lineCount }, () => aLine({ projectId }));
  for (const batch of chunk(lines, LIMITS.recordsPerCall)) {
    await owner.push(...batch);
  }
  return lines;
}
