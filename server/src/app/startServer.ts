import type { Authenticator } from '../features/accounts';
import { loadPriceBook } from '../features/prices';
import type { AiClient } from '../shared/ai/AiClient';
import { openDatabase, type Database } from '../shared/database/openDatabase';
import type { FileStore } from '../shared/files/FileStore';
import type { Api } from '../shared/http/Api';
import { startJobs } from '../shared/jobs/startJobs';
import type { Mailer } from '../shared/mail/Mailer';
import type { ServerContext } from '../shared/ServerContext';
import { StartupError } from '../shared/StartupError';
import { WorkerPool } from '../shared/workers/WorkerPool';
import { addRoutes, createApi, type ApiOptions } from './api';
import { CRONTAB, featureTasks } from './features';

const IDLE_CHECK_MS = 100;

/** The server's outside world, which its entry point hands in. */
export interface ServerOptions extends ApiOptions {
  databaseUrl: string;
  host: string;
  port: number;
  createAuthenticator: (db: Database) => Authenticator;
  fileStore: FileStore;
  ai: AiClient;
  /** If false, a render is refused at once instead of failing in its queue. */
  hasImageModel?: boolean;
  mailer: Mailer;
  supportEmail: string;
}

export interface RunningServer {
  url: string;
  api: Api;
  context: ServerContext;
  /** Lets the calls and jobs under way finish. */
  stop(): Promise<void>;
}

function listen(api: Api, { host, port }: ServerOptions): Promise<string> {
  return api.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
    );
  });
}

/** A connection that is busy at the close would be kept alive for over a minute after its reply. */
async function drain(api: Api): Promise<void> {
  const timer = setInterval(
    () => api.server.closeIdleConnections(),
    IDLE_CHECK_MS,
  );
  await api.close();
  clearInterval(timer);
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const api = createApi(options);
  const context: ServerContext = {
    priceBook: loadPriceBook(),
    db: await openDatabase(options.databaseUrl, error =>
      api.log.error({ err: error }, 'database connection lost'),
    ),
    fileStore: options.fileStore,
    ai: options.ai,
    hasImageModel: options.hasImageModel ?? true,
    mailer: options.mailer,
    supportEmail: options.supportEmail,
    workers: new WorkerPool(),
    log: api.log,
  };
  await addRoutes(api, context, options.createAuthenticator(context.db));
  await api.ready();

  const url = await listen(api, options);
  const jobs = await startJobs(context, featureTasks(context), CRONTAB);

  async function stop(): Promise<void> {
    await Promise.all([drain(api), jobs.stop()]);
    await context.workers.close();
    await context.db.$client.end();
  }
  return { url, api, context, stop };
}
