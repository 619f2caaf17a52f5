import { randomInt } from 'node:crypto';
import {
  RESET_CODE_DIGITS,
  RESET_CODE_MINUTES,
  type Language,
  type ResetConfirmation,
  type ResetRequest,
} from '@aplomb/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../../shared/database/openDatabase';
import { resetCodes, sessions, users } from '../../shared/database/schema';
import { ApiError } from '../../shared/http/ApiError';
import { addJob } from '../../shared/jobs/addJob';
import type { ServerContext } from '../../shared/ServerContext';
import { hashSecret, matchesHash } from './hashing';
import { RESET_MAIL } from './resetMail';
import { findUserByEmail } from './users';

const TRIES_PER_CODE = 5;
/** About four minutes of retries, after which nobody is waiting for the mail. */
const MAIL_ATTEMPTS = 6;

/** An unknown address queues a job too, so that neither the reply nor its timing tells the two apart. */
export async function requestReset(
  db: Queryable,
  { email, language }: ResetRequest,
): Promise<void> {
  const user = await findUserByEmail(db, email);
  await addJob(
    db,
    'mailResetCode',
    { ownerId: user?.id, language },
    { maxAttempts: MAIL_ATTEMPTS },
  );
}

/** The job draws the code itself, so the queue never holds one. */
export async function mailResetCode(
  { db, mailer }: ServerContext,
  userId: string,
  language: Language,
): Promise<void> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) {
    return;
  }
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(
    RESET_CODE_DIGITS,
    '0',
  );
  const stored = {
    codeHash: await hashSecret(code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: sql`now() + ${RESET_CODE_MINUTES} * interval '1 minute'`,
  };
  await db
    .insert(resetCodes)
    .values({ userId, ...stored })
    .onConflictDoUpdate({ target: resetCodes.userId, set: stored });
  await mailer.send({ to: user.email, ...RESET_MAIL[language](code) });
}

/** A try is spent before the code is checked, so parallel guesses get no more of them. */
async function spendTry(
  db: Queryable,
  email: string,
): Promise<{ userId: string; codeHash: string } | undefined> {
  const [stored] = await db
    .update(resetCodes)
    .set({ triesLeft: sql`${resetCodes.triesLeft} - 1` })
    .from(users)
    .where(
      and(
        eq(users.id, resetCodes.userId),
        eq(users.email, email),
        gt(resetCodes.triesLeft, 0),
        gt(resetCodes.expiresAt, sql`now()`),
      ),
    )
    .returning({ userId: resetCodes.userId, codeHash: resetCodes.codeHash });
  return stored;
}

function invalidCode(): ApiError {
  return new ApiError(
    'invalid_reset_code',
    'This code is wrong or has expired.',
  );
}

/** Sets the new password, and ends every session of the account. */
export async function confirmReset(
  db: Queryable,
  { email, code, password }: ResetConfirmation,
): Promise<void> {
  const stored = await spendTry(db, email);
  const isRight = await matchesHash(code, stored?.codeHash);
  if (!stored || !isRight) {
    throw invalidCode();
  }
  const { userId, codeHash } = stored;
  const passwordHash = await hashSecret(password);
  await db.transaction(async tx => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
    const [unused] = await tx
      .delete(resetCodes)
      .where(
        and(eq(resetCodes.userId, userId), eq(resetCodes.codeHash, codeHash)),
      )
      .returning();
    if (!unused) {
      throw invalidCode();
    }
    await tx.delete(sessions).where(eq(sessions.userId, userId));
  });
}
