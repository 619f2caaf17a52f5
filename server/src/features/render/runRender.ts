import { randomUUID } from 'node:crypto';
import {
  idSchema,
  isBeingRendered,
  languageSchema,
  nextStamp,
  type Rendering,
} from '@aplomb/core';
import { eq } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import { files } from '../../shared/database/schema';
import { ApiError } from '../../shared/http/ApiError';
import type { ServerContext } from '../../shared/ServerContext';
import { readFileBytes, removeFiles, requireFile, saveFile } from '../files';
import { findRecord, requireProject, writeRecords } from '../records';
import { drawVersion } from './drawVersion';

/** A job runs again only after its server died under it. The last attempt reports that, and draws nothing. */
export const RENDER_ATTEMPTS = 3;

const jobSchema = z.object({
  ownerId: idSchema,
  renderingId: idSchema,
  language: languageSchema,
});
type RenderJob = z.infer<typeof jobSchema>;

/** Gives nothing if the rendering is no longer wanted: it, its project or its account was deleted. */
async function advance(
  { db }: ServerContext,
  { ownerId, renderingId }: RenderJob,
  changes: Partial<Rendering>,
): Promise<Rendering | undefined> {
  if (!(await findRecord(db, ownerId, 'rendering', renderingId))) {
    return undefined;
  }
  return writeRecords(db, ownerId, async ({ tx, save }) => {
    const rendering = await findRecord(tx, ownerId, 'rendering', renderingId);
    if (!rendering || !isBeingRendered(rendering)) {
      return undefined;
    }
    const advanced = {
      ...rendering,
      ...changes,
      updatedAt: nextStamp(Date.now(), rendering.updatedAt),
    };
    await save([advanced]);
    return advanced;
  });
}

async function drawAndStore(
  context: ServerContext,
  job: RenderJob,
  rendering: Rendering,
): Promise<void> {
  const { ownerId, language } = job;
  const { projectId, parentId, sourcePhotoKey } = rendering;
  await requireProject(context.db, ownerId, projectId);
  const parent = parentId
    ? await findRecord(context.db, ownerId, 'rendering', parentId)
    : undefined;
  const start = await requireFile(
    context.db,
    ownerId,
    parent?.imageKey ?? sourcePhotoKey,
  );
  const { bytes, aspectRatio } = await drawVersion(
    context.ai,
    await readFileBytes(context, start),
    rendering,
    language,
  );

  const imageKey = randomUUID();
  await saveFile(context, {
    ownerId,
    projectId,
    key: imageKey,
    mimeType: 'image/jpeg',
    bytes,
  });
  if (
    !(await advance(context, job, { status: 'done', imageKey, aspectRatio }))
  ) {
    await removeFiles(context, ownerId, eq(files.key, imageKey));
  }
}

async function runRender(
  context: ServerContext,
  job: RenderJob,
): Promise<void> {
  const rendering = await advance(context, job, { status: 'rendering' });
  if (!rendering) {
    return;
  }
  try {
    await drawAndStore(context, job, rendering);
  } catch (error) {
    const failure = error instanceof ApiError ? error.code : 'internal_error';
    context.log.warn({ err: error }, 'render failed');
    await advance(context, job, { status: 'failed', failure });
  }
}

export function renderTasks(context: ServerContext): TaskList {
  return {
    render: async (payload, { job: { attempts } }) => {
      const job = jobSchema.parse(payload);
      if (attempts < RENDER_ATTEMPTS) {
        await runRender(context, job);
      } else {
        await advance(context, job, {
          status: 'failed',
          failure: 'internal_error',
        });
      }
    },
  };
}
