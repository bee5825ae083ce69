import {
  acknowledgeAnnouncementEndpoint,
  addMinutes,
  getAnnouncementProgressEndpoint,
  listAnnouncementRecipientsEndpoint,
  PAGE_SIZE,
  remindAnnouncementRecipientsEndpoint,
  setAnnouncementArchivedEndpoint,
} from '@car-wash/domain';
import { beforeEach, expect, test } from 'vitest';
import { createTestMember, createWorkspaceFixture, listNotifications } from '../support/factories';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { createTestAnnouncement } from './announcement-factories';

const server = await startSuiteServer();
let site, otherSite, owner, manager, staff, coworker, announcementId;

beforeEach(async () => {
  ({ site, otherSite, owner, manager, staff, coworker } = await createWorkspaceFixture(server));
  announcementId = await createTestAnnouncement(manager, site, { title: 'Closed Friday' });
});

function listRecipients(state, cursor?) {
  return manager.call(listAnnouncementRecipientsEndpoint, { announcementId, state, cursor });
}

test('an offline acknowledgement is listed with the time it was made', async () => {
  const occurredAt = addMinutes(TEST_NOW, 10);
  server.clock.setNow(addMinutes(TEST_NOW, 120));

  await staff.call(acknowledgeAnnouncementEndpoint, { announcementId }, { occurredAt });

  expect((await listRecipients('acknowledged')).items).toMatchObject([{ id: staff.id, acknowledgedAt: occurredAt }]);
});

test('a second acknowledgement keeps the first time', async () => {
  await staff.call(acknowledgeAnnouncementEndpoint, { announcementId });
  server.clock.setNow(addMinutes(TEST_NOW, 60));

  await staff.call(acknowledgeAnnouncementEndpoint, { announcementId });

  expect((await listRecipients('acknowledged')).items).toMatchObject([{ acknowledgedAt: TEST_NOW }]);
});

test('the pending list holds the other recipients by name', async () => {
  await staff.call(acknowledgeAnnouncementEndpoint, { announcementId });

  expect((await listRecipients('pending')).items.map(({ name }) => name)).toEqual(['Luis Ortega', 'Theo Banks']);
});

test('pages reach every recipient once when names repeat', async () => {
  for (let index = 0; index < PAGE_SIZE; index++) {
    await createTestMember(server, manager.workspaceId, { name: 'Jo | Park', sites: [site] });
  }

  const firstPage = await listRecipients('pending');
  const lastPage = await listRecipients('pending', firstPage.nextCursor);

  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 3);
});

test('progress counts recipients and acknowledgements', async () => {
  await staff.call(acknowledgeAnnouncementEndpoint, { announcementId });

  const progress = await manager.call(getAnnouncementProgressEndpoint, { announcementId });

  expect(progress).toEqual({ recipientCount: 3, acknowledgedCount: 1 });
});

test('progress covers only the caller’s sites', async () => {
  const input = { announcementId: await createTestAnnouncement(owner, site, { siteIds: [site.id, otherSite.id] }) };

  expect(await manager.call(getAnnouncementProgressEndpoint, input)).toMatchObject({ recipientCount: 3 });
  expect(await owner.call(getAnnouncementProgressEndpoint, input)).toMatchObject({ recipientCount: 4 });
});

test('a reminder reaches only those who have not acknowledged', async () => {
  await staff.call(acknowledgeAnnouncementEndpoint, { announcementId });

  await manager.call(remindAnnouncementRecipientsEndpoint, { announcementId });

  expect(await listNotifications(server, staff)).toMatchObject([{ title: 'Announcement: Closed Friday' }]);
  expect(await listNotifications(server, coworker)).toMatchObject([
    { title: 'Please read and acknowledge: Closed Friday' },
  ]);
});

test('a reminder for an archived announcement is refused', async () => {
  await manager.call(setAnnouncementArchivedEndpoint, { announcementId, isArchived: true });

  const request = manager.call(remindAnnouncementRecipientsEndpoint, { announcementId });

  await expect(request).rejects.toMatchObject({ code: 'announcement_archived' });
});
