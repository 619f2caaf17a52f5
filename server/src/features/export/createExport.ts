import { randomUUID } from 'node:crypto';
import {
  EXPORT_MIME_TYPES,
  type ExportReply,
  type ExportRequest,
  type User,
} from '@aplomb/core';
import { and, eq, inArray, like } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { files } from '../../shared/database/schema';
import type { ServerContext } from '../../shared/ServerContext';
import { removeFiles, saveFile } from '../files';
import { exportFileName } from './exportFileName';
import type { StoredSource } from './ExportSource';
import { loadSource } from './loadSource';

const WRITE_EXPORT = new URL('./writeStoredExport.ts', import.meta.url);

function keyPrefix({ document, format }: ExportRequest): string {
  return `export-${document}-${format}-`;
}

async function listKeysOfKind(
  db: Queryable,
  ownerId: string,
  request: ExportRequest,
): Promise<string[]> {
  const rows = await db
    .select({ key: files.key })
    .from(files)
    .where(
      and(
        eq(files.ownerId, ownerId),
        eq(files.projectId, request.projectId),
        like(files.key, `${keyPrefix(request)}%`),
      ),
    );
  return rows.map(row => row.key);
}

/** Builds and stores a file, in place of the project's earlier ones of its kind. */
export async function createExport(
  context: ServerContext,
  user: User,
  request: ExportRequest,
  signal: AbortSignal,
): Promise<ExportReply> {
  // Listed first, so that an export which finishes while this one runs keeps its file.
  const earlierKeys = await listKeysOfKind(context.db, user.id, request);
  const source = await loadSource(context, user, request);
  const key = keyPrefix(request) + randomUUID();
  await saveFile(context, {
    ownerId: user.id,
    projectId: request.projectId,
    key,
    mimeType: EXPORT_MIME_TYPES[request.format],
    bytes: await context.workers.run<StoredSource, Uint8Array>(
      WRITE_EXPORT,
      source,
      signal,
    ),
  });
  await removeFiles(context, user.id, inArray(files.key, earlierKeys));
  return { key, fileName: exportFileName(source) };
}
