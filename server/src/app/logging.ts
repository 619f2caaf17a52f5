import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import pg from 'pg';
import { sqlStateOf } from '../shared/database/openDatabase';

export interface LogOptions {
  level: string;
  stream?: { write(line: string): void };
}

/** A database error's text quotes the query's parameters, so only its code and the bare query are kept. */
function describeError(error: Error): {
  type: string;
  message: string;
  stack: string;
} {
  if (error instanceof DrizzleQueryError) {
    return {
      type: 'QueryError',
      message: `${sqlStateOf(error) ?? 'no answer'}: ${error.query}`,
      stack: '',
    };
  }
  if (error instanceof pg.DatabaseError) {
    return { type: 'QueryError', message: String(error.code), stack: '' };
  }
  return { type: error.name, message: error.message, stack: error.stack ?? '' };
}

/** The route's pattern stands for the address, which can hold keys and query parameters. */
function describeRequest(request: FastifyRequest): {
  method: string;
  url?: string;
} {
  return { method: request.method, url: request.routeOptions.url };
}

export function loggerOptions(
  options: LogOptions,
): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: { err: describeError, req: describeRequest },
  };
}
