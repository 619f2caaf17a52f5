import { ERROR_STATUSES, errorReplySchema, groupBy } from '@aplomb/core';
import type { RouteOptions } from 'fastify';
import { z } from 'zod';
import {
  RATE_LIMITS,
  RATE_WINDOW_MINUTES,
} from '../../server/src/features/accounts';
import { ShapeWriter } from './ShapeWriter';

function codeBlock(types: string[]): string {
  return types.length > 0 ? `\`\`\`ts\n${types.join('\n\n')}\n\`\`\`` : '';
}

function table(headings: string[], rows: string[][]): string {
  return [headings, headings.map(() => '---'), ...rows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
}

function contentsRow({ method, url, schema, config }: RouteOptions): string[] {
  const anchor = `${method}-${url.replace(/\W/g, '')}`.toLowerCase();
  return [
    `[\`${method} ${url}\`](#${anchor})`,
    config?.isPublic ? 'no' : 'yes',
    schema?.summary ?? '',
  ];
}

function routeSection(
  { method, url, schema = {} }: RouteOptions,
  shapes: ShapeWriter,
): string {
  const parts = {
    Path: schema.params,
    Query: schema.querystring,
    Body: schema.body,
    Reply: Object.values(schema.response ?? {})[0],
  };
  const types = Object.entries(parts).flatMap(([name, part]) =>
    part instanceof z.ZodType ? `type ${name} = ${shapes.write(part)};` : [],
  );
  return [
    `### ${method} ${url}`,
    `${schema.summary}. ${schema.description ?? ''}`,
    codeBlock(types),
  ].join('\n\n');
}

function errorRows(): string[][] {
  const byStatus = groupBy(
    Object.entries(ERROR_STATUSES),
    ([, status]) => status,
  );
  return [...byStatus].map(([status, errors]) => [
    String(status),
    errors.map(([code]) => `\`${code}\``).join(', '),
  ]);
}

function limitRows(): string[][] {
  return RATE_LIMITS.map(({ routes, max, counts, per }) => [
    `\`${routes}\``,
    `${max.toLocaleString('en')} ${counts}`,
    per,
  ]);
}

export function apiReference(routes: RouteOptions[]): string {
  const shapes = new ShapeWriter();
  return [
    '# API reference',
    'Generated from the server’s routes and schemas by `npm run docs:api`. Edit those, not this page.',
    'Bodies and replies are JSON, with ISO 8601 dates, metric quantities, and amounts in euros excluding VAT. Signing up or in gives a token: send it as `Authorization: Bearer <token>`. A call with nothing to return answers 204.',
    table(['Call', 'Token', 'Purpose'], routes.map(contentsRow)),
    '## Errors',
    codeBlock([`type ErrorReply = ${shapes.write(errorReplySchema)};`]),
    table(['Status', 'Codes'], errorRows()),
    '## Rate limits',
    'Past a limit, a call answers 429 with `Retry-After` in seconds.',
    table(
      ['Routes', `In ${RATE_WINDOW_MINUTES} minutes`, 'For each'],
      limitRows(),
    ),
    '## Calls',
    ...routes.map(route => routeSection(route, shapes)),
    '## Types',
    codeBlock(shapes.definitions()),
  ].join('\n\n');
}
