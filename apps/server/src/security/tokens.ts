import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

/** Returns 256 random bits as 43 URL-safe characters. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateNumericCode(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns a keyed hash, for signatures and for values short enough to enumerate. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}
