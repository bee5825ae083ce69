import { getMembershipEndpoint, listSiteMembersEndpoint } from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { assertSiteAccess } from './access';
import { listSiteMembers } from './members';
import { getMembership } from './queries';

export const workspaceFeature: ServerFeature = {
  routes: [
    createRoute(getMembershipEndpoint, (context) => getMembership(context, context.member.id)),

    createRoute(listSiteMembersEndpoint, async (context, { siteId }) => {
      assertSiteAccess(context, siteId);
      return { members: await listSiteMembers(context, [siteId]) };
    }),
  ],
};
