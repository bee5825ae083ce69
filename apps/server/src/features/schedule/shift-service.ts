import { getShiftTimes, type Shift, type ShiftFields } from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { ConflictError, InvalidInputError } from '../../http/errors';
import { assertSiteAccess } from '../workspace/access';
import { getSiteMember } from '../workspace/members';
import { getSite } from '../workspace/queries';
import { publishScheduleChange } from './schedule-events';
import { lockSchedule } from './schedule-lock';
import { notifyShiftChanged, notifyShiftRemoved } from './shift-notifications';
import { assertNoShiftOverlap, getVisibleShift, insertShifts, updateShiftRow } from './shift-queries';
import { expireRequestOfShift } from './swap-expiry';

export async function assertSiteCanBeScheduled(context: RequestContext, siteId: string): Promise<void> {
  assertSiteAccess(context, siteId);
  if ((await getSite(context, siteId)).isArchived) {
    throw new ConflictError('shift_site_archived', `siteId=${siteId} is archived`);
  }
}

async function assertValidShift(context: RequestContext, shift: Shift): Promise<void> {
  // A start within the hour that a daylight-saving change skips moves forward, and can pass the end.
  if (shift.end <= shift.start) {
    const message = `end=${shift.end} is not after start=${shift.start}`;
    throw new InvalidInputError('shift_time_skipped', message, { startTime: 'shift_time_skipped' });
  }
  if (shift.memberId === null) return;
  await getSiteMember(context, shift.siteId, shift.memberId);
  await assertNoShiftOverlap(context, shift.memberId, shift, { includesDrafts: true });
}

export async function createShift(
  context: RequestContext,
  { shiftId, ...fields }: ShiftFields & { shiftId: string; siteId: string },
): Promise<void> {
  await assertSiteCanBeScheduled(context, fields.siteId);
  await lockSchedule(context);
  const shift = { ...fields, ...getShiftTimes(fields, context.workspace.timezone), id: shiftId, isPublished: false };
  await assertValidShift(context, shift);
  await insertShifts(context, [shift]);
  publishScheduleChange(context, shift);
}

export async function updateShift(
  context: RequestContext,
  { shiftId, ...fields }: ShiftFields & { shiftId: string },
): Promise<void> {
  await lockSchedule(context);
  const previous = await getVisibleShift(context, shiftId);
  const shift = { ...previous, ...fields, ...getShiftTimes(fields, context.workspace.timezone) };
  const storedFields = ['memberId', 'position', 'start', 'end'] as const;
  if (storedFields.every((field) => shift[field] === previous[field])) return;

  await assertValidShift(context, shift);
  await updateShiftRow(context, previous, shift);
  if (shift.isPublished) {
    await expireRequestOfShift(context, previous);
    await notifyShiftChanged(context, previous, shift);
  }
  publishScheduleChange(context, shift);
}

export async function deleteShift(context: RequestContext, { shiftId }: { shiftId: string }): Promise<void> {
  await lockSchedule(context);
  const shift = await getVisibleShift(context, shiftId);
  if (shift.isPublished) {
    await expireRequestOfShift(context, shift);
    await notifyShiftRemoved(context, shift);
  }
  await context.database.deleteFrom('shifts').where('id', '=', shiftId).execute();
  publishScheduleChange(context, shift);
}
