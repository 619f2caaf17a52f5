import { randomBytes } from 'node:crypto';
import type { Session, User } from '@aplomb/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { sessions, users } from '../../shared/database/schema';
import { sha256 } from './hashing';
import { toUser } from './users';

const DAY_MS = 24 * 60 * 60_000;
const IDLE_LIFETIME_MS = 90 * DAY_MS;

function nextExpiry(): Date {
  return new Date(Date.now() + IDLE_LIFETIME_MS);
}

export async function openSession(db: Queryable, user: User): Promise<Session> {
  // A token has 256 random bits, so a fast hash protects it as well as a slow one.
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({
    tokenHash: sha256(token),
    userId: user.id,
    expiresAt: nextExpiry(),
  });
  return { token, user };
}

/** Every call runs this look-up, so its query is prepared, and it puts off the expiry at most once a day. */
export function prepareSessionLookup(
  db: Queryable,
): (token: string) => Promise<User | undefined> {
  const query = db
    .select({ user: users, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql`now()`),
      ),
    )
    .prepare('find_session');

  return async token => {
    const tokenHash = sha256(token);
    const [session] = await query.execute({ tokenHash });
    if (!session) {
      return undefined;
    }
    const expiresAt = nextExpiry();
    if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
      await db
        .update(sessions)
        .set({ expiresAt })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return toUser(session.user);
  };
}

export async function closeSession(
  db: Queryable,
  token: string,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(token)));
}
