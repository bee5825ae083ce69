import { randomUUID } from 'node:crypto';
import {
  acknowledgeAnnouncementEndpoint,
  countAnnouncementAudienceEndpoint,
  createAnnouncementEndpoint,
  getAnnouncementEndpoint,
  getAnnouncementProgressEndpoint,
  listAnnouncementRecipientsEndpoint,
  listAnnouncementsEndpoint,
  listUnacknowledgedAnnouncementsEndpoint,
  remindAnnouncementRecipientsEndpoint,
  setAnnouncementArchivedEndpoint,
  updateAnnouncementEndpoint,
} from '@car-wash/domain';
import { buildAnnouncementFields, createTestAnnouncement } from '../announcements/announcement-factories';
import { defineAccessCase } from './access-case';

function defineAnnouncementCase(endpoint, scope, callerKey, buildInput = (_fixture) => ({})) {
  return defineAccessCase(endpoint, scope, async (fixture) => ({
    caller: fixture[callerKey],
    input: { announcementId: await createTestAnnouncement(fixture.manager, fixture.site), ...buildInput(fixture) },
  }));
}

export const accessCases = [
  defineAnnouncementCase(listAnnouncementsEndpoint, 'caller', 'staff', () => ({ state: 'current' })),
  defineAnnouncementCase(listUnacknowledgedAnnouncementsEndpoint, 'caller', 'staff'),
  defineAnnouncementCase(getAnnouncementEndpoint, 'site', 'staff'),
  defineAnnouncementCase(acknowledgeAnnouncementEndpoint, 'site', 'staff'),
  defineAnnouncementCase(getAnnouncementProgressEndpoint, 'site', 'manager'),
  defineAnnouncementCase(listAnnouncementRecipientsEndpoint, 'site', 'manager', () => ({ state: 'pending' })),
  defineAnnouncementCase(remindAnnouncementRecipientsEndpoint, 'site', 'manager'),
  defineAnnouncementCase(updateAnnouncementEndpoint, 'site', 'manager', ({ site }) => buildAnnouncementFields(site)),
  defineAnnouncementCase(setAnnouncementArchivedEndpoint, 'site', 'manager', () => ({ isArchived: true })),
  defineAccessCase(createAnnouncementEndpoint, 'site', async ({ manager, site }) => ({
    caller: manager,
    input: { announcementId: randomUUID(), ...buildAnnouncementFields(site) },
  })),
  defineAccessCase(countAnnouncementAudienceEndpoint, 'site', async ({ manager, site }) => ({
    caller: manager,
    input: { siteIds: site.id, roles: 'staff' },
  })),
];
