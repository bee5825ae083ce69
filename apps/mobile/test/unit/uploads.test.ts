import { randomUUID } from 'node:crypto';
import {
  getIncidentEndpoint,
  getTimeClockEndpoint,
  MINUTES_PER_DAY,
  reportIncidentEndpoint,
  signInEndpoint,
} from '@car-wash/domain';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createWorkspaceFixture, TEST_PASSWORD } from '../../../server/test/support/factories';
import { createPhotoKey } from '../../../server/test/support/photos';
import { startSuiteServer, TEST_NOW } from '../../../server/test/support/suite-server';
import { getPhotoFileName } from '../../src/device/files';
import { clockInCommand, clockOutCommand } from '../../src/features/time-clock/commands';
import { defineOutboxCommand } from '../../src/sync/command';
import { createConcurrencyLimit } from '../../src/sync/concurrency-limit';
import { createSyncPhone, waitUntil } from '../support/sync-harness';
import { getSignedIn } from '../support/test-device';

const reportCommand = defineOutboxCommand(reportIncidentEndpoint, {
  getPartitionKey: ({ incidentId }) => incidentId,
  getPhotoKeys: ({ photoKeys }) => photoKeys,
  getUpdates: () => [],
  describe: () => ({ title: '' }),
});

const server = await startSuiteServer();
let staff, coworker, site, phone, key, incidentId;

beforeEach(async () => {
  ({ staff, coworker, site } = await createWorkspaceFixture(server));
  key = createPhotoKey(staff, 'incident');
  incidentId = randomUUID();
  phone = createSyncPhone(server, [{ commands: [reportCommand, clockInCommand, clockOutCommand] }]);
  phone.sessionManager.startSession(await getSignedIn(staff));
});
afterEach(() => void vi.useRealTimers());

const getUploads = () => phone.getRuntime().uploads;
const addPhoto = async (uri) => getUploads().addPhoto(key, uri ?? (await phone.device.camera.takePhoto()));
const hasLocalFile = () => phone.device.files.getFileUri(getPhotoFileName(key)) !== null;
const isOnServer = async () => (await server.services.fileStore.getByteCount(key)) !== null;
const waitUntilOutboxIsEmpty = () => waitUntil(() => expect(phone.getCommands()).toEqual([]));
const waitUntilUploaded = () =>
  waitUntil(() => expect(getUploads().store.getState().photos[key].state).toBe('uploaded'));
const waitUntilAttemptFails = () =>
  waitUntil(() => expect(getUploads().store.getState().attempts[key].errorCode).toBeDefined());
const listReportedKeys = async () =>
  (await staff.call(getIncidentEndpoint, { incidentId })).photos.map((photo) => photo.key);

function enqueueReport() {
  const report = { type: 'property', occurredAt: TEST_NOW, description: 'Bent gate arm', people: [] };
  phone.getRuntime().outbox.enqueue(reportCommand, { ...report, incidentId, siteId: site.id, photoKeys: [key] });
}

/** Makes the next upload hang until it is aborted, and resolves when it has started. */
function stallNextUpload() {
  return new Promise((resolve) => {
    vi.spyOn(phone.device.files, 'uploadFile').mockImplementationOnce(({ signal }) => {
      resolve();
      return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
    });
  });
}

describe('upload worker', () => {
  test('uploads a photo before any write needs it', async () => {
    await addPhoto();

    await waitUntilUploaded();

    expect(await isOnServer()).toBe(true);
  });

  test('a clock-out is sent while a photo upload stalls', async () => {
    const punch = { entryId: randomUUID(), siteId: site.id, location: null };
    phone.getRuntime().outbox.enqueue(clockInCommand, punch);
    const stalledUpload = stallNextUpload();
    await addPhoto();
    enqueueReport();
    await stalledUpload;

    phone.getRuntime().outbox.enqueue(clockOutCommand, punch);

    await waitUntil(() => expect(phone.getCommands()).toMatchObject([{ commandName: 'reportIncident' }]));
    expect((await staff.call(getTimeClockEndpoint, {})).entries).toMatchObject([{ status: 'closed' }]);
  });

  test('a stalled upload is aborted and repeated', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const stalledUpload = stallNextUpload();
    await addPhoto();
    await stalledUpload;

    vi.advanceTimersByTime(40_000);
    vi.useRealTimers();

    await waitUntilUploaded();
    expect(phone.device.files.uploadFile).toHaveBeenCalledTimes(2);
  });

  test('a queued photo uploads after an update changes the container path', async () => {
    // A fake file is a data URI, so the container's name goes into its media type.
    const { files } = phone.device;
    const { getFileUri, uploadFile } = files;
    let containerName = 'before-update';
    files.getFileUri = (fileName) => getFileUri(fileName)?.replace(';', `;${containerName};`) ?? null;
    files.uploadFile = (upload) =>
      upload.fileUri.includes(containerName) ? uploadFile(upload) : Promise.reject(new Error('No such file'));
    phone.setOnline(false);
    await addPhoto();
    enqueueReport();

    containerName = 'after-update';
    phone.launch();
    phone.setOnline(true);
    await waitUntilOutboxIsEmpty();

    expect(await listReportedKeys()).toEqual([key]);
  });

  test('uploads again when the server lacks the key', async () => {
    await addPhoto();
    await waitUntilUploaded();
    await server.database.deleteFrom('mediaFiles').where('key', '=', key).execute();

    enqueueReport();
    await waitUntilOutboxIsEmpty();

    expect(await listReportedKeys()).toEqual([key]);
  });

  test('a refused photo fails its write with the reason', async () => {
    await addPhoto(`data:image/jpeg;base64,${btoa('not a photo')}`);

    enqueueReport();

    await waitUntil(() => expect(phone.getCommands()).toMatchObject([{ failure: { code: 'not_an_image' } }]));
  });

  test('a photo that exists nowhere fails its write with photo_missing', async () => {
    enqueueReport();

    await waitUntil(() => expect(phone.getCommands()).toMatchObject([{ failure: { code: 'photo_missing' } }]));
  });

  test.each([
    [507, 'storage_full'],
    [403, 'url_expired'],
  ])('retries after status %i with %s', async (status, code) => {
    vi.spyOn(phone.device.files, 'uploadFile').mockResolvedValueOnce({ status, body: JSON.stringify({ code }) });
    await addPhoto();

    enqueueReport();
    await waitUntilOutboxIsEmpty();

    expect(await listReportedKeys()).toEqual([key]);
  });
});

describe('a photo queued offline', () => {
  beforeEach(async () => {
    phone.setOnline(false);
    await addPhoto();
    await waitUntilAttemptFails();
  });

  test('fails a write that needs a connection, instead of holding it', async () => {
    await expect(getUploads().waitForUploads([key])).rejects.toMatchObject({ code: 'network_error' });
  });

  test('is not uploaded once it is discarded', async () => {
    const laterKey = createPhotoKey(staff, 'incident');
    const uploadFile = vi.spyOn(phone.device.files, 'uploadFile');
    getUploads().discardPhoto(key);

    phone.setOnline(true);
    await getUploads().addPhoto(laterKey, await phone.device.camera.takePhoto());
    await getUploads().waitForUploads([laterKey]);

    expect(uploadFile.mock.calls).toMatchObject([[{ url: expect.stringContaining(laterKey) }]]);
  });

  test('is uploaded for a write even if it was discarded', async () => {
    getUploads().discardPhoto(key);
    enqueueReport();

    phone.setOnline(true);
    await waitUntilOutboxIsEmpty();

    expect(await listReportedKeys()).toEqual([key]);
  });

  test('is not in the queue of the next member', async () => {
    phone.sessionManager.startSession(await getSignedIn(coworker));

    expect(getUploads().store.getState().photos).toEqual({});
  });

  test('uploads when its member signs in again', async () => {
    phone.sessionManager.signOut('session_expired');
    phone.setOnline(true);

    phone.sessionManager.startSession(
      await server.call(signInEndpoint, { email: staff.email, password: TEST_PASSWORD }),
    );
    await waitUntilUploaded();

    expect(await isOnServer()).toBe(true);
  });

  test.each([
    ['nothing', 0.5, true, () => {}],
    ['nothing', 2, false, () => {}],
    ['a command', 60, true, enqueueReport],
    ['a draft', 60, true, () => phone.getRuntime().drafts.set('incident', { photoKeys: [key] })],
  ])('referenced by %s, after %d days has hasLocalFile=%s', (_name, dayCount, expectedHasFile, addReference) => {
    addReference();
    server.clock.advanceMinutes(dayCount * MINUTES_PER_DAY);

    getUploads().deleteUnusedPhotos(phone.getCommands());

    expect(hasLocalFile()).toBe(expectedHasFile);
  });
});

test('createConcurrencyLimit starts a waiting operation when a running one fails', async () => {
  const runLimited = createConcurrencyLimit(1);
  const events = [];

  await Promise.allSettled([
    runLimited(async () => {
      await Promise.resolve();
      events.push('first failed');
      throw new Error('Failure');
    }),
    runLimited(async () => void events.push('second started')),
  ]);

  expect(events).toEqual(['first failed', 'second started']);
});
