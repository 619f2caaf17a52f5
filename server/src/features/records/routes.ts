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
import { preparePush, toPushReply } from './pushRecords';

/** Records were checked on their way in. Checking them again would let one row of another release block a user's pulls. */
function serializerCompiler(): (reply: unknown) => string {
  return reply => JSON.stringify(reply);
}

export function addRecordRoutes(api: Api, { db }: ServerContext): void {
  const pushRecords = preparePush(db);

  api.put(
    '/records/:id',
    {
      serializerCompiler,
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
      const [outcome] = await pushRecords(user.id, [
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
      serializerCompiler,
      schema: {
        summary: 'Store up to 500 records',
        body: pushRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    async ({ user, body }) =>
      toPushReply(await pushRecords(user.id, body.records)),
  );

  api.get(
    '/records',
    {
      serializerCompiler,
      schema: {
        summary: 'List what changed since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    ({ user, query }) => pullRecords(db, user.id, query.since),
  );
}
