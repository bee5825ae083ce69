import { randomUUID } from 'node:crypto';
import { createAnnouncementEndpoint, type AnnouncementFields } from '@car-wash/domain';
import type { TestMember } from '../support/factories';

export function buildAnnouncementFields(
  site: { id: string },
  values: Partial<AnnouncementFields> = {},
): AnnouncementFields {
  return {
    title: 'New tire shine starts Monday',
    body: 'Use one pass per tire.',
    siteIds: [site.id],
    roles: ['staff'],
    isPinned: false,
    ...values,
  };
}

/** Posts an announcement to the staff of `site`, and returns its id. */
export async function createTestAnnouncement(
  author: TestMember,
  site: { id: string },
  values: Partial<AnnouncementFields> = {},
): Promise<string> {
  const announcementId = randomUUID();
  await author.call(createAnnouncementEndpoint, { announcementId, ...buildAnnouncementFields(site, values) });
  return announcementId;
}
