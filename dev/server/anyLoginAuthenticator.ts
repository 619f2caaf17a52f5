import { randomUUID } from 'node:crypto';
import type { Session, User } from '@aplomb/core';
import {
  createUser,
  findUserByEmail,
  type Authenticator,
} from '../../server/src/features/accounts';
import type { Queryable } from '../../server/src/shared/database/openDatabase';

export const FIXED_TOKEN = 'stand-in-token';
const EMAIL = 'stand-in@example.com';

/** Lets any well-formed login into one shared account, with a fixed token. */
export function anyLoginAuthenticator(db: Queryable): Authenticator {
  async function sharedUser(): Promise<User> {
    return (
      (await findUserByEmail(db, EMAIL)) ??
      createUser(db, {
        email: EMAIL,
        password: randomUUID(),
        displayName: 'Stand-in account',
        role: 'individual',
      })
    );
  }

  async function letIn(): Promise<Session> {
    return { token: FIXED_TOKEN, user: await sharedUser() };
  }

  return {
    signUp: letIn,
    signIn: letIn,
    findUser: async token => (token === FIXED_TOKEN ? sharedUser() : undefined),
    signOut: async () => {},
  };
}
