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
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { assertSiteAccess } from '../workspace/access';
import { getAnnouncement, listAnnouncements, listUnacknowledgedAnnouncements } from './queries';
import { countAudience, getProgress, listRecipients } from './recipients';
import {
  acknowledgeAnnouncement,
  createAnnouncement,
  remindRecipients,
  setAnnouncementArchived,
  updateAnnouncement,
} from './service';

export const announcementsFeature: ServerFeature = {
  routes: [
    createRoute(listAnnouncementsEndpoint, listAnnouncements),
    createRoute(listUnacknowledgedAnnouncementsEndpoint, async (context) => ({
      announcements: await listUnacknowledgedAnnouncements(context),
    })),
    createRoute(getAnnouncementEndpoint, (context, { announcementId }) => getAnnouncement(context, announcementId)),

    createRoute(countAnnouncementAudienceEndpoint, (context, audience) => {
      for (const siteId of audience.siteIds) assertSiteAccess(context, siteId);
      return countAudience(context, audience);
    }),
    createRoute(getAnnouncementProgressEndpoint, async (context, { announcementId }) =>
      getProgress(context, await getAnnouncement(context, announcementId)),
    ),
    createRoute(listAnnouncementRecipientsEndpoint, async (context, input) =>
      listRecipients(context, await getAnnouncement(context, input.announcementId), input),
    ),

    createRoute(createAnnouncementEndpoint, createAnnouncement),
    createRoute(updateAnnouncementEndpoint, updateAnnouncement),
    createRoute(setAnnouncementArchivedEndpoint, setAnnouncementArchived),
    createRoute(acknowledgeAnnouncementEndpoint, (context, { announcementId }) =>
      acknowledgeAnnouncement(context, announcementId),
    ),
    createRoute(remindAnnouncementRecipientsEndpoint, (context, { announcementId }) =>
      remindRecipients(context, announcementId),
    ),
  ],
};
