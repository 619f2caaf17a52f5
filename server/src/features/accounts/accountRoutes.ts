import { profileChangesSchema, userSchema } from '@aplomb/core';
import type { Api } from '../../shared/http/Api';
import type { ServerContext } from '../../shared/ServerContext';
import { eraseAccount } from './eraseAccount';
import { changeProfile } from './users';

export function addAccountRoutes(api: Api, { db }: ServerContext): void {
  api.get(
    '/account',
    { schema: { summary: 'Read the profile', response: { 200: userSchema } } },
    ({ user }) => user,
  );

  api.patch(
    '/account',
    {
      schema: {
        summary: 'Change the fields that are sent; an empty company removes it',
        body: profileChangesSchema,
        response: { 200: userSchema },
      },
    },
    ({ user, body }) => changeProfile(db, user, body),
  );

  api.delete(
    '/account',
    { schema: { summary: 'Delete the account, with all its data and files' } },
    async ({ user }, reply) => {
      await eraseAccount(db, user.id);
      return reply.code(204).send();
    },
  );
}
