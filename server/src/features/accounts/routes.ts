import {
  sessionSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@aplomb/core';
import type { Api } from '../../shared/http/Api';
import type { ServerContext } from '../../shared/ServerContext';
import { bearerToken } from './requireToken';
import { closeSession, openSession } from './sessions';
import { checkCredentials, createUser } from './users';

export function addAccountRoutes(api: Api, { db }: ServerContext): void {
  api.post(
    '/auth/signup',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Create an account',
        body: signUpRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async request => openSession(db, await createUser(db, request.body)),
  );

  api.post(
    '/auth/signin',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Sign in',
        body: signInRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async request => openSession(db, await checkCredentials(db, request.body)),
  );

  api.post(
    '/auth/signout',
    { schema: { summary: 'End this session' } },
    async (request, reply) => {
      await closeSession(db, bearerToken(request));
      return reply.code(204).send();
    },
  );
}
