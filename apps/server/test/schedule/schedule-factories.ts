import { randomUUID } from 'node:crypto';
import {
  acceptSwapEndpoint,
  createShiftEndpoint,
  getOwnScheduleEndpoint,
  getTeamScheduleEndpoint,
  publishShiftsEndpoint,
  requestSwapEndpoint,
  requestTimeOffEndpoint,
} from '@car-wash/domain';

/** Saturday of the workweek that contains `TEST_NOW`. */
export const SHIFT_DATE = '2026-07-18';

export function buildShiftInput({ site, staff }, values = {}) {
  const defaults = { position: 'Loader', date: SHIFT_DATE, startTime: '07:00', endTime: '15:00' };
  return { shiftId: randomUUID(), siteId: site.id, memberId: staff.id, ...defaults, ...values };
}

/** Creates a draft for `fixture.staff`, and returns its input. */
export async function createDraftShift(fixture, values = {}) {
  const input = buildShiftInput(fixture, values);
  await fixture.owner.call(createShiftEndpoint, input);
  return input;
}

export async function createPublishedShift(fixture, values = {}) {
  const input = await createDraftShift(fixture, values);
  await fixture.owner.call(publishShiftsEndpoint, input);
  return input;
}

/** Publishes a shift of `offerer`, and offers it to `recipientId`. */
export async function createOfferedSwap(
  fixture,
  { offerer = fixture.staff, recipientId = fixture.coworker.id, ...shiftValues } = {},
) {
  const shift = await createPublishedShift(fixture, { memberId: offerer.id, ...shiftValues });
  const input = { ...shift, swapRequestId: randomUUID(), recipientId };
  await offerer.call(requestSwapEndpoint, input);
  return input;
}

export async function createAcceptedSwap(fixture, { recipient = fixture.coworker, ...values } = {}) {
  const input = await createOfferedSwap(fixture, { recipientId: recipient.id, ...values });
  await recipient.call(acceptSwapEndpoint, input);
  return input;
}

export function buildTimeOffInput(values = {}) {
  return { timeOffId: randomUUID(), startDate: SHIFT_DATE, endDate: SHIFT_DATE, type: 'vacation', note: '', ...values };
}

export async function createTimeOffRequest(member, values = {}) {
  const input = buildTimeOffInput(values);
  await member.call(requestTimeOffEndpoint, input);
  return input;
}

export async function listOwnShifts(member, date = SHIFT_DATE) {
  return (await member.call(getOwnScheduleEndpoint, { date })).shifts;
}

export function getTeamSchedule({ manager, site }, date = SHIFT_DATE) {
  return manager.call(getTeamScheduleEndpoint, { siteId: site.id, date });
}
