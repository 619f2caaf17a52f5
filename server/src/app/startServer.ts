import { BYTES_PER_MB } from '@aplomb/core';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { addAccountRoutes, requireToken } from '../features/accounts';
import { loadPriceBook } from '../features/prices';
import type { AiClient } from '../shared/ai/AiClient';
import { openDatabase } from '../shared/database/openDatabase';
import type { FileStore } from '../shared/files/FileStore';
import type { Api } from '../shared/http/Api';
import { ApiError } from '../shared/http/ApiError';
import { replyWithError } from '../shared/http/replyWithError';
import { startJobs } from '../shared/jobs/startJobs';
import type { ServerContext } from '../shared/ServerContext';
import { WorkerPool } from '../shared/workers/WorkerPool';
import { addFeatureRoutes, featureTasks } from './features';
import { loggerOptions, type LogOptions } from './logging';

const JSON_BODY_LIMIT = 8 * BYTES_PER_MB;

/** The server's outside world. The production entry passes the real things, and dev/ passes stand-ins. */
export interface ServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  fileStore: FileStore;
  ai: AiClient;
  log: LogOptions;
}

export interface RunningServer {
  url: string;
  api: Api;
  context: ServerContext;
  stop(): Promise<void>;
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const api: Api = Fastify({
    logger: loggerOptions(options.log),
    bodyLimit: JSON_BODY_LIMIT,
  }).withTypeProvider<ZodTypeProvider>();
  const context: ServerContext = {
    priceBook: loadPriceBook(),
    db: await openDatabase(options.databaseUrl, error =>
      api.log.error({ err: error }, 'database connection lost'),
    ),
    fileStore: options.fileStore,
    ai: options.ai,
    workers: new WorkerPool(),
    log: api.log,
  };

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(replyWithError);
  api.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is no such route.');
  });
  await api.register(helmet);
  requireToken(api, context);
  api.get(
    '/health',
    {
      config: { isPublic: true },
      schema: { summary: 'Check that the server is up' },
    },
    () => ({ status: 'ok' }),
  );
  addAccountRoutes(api, context);
  addFeatureRoutes(api, context);

  const url = await api.listen({ host: options.host, port: options.port });
  const jobs = await startJobs(context, featureTasks(context));

  async function stop(): Promise<void> {
    await api.close();
    await jobs.stop();
    await context.workers.close();
    await context.db.$client.end();
  }
  return { url, api, context, stop };
}
