import {
  getOwnScheduleEndpoint,
  getShiftEndpoint,
  getTeamScheduleEndpoint,
  getTimeOffEndpoint,
  listApprovalsEndpoint,
  listAttendanceEndpoint,
  listOwnTimeOffEndpoint,
  listSwapsEndpoint,
  listUpcomingShiftsEndpoint,
  type Endpoint,
} from '@car-wash/domain';

/** The queries that a write to a shift, a swap or time off can change. Only those on screen are refetched at once. */
export const SCHEDULE_QUERIES: Endpoint[] = [
  getOwnScheduleEndpoint,
  getShiftEndpoint,
  getTeamScheduleEndpoint,
  getTimeOffEndpoint,
  listApprovalsEndpoint,
  listAttendanceEndpoint,
  listOwnTimeOffEndpoint,
  listSwapsEndpoint,
  listUpcomingShiftsEndpoint,
];
