import {
  idSchema,
  isTombstone,
  nextStamp,
  timestampSchema,
} from '@aplomb/core';
import { and, eq } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { Queryable } from '../../shared/database/openDatabase';
import { files, records, users } from '../../shared/database/schema';
import type { ServerContext } from '../../shared/ServerContext';
import { removeFiles } from '../files';
import { writeRecords } from '../records';

const deletionSchema = z.object({
  ownerId: idSchema,
  projectId: idSchema,
  stamp: timestampSchema,
});
type Deletion = z.infer<typeof deletionSchema>;

/**
 * Leaves an empty tombstone in place of the project. False if the deletion no longer stands:
 * an edit has brought the project back, or a later deletion has 10 s of its own to wait.
 */
function purgeRecords(
  db: Queryable,
  { ownerId, projectId, stamp }: Deletion,
): Promise<boolean> {
  return writeRecords(db, ownerId, async ({ tx, save }) => {
    const ofOwner = eq(records.ownerId, ownerId);
    const [row] = await tx
      .select()
      .from(records)
      .where(and(ofOwner, eq(records.id, projectId)));
    const project = row?.body;
    if (project && isTombstone(project)) {
      return true;
    }
    if (!project?.deletedAt || project.updatedAt !== stamp) {
      return false;
    }
    const purgedAt = nextStamp(Date.now(), stamp);
    await tx
      .delete(records)
      .where(and(ofOwner, eq(records.projectId, projectId)));
    await save([
      {
        type: 'project',
        id: projectId,
        updatedAt: purgedAt,
        deletedAt: project.deletedAt,
        purgedAt,
      },
    ]);
    return true;
  });
}

/** Safe to run again: a second try removes the files that the first left. */
export async function purgeProject(
  context: ServerContext,
  deletion: Deletion,
): Promise<void> {
  const { ownerId, projectId } = deletion;
  const hasAccount =
    (await context.db.$count(users, eq(users.id, ownerId))) > 0;
  if (hasAccount && (await purgeRecords(context.db, deletion))) {
    await removeFiles(context, ownerId, eq(files.projectId, projectId));
  }
}

export function purgeTasks(context: ServerContext): TaskList {
  return {
    purgeProject: payload =>
      purgeProject(context, deletionSchema.parse(payload)),
  };
}
