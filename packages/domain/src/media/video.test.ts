import { expect, test } from 'vitest';
import { BYTES_PER_MEGABYTE } from './photo';
import { validateVideo } from './video';

test.each([
  ['video/mp4', 500 * BYTES_PER_MEGABYTE, { status: 'valid', extension: 'mp4' }],
  ['video/QuickTime', 1, { status: 'valid', extension: 'mov' }],
  ['video/mp4', 500 * BYTES_PER_MEGABYTE + 1, { status: 'video_too_large' }],
  ['video/webm', 1, { status: 'unsupported_video' }],
  ['video/mp4', 0, { status: 'unsupported_video' }],
])('validateVideo maps mimeType=%s and byteCount=%i to %o', (mimeType, byteCount, expected) => {
  expect(validateVideo({ mimeType, byteCount })).toEqual(expected);
});
