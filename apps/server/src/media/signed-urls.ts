import { timingSafeEqual } from 'node:crypto';
import type { Photo } from '@car-wash/domain';
import type { OperationContext } from '../context';
import { ForbiddenError } from '../http/errors';
import { hashWithSecret } from '../security/tokens';

const SECONDS_PER_HOUR = 3600;
const DOWNLOAD_URL_LIFETIME_HOURS = 12;
const UPLOAD_URL_LIFETIME_HOURS = 1;

/** What a signed URL permits. */
export interface MediaGrant {
  method: 'GET' | 'PUT';
  key: string;
  /** Unix time in seconds. */
  expires: number;
  /** Present in the grant of an upload. */
  uploaderId?: string;
}

function getUnixSeconds(instant: string): number {
  return Math.floor(Date.parse(instant) / 1000);
}

function createSignature({ services }: OperationContext, grant: MediaGrant): string {
  const { method, key, expires, uploaderId } = grant;
  return hashWithSecret(services.config.signingSecret, JSON.stringify([method, key, expires, uploaderId]));
}

function createSignedUrl(context: OperationContext, grant: MediaGrant): string {
  const uploaderParameter = grant.uploaderId ? `&uploaderId=${grant.uploaderId}` : '';
  const query = `expires=${grant.expires}${uploaderParameter}&signature=${createSignature(context, grant)}`;
  return `${context.services.config.publicUrl}/media/${grant.key}?${query}`;
}

/** Throws 403 unless `signature` was issued for exactly `grant`, and the grant has not expired. */
export function assertValidGrant(context: OperationContext, grant: MediaGrant, signature: string): void {
  const expectedSignature = Buffer.from(createSignature(context, grant));
  const actualSignature = Buffer.from(signature);
  if (actualSignature.length !== expectedSignature.length || !timingSafeEqual(actualSignature, expectedSignature)) {
    throw new ForbiddenError('invalid_signature', `signature does not match method=${grant.method} and the key`);
  }
  if (getUnixSeconds(context.now) > grant.expires) {
    throw new ForbiddenError('url_expired', `expires=${grant.expires} is before now=${context.now}`);
  }
}

export function getThumbnailKey(photoKey: string): string {
  return photoKey.replace(/\.jpg$/, '.thumbnail.jpg');
}

export function createUploadUrl(context: OperationContext, key: string, uploaderId: string): string {
  const expires = getUnixSeconds(context.now) + UPLOAD_URL_LIFETIME_HOURS * SECONDS_PER_HOUR;
  return createSignedUrl(context, { method: 'PUT', key, expires, uploaderId });
}

export function createDownloadUrl(context: OperationContext, key: string): string {
  // The expiry is a whole hour, so that repeated responses hold the same URL.
  const expiryHour = Math.ceil(getUnixSeconds(context.now) / SECONDS_PER_HOUR) + DOWNLOAD_URL_LIFETIME_HOURS;
  return createSignedUrl(context, { method: 'GET', key, expires: expiryHour * SECONDS_PER_HOUR });
}

/** Call it only for the photo of an item that the caller may see: the URLs are the access grant. */
export function signPhoto(context: OperationContext, key: string): Photo {
  return { key, url: createDownloadUrl(context, key), thumbnailUrl: createDownloadUrl(context, getThumbnailKey(key)) };
}

export function signPhotos(context: OperationContext, keys: string[]): Photo[] {
  return keys.map((key) => signPhoto(context, key));
}

export function signOptionalPhoto(context: OperationContext, key: string | null): Photo | null {
  return key === null ? null : signPhoto(context, key);
}
