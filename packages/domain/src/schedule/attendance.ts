import { z } from 'zod';
import { defineQuery } from '../api';
import { idSchema, instantSchema } from '../input';
import { getMinutesBetween } from '../time';
import { memberSummarySchema } from '../workspace';

export const LATE_GRACE_MINUTES = 5;

const attendanceSchema = z.object({
  member: memberSummarySchema,
  state: z.enum(['clocked_in', 'on_break', 'expected']),
  /** The clock-in, the start of the break, or the start of the shift, depending on `state`. */
  since: instantSchema,
});
export type Attendance = z.infer<typeof attendanceSchema>;

export const listAttendanceEndpoint = defineQuery({
  name: 'listAttendance',
  summary: 'Lists who is clocked in at a site, and who has a current or imminent shift with no clock-in.',
  path: '/v1/sites/:siteId/attendance',
  access: 'manager',
  isHomeSection: true,
  input: z.object({ siteId: idSchema }),
  response: z.object({ attendance: z.array(attendanceSchema) }),
});

export type AttendanceStatus = Attendance['state'] | 'late';

/** The phone derives `late`, because it changes with time and without a write. */
export function getAttendanceStatus(
  { state, since }: Pick<Attendance, 'state' | 'since'>,
  now: string,
): AttendanceStatus {
  return state === 'expected' && getMinutesBetween(since, now) > LATE_GRACE_MINUTES ? 'late' : state;
}
