import type { ChatReply, ChatRequest } from '@aplomb/core';

export interface ChatGateway {
  reply(request: ChatRequest): Promise<ChatReply>;
}
