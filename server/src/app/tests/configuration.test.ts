import { describe, expect, it } from 'vitest';
import {
  completion,
  editedImage,
  setUpModelServer,
} from '../../../../test/support/server/modelServer';
import {
  configurationSchema,
  connectModels,
  readConfiguration,
} from '../configuration';

const REQUIRED = {
  DATABASE_URL: 'postgres://aplomb:secret@db.example.com/aplomb',
  FILES_DIR: '/var/lib/aplomb',
  SMTP_URL: 'smtps://aplomb:secret@mail.example.com:465',
  MAIL_FROM: 'Aplomb <aplomb@example.com>',
  SUPPORT_EMAIL: 'support@example.com',
};

function read(changes = {}) {
  return readConfiguration(configurationSchema, { ...REQUIRED, ...changes });
}

describe('the configuration', () => {
  it('names each missing setting on a line of its own', () => {
    const lines = Object.keys(REQUIRED).map(
      name => `${name} is missing\\. Set it to .+`,
    );

    expect(() => readConfiguration(configurationSchema, {})).toThrow(
      new RegExp(`^${lines.join('\n')}$`),
    );
  });

  it.each([
    ['DATABASE_URL', 'localhost:5432', 'postgres://'],
    ['SMTP_URL', 'mail.example.com', 'smtps://'],
    ['MAIL_FROM', 'Aplomb', 'name@example.com'],
    ['PORT', 'http', 'a port number'],
    ['PORT', '70000', 'a port number'],
    ['AI_URL', 'localhost:8080', 'a model server’s address'],
    ['IMAGE_AI_URL', 'http://127.0.0.1:8080', 'an address that ends in /v1'],
    ['TRUSTED_PROXIES', 'true,proxy', 'IP addresses'],
    ['LOG_LEVEL', 'loud', 'error, warn or info'],
  ])('says in one line how to mend %s=%s', (name, value, advice) => {
    expect(() => read({ [name]: value })).toThrow(
      new RegExp(`^${name} is not valid\\. Set it to ${advice}.*$`),
    );
  });

  it('takes an empty setting for an absent one', () => {
    expect(read({ PORT: '', AI_URL: ' ' })).toMatchObject({
      PORT: 3000,
      AI_URL: undefined,
    });
  });

  it('trusts no proxy unless told to', () => {
    expect(read().TRUSTED_PROXIES).toBeUndefined();
  });

  it('reads a list of proxies', () => {
    expect(
      read({ TRUSTED_PROXIES: '::1, 10.0.0.0/8' }).TRUSTED_PROXIES,
    ).toEqual(['::1', '10.0.0.0/8']);
  });
});

describe('the models', () => {
  const model = setUpModelServer();
  const { signal } = new AbortController();

  it('answer with the AI_ settings', async () => {
    const ai = connectModels(
      read({ AI_URL: model.url, AI_MODEL: 'writer', AI_KEY: 'text-key' }),
    );
    model.replies.push(completion('{}'));

    await ai.answer({
      name: 'chat',
      messages: [],
      schema: {},
      maxTokens: 10,
      signal,
    });

    expect(model.requests).toMatchObject([
      { authorization: 'Bearer text-key', body: { model: 'writer' } },
    ]);
  });

  it('draw with the IMAGE_AI_ settings', async () => {
    const ai = connectModels(
      read({
        IMAGE_AI_URL: model.url,
        IMAGE_AI_MODEL: 'painter',
        IMAGE_AI_KEY: 'image-key',
      }),
    );
    const image = Buffer.from('picture');
    model.replies.push(editedImage(image));

    await ai.editImage({ image, prompt: 'oak', width: 64, height: 64, signal });

    expect(model.requests).toMatchObject([
      { authorization: 'Bearer image-key', body: { model: 'painter' } },
    ]);
  });
});
