import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { files } from '../../shared/database/schema';
import { ApiError } from '../../shared/http/ApiError';
import type { ServerContext } from '../../shared/ServerContext';
import { requireProject, writeRecords } from '../records';

export type ProjectFile = typeof files.$inferSelect;

interface NewFile {
  ownerId: string;
  projectId: string;
  key: string;
  mimeType: string;
  bytes: Uint8Array;
}

export async function saveFile(
  { db, fileStore }: ServerContext,
  { bytes, ...file }: NewFile,
): Promise<void> {
  const blobId = randomUUID();
  await fileStore.write(blobId, Readable.from([bytes]));
  try {
    // Under the owner's lock, so that no file joins a project while it is being purged.
    await writeRecords(db, file.ownerId, async ({ tx }) => {
      await requireProject(tx, file.ownerId, file.projectId);
      await tx
        .insert(files)
        .values({ ...file, blobId, byteCount: bytes.length });
    });
  } catch (error) {
    await fileStore.remove(blobId);
    throw error;
  }
}

export async function requireFile(
  db: Queryable,
  ownerId: string,
  key: string,
): Promise<ProjectFile> {
  const [file] = await db
    .select()
    .from(files)
    .where(and(eq(files.ownerId, ownerId), eq(files.key, key)));
  if (!file) {
    throw new ApiError('not_found', 'There is no such file.');
  }
  return file;
}

export async function readFileBytes(
  { fileStore }: ServerContext,
  file: ProjectFile,
): Promise<Buffer> {
  return buffer(await fileStore.read(file.blobId));
}

/** Removes the user's files that match. Each one's bytes go before its row, so a second try finds what the first left. */
export async function removeFiles(
  { db, fileStore }: ServerContext,
  ownerId: string,
  condition?: SQL,
): Promise<void> {
  const ofOwner = eq(files.ownerId, ownerId);
  for (const file of await db
    .select()
    .from(files)
    .where(and(ofOwner, condition))) {
    await fileStore.remove(file.blobId);
    await db.delete(files).where(and(ofOwner, eq(files.key, file.key)));
  }
}
