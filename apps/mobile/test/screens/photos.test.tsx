import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestTask } from '../../../server/test/tasks/task-factories';
import { backend, fillField, launchAppAs, press, restartApp, server } from '../support/app';

let fixture, staff;

beforeEach(async () => {
  fixture = await backend.createWorkspaceFixture(server);
  ({ staff } = fixture);
});

const openForm = (settings) => launchAppAs(staff, '/incidents/new', settings);

function getDraftPhotoKeys(device) {
  return JSON.parse(device.keyValueStore.getString(`draft:${staff.id}:incident`)).value.photoKeys;
}

async function takePhotos(photoCount) {
  for (let position = 1; position <= photoCount; position++) {
    await press('Take photo');
    await screen.findByRole('button', { name: `Photo ${position} of ${position}` });
  }
}

test('a refused camera permission offers Settings', async () => {
  const device = await openForm({ cameraPermission: 'askable', promptAnswer: 'blocked' });

  await press('Take photo');
  await press('Open Settings');

  expect(device.openedUrls).toEqual(['app-settings:']);
});

test('Retake replaces only the photo in the viewer', async () => {
  const device = await openForm();
  await takePhotos(2);
  const [firstKey, secondKey] = getDraftPhotoKeys(device);

  await press('Photo 1 of 2');
  await press('Retake');

  await waitFor(() => expect(getDraftPhotoKeys(device)).toEqual([expect.not.stringContaining(firstKey), secondKey]));
});

test('Remove deletes the photo that a swipe brought into view', async () => {
  const device = await openForm();
  await takePhotos(2);
  const [firstKey] = getDraftPhotoKeys(device);

  await press('Photo 1 of 2');
  await act(async () => fireGestureHandler(getByGestureTestId('photo-drag'), [{ translationX: -120 }]));
  await screen.findByText('Photo 2 of 2');
  await press('Remove photo');

  expect(getDraftPhotoKeys(device)).toEqual([firstKey]);
});

test('a photo taken while the app was killed returns to its form', async () => {
  const device = await openForm();
  await fillField('What happened', 'Bent gate arm');
  const photoUri = await device.camera.takePhoto();
  device.camera.takePhoto = () => new Promise(() => {});
  device.camera.getPendingPhoto = async () => photoUri;
  await press('Take photo');

  await restartApp(device, '/');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Bent gate arm')).toBeOnTheScreen();
  expect(getDraftPhotoKeys(device)).toHaveLength(1);
});

test('a launch deletes the temporary files, after it has recovered the pending photo', async () => {
  const device = await openForm();
  const photoUri = await device.camera.takePhoto();
  device.camera.takePhoto = () => new Promise(() => {});
  device.camera.getPendingPhoto = async () => photoUri;
  await press('Take photo');
  const calls = [];
  device.files.importFile = async () => calls.push('importFile');
  device.files.deleteTemporaryFiles = () => calls.push('deleteTemporaryFiles');

  await restartApp(device, '/');

  await waitFor(() => expect(calls).toEqual(['importFile', 'deleteTemporaryFiles']));
});

test('the recovery of a photo passes a path parameter only in the path', async () => {
  const taskId = await createTestTask(fixture, { requiresPhoto: true });
  const device = await launchAppAs(staff, `/tasks/${taskId}`);
  device.camera.takePhoto = () => new Promise(() => {});
  await press('Take photo');
  const logWarning = jest.spyOn(console, 'warn');

  await restartApp(device, '/');

  await screen.findByRole('button', { name: 'Take photo' });
  expect(logWarning).not.toHaveBeenCalledWith(expect.stringContaining('taskId'));
});

test('Retake closes the viewer before the camera opens', async () => {
  const device = await openForm();
  await takePhotos(1);
  device.camera.takePhoto = () => new Promise(() => {});

  await press('Photo 1 of 1');
  await press('Retake');

  expect(screen.queryByRole('button', { name: 'Retake' })).toBeNull();
});
