import { hash, randomUUID } from 'node:crypto';
import {
  isBeingRendered,
  LIMITS,
  lineageAmong,
  nextStamp,
  type Rendering,
  type RenderRequest,
} from '@aplomb/core';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { records } from '../../shared/database/schema';
import { ApiError } from '../../shared/http/ApiError';
import { addJob } from '../../shared/jobs/addJob';
import { requireFile } from '../files';
import { listRecords, requireProject, writeRecords } from '../records';
import { RENDER_ATTEMPTS } from './runRender';

/** A reset code or a purge must not wait behind a backlog of renders. */
const AFTER_OTHER_JOBS = 1;

async function isIdTaken(
  tx: Queryable,
  ownerId: string,
  id: string,
): Promise<boolean> {
  return (
    (await tx.$count(
      records,
      and(eq(records.ownerId, ownerId), eq(records.id, id)),
    )) > 0
  );
}

/** Hashed, because the job runner keeps a queue's name after its account is deleted. */
function queueNameOf(ownerId: string, projectId: string): string {
  return hash('sha256', `${ownerId}/${projectId}`);
}

function newRendering(
  projectId: string,
  { id = randomUUID(), photoKey, prompt, parentId }: RenderRequest,
  others: Rendering[],
): Rendering {
  const lineage = lineageAmong(others, photoKey, parentId);
  if (lineage.parentId !== parentId) {
    throw new ApiError('not_found', 'This photo has no such version.');
  }
  const now = new Date().toISOString();
  return {
    type: 'rendering',
    id,
    projectId,
    prompt,
    ...lineage,
    status: 'unsent',
    createdAt: now,
    updatedAt: now,
  };
}

/** Stores the rendering and its job in one transaction, so that neither exists without the other. */
export function queueRender(
  db: Queryable,
  ownerId: string,
  request: RenderRequest,
): Promise<Rendering> {
  return writeRecords(db, ownerId, async ({ tx, save }) => {
    const { projectId, mimeType } = await requireFile(
      tx,
      ownerId,
      request.photoKey,
    );
    if (!mimeType.startsWith('image/')) {
      throw new ApiError('unsupported_file', 'Only a photo can be rendered.');
    }
    await requireProject(tx, ownerId, projectId);
    const renderings = await listRecords(tx, ownerId, 'rendering', projectId);
    const known = renderings.find(({ id }) => id === request.id);
    if (!known && request.id && (await isIdTaken(tx, ownerId, request.id))) {
      throw new ApiError(
        'invalid_request',
        'This id belongs to another record, or to a deleted one.',
      );
    }
    const rendering = known ?? newRendering(projectId, request, renderings);
    if (rendering.status !== 'unsent' && rendering.status !== 'failed') {
      return rendering;
    }
    if (renderings.filter(isBeingRendered).length >= LIMITS.waitingRenders) {
      throw new ApiError(
        'too_many_renders',
        `At most ${LIMITS.waitingRenders} renders can wait in a project.`,
      );
    }

    const queued: Rendering = {
      ...rendering,
      status: 'queued',
      failure: undefined,
      updatedAt: nextStamp(Date.now(), rendering.updatedAt),
    };
    await save([queued]);
    await addJob(
      tx,
      'render',
      { ownerId, renderingId: queued.id, language: request.language },
      {
        queueName: queueNameOf(ownerId, projectId),
        maxAttempts: RENDER_ATTEMPTS,
        priority: AFTER_OTHER_JOBS,
      },
    );
    return queued;
  });
}
