import {
  parentProjectId,
  UNDO_WINDOW_MS,
  type AnyRecord,
  type SyncedRecord,
} from '@aplomb/core';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { records } from '../../shared/database/schema';
import { ApiError } from '../../shared/http/ApiError';
import { addJob } from '../../shared/jobs/addJob';
import { parseRecord } from './parseRecord';
import { addedLines, RecordMerge, type MergeOutcome } from './RecordMerge';
import { writeRecords } from './writeRecords';

async function loadStanding(
  tx: Queryable,
  ownerId: string,
  incoming: AnyRecord[],
): Promise<Map<string, SyncedRecord>> {
  const ids = new Set(
    incoming.flatMap(record => [
      record.id,
      parentProjectId(record) ?? record.id,
    ]),
  );
  const rows = await tx
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.ownerId, ownerId), inArray(records.id, [...ids])));
  return new Map(rows.map(({ body }) => [body.id, body]));
}

async function countLines(
  tx: Queryable,
  ownerId: string,
  newLines: AnyRecord[],
): Promise<Map<string, number>> {
  const counts = new Map<string, number>();
  for (const projectId of new Set(
    newLines.flatMap(line => parentProjectId(line) ?? []),
  )) {
    const inProject = and(
      eq(records.ownerId, ownerId),
      eq(records.projectId, projectId),
    );
    counts.set(
      projectId,
      await tx.$count(
        records,
        and(inProject, eq(records.type, 'lineItem'), isNull(records.deletedAt)),
      ),
    );
  }
  return counts;
}

/** Stores the records that win, in one transaction, and gives an outcome for each input. */
export function pushRecords(
  db: Queryable,
  ownerId: string,
  inputs: unknown[],
): Promise<MergeOutcome[]> {
  const now = new Date();
  const parsed = inputs.map(input => parseRecord(input, ownerId, now));
  const valid = parsed.filter(
    (item): item is AnyRecord => !(item instanceof ApiError),
  );

  return writeRecords(db, ownerId, async ({ tx, save }) => {
    const standing = await loadStanding(tx, ownerId, valid);
    const newLines = valid.filter(
      record => addedLines(record, standing.get(record.id)) > 0,
    );
    const merge = new RecordMerge(
      standing,
      await countLines(tx, ownerId, newLines),
    );
    const outcomes = parsed.map(item =>
      item instanceof ApiError ? { error: item } : merge.add(item),
    );

    await save(merge.winners);
    const deletedProjects = merge.winners.filter(
      record => record.type === 'project' && record.deletedAt,
    );
    for (const project of deletedProjects) {
      await addJob(
        tx,
        'purgeProject',
        { ownerId, projectId: project.id },
        { delayMs: UNDO_WINDOW_MS },
      );
    }
    return outcomes;
  });
}
