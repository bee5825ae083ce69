import { canAccessSite, type MemberScope, type Role } from '../access';
import type { Announcement } from './contract';

export function needsAcknowledgement(
  announcement: Pick<Announcement, 'isRecipient' | 'isArchived' | 'acknowledgedAt'>,
): boolean {
  return announcement.isRecipient && !announcement.isArchived && announcement.acknowledgedAt === null;
}

/** An owner edits any announcement. A manager edits one that reaches only their sites and is not by an owner. */
export function canEditAnnouncement(
  member: Pick<MemberScope, 'role' | 'siteIds'>,
  announcement: { authorRole: Role; siteIds: string[] },
): boolean {
  if (member.role !== 'manager') return member.role === 'owner';
  return announcement.authorRole !== 'owner' && announcement.siteIds.every((siteId) => canAccessSite(member, siteId));
}
