import { beforeEach, expect, test, vi } from 'vitest';
import { createWorkspaceFixture } from '../../../server/test/support/factories';
import { createPhotoKey } from '../../../server/test/support/photos';
import { startSuiteServer } from '../../../server/test/support/suite-server';
import { getPhotoFileName } from '../../src/device/files';
import { getDownloadedPhotos } from '../../src/sync/downloaded-photos';
import { createSyncPhone } from '../support/sync-harness';
import { getSignedIn } from '../support/test-device';

const server = await startSuiteServer();
let phone, device, runtime, key;

beforeEach(async () => {
  const { staff } = await createWorkspaceFixture(server);
  key = createPhotoKey(staff, 'incident');
  phone = createSyncPhone(server, []);
  phone.sessionManager.startSession(await getSignedIn(staff));
  device = phone.device;
  runtime = phone.getRuntime();
});

const signOut = () => phone.sessionManager.signOut('too_many_pin_attempts');
const hasLocalFile = () => device.files.getFileUri(getPhotoFileName(key)) !== null;
const addPhoto = async () => runtime.uploads.addPhoto(key, await device.camera.takePhoto());
const downloadPhoto = () =>
  getDownloadedPhotos(device, runtime.memberId).downloadPhoto({ key, url: `${server.url}/health` });

test('a sign-out clears the image cache', () => {
  const clearCache = vi.spyOn(device.files, 'clearCache');

  signOut();

  expect(clearCache).toHaveBeenCalledOnce();
});

test('a sign-out deletes the temporary photos and videos', () => {
  const deleteTemporaryFiles = vi.spyOn(device.files, 'deleteTemporaryFiles');

  signOut();

  expect(deleteTemporaryFiles).toHaveBeenCalledOnce();
});

test('a sign-out dismisses the delivered pushes', () => {
  signOut();

  expect(device.push.dismissalCount).toBe(1);
});

test('a sign-out deletes a downloaded photo', async () => {
  await downloadPhoto();
  expect(hasLocalFile()).toBe(true);

  signOut();

  expect(hasLocalFile()).toBe(false);
});

test('a download that finishes after the sign-out leaves no file', async () => {
  const download = downloadPhoto();

  signOut();
  await download;

  expect(hasLocalFile()).toBe(false);
});

test('a sign-out deletes an uploaded photo', async () => {
  await addPhoto();
  await runtime.uploads.waitForUploads([key]);

  signOut();

  expect(hasLocalFile()).toBe(false);
});

test('a sign-out keeps an uploaded photo that a draft refers to', async () => {
  await addPhoto();
  await runtime.uploads.waitForUploads([key]);
  runtime.drafts.set('incident', { photoKeys: [key] });

  signOut();

  expect(hasLocalFile()).toBe(true);
});

test('a sign-out keeps a photo that is not uploaded', async () => {
  device.settings.setState({ isOnline: false });
  await addPhoto();

  signOut();

  expect(hasLocalFile()).toBe(true);
});
