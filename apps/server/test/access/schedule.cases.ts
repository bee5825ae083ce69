import { randomUUID } from 'node:crypto';
import {
  acceptSwapEndpoint,
  approveSwapEndpoint,
  approveTimeOffEndpoint,
  cancelSwapEndpoint,
  claimShiftEndpoint,
  clockInEndpoint,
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
import {
  buildShiftInput,
  buildTimeOffInput,
  createAcceptedSwap,
  createOfferedSwap,
  createPublishedShift,
  createTimeOffRequest,
} from '../schedule/schedule-factories';
import { defineAccessCase } from './access-case';

/** Returns an `arrange` function in which the fixture's member `callerKey` sends the result of `createInput`. */
function arrangeAs(callerKey, createInput) {
  return async (fixture) => ({ caller: fixture[callerKey], input: await createInput(fixture) });
}

async function createShiftToOffer(fixture) {
  return { ...(await createPublishedShift(fixture)), swapRequestId: randomUUID(), recipientId: null };
}

async function createShiftToClaim(fixture) {
  return { ...(await createPublishedShift(fixture, { memberId: null })), swapRequestId: randomUUID() };
}

function createPendingTimeOff({ staff }) {
  return createTimeOffRequest(staff);
}

async function createApprovedTimeOff({ staff, manager }) {
  const input = await createTimeOffRequest(staff);
  await manager.call(approveTimeOffEndpoint, input);
  return input;
}

async function createApprovals(fixture) {
  await createAcceptedSwap(fixture);
  await createPendingTimeOff(fixture);
  return {};
}

async function createAttendance(fixture) {
  await fixture.coworker.call(clockInEndpoint, { entryId: randomUUID(), siteId: fixture.site.id, location: null });
  await createPublishedShift(fixture, { date: '2026-07-14' });
  return { siteId: fixture.site.id };
}

const buildAvailabilityInput = () => ({ windows: [{ weekday: 1, startTime: '07:00', endTime: '15:00' }] });
const createOfferToAnyone = (fixture) => createOfferedSwap(fixture, { recipientId: null });

export const accessCases = [
  defineAccessCase(listUpcomingShiftsEndpoint, 'caller', arrangeAs('staff', createPublishedShift)),
  defineAccessCase(getOwnScheduleEndpoint, 'caller', arrangeAs('staff', createPublishedShift)),
  defineAccessCase(getShiftEndpoint, 'site', arrangeAs('coworker', createPublishedShift)),
  defineAccessCase(getTeamScheduleEndpoint, 'site', arrangeAs('manager', createPublishedShift)),
  defineAccessCase(createShiftEndpoint, 'site', arrangeAs('manager', buildShiftInput)),
  defineAccessCase(updateShiftEndpoint, 'site', arrangeAs('manager', createPublishedShift)),
  defineAccessCase(deleteShiftEndpoint, 'site', arrangeAs('manager', createPublishedShift)),
  defineAccessCase(copyPreviousWeekEndpoint, 'site', arrangeAs('manager', buildShiftInput)),
  defineAccessCase(publishShiftsEndpoint, 'site', arrangeAs('manager', buildShiftInput)),

  defineAccessCase(listSwapsEndpoint, 'caller', arrangeAs('coworker', createOfferToAnyone)),
  defineAccessCase(requestSwapEndpoint, 'site', arrangeAs('staff', createShiftToOffer)),
  defineAccessCase(claimShiftEndpoint, 'site', arrangeAs('staff', createShiftToClaim)),
  defineAccessCase(acceptSwapEndpoint, 'site', arrangeAs('coworker', createOfferToAnyone)),
  defineAccessCase(declineSwapEndpoint, 'site', arrangeAs('coworker', createOfferedSwap)),
  defineAccessCase(cancelSwapEndpoint, 'site', arrangeAs('staff', createOfferedSwap)),
  defineAccessCase(approveSwapEndpoint, 'site', arrangeAs('manager', createAcceptedSwap)),
  defineAccessCase(denySwapEndpoint, 'site', arrangeAs('manager', createAcceptedSwap)),

  defineAccessCase(listOwnTimeOffEndpoint, 'caller', arrangeAs('staff', createPendingTimeOff)),
  defineAccessCase(getTimeOffEndpoint, 'site', arrangeAs('manager', createPendingTimeOff)),
  defineAccessCase(
    requestTimeOffEndpoint,
    'caller',
    arrangeAs('staff', () => buildTimeOffInput()),
  ),
  defineAccessCase(withdrawTimeOffEndpoint, 'site', arrangeAs('staff', createPendingTimeOff)),
  defineAccessCase(approveTimeOffEndpoint, 'site', arrangeAs('manager', createPendingTimeOff)),
  defineAccessCase(denyTimeOffEndpoint, 'site', arrangeAs('manager', createPendingTimeOff)),
  defineAccessCase(revokeTimeOffEndpoint, 'site', arrangeAs('manager', createApprovedTimeOff)),

  defineAccessCase(
    getAvailabilityEndpoint,
    'caller',
    arrangeAs('staff', () => ({})),
  ),
  defineAccessCase(setAvailabilityEndpoint, 'caller', arrangeAs('staff', buildAvailabilityInput)),

  defineAccessCase(listApprovalsEndpoint, 'caller', arrangeAs('manager', createApprovals)),
  defineAccessCase(listAttendanceEndpoint, 'site', arrangeAs('manager', createAttendance)),
];
