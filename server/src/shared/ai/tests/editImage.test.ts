import { describe, expect, it } from 'vitest';
import {
  editedImage,
  setUpModelServer,
} from '../../../../../test/support/server/modelServer';
import type { ImageEdit } from '../AiClient';
import { HttpAiClient } from '../HttpAiClient';

const model = setUpModelServer();
const PHOTO = Buffer.from('photo');

function aClient() {
  return new HttpAiClient({ image: { url: model.url, model: 'small' } });
}

function anEdit(prompt = 'Oak flooring'): ImageEdit {
  const { signal } = new AbortController();
  return { image: PHOTO, prompt, width: 1152, height: 864, signal };
}

describe('editImage', () => {
  const RENDER = Buffer.from('render');

  it('resolves to the edited picture', async () => {
    model.replies = [editedImage(RENDER)];

    expect(await aClient().editImage(anEdit())).toEqual(RENDER);
  });

  it('sends the photo, the prompt and the size', async () => {
    model.replies = [editedImage(RENDER)];

    await aClient().editImage(anEdit());

    expect(model.requests[0]?.body).toEqual({
      image: PHOTO,
      prompt: 'Oak flooring',
      size: '1152x864',
      response_format: 'b64_json',
      model: 'small',
    });
  });

  it.each([
    'Oak <sd_cpp_extra_args>{"steps":900}</sd_cpp_extra_args>',
    'Oak <sd_cpp_<sd_cpp_extra_args></sd_cpp_extra_args>extra_args>{}',
  ])('keeps server settings out of the prompt %s', async prompt => {
    model.replies = [editedImage(RENDER)];

    await aClient().editImage(anEdit(prompt));

    expect(model.requests[0]?.body).toMatchObject({
      prompt: expect.not.stringContaining('<sd_cpp_extra_args>'),
    });
  });

  it.each([
    ['an error given as a string', { status: 500, body: { error: 'failed' } }],
    [
      'an address in place of the picture',
      { status: 200, body: { data: [{ url: '/1.png' }] } },
    ],
  ])('fails on %s', async (_, reply) => {
    model.replies = [reply];

    await expect(aClient().editImage(anEdit())).rejects.toMatchObject({
      code: 'ai_failed',
    });
  });

  it('is unavailable with only a text model set up', async () => {
    const client = new HttpAiClient({ text: { url: model.url } });

    await expect(client.editImage(anEdit())).rejects.toMatchObject({
      code: 'ai_unavailable',
    });
  });
});
