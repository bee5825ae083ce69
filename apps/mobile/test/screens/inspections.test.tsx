import { getSiteInspectionsEndpoint, listOwnTasksEndpoint } from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import {
  createTestInspectionTemplate,
  startTestInspection,
} from '../../../server/test/inspections/inspection-factories';
import {
  backend,
  changeDeviceSettings,
  fillField,
  launchAppAs,
  press,
  restartApp,
  server,
  waitUntilCached,
  waitUntilOutboxIsEmpty,
} from '../support/app';

let fixture;
beforeEach(async () => {
  fixture = await backend.createWorkspaceFixture(server);
});

async function startInspectionOffline() {
  await createTestInspectionTemplate(fixture);
  const device = await launchAppAs(fixture.staff, '/inspections');
  await waitUntilCached(device, getSiteInspectionsEndpoint);
  await waitUntilCached(device, listOwnTasksEndpoint);
  changeDeviceSettings(device, { isOnline: false });
  await press(/Safety walk/);
  return device;
}

test('an inspection started offline resumes after a restart, with the note that was being typed', async () => {
  const device = await startInspectionOffline();
  await press('Fail', 'radio');
  await fillField('Note', 'Two drums have no label');
  changeDeviceSettings(device, { appState: 'background' });
  changeDeviceSettings(device, { appState: 'active' });

  await restartApp(device, '/inspections');
  await press(/Today ·/);

  expect(await screen.findByDisplayValue('Two drums have no label')).toBeOnTheScreen();
});

test('a task spawned and completed offline arrives with the note and the photo', async () => {
  const device = await startInspectionOffline();
  await press('Fail', 'radio');
  await press('Take photo');
  await fillField('Note', 'Two drums have no label');

  await press(/^Create task:/);
  await press(/^Open task:/);
  await press('Complete');
  changeDeviceSettings(device, { isOnline: true });
  await waitUntilOutboxIsEmpty(device);

  expect((await fixture.staff.call(listOwnTasksEndpoint, {})).tasks).toMatchObject([
    { title: 'Chemical drums are labeled', notes: 'Two drums have no label', sourcePhotos: [{}], status: 'done' },
  ]);
});

test('Finish is blocked by an unmarked item', async () => {
  const { inspectionId } = await startTestInspection(fixture, ['pass', 'pass']);
  await launchAppAs(fixture.staff, `/inspections/${inspectionId}`);

  await press('Finish inspection');

  expect(screen.getByText('Mark this before you finish')).toBeOnTheScreen();
});

test('an inspection with only n/a marks shows No score', async () => {
  const { inspectionId } = await startTestInspection(fixture, ['na', 'na', 'na']);
  await launchAppAs(fixture.staff, `/inspections/${inspectionId}`);

  await press('Finish inspection');

  expect(await screen.findByText('No score')).toBeOnTheScreen();
});

test('a manager creates a template', async () => {
  await launchAppAs(fixture.manager, '/inspections');

  await press('New template');
  await fillField('Title', 'Wash quality check');
  await press('Add item');
  await fillField('What to check', 'Wheels are clean');
  await press('Add');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Edit: Wash quality check' })).toBeOnTheScreen();
});

test('a photo taken while the app was killed returns to an item that has no details yet', async () => {
  const device = await startInspectionOffline();
  const photoUri = await device.camera.takePhoto();
  device.camera.takePhoto = () => new Promise(() => {});
  device.camera.getPendingPhoto = async () => photoUri;
  await press(/^Add a note or photo/);
  await press('Take photo');

  await restartApp(device);

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});
