import { randomUUID } from 'node:crypto';
import {
  addDays,
  DAYS_PER_WEEK,
  getInstantRange,
  getShiftTimes,
  getWorkweekOfDate,
  selectShiftCopies,
  type DateRange,
  type InstantRange,
  type TeamSchedule,
} from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { assertSiteAccess } from '../workspace/access';
import { listSiteMembers, loadMemberSummaries } from '../workspace/members';
import { loadCommitments } from './commitments';
import { publishScheduleChange } from './schedule-events';
import { lockSchedule } from './schedule-lock';
import { notifyShiftsPublished } from './shift-notifications';
import { insertShifts, listShiftPresets, listSiteShifts, matchShiftsStartingIn } from './shift-queries';
import { assertSiteCanBeScheduled } from './shift-service';

interface SiteWeek {
  siteId: string;
  date: string;
}

export function getScheduleWeek({ workspace }: RequestContext, date: string): DateRange & InstantRange {
  const dates = getWorkweekOfDate(date, workspace.payPeriodStartDay);
  return { ...dates, ...getInstantRange(dates, workspace.timezone) };
}

export async function getTeamSchedule(context: RequestContext, { siteId, date }: SiteWeek): Promise<TeamSchedule> {
  assertSiteAccess(context, siteId);
  const week = getScheduleWeek(context, date);
  const [siteMembers, shifts, presets] = await Promise.all([
    listSiteMembers(context, [siteId]),
    listSiteShifts(context, siteId, week),
    listShiftPresets(context, siteId, week.end),
  ]);
  const siteMemberIds = siteMembers.map(({ id }) => id);
  const assigneeIds = new Set(shifts.flatMap(({ memberId }) => (memberId === null ? [] : [memberId])));
  const formerMemberIds = [...assigneeIds].filter((memberId) => !siteMemberIds.includes(memberId));
  const [getCommitments, getFormerMember] = await Promise.all([
    loadCommitments(context, siteMemberIds, week),
    loadMemberSummaries(context, formerMemberIds),
  ]);

  const members = [
    ...siteMembers.map((member) => ({ ...member, isAtSite: true, commitments: getCommitments(member.id) })),
    ...formerMemberIds.map((memberId) => ({
      ...getFormerMember(memberId),
      isAtSite: false,
      commitments: {
        availability: null,
        approvedTimeOff: [],
        shifts: shifts.filter((shift) => shift.memberId === memberId),
      },
    })),
  ];
  return { members, shifts, presets };
}

/** A copy keeps its wall-clock times. The shift of a member who left the site is copied as an open shift. */
export async function copyPreviousWeek(
  context: RequestContext,
  { siteId, date }: SiteWeek,
): Promise<{ copiedCount: number; skippedCount: number }> {
  await assertSiteCanBeScheduled(context, siteId);
  await lockSchedule(context);
  const week = getScheduleWeek(context, date);
  const sourceShifts = await listSiteShifts(context, siteId, getScheduleWeek(context, addDays(date, -DAYS_PER_WEEK)));
  const memberIds = (await listSiteMembers(context, [siteId])).map(({ id }) => id);
  const candidates = sourceShifts.map((shift) => ({
    ...shift,
    ...getShiftTimes({ ...shift, date: addDays(shift.date, DAYS_PER_WEEK) }, context.workspace.timezone),
    id: randomUUID(),
    memberId: memberIds.find((memberId) => memberId === shift.memberId) ?? null,
  }));

  const getCommitments = await loadCommitments(context, memberIds, week);
  const siteShifts = await listSiteShifts(context, siteId, week);
  const copies = selectShiftCopies(candidates, siteShifts, (memberId) => getCommitments(memberId).shifts);
  await insertShifts(context, copies);
  publishScheduleChange(context, { siteId, isPublished: false });
  return { copiedCount: copies.length, skippedCount: candidates.length - copies.length };
}

export async function publishShifts(context: RequestContext, { siteId, date }: SiteWeek): Promise<void> {
  await assertSiteCanBeScheduled(context, siteId);
  await lockSchedule(context);
  const week = getScheduleWeek(context, date);
  const publishedShifts = await context.database
    .updateTable('shifts')
    .set({ isPublished: true })
    .where('siteId', '=', siteId)
    .where('isPublished', '=', false)
    .where(matchShiftsStartingIn(week))
    .returning(['memberId', 'startsAt as start'])
    .execute();
  await notifyShiftsPublished(context, siteId, week, publishedShifts);
  publishScheduleChange(context, { siteId, isPublished: true });
}
