import { createHash, randomBytes } from 'node:crypto';
import type { Session, User } from '@aplomb/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { sessions, users } from '../../shared/database/schema';
import { toUser } from './users';

const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;

/** A token has 256 random bits, so a fast hash protects it as well as a slow one. */
function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function openSession(db: Queryable, user: User): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt });
  return { token, user };
}

export async function findSessionUser(
  db: Queryable,
  token: string,
): Promise<User | undefined> {
  const [row] = await db
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, hashToken(token)),
        gt(sessions.expiresAt, sql`now()`),
      ),
    );
  return row && toUser(row.user);
}

export async function closeSession(
  db: Queryable,
  token: string,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
