import { z } from 'zod';
import { createPageSchema, defineCommand, defineQuery, pageInputShape } from '../api';
import { createTemplateItemsSchema } from '../checklists';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema, nameSchema } from '../input';
import { photoKeysSchema, photoSchema } from '../media';

export const MAX_INSPECTION_TEMPLATES = 100;
export const MAX_UNFINISHED_INSPECTIONS = 20;
export const MAX_INSPECTION_NOTE_LENGTH = 2000;

export const inspectionItemSchema = z.object({ id: idSchema, label: createRequiredTextSchema(200) });
export type InspectionItem = z.infer<typeof inspectionItemSchema>;

export const inspectionTemplateFieldsSchema = z.object({
  title: nameSchema,
  items: createTemplateItemsSchema(inspectionItemSchema),
});
export type InspectionTemplateFields = z.infer<typeof inspectionTemplateFieldsSchema>;

export const inspectionTemplateSchema = inspectionTemplateFieldsSchema.extend({ id: idSchema });
export type InspectionTemplate = z.infer<typeof inspectionTemplateSchema>;

export const inspectionOutcomeSchema = z.enum(['pass', 'fail', 'na']);
export type InspectionOutcome = z.infer<typeof inspectionOutcomeSchema>;

export const inspectionResultSchema = z.object({
  itemId: idSchema,
  outcome: inspectionOutcomeSchema.nullable(),
  note: z.string(),
  photos: z.array(photoSchema),
  /** The task that was spawned from the item. */
  taskId: idSchema.nullable(),
});
export type InspectionResult = z.infer<typeof inspectionResultSchema>;

export const inspectionSummarySchema = z.object({
  id: idSchema,
  templateId: idSchema,
  siteId: idSchema,
  title: z.string(),
  inspectorId: idSchema,
  inspectorName: z.string(),
  status: z.enum(['in_progress', 'completed', 'discarded']),
  /** Null until completion, and when every item is n/a. */
  score: z.int().nullable(),
  failCount: z.int(),
  startedAt: instantSchema,
  completedAt: instantSchema.nullable(),
});
export type InspectionSummary = z.infer<typeof inspectionSummarySchema>;

export const inspectionSchema = inspectionSummarySchema.extend({
  items: z.array(inspectionItemSchema),
  results: z.array(inspectionResultSchema),
});
export type Inspection = z.infer<typeof inspectionSchema>;

const siteInspectionsSchema = z.object({
  templates: z.array(inspectionTemplateSchema),
  inspections: z.array(inspectionSchema),
});
export type SiteInspections = z.infer<typeof siteInspectionsSchema>;

const inspectionIdInputSchema = z.object({ inspectionId: idSchema });

export const getSiteInspectionsEndpoint = defineQuery({
  name: 'getSiteInspections',
  summary: 'Returns the templates, and the caller’s inspections of a site that are unfinished or under 24 hours old.',
  path: '/v1/sites/:siteId/current-inspections',
  access: 'staff',
  input: z.object({ siteId: idSchema }),
  response: siteInspectionsSchema,
});

export const listInspectionsEndpoint = defineQuery({
  name: 'listInspections',
  summary: 'Lists a site’s completed inspections, latest first.',
  path: '/v1/sites/:siteId/inspections',
  access: 'staff',
  input: z.object({ siteId: idSchema, templateId: idSchema.optional(), ...pageInputShape }),
  response: createPageSchema(inspectionSummarySchema),
});

export const getInspectionEndpoint = defineQuery({
  name: 'getInspection',
  summary: 'Returns an inspection with its results.',
  path: '/v1/inspections/:inspectionId',
  access: 'staff',
  input: inspectionIdInputSchema,
  response: inspectionSchema,
});

export const startInspectionEndpoint = defineCommand({
  name: 'startInspection',
  summary: 'Starts an inspection from a snapshot of a template.',
  method: 'POST',
  path: '/v1/sites/:siteId/inspections',
  access: 'staff',
  input: inspectionIdInputSchema.extend({ siteId: idSchema, templateId: idSchema }),
});

export const saveInspectionResultEndpoint = defineCommand({
  name: 'saveInspectionResult',
  summary: 'Replaces the result of one item of the caller’s unfinished inspection.',
  method: 'PUT',
  path: '/v1/inspections/:inspectionId/results/:itemId',
  access: 'staff',
  input: inspectionIdInputSchema.extend({
    itemId: idSchema,
    outcome: inspectionOutcomeSchema.nullable(),
    note: createTextSchema(MAX_INSPECTION_NOTE_LENGTH),
    photoKeys: photoKeysSchema,
  }),
});

export const completeInspectionEndpoint = defineCommand({
  name: 'completeInspection',
  summary: 'Scores the caller’s inspection once every item has an outcome.',
  method: 'POST',
  path: '/v1/inspections/:inspectionId/complete',
  access: 'staff',
  input: inspectionIdInputSchema,
});

export const discardInspectionEndpoint = defineCommand({
  name: 'discardInspection',
  summary: 'Abandons the caller’s unfinished inspection.',
  method: 'POST',
  path: '/v1/inspections/:inspectionId/discard',
  access: 'staff',
  input: inspectionIdInputSchema,
});

export const createInspectionTaskEndpoint = defineCommand({
  name: 'createInspectionTask',
  summary: 'Spawns a task for the caller from a failed item, with the item’s label, note and photos.',
  method: 'POST',
  path: '/v1/inspections/:inspectionId/results/:itemId/task',
  access: 'staff',
  input: inspectionIdInputSchema.extend({ itemId: idSchema, taskId: idSchema }),
});

export const createInspectionTemplateEndpoint = defineCommand({
  name: 'createInspectionTemplate',
  summary: 'Creates a template that every site can use.',
  method: 'POST',
  path: '/v1/inspection-templates',
  access: 'manager',
  input: inspectionTemplateFieldsSchema.extend({ templateId: idSchema }),
});

export const updateInspectionTemplateEndpoint = defineCommand({
  name: 'updateInspectionTemplate',
  summary: 'Replaces a template. Started inspections keep their snapshot.',
  method: 'PUT',
  path: '/v1/inspection-templates/:templateId',
  access: 'manager',
  input: inspectionTemplateFieldsSchema.extend({ templateId: idSchema }),
});

export const archiveInspectionTemplateEndpoint = defineCommand({
  name: 'archiveInspectionTemplate',
  summary: 'Removes a template from the list. Its inspections stay.',
  method: 'POST',
  path: '/v1/inspection-templates/:templateId/archive',
  access: 'manager',
  input: z.object({ templateId: idSchema }),
});
