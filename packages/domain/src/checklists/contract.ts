import { z } from 'zod';
import { createPageSchema, defineCommand, defineQuery, pageInputShape } from '../api';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  weekdaySchema,
} from '../input';
import { photoKeysSchema, photoSchema } from '../media';
import { DAYS_PER_WEEK } from '../time';
import { createTemplateItemsSchema } from './template-items';

export const MAX_CHECKLIST_TEMPLATES_PER_SITE = 30;
export const CHECKLIST_READING_DAY_COUNT = 30;
const MAX_READING_MAGNITUDE = 1_000_000_000;

export const checklistKindSchema = z.enum(['opening', 'closing']);
export type ChecklistKind = z.infer<typeof checklistKindSchema>;

export const checklistReadingSchema = z.number().min(-MAX_READING_MAGNITUDE).max(MAX_READING_MAGNITUDE);

export const checklistItemSchema = z
  .object({
    id: idSchema,
    label: createRequiredTextSchema(200),
    type: z.enum(['tick', 'number', 'photo']),
    isRequired: z.boolean(),
    /** `unit`, `min` and `max` apply to a number item. Both bounds are inclusive. */
    unit: createTextSchema(12).default(''),
    min: checklistReadingSchema.nullable().default(null),
    max: checklistReadingSchema.nullable().default(null),
  })
  .refine(({ min, max }) => min === null || max === null || min <= max, { error: 'max_below_min', path: ['max'] });
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const checklistTemplateFieldsSchema = z.object({
  siteId: idSchema,
  kind: checklistKindSchema,
  /** Empty when the kind alone names the checklist. */
  name: createTextSchema(80),
  weekdays: z
    .array(weekdaySchema)
    .min(1, { error: 'weekdays_required' })
    .max(DAYS_PER_WEEK)
    .overwrite((weekdays) => [...new Set(weekdays)].sort()),
  items: createTemplateItemsSchema(checklistItemSchema),
});
export type ChecklistTemplateFields = z.infer<typeof checklistTemplateFieldsSchema>;

export const checklistTemplateSchema = checklistTemplateFieldsSchema.extend({
  id: idSchema,
  /** The server has generated the runs up to this date. The phone derives later runs from the template. */
  lastGeneratedDate: dateSchema,
});
export type ChecklistTemplate = z.infer<typeof checklistTemplateSchema>;

/** A boolean for a tick item and a number for a number item. Null for a photo item and a cleared reading. */
const answerValueSchema = z.union([z.boolean(), checklistReadingSchema, z.null()]);

export const checklistAnswerSchema = z.object({
  itemId: idSchema,
  value: answerValueSchema,
  photos: z.array(photoSchema),
  authorId: idSchema,
  authorName: z.string(),
  answeredAt: instantSchema,
});
export type ChecklistAnswer = z.infer<typeof checklistAnswerSchema>;

const runHeaderSchema = z.object({
  templateId: idSchema,
  date: dateSchema,
  siteId: idSchema,
  kind: checklistKindSchema,
  name: z.string(),
  status: z.enum(['pending', 'in_progress', 'submitted', 'missed']),
  submitterName: z.string().nullable(),
  submittedAt: instantSchema.nullable(),
});
export type ChecklistRunHeader = z.infer<typeof runHeaderSchema>;

export const checklistRunSchema = runHeaderSchema.extend({
  items: z.array(checklistItemSchema),
  answers: z.array(checklistAnswerSchema),
});
export type ChecklistRun = z.infer<typeof checklistRunSchema>;

export const checklistRunSummarySchema = runHeaderSchema.extend({
  itemCount: z.int(),
  doneCount: z.int(),
  outOfRangeCount: z.int(),
});
export type ChecklistRunSummary = z.infer<typeof checklistRunSummarySchema>;

const siteChecklistsSchema = z.object({
  templates: z.array(checklistTemplateSchema),
  runs: z.array(checklistRunSchema),
});
export type SiteChecklists = z.infer<typeof siteChecklistsSchema>;

const readingSeriesSchema = z.object({
  templateId: idSchema,
  kind: checklistKindSchema,
  name: z.string(),
  item: checklistItemSchema,
  readings: z.array(z.object({ date: dateSchema, value: z.number() })),
});
export type ChecklistReadingSeries = z.infer<typeof readingSeriesSchema>;

const runAddressSchema = z.object({ templateId: idSchema, date: dateSchema });
export type ChecklistRunAddress = z.infer<typeof runAddressSchema>;

/** Photos are added and removed by key, so that two members' photos of one item merge. */
const answerChangeSchema = z.object({
  itemId: idSchema,
  value: answerValueSchema,
  addedPhotoKeys: photoKeysSchema.default([]),
  removedPhotoKeys: photoKeysSchema.default([]),
});
export type ChecklistAnswerChange = z.infer<typeof answerChangeSchema>;

export const getSiteChecklistsEndpoint = defineQuery({
  name: 'getSiteChecklists',
  summary: 'Returns a site’s checklist templates, and its runs of yesterday and today.',
  path: '/v1/sites/:siteId/checklists',
  access: 'staff',
  isHomeSection: true,
  input: z.object({ siteId: idSchema }),
  response: siteChecklistsSchema,
});

export const getChecklistRunEndpoint = defineQuery({
  name: 'getChecklistRun',
  summary: 'Returns the run of a template on a date, with its answers.',
  path: '/v1/checklist-templates/:templateId/runs/:date',
  access: 'staff',
  input: runAddressSchema,
  response: checklistRunSchema,
});

export const listChecklistRunsEndpoint = defineQuery({
  name: 'listChecklistRuns',
  summary: 'Lists a site’s runs up to `endDate`, latest first.',
  path: '/v1/sites/:siteId/checklist-runs',
  access: 'manager',
  input: z.object({ siteId: idSchema, endDate: dateSchema.optional(), ...pageInputShape }),
  response: createPageSchema(checklistRunSummarySchema),
});

export const listChecklistReadingsEndpoint = defineQuery({
  name: 'listChecklistReadings',
  summary: 'Returns the last 30 days of readings of each number item of a site.',
  path: '/v1/sites/:siteId/checklist-readings',
  access: 'manager',
  input: z.object({ siteId: idSchema }),
  response: z.object({ series: z.array(readingSeriesSchema) }),
});

export const saveChecklistAnswerEndpoint = defineCommand({
  name: 'saveChecklistAnswer',
  summary: 'Saves the answer to one item of a run.',
  method: 'PUT',
  path: '/v1/checklist-templates/:templateId/runs/:date/answers/:itemId',
  access: 'staff',
  input: runAddressSchema.extend(answerChangeSchema.shape),
});

export const submitChecklistRunEndpoint = defineCommand({
  name: 'submitChecklistRun',
  summary: 'Submits a run whose required items are done.',
  method: 'POST',
  path: '/v1/checklist-templates/:templateId/runs/:date/submit',
  access: 'staff',
  input: runAddressSchema,
});

export const createChecklistTemplateEndpoint = defineCommand({
  name: 'createChecklistTemplate',
  summary: 'Creates a template, and today’s run when the weekday matches.',
  method: 'POST',
  path: '/v1/checklist-templates',
  access: 'manager',
  input: checklistTemplateFieldsSchema.extend({ templateId: idSchema }),
});

export const updateChecklistTemplateEndpoint = defineCommand({
  name: 'updateChecklistTemplate',
  summary: 'Replaces a template. Today’s run follows it only while the run has no answer.',
  method: 'PUT',
  path: '/v1/checklist-templates/:templateId',
  access: 'manager',
  input: checklistTemplateFieldsSchema.extend({ templateId: idSchema }),
});

export const copyChecklistTemplateEndpoint = defineCommand({
  name: 'copyChecklistTemplate',
  summary: 'Copies a template to the site `siteId`, as `newTemplateId`.',
  method: 'POST',
  path: '/v1/checklist-templates/:templateId/copies',
  access: 'manager',
  input: z.object({ templateId: idSchema, newTemplateId: idSchema, siteId: idSchema }),
});

export const archiveChecklistTemplateEndpoint = defineCommand({
  name: 'archiveChecklistTemplate',
  summary: 'Stops a template’s runs. Its history stays.',
  method: 'POST',
  path: '/v1/checklist-templates/:templateId/archive',
  access: 'manager',
  input: z.object({ templateId: idSchema }),
});
