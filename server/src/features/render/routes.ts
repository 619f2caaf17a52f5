import { renderingSchema, renderRequestSchema } from '@aplomb/core';
import type { Api } from '../../shared/http/Api';
import { ApiError } from '../../shared/http/ApiError';
import type { ServerContext } from '../../shared/ServerContext';
import { queueRender } from './queueRender';

export function addRenderRoutes(
  api: Api,
  { db, hasImageModel }: ServerContext,
): void {
  api.post(
    '/ai/render',
    {
      schema: {
        summary: 'Queue a rendering, which completes through sync',
        body: renderRequestSchema,
        response: { 202: renderingSchema },
      },
    },
    async ({ user, body }, reply) => {
      if (!hasImageModel) {
        throw new ApiError('ai_unavailable', 'No image model is set up.');
      }
      return reply.code(202).send(await queueRender(db, user.id, body));
    },
  );
}
