import { getAnnouncementEndpoint, listAnnouncementsEndpoint } from '@car-wash/domain';
import { screen } from '@testing-library/react-native';
import { createTestAnnouncement } from '../../../server/test/announcements/announcement-factories';
import { createDrafts } from '../../src/sync/drafts';
import {
  backend,
  changeDeviceSettings,
  fillField,
  launchAppAs,
  navigateTo,
  press,
  server,
  waitUntilOutboxIsEmpty,
} from '../support/app';

let site, manager, staff, technician;

beforeEach(async () => {
  ({ site, manager, staff, technician } = await backend.createWorkspaceFixture(server));
});

test('an announcement that was never opened can be acknowledged offline', async () => {
  const announcementId = await createTestAnnouncement(manager, site, { title: 'Closed Friday' });
  const device = await launchAppAs(staff, '/announcements');
  await screen.findByText('Please acknowledge');
  changeDeviceSettings(device, { isOnline: false });

  await press(/Closed Friday/);
  await press('Acknowledge');
  expect(await screen.findByText('Sending')).toBeOnTheScreen();
  changeDeviceSettings(device, { isOnline: true });
  await waitUntilOutboxIsEmpty(device);

  expect((await staff.call(getAnnouncementEndpoint, { announcementId })).acknowledgedAt).not.toBeNull();
});

test('a manager posts to the audience that the form counts', async () => {
  await launchAppAs(manager, '/announcements/new');
  await fillField('Title', 'New grease');
  await fillField('Message', 'Use the blue tube.');
  await press('Technicians', 'checkbox');
  await press('All staff', 'checkbox');
  await screen.findByText('Goes to 1 person');

  await press('Post announcement');

  expect(await screen.findByText('0 of 1 acknowledged')).toBeOnTheScreen();
  expect((await technician.call(listAnnouncementsEndpoint, { state: 'current' })).items).toMatchObject([
    { title: 'New grease' },
  ]);
});

test('a manager reminds those who have not acknowledged', async () => {
  const announcementId = await createTestAnnouncement(manager, site, { title: 'Closed Friday' });
  await launchAppAs(manager, `/announcements/${announcementId}/acknowledgements`);

  await press('Remind 3 people');
  await screen.findByText('Reminder sent');

  expect(await backend.listNotifications(server, staff)).toMatchObject([
    { title: 'Please read and acknowledge: Closed Friday' },
  ]);
});

test('archiving asks first, then removes the announcement for staff', async () => {
  await launchAppAs(manager, `/announcements/${await createTestAnnouncement(manager, site)}`);

  await press('Archive');
  await screen.findByText('Archive this announcement?');
  await press('Archive');
  await screen.findByText('Announcement archived');

  expect((await staff.call(listAnnouncementsEndpoint, { state: 'current' })).items).toEqual([]);
});

test('a draft that names a lost site posts to the remaining one', async () => {
  const device = await launchAppAs(manager);
  const draft = { title: 'New grease', body: 'Use the blue tube.', siteIds: [site.id, crypto.randomUUID()] };
  createDrafts(device.keyValueStore, manager.id).set(`announcement:${site.id}`, draft);
  navigateTo('/announcements/new');

  await press('Post announcement');

  expect(await screen.findByText('Announcement posted')).toBeOnTheScreen();
});

test('a link in an announcement opens on a tap', async () => {
  const announcementId = await createTestAnnouncement(manager, site, { body: 'Read https://example.com/safety first' });
  const device = await launchAppAs(staff, `/announcements/${announcementId}`);

  await press('https://example.com/safety', 'link');

  expect(device.openedUrls).toEqual(['https://example.com/safety']);
});
