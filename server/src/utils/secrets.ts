import { createHmac, hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as URL-safe text. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For random tokens, which are too long to guess from an unkeyed hash. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For guessable values such as sign-in codes and e-mail addresses. */
export function computeKeyedHash(secretKey: string, value: string): Buffer {
  return createHmac('sha256', secretKey).update(value).digest();
}
