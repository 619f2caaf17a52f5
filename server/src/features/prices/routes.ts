import { priceBookSchema } from '@aplomb/core';
import etag from '@fastify/etag';
import type { Api } from '../../shared/http/Api';
import type { ServerContext } from '../../shared/ServerContext';

export function addPriceRoutes(api: Api, { priceBook }: ServerContext): void {
  // Written once: the book is large, and does not change while the server runs.
  const json = JSON.stringify(priceBookSchema.parse(priceBook));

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
        reply
          .header('cache-control', 'private, no-cache')
          .type('application/json; charset=utf-8')
          .serializer(() => json);
        return priceBook;
      },
    );
  });
}
