import { listAnnouncementsEndpoint, listUnacknowledgedAnnouncementsEndpoint } from '@car-wash/domain';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { Feature } from '../session';
import { acknowledgeAnnouncementCommand } from './commands';
import { AnnouncementsSection } from './home-section';
import { announcementStrings } from './strings';

export const announcementsFeature: Feature = {
  commands: [acknowledgeAnnouncementCommand],
  prefetch: ({ cache }) =>
    Promise.all([
      cache.fetchQuery(listUnacknowledgedAnnouncementsEndpoint, {}),
      cache.fetchQuery(listAnnouncementsEndpoint, { state: 'current' }),
    ]),
  homeSections: [{ order: 20, Section: AnnouncementsSection }],
  menuItems: [
    {
      group: 'work',
      order: 30,
      label: announcementStrings.getLocalizedText('announcements'),
      icon: Megaphone,
      href: '/announcements',
    },
  ],
  notificationRoutes: { announcement: (announcementId) => `/announcements/${announcementId}` },
};
