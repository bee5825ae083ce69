import { z } from 'zod';
import { computedInstantSchema, dateSchema, idSchema, localTimeSchema, weekdaySchema } from '../input';
import { memberSummarySchema } from '../workspace';

/** Wall-clock values in the workspace timezone. An `endTime` that is not after `startTime` is on the next day. */
export const localShiftTimesSchema = z.object({
  date: dateSchema,
  startTime: localTimeSchema,
  endTime: localTimeSchema,
});
export type LocalShiftTimes = z.infer<typeof localShiftTimesSchema>;

export const shiftTimesSchema = localShiftTimesSchema.extend({
  start: computedInstantSchema,
  end: computedInstantSchema,
});
export type ShiftTimes = z.infer<typeof shiftTimesSchema>;

export const shiftSchema = shiftTimesSchema.extend({
  id: idSchema,
  siteId: idSchema,
  /** Null for an open shift. */
  memberId: idSchema.nullable(),
  position: z.string(),
  isPublished: z.boolean(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const shiftWarningSchema = z.enum(['on_time_off', 'outside_availability', 'over_40_hours']);
export type ShiftWarning = z.infer<typeof shiftWarningSchema>;

export const swapStatusSchema = z.enum([
  'pending_peer',
  'pending_manager',
  'approved',
  'denied',
  'declined',
  'cancelled',
  'expired',
]);
export type SwapStatus = z.infer<typeof swapStatusSchema>;

/** A request to assign a shift to `recipient`: a swap, or the claim of an open shift. */
export const swapRequestSchema = z.object({
  id: idSchema,
  /** Null after the shift is removed. */
  shiftId: idSchema.nullable(),
  siteId: idSchema,
  /** The shift as it was when the request was made. */
  shift: shiftTimesSchema.extend({ position: z.string() }),
  /** The member who offers the shift. Null for the claim of an open shift. */
  offerer: memberSummarySchema.nullable(),
  /** Null while the shift is offered to anyone. */
  recipient: memberSummarySchema.nullable(),
  status: swapStatusSchema,
});
export type SwapRequest = z.infer<typeof swapRequestSchema>;

export const timeOffTypeSchema = z.enum(['vacation', 'sick', 'unpaid']);
export type TimeOffType = z.infer<typeof timeOffTypeSchema>;

export const timeOffStatusSchema = z.enum(['pending', 'approved', 'denied', 'withdrawn', 'revoked']);
export type TimeOffStatus = z.infer<typeof timeOffStatusSchema>;

export const timeOffRequestSchema = z.object({
  id: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  type: timeOffTypeSchema,
  note: z.string(),
  status: timeOffStatusSchema,
});
export type TimeOffRequest = z.infer<typeof timeOffRequestSchema>;

/** An `endTime` that is not after `startTime` is on the next day, so `00:00`–`00:00` is the whole day. */
export const availabilityWindowSchema = z.object({
  weekday: weekdaySchema,
  startTime: localTimeSchema,
  endTime: localTimeSchema,
});
export type AvailabilityWindow = z.infer<typeof availabilityWindowSchema>;

/** What limits the shifts that a member can be given. */
export const memberCommitmentsSchema = z.object({
  /** Null until the member sets availability. */
  availability: z.array(availabilityWindowSchema).nullable(),
  approvedTimeOff: z.array(timeOffRequestSchema.omit({ note: true, status: true })),
  /** The member's shifts at every site, drafts included. Only the times, since the reader may not reach the site. */
  shifts: z.array(shiftTimesSchema.extend({ id: idSchema })),
});
export type MemberCommitments = z.infer<typeof memberCommitmentsSchema>;
