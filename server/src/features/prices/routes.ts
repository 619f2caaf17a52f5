import { priceBookSchema } from '@aplomb/core';
import type { Api } from '../../shared/http/Api';
import type { ServerContext } from '../../shared/ServerContext';

export function addPriceRoutes(api: Api, { priceBook }: ServerContext): void {
  api.get(
    '/prices',
    {
      schema: {
        summary: 'Read the price book, at the current BT01 index',
        response: { 200: priceBookSchema },
      },
    },
    () => priceBook,
  );
}
