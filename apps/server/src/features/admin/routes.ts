import {
  completeSetupEndpoint,
  createSiteEndpoint,
  deactivateMemberEndpoint,
  getManagedMemberEndpoint,
  inviteMemberEndpoint,
  listManagedMembersEndpoint,
  listManagedSitesEndpoint,
  reactivateMemberEndpoint,
  resendInviteEndpoint,
  revokeInviteEndpoint,
  setSiteArchivedEndpoint,
  updateMemberEndpoint,
  updateSiteEndpoint,
  updateWorkspaceEndpoint,
} from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { inviteMember, resendInvite, revokeInvite } from './invites';
import { getManagedMember, listManagedMembers } from './member-queries';
import { deactivateMember, reactivateMember, updateMember } from './members';
import { createSite, listManagedSites, setSiteArchived, updateSite } from './sites';
import { updateWorkspace } from './workspace';

export const adminFeature: ServerFeature = {
  routes: [
    createRoute(updateWorkspaceEndpoint, updateWorkspace),
    createRoute(completeSetupEndpoint, (context) => updateWorkspace(context, { isSetupComplete: true })),

    createRoute(listManagedSitesEndpoint, async (context) => ({ sites: await listManagedSites(context) })),
    createRoute(createSiteEndpoint, createSite),
    createRoute(updateSiteEndpoint, updateSite),
    createRoute(setSiteArchivedEndpoint, (context, input) => setSiteArchived(context, input.siteId, input.isArchived)),

    createRoute(listManagedMembersEndpoint, listManagedMembers),
    createRoute(getManagedMemberEndpoint, (context, { memberId }) => getManagedMember(context, memberId)),
    createRoute(inviteMemberEndpoint, inviteMember),
    createRoute(resendInviteEndpoint, (context, { memberId }) => resendInvite(context, memberId)),
    createRoute(revokeInviteEndpoint, (context, { memberId }) => revokeInvite(context, memberId)),
    createRoute(updateMemberEndpoint, updateMember),
    createRoute(deactivateMemberEndpoint, (context, { memberId }) => deactivateMember(context, memberId)),
    createRoute(reactivateMemberEndpoint, (context, { memberId }) => reactivateMember(context, memberId)),
  ],
};
