import { z } from 'zod';
import { createPageSchema, defineCommand, defineQuery, pageInputShape } from '../api';
import { createTextSchema, emptyInputSchema, idSchema, instantSchema, nameSchema } from '../input';
import { photoKeysSchema, photoSchema } from '../media';
import { memberSummarySchema } from '../workspace';

export const MAX_WORK_ORDER_TEXT_LENGTH = 4000;

/** Ordered from lowest to highest. */
export const workOrderPrioritySchema = z.enum(['low', 'normal', 'high', 'urgent']);
export type WorkOrderPriority = z.infer<typeof workOrderPrioritySchema>;

export const workOrderStatusSchema = z.enum(['open', 'in_progress', 'on_hold', 'done']);
export type WorkOrderStatus = z.infer<typeof workOrderStatusSchema>;

export const workOrderEventSchema = z.object({
  id: idSchema,
  kind: z.enum(['comment', 'status_change', 'assignment', 'edit']),
  actor: memberSummarySchema,
  /** The new status of a `status_change`. */
  status: workOrderStatusSchema.nullable(),
  /** The new assignee of an `assignment`. */
  assignee: memberSummarySchema.nullable(),
  note: z.string(),
  photos: z.array(photoSchema),
  occurredAt: instantSchema,
});
export type WorkOrderEvent = z.infer<typeof workOrderEventSchema>;

export const workOrderSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  assetId: idSchema,
  assetName: z.string(),
  title: z.string(),
  description: z.string(),
  priority: workOrderPrioritySchema,
  status: workOrderStatusSchema,
  /** Null when a PM plan became due. */
  reporter: memberSummarySchema.nullable(),
  assignee: memberSummarySchema.nullable(),
  photos: z.array(photoSchema),
  pmPlanId: idSchema.nullable(),
  dueDate: z.iso.date().nullable(),
  createdAt: instantSchema,
  closedAt: instantSchema.nullable(),
  /** The timeline, oldest first. */
  events: z.array(workOrderEventSchema),
});
export type WorkOrder = z.infer<typeof workOrderSchema>;

export const workOrderFieldsSchema = z.object({
  title: nameSchema,
  description: createTextSchema(MAX_WORK_ORDER_TEXT_LENGTH),
  priority: workOrderPrioritySchema,
});
export type WorkOrderFields = z.infer<typeof workOrderFieldsSchema>;

export const workOrderNoteSchema = z.object({
  note: createTextSchema(MAX_WORK_ORDER_TEXT_LENGTH),
  photoKeys: photoKeysSchema,
});
export type WorkOrderNote = z.infer<typeof workOrderNoteSchema>;

export const workOrderCommentSchema = workOrderNoteSchema.refine(
  ({ note, photoKeys }) => note !== '' || photoKeys.length > 0,
  { path: ['note'], error: 'comment_empty' },
);

const HOLD_REASON_ISSUE = { path: ['note'], error: 'hold_reason_required' };
export const workOrderHoldNoteSchema = workOrderNoteSchema.refine(({ note }) => note !== '', HOLD_REASON_ISSUE);

const workOrderIdSchema = z.object({ workOrderId: idSchema });
const eventIdsSchema = workOrderIdSchema.extend({ eventId: idSchema });

export const getWorkOrderEndpoint = defineQuery({
  name: 'getWorkOrder',
  summary: 'Returns a work order with its timeline.',
  path: '/v1/work-orders/:workOrderId',
  access: 'staff',
  input: workOrderIdSchema,
  response: workOrderSchema,
});

export const listAssignedWorkOrdersEndpoint = defineQuery({
  name: 'listAssignedWorkOrders',
  summary: 'Lists the first open work orders that are assigned to the caller, by priority and then age.',
  path: '/v1/assigned-work-orders',
  access: 'staff',
  isHomeSection: true,
  input: emptyInputSchema,
  response: z.object({ workOrders: z.array(workOrderSchema) }),
});

export const listClosedWorkOrdersEndpoint = defineQuery({
  name: 'listClosedWorkOrders',
  summary: 'Lists the closed work orders of a site, or of one of its assets, most recently closed first.',
  path: '/v1/sites/:siteId/closed-work-orders',
  access: 'staff',
  input: z.object({ siteId: idSchema, assetId: idSchema.optional(), ...pageInputShape }),
  response: createPageSchema(workOrderSchema),
});

export const createWorkOrderEndpoint = defineCommand({
  name: 'createWorkOrder',
  summary: 'Opens a work order for an asset.',
  method: 'POST',
  path: '/v1/work-orders',
  access: 'staff',
  input: workOrderIdSchema.extend({ assetId: idSchema, ...workOrderFieldsSchema.shape, photoKeys: photoKeysSchema }),
});

export const updateWorkOrderEndpoint = defineCommand({
  name: 'updateWorkOrder',
  summary: 'Edits the title, description and priority. For technicians and managers.',
  method: 'PUT',
  path: '/v1/work-orders/:workOrderId',
  access: 'staff',
  input: eventIdsSchema.extend(workOrderFieldsSchema.shape),
});

export const assignWorkOrderEndpoint = defineCommand({
  name: 'assignWorkOrder',
  summary: 'Sets the assignee. A technician may only take an unassigned work order or release their own.',
  method: 'PUT',
  path: '/v1/work-orders/:workOrderId/assignee',
  access: 'staff',
  input: eventIdsSchema.extend({ assigneeId: idSchema.nullable() }),
});

export const changeWorkOrderStatusEndpoint = defineCommand({
  name: 'changeWorkOrderStatus',
  summary: 'Changes the status. An invalid change answers 409, and its note and photos are stored as a comment.',
  method: 'POST',
  path: '/v1/work-orders/:workOrderId/status-changes',
  access: 'staff',
  input: eventIdsSchema
    .extend({ status: workOrderStatusSchema, ...workOrderNoteSchema.shape })
    .refine(({ status, note }) => status !== 'on_hold' || note !== '', HOLD_REASON_ISSUE),
});

export const addWorkOrderCommentEndpoint = defineCommand({
  name: 'addWorkOrderComment',
  summary: 'Adds a comment, photos or both to the timeline.',
  method: 'POST',
  path: '/v1/work-orders/:workOrderId/comments',
  access: 'staff',
  input: workOrderCommentSchema.safeExtend(eventIdsSchema.shape),
});
