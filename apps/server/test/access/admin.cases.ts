import { randomUUID } from 'node:crypto';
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
import { createInviteInput, createMemberInput, inviteTestMember } from '../admin/support';
import { defineAccessCase } from './access-case';

const SITE_SETTINGS = { name: 'Lakeline', position: null, clockRadiusM: 200, isArchived: true };

const arrangeOwner = async ({ owner, workspace }) => ({ caller: owner, input: workspace });
const arrangeSite = async ({ owner, site }) => ({ caller: owner, input: { ...SITE_SETTINGS, siteId: site.id } });
const arrangeMember = async ({ owner, staff, site }) => ({ caller: owner, input: createMemberInput(staff, site) });
const arrangeInvite = async (fixture) => ({ caller: fixture.owner, input: await inviteTestMember(fixture) });

export const accessCases = [
  defineAccessCase(updateWorkspaceEndpoint, 'caller', arrangeOwner),
  defineAccessCase(completeSetupEndpoint, 'caller', arrangeOwner),
  defineAccessCase(listManagedSitesEndpoint, 'caller', arrangeOwner),
  defineAccessCase(createSiteEndpoint, 'caller', async ({ owner }) => ({
    caller: owner,
    input: { ...SITE_SETTINGS, siteId: randomUUID() },
  })),
  defineAccessCase(updateSiteEndpoint, 'workspace', arrangeSite),
  defineAccessCase(setSiteArchivedEndpoint, 'workspace', arrangeSite),
  defineAccessCase(listManagedMembersEndpoint, 'caller', arrangeOwner),
  defineAccessCase(getManagedMemberEndpoint, 'workspace', arrangeMember),
  defineAccessCase(inviteMemberEndpoint, 'workspace', async ({ owner, site }) => ({
    caller: owner,
    input: createInviteInput(site),
  })),
  defineAccessCase(resendInviteEndpoint, 'workspace', arrangeInvite),
  defineAccessCase(revokeInviteEndpoint, 'workspace', arrangeInvite),
  defineAccessCase(updateMemberEndpoint, 'workspace', arrangeMember),
  defineAccessCase(deactivateMemberEndpoint, 'workspace', arrangeMember),
  defineAccessCase(reactivateMemberEndpoint, 'workspace', arrangeMember),
];
