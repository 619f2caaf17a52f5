import { createHash } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** argon2id, for what can be guessed. Keyboards spell an accent in two ways, which count as one. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize());
}

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export async function matchesHash(
  secret: string,
  storedHash: string | undefined,
): Promise<boolean> {
  if (!storedHash) {
    await hashSecret(secret);
    return false;
  }
  return verify(storedHash, secret.normalize());
}
