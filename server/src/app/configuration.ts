import { z } from 'zod';
import { HttpAiClient } from '../shared/ai/HttpAiClient';
import { StartupError } from '../shared/StartupError';

// Each error completes the sentence "Set it to …".

export const portSchema = z.coerce
  .number({ error: 'a port number, such as 3000' })
  .int()
  .min(0)
  .max(65_535);

const modelUrlSchema = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'a model server’s address, such as http://127.0.0.1:8080/v1',
  })
  .regex(/\/v1\/?$/, 'an address that ends in /v1');

const mailboxSchema = z
  .string({ error: 'name@example.com, or Name <name@example.com>' })
  .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/);

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'IP addresses or ranges between commas, such as 127.0.0.1,10.0.0.0/8',
});

/** The database, the address to listen on, and the models. */
export const baseConfigurationSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'postgres://user:password@host:port/database',
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  AI_URL: modelUrlSchema.optional(),
  AI_MODEL: z.string().optional(),
  AI_KEY: z.string().optional(),
  IMAGE_AI_URL: modelUrlSchema.optional(),
  IMAGE_AI_MODEL: z.string().optional(),
  IMAGE_AI_KEY: z.string().optional(),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info'], { error: 'error, warn or info' })
    .default('warn'),
});
export type BaseConfiguration = z.infer<typeof baseConfigurationSchema>;

export const configurationSchema = baseConfigurationSchema.extend({
  FILES_DIR: z.string({ error: 'the folder that keeps users’ files' }),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'smtps://user:password@host:465, or smtp://host:port',
  }),
  MAIL_FROM: mailboxSchema,
  SUPPORT_EMAIL: mailboxSchema,
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .pipe(z.array(proxySchema))
    .optional(),
});

/** Fails with one line for each problem. No line quotes a value, which can hold a password. */
export function readConfiguration<Configuration>(
  schema: z.ZodType<Configuration>,
  environment: NodeJS.ProcessEnv,
): Configuration {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const { data, error } = schema.safeParse(values);
  if (error) {
    const problems = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} is ${values[name] ? 'not valid' : 'missing'}. Set it to ${message}.`;
    });
    throw new StartupError([...new Set(problems)].join('\n'));
  }
  return data;
}

export function connectModels(env: BaseConfiguration): HttpAiClient {
  return new HttpAiClient({
    text: env.AI_URL
      ? { url: env.AI_URL, model: env.AI_MODEL, key: env.AI_KEY }
      : undefined,
    image: env.IMAGE_AI_URL
      ? {
          url: env.IMAGE_AI_URL,
          model: env.IMAGE_AI_MODEL,
          key: env.IMAGE_AI_KEY,
        }
      : undefined,
  });
}
