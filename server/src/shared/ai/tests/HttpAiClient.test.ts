import Fastify from 'fastify';
import { describe, expect, it, vi } from 'vitest';
import {
  completion,
  refusal,
  setUpModelServer,
} from '../../../../../test/support/server/modelServer';
import type { AiMessage, AiTask } from '../AiClient';
import { HttpAiClient } from '../HttpAiClient';

const model = setUpModelServer();
const PHOTO = Buffer.from('photo');
const WITH_PICTURE: AiMessage[] = [
  { role: 'user', text: 'A plan', images: [PHOTO] },
];

function aClient(url = model.url) {
  const address = { url, model: 'small', key: 'secret' };
  return new HttpAiClient({ text: address });
}

function aTask(fields: Partial<AiTask> = {}): AiTask {
  return {
    name: 'chat',
    messages: [{ role: 'user', text: 'Hello' }],
    schema: { type: 'object' },
    maxTokens: 50,
    signal: new AbortController().signal,
    ...fields,
  };
}

describe('answer', () => {
  it("resolves to the model's JSON", async () => {
    model.replies = [completion('{"rooms":2}')];

    expect(await aClient().answer(aTask())).toEqual({ rooms: 2 });
  });

  it('sends the task in the shape that model servers read', async () => {
    model.replies = [completion('{}')];

    await aClient().answer(aTask());

    expect(model.requests[0]).toMatchObject({
      authorization: 'Bearer secret',
      body: {
        model: 'small',
        messages: [{ role: 'user', content: 'Hello' }],
        max_tokens: 50,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'chat', schema: { type: 'object' } },
        },
      },
    });
  });

  it('reads past a thinking block and a code fence', async () => {
    model.replies = [
      completion('<think>\n{no}</think>\n```json\n{"a":1}\n```'),
    ];

    expect(await aClient().answer(aTask())).toEqual({ a: 1 });
  });

  it('reports the tokens used', async () => {
    model.replies = [completion('{}')];
    const onUsage = vi.fn();

    await new HttpAiClient({ text: { url: model.url }, onUsage }).answer(
      aTask(),
    );

    expect(onUsage).toHaveBeenCalledWith({
      promptTokens: 40,
      generatedTokens: 7,
    });
  });

  it('sends a picture as a data address', async () => {
    model.replies = [completion('{}')];

    await aClient().answer(aTask({ messages: WITH_PICTURE }));

    expect(model.requests[0]?.body).toHaveProperty(
      'messages.0.content.0.image_url.url',
      'data:image/jpeg;base64,cGhvdG8=',
    );
  });

  it('asks a text-only model again without the pictures', async () => {
    model.replies = [
      refusal(500, 'server_error', 'image input is not supported'),
      completion('{}'),
    ];

    await aClient().answer(aTask({ messages: WITH_PICTURE }));

    expect(model.requests[1]?.body).toHaveProperty(
      'messages.0.content',
      'A plan',
    );
  });

  it('does not ask again after another kind of failure', async () => {
    model.replies = [refusal(500, 'server_error', 'Failed to parse input')];

    const answer = aClient().answer(aTask({ messages: WITH_PICTURE }));

    await expect(answer).rejects.toMatchObject({ code: 'ai_failed' });
    expect(model.requests).toHaveLength(1);
  });

  it.each([
    ['a cut-off answer', completion('{"roo', 'length'), /cut off/],
    ['an answer that is not JSON', completion('Sure!'), /could not be read/],
    ['a web page', { status: 200, body: '<html>' }, /could not be read/],
    [
      'an overflow',
      refusal(
        400,
        'exceed_context_size_error',
        'exceeds the available context size',
      ),
      /too long/,
    ],
  ])('fails on %s, and says why', async (_, reply, reason) => {
    model.replies = [reply];

    await expect(aClient().answer(aTask())).rejects.toMatchObject({
      code: 'ai_failed',
      message: expect.stringMatching(reason),
    });
  });

  it.each([
    ['the model loads', refusal(503, 'unavailable_error', 'Loading model')],
    [
      'the key is wrong',
      refusal(401, 'authentication_error', 'Invalid API Key'),
    ],
  ])('is unavailable while %s', async (_, reply) => {
    model.replies = [reply];

    await expect(aClient().answer(aTask())).rejects.toMatchObject({
      code: 'ai_unavailable',
    });
  });

  it('is unavailable when the connection is dropped', async () => {
    const dropping = Fastify().post('/chat/completions', request => {
      request.socket.destroy();
    });
    const url = await dropping.listen({ host: '127.0.0.1', port: 0 });

    await expect(aClient(url).answer(aTask())).rejects.toMatchObject({
      code: 'ai_unavailable',
    });
    await dropping.close();
  });

  it('is unavailable with no text model set up', async () => {
    await expect(new HttpAiClient({}).answer(aTask())).rejects.toMatchObject({
      code: 'ai_unavailable',
    });
  });

  it('hangs up on the model when the signal fires', async () => {
    const caller = new AbortController();
    const answer = aClient().answer(aTask({ signal: caller.signal }));
    await expect.poll(() => model.requests).toHaveLength(1);

    caller.abort();

    await expect(answer).rejects.toMatchObject({ code: 'ai_timeout' });
    await expect.poll(() => model.requests[0]?.isCancelled).toBe(true);
  });
});
