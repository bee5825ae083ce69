import { screen } from '@testing-library/react-native';
import { createTestAnnouncement } from '../../../server/test/announcements/announcement-factories';
import { backend, launchAppAs, press, server, waitUntilOutboxIsEmpty } from '../support/app';

test('after two taps from Home, the manager’s acknowledgement list includes the member', async () => {
  const { manager, staff, site } = await backend.createWorkspaceFixture(server);
  const announcementId = await createTestAnnouncement(manager, site, { title: 'Closed Friday' });
  const staffDevice = await launchAppAs(staff);

  await press(/Closed Friday/);
  await press('Acknowledge');
  await waitUntilOutboxIsEmpty(staffDevice);
  screen.unmount();
  await launchAppAs(manager, `/announcements/${announcementId}`);
  await press('See who');

  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Acknowledged', selected: true })).toBeOnTheScreen();
  expect(screen.queryByText('Luis Ortega')).toBeNull();
});
