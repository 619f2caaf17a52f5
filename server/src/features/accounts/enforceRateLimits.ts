import { eq, sql } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Queryable } from '../../shared/database/openDatabase';
import { callCounts } from '../../shared/database/schema';
import type { Api } from '../../shared/http/Api';
import { ApiError } from '../../shared/http/ApiError';
import { sha256 } from './hashing';
import {
  CALLERS,
  RATE_LIMITS,
  RATE_WINDOW_MINUTES,
  type RateLimit,
} from './rateLimits';

function covers({ routes }: RateLimit, path: string): boolean {
  return routes.endsWith('*')
    ? path.startsWith(routes.slice(0, -1))
    : path === routes;
}

/** Hashed, so that the table lists no email or address. */
function countKey(
  { routes, per }: RateLimit,
  request: FastifyRequest,
): string | undefined {
  const caller = CALLERS[per](request);
  return caller && sha256(`${routes} ${caller}`);
}

async function countCall(
  db: Queryable,
  key: string,
): Promise<{ count: number; secondsLeft: number } | undefined> {
  const { count, expiresAt } = callCounts;
  const windowEnd = sql`now() + ${RATE_WINDOW_MINUTES} * interval '1 minute'`;
  const [counted] = await db
    .insert(callCounts)
    .values({ key, count: 1, expiresAt: windowEnd })
    .onConflictDoUpdate({
      target: callCounts.key,
      set: {
        count: sql`case when ${expiresAt} > now() then ${count} + 1 else 1 end`,
        expiresAt: sql`case when ${expiresAt} > now() then ${expiresAt} else ${windowEnd} end`,
      },
    })
    .returning({
      count,
      secondsLeft: sql<number>`ceil(extract(epoch from ${expiresAt} - now()))::int`,
    });
  return counted;
}

/** Hooks only the routes that have a limit. The counts are in the database, so all server processes share them. */
export function enforceRateLimits(api: Api, db: Queryable): void {
  api.addHook('onRoute', route => {
    const limits = RATE_LIMITS.filter(limit => covers(limit, route.url));
    const failureLimits = limits.filter(limit => limit.counts === 'failures');

    async function refuseExcess(
      request: FastifyRequest,
      reply: FastifyReply,
    ): Promise<void> {
      for (const limit of limits) {
        const key = countKey(limit, request);
        const counted = key && (await countCall(db, key));
        if (counted && counted.count > limit.max) {
          reply.header('retry-after', counted.secondsLeft);
          throw new ApiError(
            'rate_limited',
            'Too many tries. Wait a few minutes.',
          );
        }
      }
    }

    // Counting first and refunding later keeps parallel guesses within the limit.
    async function refundSuccess(
      request: FastifyRequest,
      reply: FastifyReply,
    ): Promise<void> {
      for (const limit of failureLimits) {
        const key = reply.statusCode < 400 && countKey(limit, request);
        if (key) {
          await db
            .update(callCounts)
            .set({ count: sql`${callCounts.count} - 1` })
            .where(eq(callCounts.key, key));
        }
      }
    }

    if (limits.length > 0) {
      route.preHandler = [refuseExcess, route.preHandler ?? []].flat();
      route.onResponse = [refundSuccess, route.onResponse ?? []].flat();
    }
  });
}
