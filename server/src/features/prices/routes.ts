import { priceBookSchema } from '@aplomb/core';
import etag from '@fastify/etag';
import type { Api } from '../../shared/http/Api';
import type { ServerContext } from '../../shared/ServerContext';

export function addPriceRoutes(api: Api, { priceBook }: ServerContext): void {
  // A scope of its own, so that no other route's replies are hashed.
  api.register(async (scope: Api) => {
    await scope.register(etag);
    scope.get(
      '/prices',
      {
        schema: {
          summary: 'Read the price book, at the current BT01 index',
          response: { 200: priceBookSchema },
        },
      },
      (_request, reply) => {
        reply.header('cache-control', 'private, no-cache');
        return priceBook;
      },
    );
  });
}
