import { z } from 'zod';
import { roleSchema, type Role } from '../access';
import { createPageSchema, defineCommand, defineQuery, pageInputShape } from '../api';
import { createTextSchema, emailSchema, idSchema, languageSchema, nameSchema, phoneSchema } from '../input';
import { teamMemberSchema } from '../workspace';

export const MAX_WORKSPACE_SITE_COUNT = 1000;
const MAX_MEMBER_SEARCH_LENGTH = 120;

export const memberStatusSchema = z.enum(['active', 'invited', 'deactivated']);
export type MemberStatus = z.infer<typeof memberStatusSchema>;

export const memberInviteSchema = z.object({ mailStatus: z.enum(['queued', 'sent', 'failed']), expiresAt: z.string() });
export type MemberInvite = z.infer<typeof memberInviteSchema>;

export const managedMemberSchema = teamMemberSchema.extend({
  /** Null after the member's data is deleted. */
  email: z.string().nullable(),
  payrollId: z.string(),
  status: memberStatusSchema,
  /** Null unless `status` is `invited`. */
  invite: memberInviteSchema.nullable(),
});
export type ManagedMember = z.infer<typeof managedMemberSchema>;

export const listManagedMembersEndpoint = defineQuery({
  name: 'listManagedMembers',
  summary: 'Lists members by name. Each word of `search` must occur in the name, e-mail address or payroll id.',
  path: '/v1/admin/members',
  access: 'owner',
  input: z.object({
    ...pageInputShape,
    search: createTextSchema(MAX_MEMBER_SEARCH_LENGTH).optional(),
    status: memberStatusSchema.optional(),
  }),
  response: createPageSchema(managedMemberSchema),
});

const memberIdInputSchema = z.object({ memberId: idSchema });

export const getManagedMemberEndpoint = defineQuery({
  name: 'getManagedMember',
  summary: 'Returns one member with their invite.',
  path: '/v1/admin/members/:memberId',
  access: 'owner',
  input: memberIdInputSchema,
  response: managedMemberSchema,
});

const memberInputShape = {
  memberId: idSchema,
  name: nameSchema,
  role: roleSchema,
  /** Ignored for an owner, who reaches every site. */
  siteIds: z
    .array(idSchema)
    .max(MAX_WORKSPACE_SITE_COUNT)
    .overwrite((siteIds) => [...new Set(siteIds)]),
  isTechnician: z.boolean(),
  phone: phoneSchema,
  payrollId: createTextSchema(40),
};

function hasRequiredSites({ role, siteIds }: { role: Role; siteIds: string[] }): boolean {
  return role === 'owner' || siteIds.length > 0;
}

const SITE_REQUIRED_ISSUE = { path: ['siteIds'], error: 'site_required' };

export const inviteMemberEndpoint = defineCommand({
  name: 'inviteMember',
  summary: 'Creates a member and mails their invite in `language`.',
  method: 'POST',
  path: '/v1/admin/members',
  access: 'owner',
  input: z
    .object({ ...memberInputShape, email: emailSchema, language: languageSchema })
    .refine(hasRequiredSites, SITE_REQUIRED_ISSUE),
});

export const updateMemberEndpoint = defineCommand({
  name: 'updateMember',
  summary: 'Sets a member’s details, role and sites. The last active owner cannot be demoted.',
  method: 'PUT',
  path: '/v1/admin/members/:memberId',
  access: 'owner',
  input: z.object(memberInputShape).refine(hasRequiredSites, SITE_REQUIRED_ISSUE),
});

export const resendInviteEndpoint = defineCommand({
  name: 'resendInvite',
  summary: 'Mails a new invite link, which invalidates the previous one.',
  method: 'POST',
  path: '/v1/admin/members/:memberId/invite',
  access: 'owner',
  input: memberIdInputSchema,
});

export const revokeInviteEndpoint = defineCommand({
  name: 'revokeInvite',
  summary: 'Deletes a member who has not accepted their invite.',
  method: 'DELETE',
  path: '/v1/admin/members/:memberId/invite',
  access: 'owner',
  input: memberIdInputSchema,
});

export const deactivateMemberEndpoint = defineCommand({
  name: 'deactivateMember',
  summary: 'Ends a member’s access. The last active owner cannot be deactivated.',
  method: 'POST',
  path: '/v1/admin/members/:memberId/deactivate',
  access: 'owner',
  input: memberIdInputSchema,
});

export const reactivateMemberEndpoint = defineCommand({
  name: 'reactivateMember',
  summary: 'Restores a member’s access and revokes their earlier sessions.',
  method: 'POST',
  path: '/v1/admin/members/:memberId/reactivate',
  access: 'owner',
  input: memberIdInputSchema,
});
