import {
  getAnnouncementEndpoint,
  getAnnouncementProgressEndpoint,
  listAnnouncementRecipientsEndpoint,
  listAnnouncementsEndpoint,
  listUnacknowledgedAnnouncementsEndpoint,
  type Announcement,
} from '@car-wash/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEndpointQuery, type EndpointQuery } from '../session';

/** The queries that posting, editing or archiving changes. */
export const ANNOUNCEMENT_QUERIES = [
  listAnnouncementsEndpoint,
  listUnacknowledgedAnnouncementsEndpoint,
  getAnnouncementEndpoint,
  getAnnouncementProgressEndpoint,
  listAnnouncementRecipientsEndpoint,
];

export function useAnnouncementId(): string {
  return useLocalSearchParams<{ announcementId: string }>().announcementId;
}

/** Returns the route's announcement. The cached lists supply it while offline. */
export function useAnnouncement(): EndpointQuery<Announcement> {
  const announcementId = useAnnouncementId();
  const list = useEndpointQuery(listAnnouncementsEndpoint, { state: 'current' }, { isEnabled: false }).data;
  const homeSection = useEndpointQuery(listUnacknowledgedAnnouncementsEndpoint, {}, { isEnabled: false }).data;
  const listedAnnouncements = [...(homeSection?.announcements ?? []), ...(list?.items ?? [])];
  const fallbackData = listedAnnouncements.find(({ id }) => id === announcementId);
  return useEndpointQuery(getAnnouncementEndpoint, { announcementId }, { fallbackData });
}
