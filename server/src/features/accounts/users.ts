import type { SignInRequest, SignUpRequest, User } from '@aplomb/core';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { users } from '../../shared/database/schema';
import { ApiError } from '../../shared/http/ApiError';

export function toUser(row: typeof users.$inferSelect): User {
  const { id, email, displayName, role, company, createdAt } = row;
  return {
    id,
    email,
    displayName,
    role,
    company: company ?? undefined,
    createdAt: createdAt.toISOString(),
  };
}

export async function createUser(
  db: Queryable,
  { password, ...profile }: SignUpRequest,
): Promise<User> {
  const passwordHash = await hash(password);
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

export async function checkCredentials(
  db: Queryable,
  { email, password }: SignInRequest,
): Promise<User> {
  const [row] = await db.select().from(users).where(eq(users.email, email));
  if (!row) {
    // Takes as long as a real check, so that timing does not tell who has an account.
    await hash(password);
  }
  if (!row || !(await verify(row.passwordHash, password))) {
    throw new ApiError('wrong_credentials', 'The email or password is wrong.');
  }
  return toUser(row);
}
