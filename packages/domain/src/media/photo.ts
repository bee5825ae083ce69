import { z } from 'zod';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_PHOTOS_PER_FIELD = 10;
export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_MEGAPIXELS = 50;
/** The longer edge of a stored photo. */
export const MAX_PHOTO_EDGE_PIXELS = 2000;

export const mediaEntitySchema = z.enum([
  'profile',
  'message',
  'task',
  'checklist',
  'inspection',
  'asset',
  'work-order',
  'claim',
  'incident',
  'course',
]);
export type MediaEntity = z.infer<typeof mediaEntitySchema>;

/** `ws/{workspaceId}/{entity}/{nanoid}.jpg`. The phone generates the key, so a photo can be referenced offline. */
export const photoKeySchema = z.string().regex(/^ws\/[0-9a-f-]{36}\/[a-z-]{1,20}\/[\w-]{21}\.jpg$/);

export const photoKeysSchema = z
  .array(photoKeySchema)
  .max(MAX_PHOTOS_PER_FIELD)
  .overwrite((keys) => [...new Set(keys)]);

/** The URLs are signed and expire. They are null while the photo exists only on the phone. */
export const photoSchema = z.object({
  key: z.string(),
  url: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export function buildPhotoKey(workspaceId: string, entity: MediaEntity, randomId: string): string {
  return `ws/${workspaceId}/${entity}/${randomId}.jpg`;
}

export function createLocalPhoto(key: string): Photo {
  return { key, url: null, thumbnailUrl: null };
}
