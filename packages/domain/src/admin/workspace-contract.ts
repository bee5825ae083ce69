import { z } from 'zod';
import { defineCommand, defineQuery } from '../api';
import { coordinatesSchema } from '../geo';
import { emptyInputSchema, idSchema, nameSchema, timezoneSchema, weekdaySchema } from '../input';
import { siteSchema } from '../workspace';

/** A smaller radius is within the error of a phone's location fix. */
export const MIN_CLOCK_RADIUS_METERS = 25;
export const MAX_CLOCK_RADIUS_METERS = 5000;

export const workspaceSettingsSchema = z.object({
  name: nameSchema,
  timezone: timezoneSchema,
  payPeriodStartDay: weekdaySchema,
});
export type WorkspaceSettings = z.infer<typeof workspaceSettingsSchema>;

export const updateWorkspaceEndpoint = defineCommand({
  name: 'updateWorkspace',
  summary: 'Sets the workspace’s name, timezone and pay period start day.',
  method: 'PUT',
  path: '/v1/admin/workspace',
  access: 'owner',
  input: workspaceSettingsSchema,
});

export const completeSetupEndpoint = defineCommand({
  name: 'completeSetup',
  summary: 'Ends the first-run setup.',
  method: 'POST',
  path: '/v1/admin/workspace/complete-setup',
  access: 'owner',
  input: emptyInputSchema,
});

export const managedSiteSchema = siteSchema.extend({
  /** The managers and staff who are assigned and not deactivated. */
  memberCount: z.int(),
});
export type ManagedSite = z.infer<typeof managedSiteSchema>;

export const listManagedSitesEndpoint = defineQuery({
  name: 'listManagedSites',
  summary: 'Lists every site of the workspace by name, archived ones included.',
  path: '/v1/admin/sites',
  access: 'owner',
  input: emptyInputSchema,
  response: z.object({ sites: z.array(managedSiteSchema) }),
});

export const siteSettingsSchema = z.object({
  name: nameSchema,
  position: coordinatesSchema.nullable(),
  clockRadiusM: z.int({ error: 'radius_not_integer' }).min(MIN_CLOCK_RADIUS_METERS).max(MAX_CLOCK_RADIUS_METERS),
});

const siteInputSchema = siteSettingsSchema.extend({ siteId: idSchema });
export type SiteInput = z.infer<typeof siteInputSchema>;

export const createSiteEndpoint = defineCommand({
  name: 'createSite',
  summary: 'Adds a site.',
  method: 'POST',
  path: '/v1/admin/sites',
  access: 'owner',
  input: siteInputSchema,
});

export const updateSiteEndpoint = defineCommand({
  name: 'updateSite',
  summary: 'Sets a site’s name, position and clock radius. Existing time entries keep their distances.',
  method: 'PUT',
  path: '/v1/admin/sites/:siteId',
  access: 'owner',
  input: siteInputSchema,
});

export const setSiteArchivedEndpoint = defineCommand({
  name: 'setSiteArchived',
  summary: 'Archives or restores a site. The last active site cannot be archived.',
  method: 'PUT',
  path: '/v1/admin/sites/:siteId/archived',
  access: 'owner',
  input: z.object({ siteId: idSchema, isArchived: z.boolean() }),
});
