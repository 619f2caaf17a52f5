import {
  parentProjectId,
  UNDO_WINDOW_MS,
  type AnyRecord,
  type PushReply,
} from '@aplomb/core';
import type { Queryable } from '../../shared/database/openDatabase';
import { ApiError } from '../../shared/http/ApiError';
import { addJob } from '../../shared/jobs/addJob';
import { parseRecord } from './parseRecord';
import { addedLines, RecordMerge, type MergeOutcome } from './RecordMerge';
import { prepareStatements, type Statements } from './statements';
import { writeRecords } from './writeRecords';

type Parsed = AnyRecord | ApiError;

interface Decision {
  /** The decision holds for as long as the owner's counter has this value. */
  counter: number;
  outcomes: MergeOutcome[];
  winners: AnyRecord[];
}

/** Stores the records that win, all or none, and gives an outcome for each input. */
export type PushRecords = (
  ownerId: string,
  inputs: unknown[],
) => Promise<MergeOutcome[]>;

function projectIdsOf(records: AnyRecord[]): Set<string> {
  return new Set(records.flatMap(record => parentProjectId(record) ?? []));
}

function isDeletedProject(record: AnyRecord): boolean {
  return record.type === 'project' && record.deletedAt !== undefined;
}

async function decide(
  statements: Statements,
  ownerId: string,
  parsed: Parsed[],
): Promise<Decision> {
  const valid = parsed.flatMap(item => (item instanceof ApiError ? [] : item));
  const { counter, byId } = await statements.load(ownerId, [
    ...valid.map(record => record.id),
    ...projectIdsOf(valid),
  ]);
  const newLines = valid.filter(
    record => addedLines(record, byId.get(record.id)) > 0,
  );
  const lineCounts = new Map<string, number>();
  for (const projectId of projectIdsOf(newLines)) {
    lineCounts.set(projectId, await statements.countLines(ownerId, projectId));
  }
  const merge = new RecordMerge(byId, lineCounts);
  const outcomes = parsed.map(item =>
    item instanceof ApiError ? { error: item } : merge.add(item),
  );
  return { counter, outcomes, winners: merge.winners };
}

function pushUnderLock(
  db: Queryable,
  ownerId: string,
  parsed: Parsed[],
): Promise<MergeOutcome[]> {
  return writeRecords(db, ownerId, async ({ tx, save }) => {
    const decision = await decide(prepareStatements(tx), ownerId, parsed);
    await save(decision.winners);
    for (const project of decision.winners.filter(isDeletedProject)) {
      await addJob(
        tx,
        'purgeProject',
        { ownerId, projectId: project.id, stamp: project.updatedAt },
        { delayMs: UNDO_WINDOW_MS },
      );
    }
    return decision.outcomes;
  });
}

/**
 * Most pushes take one read and one write, with no transaction around them. The lock is taken
 * only if another write came between the two, or if a purge must be queued with the records.
 */
export function preparePush(db: Queryable): PushRecords {
  const statements = prepareStatements(db);

  return async (ownerId, inputs) => {
    const now = new Date();
    const parsed = inputs.map(input => parseRecord(input, ownerId, now));
    const { counter, outcomes, winners } = await decide(
      statements,
      ownerId,
      parsed,
    );
    const isSaved =
      !winners.some(isDeletedProject) &&
      (await statements.save(ownerId, counter, winners));
    return isSaved ? outcomes : pushUnderLock(db, ownerId, parsed);
  };
}

export function toPushReply(outcomes: MergeOutcome[]): PushReply {
  return {
    results: outcomes.map(({ record, error }) => ({
      record,
      error: error?.toReply(),
    })),
    serverTime: new Date().toISOString(),
  };
}
