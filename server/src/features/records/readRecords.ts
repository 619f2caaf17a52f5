import {
  estimatePartsOf,
  liveRecords,
  type AnyRecord,
  type EstimateParts,
  type Project,
  type RecordOf,
  type RecordType,
} from '@aplomb/core';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { records } from '../../shared/database/schema';
import { ApiError } from '../../shared/http/ApiError';

async function selectLive(
  db: Queryable,
  ownerId: string,
  condition: SQL | undefined,
): Promise<AnyRecord[]> {
  const rows = await db
    .select({ body: records.body })
    .from(records)
    .where(
      and(eq(records.ownerId, ownerId), isNull(records.deletedAt), condition),
    );
  // A tombstone is always deleted, so these are whole records.
  return rows.map(row => row.body as AnyRecord);
}

export async function findRecord<Type extends RecordType>(
  db: Queryable,
  ownerId: string,
  type: Type,
  id: string,
): Promise<RecordOf<Type> | undefined> {
  return liveRecords(
    await selectLive(db, ownerId, eq(records.id, id)),
    type,
  )[0];
}

/** The user's records of one type, in one project if it is given. */
export async function listRecords<Type extends RecordType>(
  db: Queryable,
  ownerId: string,
  type: Type,
  projectId?: string,
): Promise<RecordOf<Type>[]> {
  const inProject = projectId ? eq(records.projectId, projectId) : undefined;
  return liveRecords(
    await selectLive(db, ownerId, and(eq(records.type, type), inProject)),
    type,
  );
}

export async function requireProject(
  db: Queryable,
  ownerId: string,
  projectId: string,
): Promise<Project> {
  const project = await findRecord(db, ownerId, 'project', projectId);
  if (!project) {
    throw new ApiError('unknown_project', 'There is no such project.');
  }
  return project;
}

/** A project's zones, packages and lines as a JSON list. One query reads them, so they are of one moment. */
export async function loadEstimateJson(
  db: Queryable,
  ownerId: string,
  projectId: string,
): Promise<string> {
  const [row] = await db
    .select({ json: sql<string | null>`json_agg(${records.body})::text` })
    .from(records)
    .where(
      and(
        eq(records.ownerId, ownerId),
        eq(records.projectId, projectId),
        inArray(records.type, ['zone', 'workPackage', 'lineItem']),
        isNull(records.deletedAt),
      ),
    );
  return row?.json ?? '[]';
}

export async function loadEstimateParts(
  db: Queryable,
  ownerId: string,
  projectId: string,
): Promise<EstimateParts> {
  return estimatePartsOf(
    JSON.parse(await loadEstimateJson(db, ownerId, projectId)),
  );
}
