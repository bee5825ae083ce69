import {
  acceptSwapEndpoint,
  approveSwapEndpoint,
  approveTimeOffEndpoint,
  cancelSwapEndpoint,
  claimShiftEndpoint,
  copyPreviousWeekEndpoint,
  createShiftEndpoint,
  declineSwapEndpoint,
  deleteShiftEndpoint,
  denySwapEndpoint,
  denyTimeOffEndpoint,
  getAvailabilityEndpoint,
  getOwnScheduleEndpoint,
  getShiftEndpoint,
  getTeamScheduleEndpoint,
  getTimeOffEndpoint,
  listApprovalsEndpoint,
  listAttendanceEndpoint,
  listOwnTimeOffEndpoint,
  listSwapsEndpoint,
  listUpcomingShiftsEndpoint,
  publishShiftsEndpoint,
  requestSwapEndpoint,
  requestTimeOffEndpoint,
  revokeTimeOffEndpoint,
  setAvailabilityEndpoint,
  updateShiftEndpoint,
  withdrawTimeOffEndpoint,
} from '@car-wash/domain';
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { listSwapApprovals, listTimeOffApprovals } from './approvals';
import { listAttendance } from './attendance';
import { setAvailability } from './availability-service';
import { listAvailabilities } from './commitments';
import { expireSwapRequestsJob, sendShiftRemindersJob } from './jobs';
import { getShiftDetail, loadShiftDetails } from './shift-details';
import { listUpcomingShifts, matchShiftsStartingIn, selectOwnShifts } from './shift-queries';
import { createShift, deleteShift, updateShift } from './shift-service';
import { listOpenShifts, listOwnSwapRequests } from './swap-queries';
import { acceptSwap, approveSwap, cancelSwap, claimShift, declineSwap, denySwap, requestSwap } from './swap-service';
import { getTimeOffDetail, listOwnTimeOff } from './time-off-queries';
import { decideTimeOff, requestTimeOff, withdrawTimeOff } from './time-off-service';
import { copyPreviousWeek, getScheduleWeek, getTeamSchedule, publishShifts } from './week-service';

const shiftRoutes = [
  createRoute(listUpcomingShiftsEndpoint, async (context) => ({ shifts: await listUpcomingShifts(context) })),
  createRoute(getOwnScheduleEndpoint, async (context, { date }) => {
    const week = getScheduleWeek(context, date);
    const shifts = await selectOwnShifts(context).where(matchShiftsStartingIn(week)).execute();
    return { shifts: await loadShiftDetails(context, shifts) };
  }),
  createRoute(getShiftEndpoint, (context, { shiftId }) => getShiftDetail(context, shiftId)),
  createRoute(getTeamScheduleEndpoint, getTeamSchedule),
  createRoute(createShiftEndpoint, createShift),
  createRoute(updateShiftEndpoint, updateShift),
  createRoute(deleteShiftEndpoint, deleteShift),
  createRoute(copyPreviousWeekEndpoint, copyPreviousWeek),
  createRoute(publishShiftsEndpoint, publishShifts),
];

const swapRoutes = [
  createRoute(listSwapsEndpoint, async (context) => {
    const [openShifts, swapRequests] = await Promise.all([listOpenShifts(context), listOwnSwapRequests(context)]);
    return { openShifts, swapRequests };
  }),
  createRoute(requestSwapEndpoint, requestSwap),
  createRoute(claimShiftEndpoint, claimShift),
  createRoute(acceptSwapEndpoint, acceptSwap),
  createRoute(declineSwapEndpoint, declineSwap),
  createRoute(cancelSwapEndpoint, cancelSwap),
  createRoute(approveSwapEndpoint, approveSwap),
  createRoute(denySwapEndpoint, denySwap),
];

const timeOffRoutes = [
  createRoute(listOwnTimeOffEndpoint, async (context) => ({ timeOffRequests: await listOwnTimeOff(context) })),
  createRoute(getTimeOffEndpoint, (context, { timeOffId }) => getTimeOffDetail(context, timeOffId)),
  createRoute(requestTimeOffEndpoint, requestTimeOff),
  createRoute(withdrawTimeOffEndpoint, withdrawTimeOff),
  createRoute(approveTimeOffEndpoint, (context, { timeOffId }) => decideTimeOff(context, timeOffId, 'approved')),
  createRoute(denyTimeOffEndpoint, (context, { timeOffId }) => decideTimeOff(context, timeOffId, 'denied')),
  createRoute(revokeTimeOffEndpoint, (context, { timeOffId }) => decideTimeOff(context, timeOffId, 'revoked')),
];

const availabilityRoutes = [
  createRoute(getAvailabilityEndpoint, async (context) => {
    const [availability] = await listAvailabilities(context, [context.member.id]);
    return { windows: availability?.windows ?? null };
  }),
  createRoute(setAvailabilityEndpoint, setAvailability),
];

const managerHomeRoutes = [
  createRoute(listApprovalsEndpoint, async (context) => {
    const [swapRequests, timeOffRequests] = await Promise.all([
      listSwapApprovals(context),
      listTimeOffApprovals(context),
    ]);
    return { swapRequests, timeOffRequests };
  }),
  createRoute(listAttendanceEndpoint, async (context, { siteId }) => ({
    attendance: await listAttendance(context, siteId),
  })),
];

export const scheduleFeature: ServerFeature = {
  routes: [...shiftRoutes, ...swapRoutes, ...timeOffRoutes, ...availabilityRoutes, ...managerHomeRoutes],
  jobs: [sendShiftRemindersJob, expireSwapRequestsJob],
};
