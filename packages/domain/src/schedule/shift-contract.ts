import { z } from 'zod';
import { defineAction, defineCommand, defineQuery } from '../api';
import { createRequiredTextSchema, dateSchema, emptyInputSchema, idSchema, localTimeSchema } from '../input';
import { memberSummarySchema } from '../workspace';
import { localShiftTimesSchema, memberCommitmentsSchema, shiftSchema, swapRequestSchema } from './schemas';

export const shiftDetailSchema = shiftSchema.extend({
  member: memberSummarySchema.nullable(),
  /** The other published shifts at the site that overlap this one. */
  coworkerShifts: z.array(shiftSchema.extend({ member: memberSummarySchema })),
  /** The latest request for the shift that the caller may see. */
  swapRequest: swapRequestSchema.nullable(),
});
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;

export const listUpcomingShiftsEndpoint = defineQuery({
  name: 'listUpcomingShifts',
  summary: 'Lists the caller’s next published shifts, and those that ended in the last 24 hours.',
  path: '/v1/schedule/upcoming',
  access: 'staff',
  isHomeSection: true,
  input: emptyInputSchema,
  response: z.object({ shifts: z.array(shiftSchema) }),
});

export const getOwnScheduleEndpoint = defineQuery({
  name: 'getOwnSchedule',
  summary: 'Returns the caller’s published shifts in the workweek that contains `date`.',
  path: '/v1/schedule/weeks/:date',
  access: 'staff',
  input: z.object({ date: dateSchema }),
  response: z.object({ shifts: z.array(shiftDetailSchema) }),
});

export const getShiftEndpoint = defineQuery({
  name: 'getShift',
  summary: 'Returns a shift with who else is working. Staff get published shifts only.',
  path: '/v1/shifts/:shiftId',
  access: 'staff',
  input: z.object({ shiftId: idSchema }),
  response: shiftDetailSchema,
});

const shiftPresetSchema = z.object({ position: z.string(), startTime: localTimeSchema, endTime: localTimeSchema });
export type ShiftPreset = z.infer<typeof shiftPresetSchema>;

const teamScheduleMemberSchema = memberSummarySchema.extend({
  /** False for a member who still has a shift in the week, but was deactivated or moved to another site. */
  isAtSite: z.boolean(),
  commitments: memberCommitmentsSchema,
});
export type TeamScheduleMember = z.infer<typeof teamScheduleMemberSchema>;

const teamScheduleSchema = z.object({
  members: z.array(teamScheduleMemberSchema),
  shifts: z.array(shiftSchema),
  /** The site's recent combinations of position and times, most used first. */
  presets: z.array(shiftPresetSchema),
});
export type TeamSchedule = z.infer<typeof teamScheduleSchema>;

const siteWeekInputSchema = z.object({ siteId: idSchema, date: dateSchema });

export const getTeamScheduleEndpoint = defineQuery({
  name: 'getTeamSchedule',
  summary: 'Returns a site’s members and shifts, drafts included, for the workweek that contains `date`.',
  path: '/v1/sites/:siteId/schedule/:date',
  access: 'manager',
  input: siteWeekInputSchema,
  response: teamScheduleSchema,
});

export const shiftFieldsSchema = localShiftTimesSchema.extend({
  memberId: idSchema.nullable(),
  position: createRequiredTextSchema(60),
});
export type ShiftFields = z.infer<typeof shiftFieldsSchema>;

export const createShiftEndpoint = defineCommand({
  name: 'createShift',
  summary: 'Creates a draft shift.',
  method: 'POST',
  path: '/v1/sites/:siteId/shifts',
  access: 'manager',
  input: shiftFieldsSchema.extend({ shiftId: idSchema, siteId: idSchema }),
});

export const updateShiftEndpoint = defineCommand({
  name: 'updateShift',
  summary: 'Changes a shift. A change of a published shift notifies its members and ends its pending request.',
  method: 'PUT',
  path: '/v1/shifts/:shiftId',
  access: 'manager',
  input: shiftFieldsSchema.extend({ shiftId: idSchema }),
});

export const deleteShiftEndpoint = defineCommand({
  name: 'deleteShift',
  summary: 'Removes a shift. Removing a published shift notifies its member and ends its pending request.',
  method: 'DELETE',
  path: '/v1/shifts/:shiftId',
  access: 'manager',
  input: z.object({ shiftId: idSchema }),
});

export const copyPreviousWeekEndpoint = defineAction({
  name: 'copyPreviousWeek',
  summary: 'Copies the previous workweek’s shifts as drafts, except those that already exist or would overlap.',
  path: '/v1/sites/:siteId/schedule/:date/copy-previous-week',
  access: 'manager',
  input: siteWeekInputSchema,
  response: z.object({ copiedCount: z.int(), skippedCount: z.int() }),
});

export const publishShiftsEndpoint = defineCommand({
  name: 'publishShifts',
  summary: 'Publishes a site’s drafts in the workweek that contains `date`, with one notification per member.',
  method: 'POST',
  path: '/v1/sites/:siteId/schedule/:date/publish',
  access: 'manager',
  input: siteWeekInputSchema,
});
