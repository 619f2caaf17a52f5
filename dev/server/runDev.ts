import {
  baseConfigurationSchema,
  connectModels,
  portSchema,
  readConfiguration,
  type BaseConfiguration,
} from '../../server/src/app/configuration';
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from '../../server/src/app/startServer';
import type { AiClient } from '../../server/src/shared/ai/AiClient';
import { SmtpMailer } from '../../server/src/shared/mail/SmtpMailer';
import { StandInAi } from './ai/StandInAi';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './database';
import { startMailCatcher, type CaughtMail } from './mailCatcher';
import { startPreview } from './startPreview';

const devConfigurationSchema = baseConfigurationSchema.extend({
  PREVIEW_PORT: portSchema.default(5173),
});

interface DevOptions extends Pick<
  ServerOptions,
  'createAuthenticator' | 'fileStore'
> {
  seed: (server: RunningServer) => Promise<void>;
  /** Tells the developer how to sign in. */
  login: string;
}

/** Each of the two models is the stand-in until its address is set. */
function chooseModels(env: BaseConfiguration): AiClient {
  const real = connectModels(env);
  const standIn: AiClient = new StandInAi();
  return {
    answer: task => (env.AI_URL ? real : standIn).answer(task),
    editImage: edit => (env.IMAGE_AI_URL ? real : standIn).editImage(edit),
  };
}

function printMail({ recipients, text }: CaughtMail): void {
  console.log(`  Mail to ${recipients.join(', ')}`);
  console.log(`${text.replaceAll('\r', '').replace(/^/gm, '  | ')}\n`);
}

export async function runDev({
  seed,
  login,
  ...options
}: DevOptions): Promise<void> {
  const env = readConfiguration(devConfigurationSchema, {
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  await createDatabaseIfMissing(env.DATABASE_URL);
  const mailCatcher = await startMailCatcher(printMail);
  const server = await startServer({
    ...options,
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    ai: chooseModels(env),
    mailer: new SmtpMailer(mailCatcher.url, 'Aplomb <aplomb@example.com>'),
    supportEmail: 'support@example.com',
    log: { level: env.LOG_LEVEL },
  });
  await seed(server);
  const preview = await startPreview(server.url, env.PREVIEW_PORT);

  console.log(`
  Preview     ${preview.resolvedUrls?.local[0]}
  API         ${server.url}
  Test login  ${login}
  AI          ${env.AI_URL ?? 'a stand-in with canned answers (set AI_URL for a real model)'}
  Image AI    ${env.IMAGE_AI_URL ?? 'a stand-in (set IMAGE_AI_URL for a real model)'}
  Mail        printed here, reset codes included
  Real phone  set HOST to this computer's network address, and API_URL in .env to match
`);
}
