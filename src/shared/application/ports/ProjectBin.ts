import type { Project } from '@aplomb/core';

/** Keeps a deleted project on the phone for as long as Undo is on offer, across restarts. */
export interface ProjectBin {
  put(projectId: string): Promise<void>;
  undo(projectId: string): Promise<void>;
  list(): Promise<Project[]>;
  /** Makes every waiting deletion final. */
  empty(): Promise<void>;
}
