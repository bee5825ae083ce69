import { z } from 'zod';
import { defineCommand } from '../api';
import { createTextSchema, dateSchema, idSchema, nameSchema } from '../input';
import { memberSummarySchema } from '../workspace';
import { MAX_WORK_ORDER_TEXT_LENGTH } from './work-order-contract';

export const MAX_PM_PLANS_PER_ASSET = 50;
const MAX_PM_INTERVAL_DAYS = 3650;

export const pmPlanFieldsSchema = z.object({
  title: nameSchema,
  instructions: createTextSchema(MAX_WORK_ORDER_TEXT_LENGTH),
  everyDays: z.number().int({ error: 'whole_days_required' }).min(1).max(MAX_PM_INTERVAL_DAYS),
  nextDue: dateSchema,
  defaultAssigneeId: idSchema.nullable(),
});
export type PmPlanFields = z.infer<typeof pmPlanFieldsSchema>;

export const pmPlanSchema = z.object({
  id: idSchema,
  assetId: idSchema,
  title: z.string(),
  instructions: z.string(),
  everyDays: z.int(),
  nextDue: z.iso.date(),
  defaultAssignee: memberSummarySchema.nullable(),
  isPaused: z.boolean(),
});
export type PmPlan = z.infer<typeof pmPlanSchema>;

const pmPlanIdSchema = z.object({ pmPlanId: idSchema });

export const createPmPlanEndpoint = defineCommand({
  name: 'createPmPlan',
  summary: 'Adds a preventive maintenance plan to an asset.',
  method: 'POST',
  path: '/v1/assets/:assetId/pm-plans',
  access: 'manager',
  input: pmPlanIdSchema.extend({ assetId: idSchema, ...pmPlanFieldsSchema.shape }),
});

export const updatePmPlanEndpoint = defineCommand({
  name: 'updatePmPlan',
  summary: 'Edits a PM plan.',
  method: 'PUT',
  path: '/v1/pm-plans/:pmPlanId',
  access: 'manager',
  input: pmPlanIdSchema.extend(pmPlanFieldsSchema.shape),
});

export const setPmPlanPausedEndpoint = defineCommand({
  name: 'setPmPlanPaused',
  summary: 'Pauses or resumes a PM plan.',
  method: 'PUT',
  path: '/v1/pm-plans/:pmPlanId/paused',
  access: 'manager',
  input: pmPlanIdSchema.extend({ isPaused: z.boolean() }),
});

export const archivePmPlanEndpoint = defineCommand({
  name: 'archivePmPlan',
  summary: 'Stops a PM plan and removes it from the lists. Its work orders remain.',
  method: 'POST',
  path: '/v1/pm-plans/:pmPlanId/archive',
  access: 'manager',
  input: pmPlanIdSchema,
});

export const startPmPlanEndpoint = defineCommand({
  name: 'startPmPlan',
  summary: 'Creates the plan’s work order now, assigned to the caller. For technicians and managers.',
  method: 'POST',
  path: '/v1/pm-plans/:pmPlanId/work-orders',
  access: 'staff',
  input: pmPlanIdSchema.extend({ workOrderId: idSchema }),
});
