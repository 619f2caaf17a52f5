import type { ProfileChanges, SignUpRequest, User } from '@aplomb/core';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { users } from '../../shared/database/schema';
import { accountGone } from '../../shared/http/accountGone';
import { ApiError } from '../../shared/http/ApiError';
import { hashSecret } from './hashing';

export function toUser(row: typeof users.$inferSelect): User {
  const { id, email, displayName, role, company, createdAt } = row;
  return {
    id,
    email,
    displayName,
    role,
    company: company || undefined,
    createdAt: createdAt.toISOString(),
  };
}

export async function findUserByEmail(
  db: Queryable,
  email: string,
): Promise<User | undefined> {
  const [row] = await db.select().from(users).where(eq(users.email, email));
  return row && toUser(row);
}

export async function createUser(
  db: Queryable,
  { password, ...profile }: SignUpRequest,
): Promise<User> {
  const passwordHash = await hashSecret(password);
  const [row] = await db
    .insert(users)
    .values({ ...profile, passwordHash })
    .onConflictDoNothing()
    .returning();
  if (!row) {
    throw new ApiError(
      'email_taken',
      'An account with this email already exists.',
    );
  }
  return toUser(row);
}

export async function changeProfile(
  db: Queryable,
  user: User,
  changes: ProfileChanges,
): Promise<User> {
  if (Object.keys(changes).length === 0) {
    return user;
  }
  const [row] = await db
    .update(users)
    .set(changes)
    .where(eq(users.id, user.id))
    .returning();
  if (!row) {
    throw accountGone();
  }
  return toUser(row);
}
