import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import {
  fileParamsSchema,
  PDF_MIME_TYPE,
  uploadQuerySchema,
} from '@aplomb/core';
import multipart from '@fastify/multipart';
import { eq } from 'drizzle-orm';
import { files } from '../../shared/database/schema';
import type { Api } from '../../shared/http/Api';
import { preparePicture } from '../../shared/images/preparePicture';
import type { ServerContext } from '../../shared/ServerContext';
import { requireProject } from '../records';
import { removeFiles, requireFile, saveFile, saveStream } from './projectFiles';
import { readUpload } from './readUpload';

export function addFileRoutes(api: Api, context: ServerContext): void {
  const { db, fileStore, workers } = context;
  void api.register(multipart);

  api.post(
    '/files',
    {
      schema: {
        summary: 'Upload a PDF or a picture',
        description:
          'A multipart form with one `file`. Sending a key again keeps the first file.',
        querystring: uploadQuerySchema,
        response: { 200: fileParamsSchema },
      },
      // A phone reads no reply until it has sent its whole body, so the rest is let through unread.
      onError: async ({ raw }) => {
        raw.unpipe().resume();
      },
    },
    async request => {
      const { projectId, kind, key = randomUUID() } = request.query;
      const place = { ownerId: request.user.id, projectId, key };
      await requireProject(db, place.ownerId, projectId);

      const { mimeType, content } = await readUpload(request);
      if (mimeType === PDF_MIME_TYPE) {
        await saveStream(context, { ...place, mimeType }, content);
      } else {
        const sent = { mimeType, bytes: await buffer(content) };
        const picture = await preparePicture(workers, sent, kind);
        await saveFile(context, { ...place, ...picture });
      }
      return { key };
    },
  );

  api.get(
    '/files/:key',
    { schema: { summary: 'Download a file', params: fileParamsSchema } },
    async ({ user, params }, reply) => {
      const file = await requireFile(db, user.id, params.key);
      const content = await fileStore.read(file.blobId);
      return reply
        .type(file.mimeType)
        .header('content-length', file.byteCount)
        .send(content);
    },
  );

  api.delete(
    '/files/:key',
    {
      schema: {
        summary: 'Remove a file, if it is there',
        params: fileParamsSchema,
      },
    },
    async ({ user, params }, reply) => {
      await removeFiles(context, user.id, eq(files.key, params.key));
      return reply.code(204).send();
    },
  );
}
