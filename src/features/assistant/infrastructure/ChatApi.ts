import type { ChatReply, ChatRequest } from '@aplomb/core';
import type { ApiClient } from '../../../shared/infrastructure/api/ApiClient';
import type { ChatGateway } from '../application/ChatGateway';

export class ChatApi implements ChatGateway {
  constructor(private readonly api: ApiClient) {}

  reply(data: ChatRequest): Promise<ChatReply> {
    return this.api.requestSlow({ method: 'POST', url: '/ai/chat', data });
  }
}
