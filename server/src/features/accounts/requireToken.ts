import type { FastifyRequest } from 'fastify';
import type { Api } from '../../shared/http/Api';
import { ApiError } from '../../shared/http/ApiError';
import type { Authenticator } from './Authenticator';

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Closes every route that does not declare itself public. */
export function requireToken(api: Api, authenticator: Authenticator): void {
  api.decorateRequest('user');
  api.addHook('onRequest', async request => {
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    const user = await authenticator.findUser(bearerToken(request));
    if (!user) {
      throw new ApiError('unauthorized', 'Sign in to continue.');
    }
    request.user = user;
  });
}
