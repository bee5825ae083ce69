import { beforeEach, describe, expect, test } from 'vitest';
import { createOperationContext } from '../../src/context';
import { createDownloadUrl, signOptionalPhoto, signPhoto } from '../../src/media/signed-urls';
import { createWorkspaceFixture } from '../support/factories';
import { createPhotoKey, createUploadedPhoto } from '../support/photos';
import { startSuiteServer } from '../support/suite-server';
import { createUploadedVideo, createVideoBytes, getUploadUrl } from '../support/uploads';

const server = await startSuiteServer();
const { staff, manager } = await createWorkspaceFixture(server);
const createContext = () => createOperationContext(server.services);

describe('signed URLs', () => {
  let photo;

  beforeEach(async () => {
    photo = signPhoto(createContext(), await createUploadedPhoto(server, staff, 'task'));
  });

  test.each(['url', 'thumbnailUrl'])('serves a JPEG at %s', async (field) => {
    const response = await fetch(photo[field]);

    expect([response.status, response.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
  });

  test('signs the same URL throughout an hour', () => {
    server.clock.advanceMinutes(1);
    const firstPhoto = signPhoto(createContext(), photo.key);
    server.clock.advanceMinutes(58);

    expect(signPhoto(createContext(), photo.key)).toEqual(firstPhoto);
  });

  test('signs nothing for a null key', () => {
    expect(signOptionalPhoto(createContext(), null)).toBeNull();
  });

  test.each([
    [12 * 60, 200],
    [13 * 60, 403],
  ])('answers a URL that is %i minutes old with %i', async (ageMinutes, expectedStatus) => {
    server.clock.advanceMinutes(ageMinutes);

    expect((await fetch(photo.url)).status).toBe(expectedStatus);
  });

  test('refuses a URL whose expiry was changed', async () => {
    expect((await fetch(photo.url.replace('expires=', 'expires=1'))).status).toBe(403);
  });

  test('refuses the signature of another key', async () => {
    const otherKey = await createUploadedPhoto(server, manager, 'incident');

    expect((await fetch(photo.url.replace(photo.key, otherKey))).status).toBe(403);
  });

  test('refuses a URL with no signature', async () => {
    expect((await fetch(photo.url.split('?')[0])).status).toBe(400);
  });

  test('refuses to download with an upload URL', async () => {
    expect((await fetch(await getUploadUrl(staff, createPhotoKey(staff, 'task')))).status).toBe(403);
  });

  test('answers 404 for a deleted file', async () => {
    await server.services.fileStore.deleteFile(photo.key);

    expect((await fetch(photo.url)).status).toBe(404);
  });
});

describe('Range requests', async () => {
  const content = createVideoBytes(1000);
  const key = await createUploadedVideo(manager, content);

  async function fetchVideo(headers, method = 'GET') {
    const response = await fetch(createDownloadUrl(createContext(), key), { method, headers });
    const body = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: Object.fromEntries(response.headers), body };
  }

  test.each([
    ['bytes=0-1', 0, 1],
    ['bytes=990-', 990, 999],
    ['bytes=-100', 900, 999],
    ['bytes=-5000', 0, 999],
    ['bytes=500-5000', 500, 999],
  ])('answers %s with bytes %i to %i', async (range, start, end) => {
    expect(await fetchVideo({ range })).toMatchObject({
      status: 206,
      headers: { 'content-range': `bytes ${start}-${end}/1000`, 'content-length': String(end - start + 1) },
      body: content.subarray(start, end + 1),
    });
  });

  test.each(['bytes=1000-', 'bytes=-0'])('answers the unsatisfiable %s with 416', async (range) => {
    expect(await fetchVideo({ range })).toMatchObject({ status: 416, headers: { 'content-range': 'bytes */1000' } });
  });

  test.each([{}, { range: 'bytes=0-1,500-501' }, { range: 'frames=0-1' }])(
    'answers %o with the whole file',
    async (headers) => {
      expect(await fetchVideo(headers)).toMatchObject({ status: 200, body: content });
    },
  );

  test('answers HEAD with the length and the type', async () => {
    expect((await fetchVideo({}, 'HEAD')).headers).toMatchObject({
      'accept-ranges': 'bytes',
      'content-length': '1000',
      'content-type': 'video/mp4',
    });
  });
});
