import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buildPhotoKey, type MediaEntity } from '@car-wash/domain';
import sharp from 'sharp';
import { getThumbnailKey } from '../../src/media/signed-urls';
import type { TestMember } from './factories';
import type { LocalServer } from './local-server';

const PLAIN_IMAGE_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="64" height="48"><rect width="64" height="48" fill="#7c8ba1"/></svg>';

export function createPhotoKey(member: TestMember, entity: MediaEntity): string {
  return buildPhotoKey(member.workspaceId, entity, randomBytes(16).toString('base64url').slice(0, 21));
}

/** Stores `svg` as an unattached photo that `member` uploaded, and returns its key. */
export async function createUploadedPhoto(
  server: LocalServer,
  member: TestMember,
  entity: MediaEntity,
  svg = PLAIN_IMAGE_SVG,
): Promise<string> {
  const key = createPhotoKey(member, entity);
  const jpeg = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  await server.services.fileStore.writeFile(key, Readable.from(jpeg));
  await server.services.fileStore.writeFile(getThumbnailKey(key), Readable.from(jpeg));
  await server.database
    .insertInto('mediaFiles')
    .values({
      key,
      workspaceId: member.workspaceId,
      uploaderId: member.id,
      byteCount: jpeg.length,
      uploadedAt: server.clock.getNow(),
    })
    .execute();
  return key;
}
