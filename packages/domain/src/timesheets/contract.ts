import { z } from 'zod';
import { defineAction, defineCommand, defineQuery, sharedFileSchema } from '../api';
import { createRequiredTextSchema, dateSchema, emptyInputSchema, idSchema } from '../input';
import { punchConflictSchema, timeEntrySchema } from '../time-clock';
import {
  dismissedPunchSchema,
  payPeriodSchema,
  paySettingsSchema,
  pendingTimesheetSchema,
  timeEntryChangeSchema,
  timeEntryValuesSchema,
  timeEntryVersionSchema,
  timesheetEntrySchema,
  timesheetMemberSchema,
  timesheetSummarySchema,
} from './schemas';

export const MAX_PENDING_TIMESHEETS = 100;
const MAX_BULK_APPROVAL_ENTRIES = 5000;
const MAX_RESOLVED_CONFLICTS = 500;

export const timesheetNoteSchema = createRequiredTextSchema(500);

const conflictIdsSchema = z.array(idSchema).max(MAX_RESOLVED_CONFLICTS);
const entryVersionInputSchema = z.object({ entryId: idSchema, version: timeEntryVersionSchema.shape.version });
const entryEditInputSchema = timeEntryValuesSchema.extend({
  entryId: idSchema,
  note: timesheetNoteSchema,
  /** The punch conflicts that the change resolves. */
  conflictIds: conflictIdsSchema.default([]),
});
const exportScopeSchema = z.object({
  date: dateSchema,
  /** Omit it for all of the caller's sites. */
  siteId: idSchema.optional(),
});

const periodRecordsSchema = z.object({
  period: payPeriodSchema,
  conflicts: z.array(punchConflictSchema),
  changes: z.array(timeEntryChangeSchema),
  dismissedPunches: z.array(dismissedPunchSchema),
});

export const getOwnTimesheetEndpoint = defineQuery({
  name: 'getOwnTimesheet',
  summary: 'Returns the caller’s records at all sites for the period that contains `date`, or for the current one.',
  path: '/v1/timesheet',
  access: 'staff',
  input: z.object({ date: dateSchema.optional() }),
  /** `entries` is the input of `attributePay`, which the phone runs after it applies queued punches. */
  response: periodRecordsSchema.extend({ entries: z.array(timeEntrySchema) }),
});
export type OwnTimesheet = z.infer<typeof getOwnTimesheetEndpoint.response>;

export const getPaySettingsEndpoint = defineQuery({
  name: 'getPaySettings',
  summary:
    'Returns the pay settings. A change applies after `lockedThroughDate`, the last approved or exported period.',
  path: '/v1/pay-settings',
  access: 'owner',
  input: emptyInputSchema,
  response: paySettingsSchema.extend({ lockedThroughDate: dateSchema.nullable() }),
});

export const updatePaySettingsEndpoint = defineCommand({
  name: 'updatePaySettings',
  summary: 'Replaces the pay settings for the periods after the last approved or exported one.',
  method: 'PUT',
  path: '/v1/pay-settings',
  access: 'owner',
  input: paySettingsSchema,
});

export const listPendingTimesheetsEndpoint = defineQuery({
  name: 'listPendingTimesheets',
  summary: `Lists up to ${MAX_PENDING_TIMESHEETS} members whose entries or conflicts await the caller, conflicts first.`,
  path: '/v1/timesheets/pending',
  access: 'manager',
  isHomeSection: true,
  input: emptyInputSchema,
  response: z.object({ timesheets: z.array(pendingTimesheetSchema) }),
});

export const listTimesheetsEndpoint = defineQuery({
  name: 'listTimesheets',
  summary: 'Lists a site’s members with their totals at the caller’s sites, for the period that contains `date`.',
  path: '/v1/sites/:siteId/timesheets',
  access: 'manager',
  input: z.object({ siteId: idSchema, date: dateSchema }),
  response: z.object({ period: payPeriodSchema, timesheets: z.array(timesheetSummarySchema) }),
});

export const getMemberTimesheetEndpoint = defineQuery({
  name: 'getMemberTimesheet',
  summary:
    'Returns a member’s period at the caller’s sites. Without `date`, it is the period of the oldest conflict, ' +
    'or else of the oldest unapproved entry, or else the current one.',
  path: '/v1/members/:memberId/timesheet',
  access: 'manager',
  input: z.object({ memberId: idSchema, date: dateSchema.optional() }),
  response: periodRecordsSchema.extend({
    /** `siteIds` holds the caller's sites at which the member works or has worked. */
    member: timesheetMemberSchema.extend({ siteIds: z.array(idSchema) }),
    entries: z.array(timesheetEntrySchema),
  }),
});
export type MemberTimesheet = z.infer<typeof getMemberTimesheetEndpoint.response>;

export const createTimeEntryEndpoint = defineCommand({
  name: 'createTimeEntry',
  summary: 'Adds an entry to a member’s timesheet.',
  method: 'POST',
  path: '/v1/time-entries',
  access: 'manager',
  input: entryEditInputSchema.extend({ memberId: idSchema }),
});

export const updateTimeEntryEndpoint = defineCommand({
  name: 'updateTimeEntry',
  summary: 'Replaces the site, times and breaks of an entry that is not approved.',
  method: 'PUT',
  path: '/v1/time-entries/:entryId',
  access: 'manager',
  input: entryEditInputSchema.extend(entryVersionInputSchema.shape),
});

export const voidTimeEntryEndpoint = defineCommand({
  name: 'voidTimeEntry',
  summary: 'Removes an entry from all totals, and keeps it on the timesheet.',
  method: 'POST',
  path: '/v1/time-entries/:entryId/void',
  access: 'manager',
  input: entryVersionInputSchema.extend({ note: timesheetNoteSchema }),
});

export const approveTimeEntryEndpoint = defineCommand({
  name: 'approveTimeEntry',
  summary: 'Approves one closed entry, flagged or not.',
  method: 'POST',
  path: '/v1/time-entries/:entryId/approve',
  access: 'manager',
  input: entryVersionInputSchema,
});

export const approveTimeEntriesEndpoint = defineCommand({
  name: 'approveTimeEntries',
  summary: 'Approves the closed, unflagged entries among `entries`, and skips the others.',
  method: 'POST',
  path: '/v1/time-entries/approve',
  access: 'manager',
  input: z.object({ entries: z.array(timeEntryVersionSchema).min(1).max(MAX_BULK_APPROVAL_ENTRIES) }),
});

export const reopenTimeEntryEndpoint = defineCommand({
  name: 'reopenTimeEntry',
  summary: 'Withdraws the approval of an entry, so that it can be edited.',
  method: 'POST',
  path: '/v1/time-entries/:entryId/reopen',
  access: 'manager',
  input: entryVersionInputSchema,
});

export const dismissPunchConflictsEndpoint = defineCommand({
  name: 'dismissPunchConflicts',
  summary: 'Resolves a member’s punch conflicts without changing an entry.',
  method: 'POST',
  path: '/v1/members/:memberId/punch-conflicts/dismiss',
  access: 'manager',
  input: z.object({ memberId: idSchema, conflictIds: conflictIdsSchema.min(1), note: timesheetNoteSchema }),
});

export const getPayrollReadinessEndpoint = defineQuery({
  name: 'getPayrollReadiness',
  summary: 'Counts the entries and conflicts that an export of the period that contains `date` covers.',
  path: '/v1/payroll/readiness',
  access: 'manager',
  input: exportScopeSchema,
  response: z.object({
    period: payPeriodSchema,
    approvedCount: z.int(),
    unapprovedCount: z.int(),
    openCount: z.int(),
    conflictCount: z.int(),
  }),
});
export type PayrollReadiness = z.infer<typeof getPayrollReadinessEndpoint.response>;

export const payrollFileKindSchema = z.enum(['summary', 'detail']);
export type PayrollFileKind = z.infer<typeof payrollFileKindSchema>;

export const exportPayrollEndpoint = defineAction({
  name: 'exportPayroll',
  summary: 'Returns the period that contains `date` as CSV, and locks its dates and pay rules.',
  path: '/v1/payroll/exports',
  access: 'manager',
  input: exportScopeSchema.extend({ fileKind: payrollFileKindSchema }),
  response: sharedFileSchema,
});
