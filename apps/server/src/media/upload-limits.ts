import { ApiError, BYTES_PER_MEGABYTE, isVideoKey, MAX_PHOTO_MEGABYTES, MAX_VIDEO_MEGABYTES } from '@car-wash/domain';

const FILE_TYPE_BOX = 'ftyp';
/** The brands of still images and audio, which use the same container as MP4 and QuickTime. */
const NON_VIDEO_BRANDS = ['heic', 'heix', 'mif1', 'avif', 'M4A ', 'M4B '];
const DISK_FULL_ERROR_CODES = ['ENOSPC', 'EDQUOT'];

/** The length of the box size, the box type and the major brand. */
export const VIDEO_HEADER_BYTE_COUNT = 12;

export function assertUploadSize(key: string, byteCount: number): void {
  const [code, maxMegabytes] = isVideoKey(key)
    ? ['video_too_large', MAX_VIDEO_MEGABYTES]
    : ['photo_too_large', MAX_PHOTO_MEGABYTES];
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ApiError(413, { code, message: `byteCount=${byteCount} exceeds the limit of ${maxMegabytes} MB` });
  }
}

/** Passes `chunks` through until their total exceeds the limit of `key`. A chunked body has no Content-Length. */
export async function* limitUploadSize(key: string, chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    assertUploadSize(key, byteCount);
    yield chunk;
  }
}

export function createUnsupportedVideoError(message: string): ApiError {
  return new ApiError(415, { code: 'unsupported_video', message });
}

export function assertVideoHeader(header: Buffer): void {
  const boxType = header.toString('latin1', 4, 8);
  const brand = header.toString('latin1', 8, VIDEO_HEADER_BYTE_COUNT);
  if (boxType !== FILE_TYPE_BOX || NON_VIDEO_BRANDS.includes(brand)) {
    throw createUnsupportedVideoError('The body is not an MP4 or QuickTime video');
  }
}

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? '');
}

/** The status is a 5xx, so the phone keeps the file and retries. */
export function createStorageFullError(key: string): ApiError {
  return new ApiError(507, { code: 'storage_full', message: `The media volume has no space for key=${key}` });
}
