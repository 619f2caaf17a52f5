import { BookSearch, chatReplySchema, chatRequestSchema } from '@aplomb/core';
import type { Api } from '../../shared/http/Api';
import { callerSignal } from '../../shared/http/callerSignal';
import type { ServerContext } from '../../shared/ServerContext';
import { composeReply } from './conversation/composeReply';
import { loadConversation } from './conversation/loadConversation';
import { RecentAnswers } from './model/RecentAnswers';
import { understandRequest } from './model/understandRequest';

export function addAssistantRoutes(api: Api, context: ServerContext): void {
  const search = new BookSearch(context.priceBook);
  const answers = new RecentAnswers(context.ai);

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
      const understanding = await understandRequest(
        conversation,
        search,
        prompt => answers.ask(prompt, conversation, signal),
      );
      return composeReply(conversation, understanding);
    },
  );
}
