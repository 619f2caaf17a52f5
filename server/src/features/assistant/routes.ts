import { BookSearch, chatReplySchema, chatRequestSchema } from '@aplomb/core';
import type { Api } from '../../shared/http/Api';
import { callerSignal } from '../../shared/http/callerSignal';
import type { ServerContext } from '../../shared/ServerContext';
import { composeReply } from './conversation/composeReply';
import { loadConversation } from './conversation/loadConversation';
import { understandRequest } from './model/understandRequest';

export function addAssistantRoutes(api: Api, context: ServerContext): void {
  const search = new BookSearch(context.priceBook);

  api.post(
    '/ai/chat',
    {
      schema: {
        summary: 'Answer a chat message with a question or with priced lines',
        body: chatRequestSchema,
        response: { 200: chatReplySchema },
      },
    },
    async ({ user, body }, reply) => {
      const signal = callerSignal(reply);
      const conversation = await loadConversation(context, user.id, body);
      const understanding = await understandRequest(conversation, {
        ai: context.ai,
        search,
        signal,
      });
      return composeReply(conversation, understanding);
    },
  );
}
