import type { Session, SignInRequest } from '@aplomb/core';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { users } from '../../shared/database/schema';
import { ApiError } from '../../shared/http/ApiError';
import type { Authenticator } from './Authenticator';
import { matchesHash } from './hashing';
import { closeSession, openSession, prepareSessionLookup } from './sessions';
import { createUser, toUser } from './users';

function wrongCredentials(): ApiError {
  return new ApiError('wrong_credentials', 'The email or password is wrong.');
}

async function signIn(
  db: Queryable,
  { email, password }: SignInRequest,
): Promise<Session> {
  const [row] = await db.select().from(users).where(eq(users.email, email));
  const isRight = await matchesHash(password, row?.passwordHash);
  if (!row || !isRight) {
    throw wrongCredentials();
  }
  return db.transaction(async tx => {
    // A reset during the slow check above must not leave the old password a session.
    const [unchanged] = await tx
      .select()
      .from(users)
      .where(
        and(eq(users.id, row.id), eq(users.passwordHash, row.passwordHash)),
      )
      .for('share');
    if (!unchanged) {
      throw wrongCredentials();
    }
    return openSession(tx, toUser(unchanged));
  });
}

export function passwordAuthenticator(db: Queryable): Authenticator {
  return {
    signUp: async request => openSession(db, await createUser(db, request)),
    signIn: request => signIn(db, request),
    findUser: prepareSessionLookup(db),
    signOut: token => closeSession(db, token),
  };
}
