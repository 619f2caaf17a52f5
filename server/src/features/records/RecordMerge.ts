import {
  isTombstone,
  LIMITS,
  parentProjectId,
  supersedes,
  type AnyRecord,
  type SyncedRecord,
} from '@aplomb/core';
import { ApiError } from '../../shared/http/ApiError';

export type MergeOutcome =
  | { record: SyncedRecord; error?: undefined }
  | { error: ApiError; record?: SyncedRecord };

function isLiveLine(record: SyncedRecord | undefined): boolean {
  return record?.type === 'lineItem' && !record.deletedAt;
}

/** By how much a record changes its project's count of lines. */
export function addedLines(
  incoming: AnyRecord,
  current: SyncedRecord | undefined,
): number {
  return Number(isLiveLine(incoming)) - Number(isLiveLine(current));
}

/** Decides, one record of a push after another, which version stands. */
export class RecordMerge {
  private readonly won = new Map<string, AnyRecord>();

  constructor(
    /** The stored versions of the pushed records and of their projects, by id. */
    private readonly standing: Map<string, SyncedRecord>,
    private readonly lineCounts: Map<string, number>,
  ) {}

  get winners(): AnyRecord[] {
    return [...this.won.values()];
  }

  add(incoming: AnyRecord): MergeOutcome {
    const current = this.standing.get(incoming.id);
    const projectId = parentProjectId(incoming);
    const project = projectId ? this.standing.get(projectId) : current;

    if (project && isTombstone(project)) {
      return {
        record: project,
        error: new ApiError('project_purged', 'This project was deleted.'),
      };
    }
    if (projectId && project?.type !== 'project') {
      return {
        error: new ApiError('unknown_project', 'There is no such project.'),
      };
    }
    if (
      current &&
      (current.type !== incoming.type || parentProjectId(current) !== projectId)
    ) {
      return {
        error: new ApiError(
          'invalid_record',
          'A record keeps its type and its project.',
        ),
      };
    }
    if (current && !supersedes(incoming, current)) {
      return { record: current };
    }
    if (incoming.type === 'lineItem') {
      const lineCount =
        (this.lineCounts.get(incoming.projectId) ?? 0) +
        addedLines(incoming, current);
      if (lineCount > LIMITS.linesPerProject) {
        return {
          error: new ApiError(
            'limit_reached',
            `A project holds at most ${LIMITS.linesPerProject} lines.`,
          ),
        };
      }
      this.lineCounts.set(incoming.projectId, lineCount);
    }
    this.standing.set(incoming.id, incoming);
    this.won.set(incoming.id, incoming);
    return { record: incoming };
  }
}
