import { z } from 'zod';
import { createPageSchema, defineCommand, defineQuery, pageInputShape } from '../api';
import { createRequiredTextSchema, emptyInputSchema, idSchema, instantSchema } from '../input';
import { memberSummarySchema } from '../workspace';

const MAX_ANNOUNCEMENT_BODY_LENGTH = 4000;
const MAX_AUDIENCE_SITE_COUNT = 300;
/** Holds `MAX_AUDIENCE_SITE_COUNT` ids with their commas. */
const MAX_ID_LIST_LENGTH = 12_000;

/** `staff` includes technicians. */
export const announcementRoleSchema = z.enum(['staff', 'technician', 'manager']);
export type AnnouncementRole = z.infer<typeof announcementRoleSchema>;

const audienceSiteIdsSchema = z
  .array(idSchema)
  .min(1, { error: 'audience_site_required' })
  .max(MAX_AUDIENCE_SITE_COUNT);
const audienceRolesSchema = z
  .array(announcementRoleSchema)
  .min(1, { error: 'audience_role_required' })
  .max(announcementRoleSchema.options.length);
const commaSeparatedSchema = z
  .string()
  .max(MAX_ID_LIST_LENGTH)
  .transform((text) => text.split(','));

export const announcementFieldsSchema = z.object({
  title: createRequiredTextSchema(120),
  body: createRequiredTextSchema(MAX_ANNOUNCEMENT_BODY_LENGTH),
  siteIds: audienceSiteIdsSchema,
  roles: audienceRolesSchema,
  isPinned: z.boolean(),
});
export type AnnouncementFields = z.infer<typeof announcementFieldsSchema>;

export const announcementSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  /** Only the sites that the caller reaches. */
  siteIds: z.array(idSchema),
  roles: z.array(announcementRoleSchema),
  isPinned: z.boolean(),
  isArchived: z.boolean(),
  author: memberSummarySchema,
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  /** The caller is asked to acknowledge it. */
  isRecipient: z.boolean(),
  acknowledgedAt: instantSchema.nullable(),
  canEdit: z.boolean(),
});
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementRecipientSchema = memberSummarySchema.extend({ acknowledgedAt: instantSchema.nullable() });
export type AnnouncementRecipient = z.infer<typeof announcementRecipientSchema>;

export const announcementProgressSchema = z.object({ recipientCount: z.int(), acknowledgedCount: z.int() });
export type AnnouncementProgress = z.infer<typeof announcementProgressSchema>;

const announcementIdSchema = z.object({ announcementId: idSchema });

export const listAnnouncementsEndpoint = defineQuery({
  name: 'listAnnouncements',
  summary: 'Lists announcements, pinned first and then newest first. Only managers receive archived ones.',
  path: '/v1/announcements',
  access: 'staff',
  input: z.object({ state: z.enum(['current', 'archived']), ...pageInputShape }),
  response: createPageSchema(announcementSchema),
});

export const listUnacknowledgedAnnouncementsEndpoint = defineQuery({
  name: 'listUnacknowledgedAnnouncements',
  summary: 'Lists the first announcements that the caller has yet to acknowledge.',
  path: '/v1/unacknowledged-announcements',
  access: 'staff',
  isHomeSection: true,
  input: emptyInputSchema,
  response: z.object({ announcements: z.array(announcementSchema) }),
});

export const getAnnouncementEndpoint = defineQuery({
  name: 'getAnnouncement',
  summary: 'Returns one announcement.',
  path: '/v1/announcements/:announcementId',
  access: 'staff',
  input: announcementIdSchema,
  response: announcementSchema,
});

export const countAnnouncementAudienceEndpoint = defineQuery({
  name: 'countAnnouncementAudience',
  summary: 'Counts the members whom an announcement by the caller would reach. Both lists are comma-separated.',
  path: '/v1/announcement-audience',
  access: 'manager',
  input: z.object({
    siteIds: commaSeparatedSchema.pipe(audienceSiteIdsSchema),
    roles: commaSeparatedSchema.pipe(audienceRolesSchema),
  }),
  response: z.object({ memberCount: z.int() }),
});

export const getAnnouncementProgressEndpoint = defineQuery({
  name: 'getAnnouncementProgress',
  summary: 'Counts the recipients at the caller’s sites, and those of them who have acknowledged.',
  path: '/v1/announcements/:announcementId/progress',
  access: 'manager',
  input: announcementIdSchema,
  response: announcementProgressSchema,
});

export const listAnnouncementRecipientsEndpoint = defineQuery({
  name: 'listAnnouncementRecipients',
  summary: 'Lists the recipients at the caller’s sites who have, or have not, acknowledged, by name.',
  path: '/v1/announcements/:announcementId/recipients',
  access: 'manager',
  input: announcementIdSchema.extend({ state: z.enum(['acknowledged', 'pending']), ...pageInputShape }),
  response: createPageSchema(announcementRecipientSchema),
});

export const createAnnouncementEndpoint = defineCommand({
  name: 'createAnnouncement',
  summary: 'Posts an announcement and notifies its audience.',
  method: 'POST',
  path: '/v1/announcements',
  access: 'manager',
  input: announcementIdSchema.extend(announcementFieldsSchema.shape),
});

export const updateAnnouncementEndpoint = defineCommand({
  name: 'updateAnnouncement',
  summary: 'Edits an announcement. Acknowledgements remain, and only new recipients are notified.',
  method: 'PUT',
  path: '/v1/announcements/:announcementId',
  access: 'manager',
  input: announcementIdSchema.extend(announcementFieldsSchema.shape),
});

export const setAnnouncementArchivedEndpoint = defineCommand({
  name: 'setAnnouncementArchived',
  summary: 'Archives or restores an announcement.',
  method: 'PUT',
  path: '/v1/announcements/:announcementId/archived',
  access: 'manager',
  input: announcementIdSchema.extend({ isArchived: z.boolean() }),
});

export const acknowledgeAnnouncementEndpoint = defineCommand({
  name: 'acknowledgeAnnouncement',
  summary: 'Records that the caller has read an announcement. The first acknowledgement counts.',
  method: 'POST',
  path: '/v1/announcements/:announcementId/acknowledgements',
  access: 'staff',
  input: announcementIdSchema,
});

export const remindAnnouncementRecipientsEndpoint = defineCommand({
  name: 'remindAnnouncementRecipients',
  summary: 'Notifies the recipients at the caller’s sites who have not acknowledged.',
  method: 'POST',
  path: '/v1/announcements/:announcementId/reminders',
  access: 'manager',
  input: announcementIdSchema,
});
