import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { User } from '@aplomb/core';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** Fastify, with each route's types taken from its zod schemas. */
export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** The token's owner, on every route that is not public. */
    user: User;
  }

  interface FastifyContextConfig {
    /** A route needs a token unless it says this. */
    isPublic?: boolean;
  }
}
