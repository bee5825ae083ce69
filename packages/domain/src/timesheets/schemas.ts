import { z } from 'zod';
import { computedDateSchema, computedInstantSchema, dateSchema, idSchema, instantSchema } from '../input';
import {
  breakSchema,
  MAX_BREAKS_PER_ENTRY,
  punchConflictSchema,
  timeEntryFlagSchema,
  timeEntrySchema,
} from '../time-clock';
import { memberSummarySchema } from '../workspace';

const MAX_PAID_BREAK_LIMIT_MINUTES = 120;

export const overtimeRuleSchema = z.enum(['weekly', 'california', 'none']);
export type OvertimeRule = z.infer<typeof overtimeRuleSchema>;

export const paySettingsSchema = z.object({
  payPeriodWeekCount: z.int().min(1).max(2),
  /** A two-week period starts with the workweek that contains this date. */
  payPeriodFirstDate: dateSchema,
  paidBreakLimitMinutes: z.int({ error: 'whole_minutes' }).min(0).max(MAX_PAID_BREAK_LIMIT_MINUTES),
  overtimeRule: overtimeRuleSchema,
});
export type PaySettings = z.infer<typeof paySettingsSchema>;

export const payPeriodSchema = z.object({
  startDate: computedDateSchema,
  endDate: computedDateSchema,
  /** An entry belongs to the period when `start <= clockIn < end`. */
  start: computedInstantSchema,
  end: computedInstantSchema,
  /** The days of the period's whole workweeks. They begin before `startDate` when a change of settings shortened it. */
  workdays: z.array(z.object({ date: computedDateSchema, start: computedInstantSchema })),
  timezone: z.string(),
  paidBreakLimitMinutes: z.int(),
  overtimeRule: overtimeRuleSchema,
});
export type PayPeriod = z.infer<typeof payPeriodSchema>;

/** Integer milliseconds, so that sums are exact. Paid = worked + paid breaks = regular + overtime + double time. */
export const payTotalsSchema = z.object({
  workedMs: z.int(),
  paidBreakMs: z.int(),
  paidMs: z.int(),
  regularMs: z.int(),
  overtimeMs: z.int(),
  doubleTimeMs: z.int(),
});
export type PayTotals = z.infer<typeof payTotalsSchema>;

export const timesheetFlagSchema = z.enum([...timeEntryFlagSchema.options, 'over_16_hours', 'conflict']);
export type TimesheetFlag = z.infer<typeof timesheetFlagSchema>;

/** The fields of an entry that a manager sets. */
export const timeEntryValuesSchema = z.object({
  siteId: idSchema,
  clockIn: instantSchema,
  clockOut: instantSchema.nullable(),
  breaks: z.array(breakSchema).max(MAX_BREAKS_PER_ENTRY),
});
export type TimeEntryValues = z.infer<typeof timeEntryValuesSchema>;

export const timeEntryChangeSchema = z.object({
  entryId: idSchema,
  kind: z.enum(['created', 'edited', 'voided', 'approved', 'reopened']),
  editorName: z.string(),
  note: z.string(),
  oldValues: timeEntryValuesSchema.nullable(),
  newValues: timeEntryValuesSchema.nullable(),
  createdAt: instantSchema,
});
export type TimeEntryChange = z.infer<typeof timeEntryChangeSchema>;

export const dismissedPunchSchema = punchConflictSchema.extend({ resolverName: z.string(), note: z.string() });
export type DismissedPunch = z.infer<typeof dismissedPunchSchema>;

export const timeEntryVersionSchema = z.object({ id: idSchema, version: z.int32().min(1) });
export type TimeEntryVersion = z.infer<typeof timeEntryVersionSchema>;

export const timesheetEntrySchema = timeEntrySchema.extend({
  version: z.int(),
  date: computedDateSchema,
  pay: payTotalsSchema,
});
export type TimesheetEntry = z.infer<typeof timesheetEntrySchema>;

export const timesheetMemberSchema = memberSummarySchema.extend({ isDeactivated: z.boolean() });

export const timesheetSummarySchema = z.object({
  member: timesheetMemberSchema,
  pay: payTotalsSchema,
  /** One value for each date of the period. */
  dailyPaidMs: z.array(z.int()),
  /** The flags of the entries that are not approved. */
  flags: z.array(timesheetFlagSchema),
  approvedCount: z.int(),
  unapprovedCount: z.int(),
  openCount: z.int(),
  /** The unflagged entries that the caller may approve. */
  approvableEntries: z.array(timeEntryVersionSchema),
});
export type TimesheetSummary = z.infer<typeof timesheetSummarySchema>;

export const pendingTimesheetSchema = z.object({
  member: memberSummarySchema,
  /** The sites of the pending entries and conflicts. */
  siteIds: z.array(idSchema),
  entryCount: z.int(),
  /** The punches of one shift count as one conflict. */
  conflictCount: z.int(),
  oldestPendingAt: instantSchema,
});
export type PendingTimesheet = z.infer<typeof pendingTimesheetSchema>;
