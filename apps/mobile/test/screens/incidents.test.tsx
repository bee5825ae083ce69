import { listIncidentsEndpoint, listSiteMembersEndpoint, setIncidentStatusEndpoint } from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import { createTestIncident } from '../../../server/test/incidents/incident-factories';
import {
  backend,
  changeDeviceSettings,
  fillField,
  launchAppAs,
  pickValue,
  press,
  restartApp,
  server,
  waitUntilCached,
  waitUntilOutboxIsEmpty,
} from '../support/app';

let staff, coworker, manager, site;

beforeEach(async () => {
  ({ staff, coworker, manager, site } = await backend.createWorkspaceFixture(server));
});

test('an injury report starts with the emergency advice', async () => {
  await launchAppAs(staff, '/incidents/new');

  await press('Injury', 'radio');

  expect(screen.getByText('Call emergency services first if someone is badly hurt')).toBeOnTheScreen();
});

test('a report drafted and filed offline arrives with its people', async () => {
  const device = await launchAppAs(staff, '/incidents/new');
  await waitUntilCached(device, listSiteMembersEndpoint);
  changeDeviceSettings(device, { isOnline: false });
  await press('Property', 'radio');
  await fillField('What happened', 'A van bent the gate arm.');
  await press('Coworker');
  await press(/Luis Ortega/, 'checkbox');
  await press('Done');
  await press('Someone else');
  await fillField('Name or description', 'Van driver');
  await press('Add');

  await restartApp(device, '/incidents/new');
  await press('Send report');
  await screen.findByText('Sending');
  changeDeviceSettings(device, { isOnline: true });
  await waitUntilOutboxIsEmpty(device);

  expect((await manager.call(listIncidentsEndpoint, {})).items).toMatchObject([
    { description: 'A van bent the gate arm.', people: [{ memberId: coworker.id }, { name: 'Van driver' }] },
  ]);
});

test('a time in the future is rejected beside its field', async () => {
  await launchAppAs(staff, '/incidents/new');
  await pickValue('Time', '21:00');

  await press('Send report');

  expect(await screen.findByText('That time hasn’t happened yet')).toBeOnTheScreen();
});

test('a manager closes a report with a note', async () => {
  await launchAppAs(manager, `/incidents/${await createTestIncident(server, staff, site)}`);
  await press('Close report');
  await fillField('Note', 'Mats installed.');

  await press('Close report');

  expect(await screen.findByRole('button', { name: 'Reopen report' })).toBeOnTheScreen();
  expect(screen.getByText('Mats installed.')).toBeOnTheScreen();
});

async function createIncidentWithStatus(status) {
  const incidentId = await createTestIncident(server, staff, site);
  await manager.call(setIncidentStatusEndpoint, { incidentId, status, note: '' });
  return incidentId;
}

test('the timeline names a reopening', async () => {
  await launchAppAs(manager, `/incidents/${await createIncidentWithStatus('closed')}`);
  await press('Reopen report');
  await screen.findByLabelText('Note');

  await press('Reopen report');

  expect(await screen.findByText('Reopened')).toBeOnTheScreen();
});

test('an empty note cannot be added', async () => {
  await launchAppAs(manager, `/incidents/${await createIncidentWithStatus('reviewed')}/status`);

  await press('Add note');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

test('the status form of a missing report shows the error and no fields', async () => {
  await launchAppAs(manager, `/incidents/${crypto.randomUUID()}/status`);

  expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note')).toBeNull();
});
