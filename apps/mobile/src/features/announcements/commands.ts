import {
  acknowledgeAnnouncementEndpoint,
  getAnnouncementEndpoint,
  listAnnouncementsEndpoint,
  listUnacknowledgedAnnouncementsEndpoint,
  type Announcement,
} from '@car-wash/domain';
import { defineOutboxCommand, type Command } from '../../sync/command';
import { announcementStrings } from './strings';

export function getAnnouncementPartitionKey(announcementId: string): string {
  return `announcement:${announcementId}`;
}

function applyAcknowledgement(announcement: Announcement, command: Command<{ announcementId: string }>): Announcement {
  if (announcement.id !== command.input.announcementId) return announcement;
  return { ...announcement, acknowledgedAt: announcement.acknowledgedAt ?? command.occurredAt };
}

export const acknowledgeAnnouncementCommand = defineOutboxCommand<
  typeof acknowledgeAnnouncementEndpoint,
  { title: string }
>(acknowledgeAnnouncementEndpoint, {
  getPartitionKey: ({ announcementId }) => getAnnouncementPartitionKey(announcementId),
  describe: ({ metadata }, language) => ({
    title: announcementStrings.translate(language, 'acknowledgeCommand'),
    content: metadata.title,
  }),
  getUpdates: (defineUpdate) => [
    defineUpdate(getAnnouncementEndpoint, applyAcknowledgement),
    defineUpdate(listAnnouncementsEndpoint, (page, command) => ({
      ...page,
      items: page.items.map((announcement) => applyAcknowledgement(announcement, command)),
    })),
    defineUpdate(listUnacknowledgedAnnouncementsEndpoint, ({ announcements }, command) => ({
      announcements: announcements.map((announcement) => applyAcknowledgement(announcement, command)),
    })),
  ],
});
