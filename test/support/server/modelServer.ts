import multipart from '@fastify/multipart';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { afterAll, beforeAll, beforeEach } from 'vitest';

interface ModelReply {
  status: number;
  body: unknown;
}

interface ModelRequest {
  authorization?: string;
  body: unknown;
  isCancelled: boolean;
}

export function completion(content: string, finishReason = 'stop') {
  const message = { role: 'assistant', content };
  return {
    status: 200,
    body: {
      object: 'chat.completion',
      choices: [{ index: 0, finish_reason: finishReason, message }],
      usage: { prompt_tokens: 40, completion_tokens: 7, total_tokens: 47 },
    },
  };
}

export function editedImage(bytes: Buffer) {
  return {
    status: 200,
    body: { data: [{ b64_json: bytes.toString('base64') }] },
  };
}

export function refusal(status: number, type: string, message: string) {
  return { status, body: { error: { code: status, type, message } } };
}

/** A model server that gives the queued replies in turn, and with none left keeps the caller waiting. */
export function setUpModelServer() {
  const api = Fastify({ forceCloseConnections: true });
  const model = {
    url: '',
    replies: [] as ModelReply[],
    requests: [] as ModelRequest[],
  };

  function answer({ headers, body }: FastifyRequest, reply: FastifyReply) {
    const request = {
      authorization: headers.authorization,
      body,
      isCancelled: false,
    };
    model.requests.push(request);
    reply.raw.once('close', () => {
      request.isCancelled = !reply.sent;
    });
    const next = model.replies.shift();
    if (next) {
      reply.code(next.status).send(next.body);
    }
  }

  beforeAll(async () => {
    await api.register(multipart, { attachFieldsToBody: 'keyValues' });
    api.post('/v1/chat/completions', answer);
    api.post('/v1/images/edits', answer);
    model.url = `${await api.listen({ host: '127.0.0.1', port: 0 })}/v1`;
  });
  beforeEach(() => {
    model.replies = [];
    model.requests = [];
  });
  afterAll(() => api.close());

  return model;
}
