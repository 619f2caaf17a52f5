import {
  resetConfirmationSchema,
  resetRequestSchema,
  sessionSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@aplomb/core';
import type { Api } from '../../shared/http/Api';
import type { ServerContext } from '../../shared/ServerContext';
import type { Authenticator } from './Authenticator';
import { confirmReset, requestReset } from './passwordReset';
import { bearerToken } from './requireToken';

export function addAuthRoutes(
  api: Api,
  { db }: ServerContext,
  authenticator: Authenticator,
): void {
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
    ({ body }) => authenticator.signUp(body),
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
    ({ body }) => authenticator.signIn(body),
  );

  api.post(
    '/auth/signout',
    { schema: { summary: 'End this session' } },
    async (request, reply) => {
      await authenticator.signOut(bearerToken(request));
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/reset',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Mail a reset code; an unknown address gets the same reply',
        body: resetRequestSchema,
      },
    },
    async ({ body }, reply) => {
      await requestReset(db, body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/reset/confirm',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Set a new password, sign out every device, and sign in',
        body: resetConfirmationSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => {
      await confirmReset(db, body);
      return authenticator.signIn(body);
    },
  );
}
