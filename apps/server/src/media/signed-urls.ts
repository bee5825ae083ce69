import type { Photo } from '@car-wash/domain';
import type { OperationContext } from '../context';
import { hashWithSecret } from '../security/tokens';

const SECONDS_PER_HOUR = 3600;
const URL_LIFETIME_HOURS = 12;

export function getThumbnailKey(photoKey: string): string {
  return photoKey.replace(/\.jpg$/, '.thumbnail.jpg');
}

export function createDownloadUrl({ services, now }: OperationContext, key: string): string {
  // The expiry is a whole hour, so that repeated responses hold the same URL.
  const expires = (Math.ceil(Date.parse(now) / 1000 / SECONDS_PER_HOUR) + URL_LIFETIME_HOURS) * SECONDS_PER_HOUR;
  const signature = hashWithSecret(services.config.signingSecret, `GET ${key} ${expires}`);
  return `${services.config.publicUrl}/media/${key}?expires=${expires}&signature=${signature}`;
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
