import { fileParamsSchema } from '@aplomb/core';
import type { Api } from '../../shared/http/Api';
import type { ServerContext } from '../../shared/ServerContext';
import { requireFile } from './projectFiles';

export function addFileRoutes(
  api: Api,
  { db, fileStore }: ServerContext,
): void {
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
}
