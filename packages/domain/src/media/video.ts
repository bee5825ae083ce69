import { z } from 'zod';
import { BYTES_PER_MEGABYTE } from './photo';

export const MAX_VIDEO_MEGABYTES = 500;

/** The containers that both iOS and Android play, by file extension. */
const VIDEO_MIME_TYPES = { mp4: 'video/mp4', mov: 'video/quicktime' } as const;
export type VideoExtension = keyof typeof VIDEO_MIME_TYPES;

/** `ws/{workspaceId}/course/{nanoid}.{mp4|mov}`. */
export const videoKeySchema = z.string().regex(/^ws\/[0-9a-f-]{36}\/course\/[\w-]{21}\.(mp4|mov)$/);

export type VideoValidation =
  { status: 'valid'; extension: VideoExtension } | { status: 'video_too_large' | 'unsupported_video' };

export function validateVideo(file: { mimeType: string; byteCount: number }): VideoValidation {
  const extensions = Object.keys(VIDEO_MIME_TYPES) as VideoExtension[];
  const extension = extensions.find((candidate) => VIDEO_MIME_TYPES[candidate] === file.mimeType.toLowerCase());
  if (!extension || file.byteCount === 0) return { status: 'unsupported_video' };
  if (file.byteCount > MAX_VIDEO_MEGABYTES * BYTES_PER_MEGABYTE) return { status: 'video_too_large' };
  return { status: 'valid', extension };
}

export function buildVideoKey(workspaceId: string, randomId: string, extension: VideoExtension): string {
  return `ws/${workspaceId}/course/${randomId}.${extension}`;
}

export function isVideoKey(key: string): boolean {
  return !key.endsWith('.jpg');
}

export function getMediaMimeType(key: string): string {
  return isVideoKey(key) ? VIDEO_MIME_TYPES[key.endsWith('.mov') ? 'mov' : 'mp4'] : 'image/jpeg';
}
