import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

function deriveKey(secret: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', 'text encryption', KEY_BYTE_COUNT));
}

/** Returns the IV, the ciphertext and the authentication tag as one base64url string. */
export function encryptText(secret: string, text: string): string {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secret), iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64url');
}

/** Throws unless `encryptedText` came from `encryptText` with the same `secret`. */
export function decryptText(secret: string, encryptedText: string): string {
  const bytes = Buffer.from(encryptedText, 'base64url');
  const decipher = createDecipheriv(ALGORITHM, deriveKey(secret), bytes.subarray(0, IV_BYTE_COUNT));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
  return Buffer.concat([decipher.update(bytes.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT)), decipher.final()]).toString();
}
