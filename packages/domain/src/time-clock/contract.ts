import { z } from 'zod';
import { defineCommand, defineQuery } from '../api';
import { coordinatesSchema } from '../geo';
import { emptyInputSchema, idSchema, instantSchema } from '../input';

export const timeEntryFlagSchema = z.enum(['off_site', 'no_location', 'forgotten_clock_out', 'clock_skew']);
export type TimeEntryFlag = z.infer<typeof timeEntryFlagSchema>;

export const breakSchema = z.object({ id: idSchema, start: instantSchema, end: instantSchema.nullable() });
export type Break = z.infer<typeof breakSchema>;

export const timeEntrySchema = z.object({
  id: idSchema,
  siteId: idSchema,
  clockIn: instantSchema,
  clockOut: instantSchema.nullable(),
  breaks: z.array(breakSchema),
  clockInDistanceM: z.number().nullable(),
  clockOutDistanceM: z.number().nullable(),
  offSite: z.boolean(),
  /** Flags recorded by punches. `getReviewFlags` adds the computed ones. */
  flags: z.array(timeEntryFlagSchema),
  status: z.enum(['open', 'closed', 'approved', 'voided']),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

export const punchKindSchema = z.enum(['clock_in', 'start_break', 'end_break', 'clock_out']);
export type PunchKind = z.infer<typeof punchKindSchema>;

export const punchConflictReasonSchema = z.enum([
  'overlapping_entry',
  'entry_not_open',
  'out_of_order',
  'site_not_assigned',
  'member_deactivated',
]);
export type PunchConflictReason = z.infer<typeof punchConflictReasonSchema>;

/** A punch that could not be applied. It counts in no total until a manager resolves it. */
export const punchConflictSchema = z.object({
  id: idSchema,
  entryId: idSchema,
  siteId: idSchema,
  kind: punchKindSchema,
  occurredAt: instantSchema,
  reason: punchConflictReasonSchema,
});
export type PunchConflict = z.infer<typeof punchConflictSchema>;

const timeRecordsSchema = z.object({ entries: z.array(timeEntrySchema), conflicts: z.array(punchConflictSchema) });
export type TimeRecords = z.infer<typeof timeRecordsSchema>;

export const getTimeClockEndpoint = defineQuery({
  name: 'getTimeClock',
  summary: 'Returns the caller’s open entry, with the entries and unresolved conflicts of the last 8 days.',
  path: '/v1/time-clock',
  access: 'staff',
  isHomeSection: true,
  input: emptyInputSchema,
  response: timeRecordsSchema,
});

const punchInputSchema = z.object({ entryId: idSchema, siteId: idSchema });
const punchAccess = { method: 'POST', access: 'staff', allowsDeactivatedMember: true } as const;

export const clockInEndpoint = defineCommand({
  ...punchAccess,
  name: 'clockIn',
  summary: 'Opens a time entry.',
  path: '/v1/time-entries/:entryId/clock-in',
  input: punchInputSchema.extend({ location: coordinatesSchema.nullable() }),
});

export const startBreakEndpoint = defineCommand({
  ...punchAccess,
  name: 'startBreak',
  summary: 'Starts a break in the open entry.',
  path: '/v1/time-entries/:entryId/breaks/:breakId/start',
  input: punchInputSchema.extend({ breakId: idSchema }),
});

export const endBreakEndpoint = defineCommand({
  ...punchAccess,
  name: 'endBreak',
  summary: 'Ends the open break.',
  path: '/v1/time-entries/:entryId/breaks/:breakId/end',
  input: punchInputSchema.extend({ breakId: idSchema }),
});

export const clockOutEndpoint = defineCommand({
  ...punchAccess,
  name: 'clockOut',
  summary: 'Closes the open entry and its open break. `leftAt` reports a forgotten clock-out.',
  path: '/v1/time-entries/:entryId/clock-out',
  input: punchInputSchema.extend({ location: coordinatesSchema.nullable(), leftAt: instantSchema.optional() }),
});
