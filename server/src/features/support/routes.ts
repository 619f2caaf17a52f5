import { supportReplySchema, supportRequestSchema } from '@aplomb/core';
import type { Api } from '../../shared/http/Api';
import type { ServerContext } from '../../shared/ServerContext';
import { openTicket } from './tickets';

export function addSupportRoutes(api: Api, { db }: ServerContext): void {
  api.post(
    '/support',
    {
      schema: {
        summary: 'Write to support; a repeated id makes no second ticket',
        body: supportRequestSchema,
        response: { 200: supportReplySchema },
      },
    },
    async ({ user, body }) => ({ id: await openTicket(db, user.id, body) }),
  );
}
