import {
  canWorkOnEquipment,
  type ManagedMember,
  type ParsedEndpointInput,
  type updateMemberEndpoint,
} from '@car-wash/domain';
import type { RequestContext, WorkspaceContext } from '../../context';
import { ConflictError, NotFoundError } from '../../http/errors';
import { publishAccessChange } from '../../realtime/publish';
import { releaseEquipmentAssignments } from '../equipment/release-assignments';
import { listOwnerIds } from '../workspace/members';
import { listSites } from '../workspace/queries';
import { describeAccessChange, notifyAccessChange, publishMemberChange } from './member-events';
import { findMemberByPayrollId, getManagedMember } from './member-queries';
import { lockWorkspace } from './workspace';

type MemberInput = ParsedEndpointInput<typeof updateMemberEndpoint>;

/** Locks the workspace, and returns the member as they are under that lock. */
export async function lockManagedMember(context: WorkspaceContext, memberId: string): Promise<ManagedMember> {
  await lockWorkspace(context);
  return getManagedMember(context, memberId);
}

/** Throws when `memberId` is the only active owner. The caller holds `lockWorkspace`. */
export async function assertNotLastOwner(context: WorkspaceContext, memberId: string): Promise<void> {
  const ownerIds = await listOwnerIds(context);
  if (ownerIds.length === 1 && ownerIds[0] === memberId) {
    throw new ConflictError('last_owner', `memberId=${memberId} is the last active owner`);
  }
}

function assertNotErased({ id, email }: ManagedMember): void {
  if (email === null) throw new ConflictError('member_erased', `memberId=${id} has no account`);
}

export async function assertPayrollIdAvailable(context: WorkspaceContext, input: MemberInput): Promise<void> {
  if (input.payrollId === '') return;
  const holder = await findMemberByPayrollId(context, input.payrollId);
  if (holder && holder.id !== input.memberId) {
    const message = `memberId=${holder.id} has the same payrollId`;
    throw new ConflictError('payroll_id_taken', message, { payrollId: 'payroll_id_taken' });
  }
}

/** Replaces the member's site assignments. An archived site is accepted only when it is in `currentSiteIds`. */
export async function replaceMemberSites(
  context: RequestContext,
  { memberId, role, siteIds }: MemberInput,
  currentSiteIds: string[],
): Promise<void> {
  const { database, workspace } = context;
  await database.deleteFrom('memberSites').where('memberId', '=', memberId).execute();
  if (role === 'owner') return;

  const unknownSiteId = siteIds.find((siteId) => !context.member.siteIds.includes(siteId));
  if (unknownSiteId) throw new NotFoundError('siteIds', unknownSiteId);
  const sites = await listSites(context, siteIds);
  const archivedSite = sites.find((site) => site.isArchived && !currentSiteIds.includes(site.id));
  if (archivedSite) {
    throw new ConflictError('site_archived', `siteId=${archivedSite.id} is archived`, { siteIds: 'site_archived' });
  }
  await database
    .insertInto('memberSites')
    .values(siteIds.map((siteId) => ({ workspaceId: workspace.id, memberId, siteId })))
    .execute();
}

export async function updateMember(context: RequestContext, input: MemberInput): Promise<void> {
  const { memberId, siteIds, ...columns } = input;
  const before = await lockManagedMember(context, memberId);
  assertNotErased(before);
  if (input.role !== 'owner') await assertNotLastOwner(context, memberId);
  await assertPayrollIdAvailable(context, input);

  await context.database.updateTable('members').set(columns).where('id', '=', memberId).execute();
  await replaceMemberSites(context, input, before.siteIds);

  const after = await getManagedMember(context, memberId);
  const accessChange = describeAccessChange(before, after);
  if (accessChange) {
    publishAccessChange(context, context.workspace.id, { memberIds: [memberId] });
    await notifyAccessChange(context, memberId, accessChange);
    await releaseEquipmentAssignments(context, memberId, canWorkOnEquipment(after) ? after.siteIds : []);
  }
  publishMemberChange(context, memberId, [...new Set([...before.siteIds, ...after.siteIds])]);
}

async function setDeactivatedAt(
  context: WorkspaceContext,
  member: ManagedMember,
  deactivatedAt: string | null,
): Promise<void> {
  await context.database.updateTable('members').set({ deactivatedAt }).where('id', '=', member.id).execute();
  publishAccessChange(context, context.workspace.id, { memberIds: [member.id] });
  publishMemberChange(context, member.id, member.siteIds);
}

/** The member's sessions remain, because they can still submit earlier punches for `DEACTIVATION_GRACE_DAYS`. */
export async function deactivateMember(context: RequestContext, memberId: string): Promise<void> {
  const member = await lockManagedMember(context, memberId);
  if (member.status === 'deactivated') return;
  if (member.status === 'invited') {
    throw new ConflictError('member_not_joined', `memberId=${memberId} has a pending invite; revoke it instead`);
  }
  await assertNotLastOwner(context, memberId);
  await context.database.deleteFrom('pushTokens').where('memberId', '=', memberId).execute();
  await setDeactivatedAt(context, member, context.now);
  await releaseEquipmentAssignments(context, memberId);
}

/** Revokes the sessions that outlived the deactivation, so that a lost or returned phone regains no access. */
export async function reactivateMember(context: WorkspaceContext, memberId: string): Promise<void> {
  const member = await lockManagedMember(context, memberId);
  if (member.status !== 'deactivated') return;
  assertNotErased(member);
  await context.database.deleteFrom('sessions').where('memberId', '=', memberId).execute();
  await setDeactivatedAt(context, member, null);
}
