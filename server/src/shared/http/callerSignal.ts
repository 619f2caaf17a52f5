import { AI_TIMEOUT_MS } from '@aplomb/core';
import type { FastifyReply } from 'fastify';

/** Fires after 60 s, or as soon as the caller hangs up, so that no work goes on for nobody. */
export function callerSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), AI_TIMEOUT_MS);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}
