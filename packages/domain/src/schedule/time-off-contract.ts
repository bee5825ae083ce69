import { z } from 'zod';
import { defineCommand, defineQuery } from '../api';
import { createTextSchema, dateSchema, emptyInputSchema, idSchema } from '../input';
import { getDaysBetween } from '../time';
import { memberSummarySchema } from '../workspace';
import { shiftSchema, timeOffRequestSchema, timeOffTypeSchema } from './schemas';

const MAX_TIME_OFF_DAY_COUNT = 366;

export const timeOffDetailSchema = timeOffRequestSchema.extend({
  member: memberSummarySchema,
  /** The member's published shifts in the range, at the caller's sites. */
  overlappingShifts: z.array(shiftSchema),
  /** Also counts the shifts at sites that the caller does not reach. */
  overlappingShiftCount: z.int(),
});
export type TimeOffDetail = z.infer<typeof timeOffDetailSchema>;

export const listOwnTimeOffEndpoint = defineQuery({
  name: 'listOwnTimeOff',
  summary: 'Lists the caller’s future time-off requests and those of the last year, latest first.',
  path: '/v1/time-off',
  access: 'staff',
  input: emptyInputSchema,
  response: z.object({ timeOffRequests: z.array(timeOffRequestSchema) }),
});

const timeOffInputSchema = z.object({ timeOffId: idSchema });

export const getTimeOffEndpoint = defineQuery({
  name: 'getTimeOff',
  summary: 'Returns a time-off request with the shifts that it overlaps, to its member and their managers.',
  path: '/v1/time-off/:timeOffId',
  access: 'staff',
  input: timeOffInputSchema,
  response: timeOffDetailSchema,
});

export const requestTimeOffEndpoint = defineCommand({
  name: 'requestTimeOff',
  summary: 'Requests time off. Both dates are inclusive.',
  method: 'POST',
  path: '/v1/time-off',
  access: 'staff',
  input: timeOffInputSchema
    .extend({ startDate: dateSchema, endDate: dateSchema, type: timeOffTypeSchema, note: createTextSchema(1000) })
    .refine(({ startDate, endDate }) => endDate >= startDate, {
      path: ['endDate'],
      error: 'time_off_ends_before_start',
    })
    .refine(({ startDate, endDate }) => getDaysBetween(startDate, endDate) < MAX_TIME_OFF_DAY_COUNT, {
      path: ['endDate'],
      error: 'time_off_too_long',
    }),
});

const timeOffCommand = { method: 'POST', access: 'manager', input: timeOffInputSchema } as const;

export const withdrawTimeOffEndpoint = defineCommand({
  ...timeOffCommand,
  name: 'withdrawTimeOff',
  summary: 'Withdraws the caller’s pending request.',
  path: '/v1/time-off/:timeOffId/withdraw',
  access: 'staff',
});

export const approveTimeOffEndpoint = defineCommand({
  ...timeOffCommand,
  name: 'approveTimeOff',
  summary: 'Approves a pending request. Overlapping shifts stay assigned.',
  path: '/v1/time-off/:timeOffId/approve',
});

export const denyTimeOffEndpoint = defineCommand({
  ...timeOffCommand,
  name: 'denyTimeOff',
  summary: 'Denies a pending request.',
  path: '/v1/time-off/:timeOffId/deny',
});

export const revokeTimeOffEndpoint = defineCommand({
  ...timeOffCommand,
  name: 'revokeTimeOff',
  summary: 'Cancels approved time off.',
  path: '/v1/time-off/:timeOffId/revoke',
});
