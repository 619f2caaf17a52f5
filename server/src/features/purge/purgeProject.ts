import { idSchema, isTombstone, nextStamp } from '@aplomb/core';
import { and, eq } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { Queryable } from '../../shared/database/openDatabase';
import { files, records, users } from '../../shared/database/schema';
import type { ServerContext } from '../../shared/ServerContext';
import { removeFiles } from '../files';
import { writeRecords } from '../records';

const payloadSchema = z.object({ ownerId: idSchema, projectId: idSchema });

/** Leaves an empty tombstone in place of the project. False if a later edit brought the project back. */
function purgeRecords(
  db: Queryable,
  ownerId: string,
  projectId: string,
): Promise<boolean> {
  return writeRecords(db, ownerId, async ({ tx, save }) => {
    const ofOwner = eq(records.ownerId, ownerId);
    const [row] = await tx
      .select()
      .from(records)
      .where(and(ofOwner, eq(records.id, projectId)));
    const project = row?.body;
    if (!project?.deletedAt) {
      return false;
    }
    if (!isTombstone(project)) {
      const purgedAt = nextStamp(Date.now(), project.updatedAt);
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
    }
    return true;
  });
}

export async function purgeProject(
  context: ServerContext,
  ownerId: string,
  projectId: string,
): Promise<void> {
  const hasAccount =
    (await context.db.$count(users, eq(users.id, ownerId))) > 0;
  if (hasAccount && (await purgeRecords(context.db, ownerId, projectId))) {
    await removeFiles(context, ownerId, eq(files.projectId, projectId));
  }
}

export function purgeTasks(context: ServerContext): TaskList {
  return {
    purgeProject: payload => {
      const { ownerId, projectId } = payloadSchema.parse(payload);
      return purgeProject(context, ownerId, projectId);
    },
  };
}
