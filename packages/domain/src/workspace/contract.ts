import { z } from 'zod';
import { roleSchema } from '../access';
import { defineQuery } from '../api';
import { emptyInputSchema, idSchema, languageSchema, weekdaySchema } from '../input';
import { photoSchema } from '../media';

export const DEFAULT_CLOCK_RADIUS_METERS = 200;

export const workspaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  payPeriodStartDay: weekdaySchema,
  isSetupComplete: z.boolean(),
});
export type Workspace = z.infer<typeof workspaceSchema>;

export const siteSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Null until the owner sets the site's position. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  clockRadiusM: z.int(),
  isArchived: z.boolean(),
});
export type Site = z.infer<typeof siteSchema>;

/** How a member appears beside content that they wrote or are assigned. */
export const memberSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  photo: photoSchema.nullable(),
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

export const teamMemberSchema = memberSummarySchema.extend({
  role: roleSchema,
  isTechnician: z.boolean(),
  siteIds: z.array(idSchema),
  phone: z.string(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const membershipSchema = z.object({
  workspace: workspaceSchema,
  member: teamMemberSchema.extend({ email: z.string(), language: languageSchema }),
  /** Every site in `member.siteIds`, archived ones included. */
  sites: z.array(siteSchema),
});
export type Membership = z.infer<typeof membershipSchema>;

export const getMembershipEndpoint = defineQuery({
  name: 'getMembership',
  summary: 'Returns the signed-in member with their workspace and sites.',
  path: '/v1/membership',
  access: 'staff',
  isHomeSection: true,
  input: emptyInputSchema,
  response: membershipSchema,
});

export const listSiteMembersEndpoint = defineQuery({
  name: 'listSiteMembers',
  summary: 'Lists the active members of a site, owners included.',
  path: '/v1/sites/:siteId/members',
  access: 'staff',
  input: z.object({ siteId: idSchema }),
  response: z.object({ members: z.array(teamMemberSchema) }),
});
