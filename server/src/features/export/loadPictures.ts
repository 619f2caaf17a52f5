import { PICTURE_MIME_TYPES, type Project } from '@aplomb/core';
import { and, eq, sql } from 'drizzle-orm';
import sharp, { type ResizeOptions } from 'sharp';
import type { Queryable } from '../../shared/database/openDatabase';
import { records } from '../../shared/database/schema';
import { ApiError } from '../../shared/http/ApiError';
import type { ServerContext } from '../../shared/ServerContext';
import { readFileBytes, requireFile } from '../files';
import { listRecords } from '../records';
import type { PrintedCover, PrintedRendering } from './ExportSource';

// Some 200 dots an inch across the page: sharp in print, and light enough to send by mail.
const COVER_SIZE: ResizeOptions = { width: 1400, height: 540, fit: 'cover' };
const RENDERING_SIZE: ResizeOptions = {
  width: 1400,
  height: 840,
  fit: 'inside',
  withoutEnlargement: true,
};

/** Gives nothing for a picture that the phone has yet to upload, or a file that is no picture. */
async function loadPicture(
  context: ServerContext,
  ownerId: string,
  key: string,
  size: ResizeOptions,
): Promise<string | undefined> {
  try {
    const file = await requireFile(context.db, ownerId, key);
    if (!PICTURE_MIME_TYPES.includes(file.mimeType)) {
      return undefined;
    }
    const bytes = await readFileBytes(context, file);
    const jpeg = await sharp(bytes).resize(size).jpeg().toBuffer();
    return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  } catch (error) {
    if (error instanceof ApiError) {
      return undefined;
    }
    throw error;
  }
}

/** Deleted versions count too, since one may live on as the cover. */
async function isRenderingImage(
  db: Queryable,
  ownerId: string,
  projectId: string,
  key: string,
): Promise<boolean> {
  const count = await db.$count(
    records,
    and(
      eq(records.ownerId, ownerId),
      eq(records.projectId, projectId),
      eq(records.type, 'rendering'),
      eq(sql`${records.body}->>'imageKey'`, key),
    ),
  );
  return count > 0;
}

export async function loadCover(
  context: ServerContext,
  ownerId: string,
  { id, coverPhotoKey }: Project,
): Promise<PrintedCover | undefined> {
  if (!coverPhotoKey) {
    return undefined;
  }
  const dataUrl = await loadPicture(
    context,
    ownerId,
    coverPhotoKey,
    COVER_SIZE,
  );
  const isRendering = await isRenderingImage(
    context.db,
    ownerId,
    id,
    coverPhotoKey,
  );
  return dataUrl ? { dataUrl, isRendering } : undefined;
}

/** The renderings that were saved to the project, oldest first. */
export async function loadRenderings(
  context: ServerContext,
  ownerId: string,
  project: Project,
): Promise<PrintedRendering[]> {
  const all = await listRecords(context.db, ownerId, 'rendering', project.id);
  const saved = all
    .filter(rendering => rendering.isSaved)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const printed: PrintedRendering[] = [];
  for (const { imageKey, prompt } of saved) {
    const dataUrl =
      imageKey &&
      (await loadPicture(context, ownerId, imageKey, RENDERING_SIZE));
    if (dataUrl) {
      printed.push({ dataUrl, prompt });
    }
  }
  return printed;
}
