import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { hasMinimumRole, isVideoKey } from '@car-wash/domain';
import { runInTransaction, type OperationContext, type RequestContext } from '../../context';
import { createDeactivatedError } from '../../http/authentication';
import { ForbiddenError, NotFoundError } from '../../http/errors';
import { processPhoto } from '../../media/photo-processing';
import { createUploadUrl, getThumbnailKey } from '../../media/signed-urls';
import {
  assertUploadSize,
  assertVideoHeader,
  createStorageFullError,
  limitUploadSize,
  VIDEO_HEADER_BYTE_COUNT,
} from '../../media/upload-limits';
import { eraseVideoMetadata } from '../../media/video-metadata';
import { IS_ACTIVE_MEMBER } from '../workspace/members';

interface NewMediaFile {
  key: string;
  workspaceId: string;
  uploaderId: string;
}

/** Returns null when the caller has already uploaded `key`. */
export async function issueUploadUrl(context: RequestContext, key: string, byteCount: number): Promise<string | null> {
  if (!key.startsWith(`ws/${context.workspace.id}/`)) throw new NotFoundError('key', key);
  if (isVideoKey(key) && !hasMinimumRole(context.member, 'manager')) {
    throw new ForbiddenError('forbidden', `key=${key} is a video, which requires role=manager`);
  }
  assertUploadSize(key, byteCount);

  const storedFile = await context.database
    .selectFrom('mediaFiles')
    .select('uploaderId')
    .where('key', '=', key)
    .executeTakeFirst();
  if (storedFile?.uploaderId === context.member.id) return null;
  if (storedFile) throw new NotFoundError('key', key);

  if ((await context.services.fileStore.getFreeByteCount()) < byteCount) throw createStorageFullError(key);
  return createUploadUrl(context, key, context.member.id);
}

/**
 * Runs `writeContent` only for the first upload of `file.key`, so stored content never changes. A concurrent upload
 * of the same key waits at the insert until the first one commits or rolls back.
 */
function commitMediaFile(
  context: OperationContext,
  file: NewMediaFile & { byteCount: number },
  writeContent: () => Promise<void>,
): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    const insertedRow = await database
      .insertInto('mediaFiles')
      .values({ ...file, uploadedAt: context.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (insertedRow) await writeContent();
  });
}

async function commitPhoto(context: OperationContext, file: NewMediaFile, temporaryKey: string): Promise<void> {
  const { fileStore } = context.services;
  const { image, thumbnail } = await processPhoto(await buffer(fileStore.readFile(temporaryKey)));
  await commitMediaFile(context, { ...file, byteCount: image.length }, async () => {
    await fileStore.writeFile(file.key, Readable.from(image));
    await fileStore.writeFile(getThumbnailKey(file.key), Readable.from(thumbnail));
  });
}

async function commitVideo(context: OperationContext, file: NewMediaFile, temporaryKey: string): Promise<void> {
  const { fileStore } = context.services;
  assertVideoHeader(await buffer(fileStore.readFile(temporaryKey, { start: 0, end: VIDEO_HEADER_BYTE_COUNT - 1 })));
  await fileStore.editTemporaryFile(temporaryKey, eraseVideoMetadata);
  const byteCount = (await fileStore.getByteCount(temporaryKey)) ?? 0;
  await commitMediaFile(context, { ...file, byteCount }, () => fileStore.moveFile(temporaryKey, file.key));
}

/** Streams `body` to disk, validates it and stores it under `key`. It holds no database connection while receiving. */
export async function receiveUpload(
  context: OperationContext,
  { key, uploaderId }: { key: string; uploaderId: string },
  body: AsyncIterable<Buffer>,
): Promise<void> {
  const { workspaceId } = await context.database
    .selectFrom('members')
    .select('workspaceId')
    .where('id', '=', uploaderId)
    .where(IS_ACTIVE_MEMBER)
    .executeTakeFirstOrThrow(() => createDeactivatedError(uploaderId));

  const { fileStore } = context.services;
  const temporaryKey = await fileStore.writeTemporaryFile(limitUploadSize(key, body));
  try {
    const commitFile = isVideoKey(key) ? commitVideo : commitPhoto;
    await commitFile(context, { key, workspaceId, uploaderId }, temporaryKey);
  } finally {
    await fileStore.deleteFile(temporaryKey);
  }
}
