import { access, constants, mkdir } from 'node:fs/promises';
import { passwordAuthenticator } from '../features/accounts';
import { FolderFileStore } from '../shared/files/FolderFileStore';
import { SmtpMailer } from '../shared/mail/SmtpMailer';
import { exitWithReason, StartupError } from '../shared/StartupError';
import {
  configurationSchema,
  connectModels,
  readConfiguration,
} from './configuration';
import { startServer } from './startServer';

async function openFilesFolder(folder: string): Promise<FolderFileStore> {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch {
    throw new StartupError(
      `Cannot write to ${folder}. Set FILES_DIR to a folder that this user may write to.`,
    );
  }
  return new FolderFileStore(folder);
}

/** The listeners stay, because a terminal and npm each pass on the same Ctrl+C. */
function stopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}

async function serve(): Promise<void> {
  const env = readConfiguration(configurationSchema, process.env);
  const server = await startServer({
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    trustedProxies: env.TRUSTED_PROXIES,
    createAuthenticator: passwordAuthenticator,
    fileStore: await openFilesFolder(env.FILES_DIR),
    ai: connectModels(env),
    hasImageModel: env.IMAGE_AI_URL !== undefined,
    mailer: new SmtpMailer(env.SMTP_URL, env.MAIL_FROM),
    supportEmail: env.SUPPORT_EMAIL,
    log: { level: env.LOG_LEVEL },
  });
  const stopping = stopSignal();
  for (const name of ['AI_URL', 'IMAGE_AI_URL'] as const) {
    if (!env[name]) {
      server.api.log.warn(`${name} is not set: calls that need it answer 503`);
    }
  }
  console.log(`Aplomb is listening on ${server.url}`);

  await stopping;
  await server.stop();
}

await serve().catch(exitWithReason);
