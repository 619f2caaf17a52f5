import {
  idSchema,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
  putRecordReplySchema,
} from '@aplomb/core';
import { z } from 'zod';
import type { Api } from '../../shared/http/Api';
import { ApiError } from '../../shared/http/ApiError';
import type { ServerContext } from '../../shared/ServerContext';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';

export function addRecordRoutes(api: Api, { db }: ServerContext): void {
  api.put(
    '/records/:id',
    {
      schema: {
        summary: 'Store one record; the later updatedAt wins',
        params: z.object({ id: idSchema }),
        body: z.looseObject({ id: idSchema.optional() }),
        response: { 200: putRecordReplySchema },
      },
    },
    async ({ user, params, body }) => {
      if (body.id && body.id !== params.id) {
        throw new ApiError(
          'invalid_record',
          'The id in the body differs from the id in the address.',
        );
      }
      const [outcome] = await pushRecords(db, user.id, [
        { ...body, id: params.id },
      ]);
      if (!outcome || outcome.error) {
        throw outcome?.error;
      }
      return { record: outcome.record };
    },
  );

  api.put(
    '/records',
    {
      schema: {
        summary: 'Store up to 500 records',
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    async ({ user, body }) => {
      const outcomes = await pushRecords(db, user.id, body.records);
      return {
        results: outcomes.map(({ record, error }) => ({
          record,
          error: error?.toReply(),
        })),
        serverTime: new Date().toISOString(),
      };
    },
  );

  api.get(
    '/records',
    {
      schema: {
        summary: 'List what changed since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    ({ user, query }) => pullRecords(db, user.id, query.since),
  );
}
