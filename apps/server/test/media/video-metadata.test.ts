import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BYTES_PER_MEGABYTE } from '@car-wash/domain';
import { beforeEach, expect, test } from 'vitest';
import { MAX_VIDEO_BOX_COUNT } from '../../src/media/video-metadata';
import { createWorkspaceFixture } from '../support/factories';
import { startSuiteServer } from '../support/suite-server';
import { createUploadedVideo } from '../support/uploads';

const LOCATION = '+30.2672-097.7431/';

const server = await startSuiteServer();
let manager;

beforeEach(async () => {
  ({ manager } = await createWorkspaceFixture(server));
});

const joinParts = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));

function createHeader(size, type) {
  const header = joinParts('\0\0\0\0', type);
  header.writeUInt32BE(size);
  return header;
}

function createBox(type, ...parts) {
  const content = joinParts(...parts);
  return joinParts(createHeader(8 + content.length, type), content);
}

function createLargeBox(type, content) {
  const size = Buffer.alloc(8);
  size.writeBigUInt64BE(BigInt(16 + content.length));
  return joinParts(createHeader(1, type), size, content);
}

const createVideo = (...boxes) => joinParts(createBox('ftyp', 'mp42'), ...boxes);
const userData = createBox('udta', createBox('©xyz', LOCATION));

async function storeVideo(content) {
  return readFile(join(server.mediaDirectory, await createUploadedVideo(manager, content)));
}

test.each([
  ["the movie's user data", createBox('moov', userData)],
  ["the movie's item list", createBox('moov', createBox('meta', createBox('ilst', LOCATION)))],
  ["a track's user data", createBox('moov', createBox('trak', userData))],
  ['an XMP box', createBox('uuid', `<exif:GPSLatitude>${LOCATION}`)],
  ['a box with a 64-bit size', createLargeBox('uuid', LOCATION)],
  [
    'a movie after samples with a 64-bit size',
    joinParts(createLargeBox('mdat', 'samples'), createBox('moov', userData)),
  ],
  ['an open-ended movie', joinParts(createHeader(0, 'moov'), userData)],
  ['a truncated movie', joinParts(createHeader(1000, 'moov'), userData)],
  ['a box of several megabytes', createBox('meta', Buffer.alloc(2.5 * BYTES_PER_MEGABYTE), LOCATION)],
])('erases the location in %s', async (_name, boxes) => {
  expect((await storeVideo(createVideo(boxes))).includes(LOCATION)).toBe(false);
});

test('keeps every other box at its offset', async () => {
  const createMovie = (box) =>
    createVideo(createBox('moov', box, createBox('mvhd', 'header')), createBox('mdat', userData));

  const storedVideo = await storeVideo(createMovie(userData));

  expect(storedVideo).toEqual(createMovie(createBox('free', Buffer.alloc(userData.length - 8))));
});

test.each([
  ['a partial header', '\0\0\0'],
  ['a size below that of a header', createHeader(4, 'udta')],
  ['a 64-bit size of 0', joinParts(createHeader(1, 'udta'), Buffer.alloc(8))],
])('stores a video that ends with %s unchanged', async (_name, trailer) => {
  const content = createVideo(createBox('mdat', 'samples'), trailer);

  expect(await storeVideo(content)).toEqual(content);
});

test('refuses a video with more than MAX_VIDEO_BOX_COUNT boxes', async () => {
  const content = createVideo(Buffer.concat(Array(MAX_VIDEO_BOX_COUNT).fill(createBox('free'))));

  await expect(createUploadedVideo(manager, content)).rejects.toThrow('status=415');
});
