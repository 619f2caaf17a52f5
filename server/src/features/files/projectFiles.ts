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
}

/** False if the project already has a file with this key. */
function addRow(
  db: Queryable,
  row: typeof files.$inferInsert,
): Promise<boolean> {
  const { ownerId, projectId, key, blobId } = row;
  // Under the owner's lock, so that no file joins a project while it is being purged.
  return writeRecords(db, ownerId, async ({ tx }) => {
    await requireProject(tx, ownerId, projectId);
    await tx.insert(files).values(row).onConflictDoNothing();
    const standing = await requireFile(tx, ownerId, key);
    if (standing.projectId !== projectId) {
      throw new ApiError('invalid_request', 'Another project has this key.');
    }
    return standing.blobId === blobId;
  });
}

/** A key's bytes never change: saving it again keeps the first file. */
export async function saveStream(
  { db, fileStore }: ServerContext,
  file: NewFile,
  content: Readable,
): Promise<void> {
  const blobId = randomUUID();
  let byteCount = 0;
  let isKept = false;
  await fileStore.write(
    blobId,
    content.map((chunk: Uint8Array) => {
      byteCount += chunk.length;
      return chunk;
    }),
  );
  try {
    isKept = await addRow(db, { ...file, blobId, byteCount });
  } finally {
    if (!isKept) {
      await fileStore.remove(blobId);
    }
  }
}

export function saveFile(
  context: ServerContext,
  { bytes, ...file }: NewFile & { bytes: Uint8Array },
): Promise<void> {
  return saveStream(context, file, Readable.from([bytes]));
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
