import { AI_TIMEOUT_MS, BYTES_PER_MB } from '@aplomb/core';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  addAuthRoutes,
  enforceRateLimits,
  requireToken,
  type Authenticator,
} from '../features/accounts';
import { acceptEmptyJson } from '../shared/http/acceptEmptyJson';
import type { Api } from '../shared/http/Api';
import { ApiError } from '../shared/http/ApiError';
import { ignoreNullFields } from '../shared/http/ignoreNullFields';
import { replyWithError } from '../shared/http/replyWithError';
import type { ServerContext } from '../shared/ServerContext';
import { addFeatureRoutes } from './features';
import { loggerOptions, type LogOptions } from './logging';

const JSON_BODY_LIMIT = 8 * BYTES_PER_MB;
/** A phone that loses its network in mid-upload says nothing, and would hold its file and any shutdown for ever. */
const LONGEST_SILENCE_MS = AI_TIMEOUT_MS + 5_000;

export interface ApiOptions {
  log: LogOptions;
  /** The addresses and ranges whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
}

export function createApi({ log, trustedProxies }: ApiOptions): Api {
  const api = Fastify({
    logger: loggerOptions(log),
    bodyLimit: JSON_BODY_LIMIT,
    connectionTimeout: LONGEST_SILENCE_MS,
    trustProxy: trustedProxies,
    // Fastify's own reply would quote the address.
    frameworkErrors: (_error, request, reply) =>
      replyWithError(
        new ApiError('invalid_request', 'The address is malformed.'),
        request,
        reply,
      ),
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(replyWithError);
  api.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is no such route.');
  });
  acceptEmptyJson(api);
  ignoreNullFields(api);
  return api;
}

export async function addRoutes(
  api: Api,
  context: ServerContext,
  authenticator: Authenticator,
): Promise<void> {
  await api.register(helmet);
  // The app keeps its own copy, and erases it at sign-out. The phone's HTTP cache would not.
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  requireToken(api, authenticator);
  enforceRateLimits(api, context.db);
  api.get(
    '/health',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Check that the server is up',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => ({ status: 'ok' as const }),
  );
  addAuthRoutes(api, context, authenticator);
  addFeatureRoutes(api, context);
}
