import {
  acknowledgeAnnouncementEndpoint,
  addMinutes,
  countAnnouncementAudienceEndpoint,
  getAnnouncementEndpoint,
  listAnnouncementsEndpoint,
  listUnacknowledgedAnnouncementsEndpoint,
  PAGE_SIZE,
  setAnnouncementArchivedEndpoint,
  updateAnnouncementEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createWorkspaceFixture, deactivateTestMember, listNotifications } from '../support/factories';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { buildAnnouncementFields, createTestAnnouncement } from './announcement-factories';

const server = await startSuiteServer();
let site, otherSite, owner, manager, staff, coworker, technician, otherSiteStaff;

beforeEach(async () => {
  ({ site, otherSite, owner, manager, staff, coworker, technician, otherSiteStaff } =
    await createWorkspaceFixture(server));
});

async function listTitles(member, state = 'current') {
  return (await member.call(listAnnouncementsEndpoint, { state })).items.map(({ title }) => title);
}

async function listUnacknowledgedIds(member) {
  return (await member.call(listUnacknowledgedAnnouncementsEndpoint, {})).announcements.map(({ id }) => id);
}

async function setJoinedAt(member, joinedAt) {
  await server.database.updateTable('members').set({ joinedAt }).where('id', '=', member.id).execute();
}

describe('audience', () => {
  test('posting notifies a recipient', async () => {
    const refId = await createTestAnnouncement(manager, site, { title: 'Closed Friday' });

    expect(await listNotifications(server, staff)).toEqual([
      { kind: 'announcements', refType: 'announcement', refId, title: 'Announcement: Closed Friday' },
    ]);
  });

  test('staff of another site receive nothing', async () => {
    await createTestAnnouncement(manager, site);

    expect(await listTitles(otherSiteStaff)).toEqual([]);
    expect(await listNotifications(server, otherSiteStaff)).toEqual([]);
  });

  test('an announcement to technicians is hidden from other staff', async () => {
    const announcementId = await createTestAnnouncement(manager, site, { roles: ['technician'] });

    expect(await listUnacknowledgedIds(technician)).toEqual([announcementId]);
    await expect(staff.call(getAnnouncementEndpoint, { announcementId })).rejects.toMatchObject({ status: 404 });
  });

  test('the author is not asked to acknowledge', async () => {
    await createTestAnnouncement(manager, site, { roles: ['manager'] });

    expect(await listUnacknowledgedIds(manager)).toEqual([]);
  });

  test('a member who joined later is asked only for pinned announcements', async () => {
    await createTestAnnouncement(manager, site);
    const pinnedId = await createTestAnnouncement(manager, site, { isPinned: true });

    await setJoinedAt(staff, addMinutes(TEST_NOW, 1));

    expect(await listUnacknowledgedIds(staff)).toEqual([pinnedId]);
  });

  test('the count includes a member with two matching roles once', async () => {
    const input = { siteIds: site.id, roles: 'staff,technician' };

    expect(await manager.call(countAnnouncementAudienceEndpoint, input)).toEqual({ memberCount: 3 });
  });

  test('the count excludes the caller, owners and deactivated members', async () => {
    await deactivateTestMember(server, coworker);
    const input = { siteIds: site.id, roles: 'staff,manager' };

    expect(await manager.call(countAnnouncementAudienceEndpoint, input)).toEqual({ memberCount: 2 });
  });

  test('a manager cannot address a site that is not theirs', async () => {
    const request = createTestAnnouncement(manager, site, { siteIds: [site.id, otherSite.id] });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  test('an audience without a role is refused', async () => {
    const request = createTestAnnouncement(manager, site, { roles: [] });

    await expect(request).rejects.toMatchObject({ status: 400, fields: { roles: 'audience_role_required' } });
  });
});

describe('list', () => {
  test('orders pinned first, then newest first', async () => {
    for (const [index, title] of ['Pinned', 'Older', 'Newer'].entries()) {
      server.clock.setNow(addMinutes(TEST_NOW, index));
      await createTestAnnouncement(manager, site, { title, isPinned: title === 'Pinned' });
    }

    expect(await listTitles(staff)).toEqual(['Pinned', 'Newer', 'Older']);
  });

  test('pages reach every announcement once', async () => {
    const expectedIds = [];
    for (let index = 0; index < PAGE_SIZE + 2; index++) {
      expectedIds.push(await createTestAnnouncement(manager, site, { isPinned: index % 2 === 0 }));
    }

    const firstPage = await staff.call(listAnnouncementsEndpoint, { state: 'current' });
    const lastPage = await staff.call(listAnnouncementsEndpoint, { state: 'current', cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  });

  test('an acknowledged announcement leaves the Home section', async () => {
    const announcementId = await createTestAnnouncement(manager, site);

    await staff.call(acknowledgeAnnouncementEndpoint, { announcementId });

    expect(await listUnacknowledgedIds(staff)).toEqual([]);
  });
});

describe('editing', () => {
  function updateAnnouncement(member, announcementId, values) {
    return member.call(updateAnnouncementEndpoint, { announcementId, ...buildAnnouncementFields(site, values) });
  }

  test('new text is marked as edited and keeps acknowledgements', async () => {
    const announcementId = await createTestAnnouncement(manager, site);
    await staff.call(acknowledgeAnnouncementEndpoint, { announcementId });

    await updateAnnouncement(manager, announcementId, { body: 'Use two passes.' });

    expect(await staff.call(getAnnouncementEndpoint, { announcementId })).toMatchObject({
      body: 'Use two passes.',
      editedAt: TEST_NOW,
      acknowledgedAt: TEST_NOW,
    });
  });

  test('a wider audience notifies only the new recipients', async () => {
    const announcementId = await createTestAnnouncement(manager, site, { title: 'First', roles: ['technician'] });

    await updateAnnouncement(manager, announcementId, { title: 'Second', roles: ['staff'] });

    expect(await listNotifications(server, staff)).toMatchObject([{ title: 'Announcement: Second' }]);
    expect(await listNotifications(server, technician)).toMatchObject([{ title: 'Announcement: First' }]);
  });

  test('a manager cannot edit an owner’s announcement', async () => {
    const announcementId = await createTestAnnouncement(owner, site);

    await expect(updateAnnouncement(manager, announcementId, {})).rejects.toMatchObject({ status: 403 });
  });

  test('a manager cannot move an announcement to a site that is not theirs', async () => {
    const announcementId = await createTestAnnouncement(manager, site);

    const request = updateAnnouncement(manager, announcementId, { siteIds: [otherSite.id] });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });
});

describe('archiving', () => {
  let announcementId;

  beforeEach(async () => {
    announcementId = await createTestAnnouncement(manager, site, { title: 'Closed Friday' });
    await manager.call(setAnnouncementArchivedEndpoint, { announcementId, isArchived: true });
  });

  test('removes the announcement from every list of a recipient', async () => {
    expect(await listTitles(staff)).toEqual([]);
    expect(await listTitles(staff, 'archived')).toEqual([]);
    expect(await listUnacknowledgedIds(staff)).toEqual([]);
  });

  test('keeps the announcement in the manager’s archive', async () => {
    expect(await listTitles(manager, 'archived')).toEqual(['Closed Friday']);
  });

  test('can be undone', async () => {
    await manager.call(setAnnouncementArchivedEndpoint, { announcementId, isArchived: false });

    expect(await listTitles(staff)).toEqual(['Closed Friday']);
  });

  test('still accepts an acknowledgement that was queued offline', async () => {
    await staff.call(acknowledgeAnnouncementEndpoint, { announcementId });

    expect(await staff.call(getAnnouncementEndpoint, { announcementId })).toMatchObject({ acknowledgedAt: TEST_NOW });
  });
});
