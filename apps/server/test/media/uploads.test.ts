import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { BYTES_PER_MEGABYTE, requestUploadUrlEndpoint } from '@car-wash/domain';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { getThumbnailKey } from '../../src/media/signed-urls';
import { createWorkspaceFixture, deactivateTestMember } from '../support/factories';
import { createPhotoKey } from '../support/photos';
import { startSuiteServer } from '../support/suite-server';
import { createUploadedVideo, createVideoBytes, createVideoKey, getUploadUrl } from '../support/uploads';

const server = await startSuiteServer({ logger: createLogger('silent') });
const { fileStore } = server.services;
let staff, coworker, manager, key, url;

beforeEach(async () => {
  ({ staff, coworker, manager } = await createWorkspaceFixture(server));
  key = createPhotoKey(staff, 'task');
  url = await getUploadUrl(staff, key);
});
afterEach(() => vi.restoreAllMocks());

const createImage = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const createJpeg = (width = 80, height = 60) => createImage(width, height).jpeg().toBuffer();
const readMetadata = (storedKey) => sharp(join(server.mediaDirectory, storedKey)).metadata();
const listTemporaryFiles = () => readdir(join(server.mediaDirectory, 'tmp'));

async function putFile(uploadUrl, body, headers = {}) {
  const response = await fetch(uploadUrl, { method: 'PUT', body, headers, duplex: 'half' });
  return { status: response.status, code: response.ok ? undefined : (await response.json()).code };
}

describe('photo processing', () => {
  test('stores a JPEG under its key', async () => {
    await putFile(url, await createJpeg(80, 60), { 'content-type': 'image/jpeg' });

    expect(await readMetadata(key)).toMatchObject({ format: 'jpeg', width: 80, height: 60 });
  });

  test('removes EXIF data', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 14/1 26/1' } };
    const original = await createImage(80, 60).withExif(exif).jpeg().toBuffer();
    expect((await sharp(original).metadata()).exif).toBeDefined();

    await putFile(url, original);

    expect((await readMetadata(key)).exif).toBeUndefined();
  });

  test('applies the EXIF orientation', async () => {
    await putFile(url, await createImage(80, 60).withMetadata({ orientation: 6 }).jpeg().toBuffer());

    expect(await readMetadata(key)).toMatchObject({ width: 60, height: 80 });
  });

  test('limits the longer edge to 2000 px', async () => {
    await putFile(url, await createJpeg(4000, 3000));

    expect(await readMetadata(key)).toMatchObject({ width: 2000, height: 1500 });
  });

  test('creates a thumbnail', async () => {
    await putFile(url, await createJpeg(1600, 1200));

    expect(await readMetadata(getThumbnailKey(key))).toMatchObject({ width: 480, height: 360 });
  });

  test('converts a PNG to JPEG', async () => {
    await putFile(url, await createImage(80, 60).png().toBuffer());

    expect((await readMetadata(key)).format).toBe('jpeg');
  });
});

describe('photo limits', () => {
  test.each([
    ['text', async () => 'not a photo'],
    ['an empty body', async () => ''],
    ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
    ['a truncated JPEG', async () => (await createJpeg(800, 600)).subarray(0, 1000)],
  ])('refuses %s', async (_name, createBody) => {
    expect(await putFile(url, await createBody())).toEqual({ status: 415, code: 'not_an_image' });
  });

  test('refuses more than 50 megapixels', async () => {
    expect(await putFile(url, await createJpeg(10_000, 5001))).toEqual({ status: 413, code: 'photo_too_many_pixels' });
  });

  test('issues no URL for more than 15 MB', async () => {
    await expect(getUploadUrl(staff, key, 15 * BYTES_PER_MEGABYTE + 1)).rejects.toMatchObject({
      status: 413,
      code: 'photo_too_large',
    });
  });

  test('refuses a Content-Length over 15 MB', async () => {
    expect(await putFile(url, Buffer.alloc(16 * BYTES_PER_MEGABYTE))).toEqual({ status: 413, code: 'photo_too_large' });
  });

  test('refuses a chunked body over 15 MB', async () => {
    const chunks = Readable.from(Array(17).fill(Buffer.alloc(BYTES_PER_MEGABYTE)));

    expect(await putFile(url, chunks)).toEqual({ status: 413, code: 'photo_too_large' });
  });

  test('keeps no file of a refused upload', async () => {
    await putFile(url, 'not a photo');

    expect([await listTemporaryFiles(), await fileStore.getByteCount(key)]).toEqual([[], null]);
  });
});

describe('retries', () => {
  test('returns no URL for a key that the caller has uploaded', async () => {
    await putFile(url, await createJpeg());

    expect(await staff.call(requestUploadUrlEndpoint, { key, byteCount: 1 })).toEqual({ url: null });
  });

  test('accepts a repeated upload without replacing an attached photo', async () => {
    await putFile(url, await createJpeg(80, 60));
    await server.database
      .updateTable('mediaFiles')
      .set({ attachedToId: randomUUID() })
      .where('key', '=', key)
      .execute();

    const { status } = await putFile(url, await createJpeg(20, 20));

    expect([status, (await readMetadata(key)).width]).toEqual([204, 80]);
  });

  test('accepts concurrent uploads of one key', async () => {
    const jpeg = await createJpeg();

    const results = await Promise.all([putFile(url, jpeg), putFile(url, jpeg)]);

    expect(results.map(({ status }) => status)).toEqual([204, 204]);
  });

  test('keeps no file of an interrupted upload', async () => {
    const upload = request(url, { method: 'PUT', headers: { 'content-length': 5000 } }).on('error', () => {});
    upload.write(Buffer.alloc(100));
    await expect.poll(listTemporaryFiles, { timeout: 10_000 }).toHaveLength(1);

    upload.destroy();

    await expect.poll(listTemporaryFiles, { timeout: 10_000 }).toEqual([]);
    expect(await fileStore.getByteCount(key)).toBeNull();
  });
});

describe('authorization', () => {
  test('issues no URL for a key that another member uploaded', async () => {
    await putFile(url, await createJpeg());

    await expect(getUploadUrl(coworker, key)).rejects.toMatchObject({ status: 404 });
  });

  test('issues no URL for a malformed key', async () => {
    await expect(getUploadUrl(staff, `ws/${staff.workspaceId}/../photo.jpg`)).rejects.toMatchObject({ status: 400 });
  });

  test('refuses a URL whose key was changed', async () => {
    const changedUrl = url.replace(key, createPhotoKey(staff, 'task'));

    expect(await putFile(changedUrl, await createJpeg())).toEqual({ status: 403, code: 'invalid_signature' });
  });

  test('refuses a URL after one hour', async () => {
    server.clock.advanceMinutes(61);

    expect(await putFile(url, await createJpeg())).toEqual({ status: 403, code: 'url_expired' });
  });

  test('refuses the URL of a member who has since been deactivated', async () => {
    await deactivateTestMember(server, staff);

    expect(await putFile(url, await createJpeg())).toEqual({ status: 401, code: 'member_deactivated' });
  });
});

describe('full disk', () => {
  test('issues no URL for a file larger than the free space', async () => {
    vi.spyOn(fileStore, 'getFreeByteCount').mockResolvedValue(999);

    await expect(getUploadUrl(staff, key, 1000)).rejects.toMatchObject({ status: 507, code: 'storage_full' });
  });

  test('answers 507 when a write fails with ENOSPC', async () => {
    vi.spyOn(fileStore, 'writeTemporaryFile').mockRejectedValue(Object.assign(new Error(), { code: 'ENOSPC' }));

    expect(await putFile(url, await createJpeg())).toEqual({ status: 507, code: 'storage_full' });
  });

  test('accepts a retry after the write of the processed photo failed', async () => {
    vi.spyOn(fileStore, 'writeFile').mockRejectedValueOnce(Object.assign(new Error(), { code: 'ENOSPC' }));
    await putFile(url, await createJpeg());

    await putFile(await getUploadUrl(staff, key), await createJpeg());

    expect((await readMetadata(key)).format).toBe('jpeg');
  });
});

describe('video', () => {
  test('stores a video over the photo limit unchanged', async () => {
    const content = Buffer.concat([createVideoBytes(), Buffer.alloc(16 * BYTES_PER_MEGABYTE)]);

    const videoKey = await createUploadedVideo(manager, content);

    expect((await readFile(join(server.mediaDirectory, videoKey))).equals(content)).toBe(true);
  });

  test('issues no URL for more than 500 MB', async () => {
    await expect(getUploadUrl(manager, createVideoKey(manager), 500 * BYTES_PER_MEGABYTE + 1)).rejects.toMatchObject({
      status: 413,
      code: 'video_too_large',
    });
  });

  test('issues no URL to staff', async () => {
    await expect(getUploadUrl(staff, createVideoKey(staff))).rejects.toMatchObject({ status: 403 });
  });

  test.each([
    ['text', 'this is not a video'],
    ['an empty body', ''],
    ['a HEIC image', '\0\0\0\x18ftypheic\0\0\0\0'],
  ])('refuses %s', async (_name, body) => {
    const videoUrl = await getUploadUrl(manager, createVideoKey(manager));

    expect(await putFile(videoUrl, body)).toEqual({ status: 415, code: 'unsupported_video' });
  });
});
