import { currentStatus, foldText, type Project } from '@aplomb/core';
import type { ScopeDigest } from '../../../shared/application/ports/RecordRepository';

export interface ListedProject {
  project: Project;
  status: Project['status'];
  total: number;
  /** The stamp of the project's newest record. */
  updatedAt: string;
}

function toListed(project: Project, digest?: ScopeDigest): ListedProject {
  const { total = 0, lineCount = 0, updatedAt = '' } = digest ?? {};
  return {
    project,
    total,
    status: currentStatus(project, lineCount),
    updatedAt: updatedAt > project.updatedAt ? updatedAt : project.updatedAt,
  };
}

/** The projects whose name holds every word of the search, most recently changed first. */
export function listProjects(
  projects: Project[],
  digests: ReadonlyMap<string, ScopeDigest>,
  search: string,
): ListedProject[] {
  const words = foldText(search).split(' ');
  return projects
    .filter(project =>
      words.every(word => foldText(project.name).includes(word)),
    )
    .map(project => toListed(project, digests.get(project.id)))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}
