import { BlockList, isIPv6 } from 'node:net';
import { emailSchema } from '@aplomb/core';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

export const RATE_WINDOW_MINUTES = 15;

const PRIVATE_NETWORKS = new BlockList();
PRIVATE_NETWORKS.addSubnet('10.0.0.0', 8);
PRIVATE_NETWORKS.addSubnet('127.0.0.0', 8);
PRIVATE_NETWORKS.addSubnet('172.16.0.0', 12);
PRIVATE_NETWORKS.addSubnet('192.168.0.0', 16);
PRIVATE_NETWORKS.addSubnet('fc00::', 7, 'ipv6');
PRIVATE_NETWORKS.addAddress('::1', 'ipv6');

const bodyWithEmailSchema = z.object({ email: emailSchema });

function emailOf(request: FastifyRequest): string {
  return bodyWithEmailSchema.parse(request.body).email;
}

/** A private address may be a proxy that every user comes through, so it is never limited as a whole. */
function publicIpOf({ ip }: FastifyRequest): string | undefined {
  const isPrivate = PRIVATE_NETWORKS.check(ip, isIPv6(ip) ? 'ipv6' : 'ipv4');
  return isPrivate ? undefined : normalizeIP(ip);
}

/** The ways to tell whose call a request is. */
export const CALLERS = {
  user: request => request.user.id,
  email: emailOf,
  'IP address': publicIpOf,
  'email and IP address': request =>
    `${emailOf(request)} ${normalizeIP(request.ip)}`,
} satisfies Record<string, (request: FastifyRequest) => string | undefined>;

export interface RateLimit {
  /** A path, or a prefix ending in `*` whose routes share one count. */
  routes: string;
  per: keyof typeof CALLERS;
  max: number;
  counts: 'calls' | 'failures';
}

/** Narrow limits come first: a call that one refuses does not use up the wider ones, which others share. */
export const RATE_LIMITS: RateLimit[] = [
  {
    routes: '/auth/signin',
    per: 'email and IP address',
    max: 20,
    counts: 'failures',
  },
  { routes: '/auth/signin', per: 'email', max: 100, counts: 'failures' },
  { routes: '/auth/reset', per: 'email', max: 10, counts: 'calls' },
  {
    routes: '/auth/reset/confirm',
    per: 'email and IP address',
    max: 50,
    counts: 'calls',
  },
  { routes: '/auth/*', per: 'IP address', max: 300, counts: 'calls' },
  { routes: '/support', per: 'user', max: 20, counts: 'calls' },
  { routes: '/exports', per: 'user', max: 300, counts: 'calls' },
  { routes: '/ai/*', per: 'user', max: 1_000, counts: 'calls' },
];
