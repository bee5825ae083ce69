import {
  attributePay,
  canAccessSite,
  canApproveFor,
  getDailyPaidMs,
  getPayPeriod,
  getPayPeriodOfInstant,
  getTimesheetFlags,
  groupPunches,
  isBulkApprovable,
  isEntryOfPunchGroup,
  isInPayPeriod,
  sumPay,
  type EntryWithPay,
  type MemberTimesheet,
  type OwnTimesheet,
  type PayPeriod,
  type PunchConflict,
  type TimeEntry,
  type TimesheetSummary,
} from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { createMemberSummary } from '../workspace/members';
import { loadPayCalendar } from './pay-calendar';
import {
  findOldestUnapprovedClockIn,
  getTimesheetMember,
  listDismissedPunches,
  listEntryChanges,
  listPeriodMembers,
  listUnresolvedConflicts,
  listWorkweekEntries,
  type StoredConflict,
  type StoredEntry,
  type TimesheetMemberRow,
} from './queries';

export interface MemberPay {
  member: TimesheetMemberRow;
  entries: EntryWithPay<StoredEntry>[];
}

export function groupByMemberId<Row extends { memberId: string }>(rows: Row[]): Map<string, Row[]> {
  const rowsByMemberId = new Map<string, Row[]>();
  for (const row of rows) rowsByMemberId.set(row.memberId, [...(rowsByMemberId.get(row.memberId) ?? []), row]);
  return rowsByMemberId;
}

function filterVisibleRows<Row extends { siteId: string }>(context: RequestContext, rows: Row[]): Row[] {
  return rows.filter(({ siteId }) => canAccessSite(context.member, siteId));
}

export async function listVisibleConflicts(context: RequestContext, memberIds: string[]): Promise<StoredConflict[]> {
  return filterVisibleRows(context, await listUnresolvedConflicts(context, memberIds));
}

/** Keeps the shifts that have a punch in `period` or concern one of its `entries`, each with all its punches. */
function filterPeriodConflicts(period: PayPeriod, entries: TimeEntry[], conflicts: PunchConflict[]): PunchConflict[] {
  return groupPunches(conflicts)
    .filter(
      (group) =>
        group.punches.some(({ occurredAt }) => isInPayPeriod(period, occurredAt)) ||
        entries.some((entry) => isEntryOfPunchGroup(entry, group)),
    )
    .flatMap(({ punches }) => punches);
}

/** Computes each member's pay over all sites, and then keeps the entries at the caller's sites. */
export async function loadMemberPay(
  context: RequestContext,
  members: TimesheetMemberRow[],
  period: PayPeriod,
): Promise<MemberPay[]> {
  const memberIds = members.map(({ id }) => id);
  const entriesByMemberId = groupByMemberId(await listWorkweekEntries(context, memberIds, period));
  return members.map((member) => ({
    member,
    entries: filterVisibleRows(context, attributePay(period, entriesByMemberId.get(member.id) ?? [])),
  }));
}

function summarizeTimesheet(
  context: RequestContext,
  period: PayPeriod,
  { member, entries }: MemberPay,
  memberConflicts: PunchConflict[],
): TimesheetSummary {
  const conflicts = filterPeriodConflicts(period, entries, memberConflicts);
  const review = { conflicts, now: context.now, timezone: period.timezone };
  const countEntries = (status: TimeEntry['status']): number =>
    entries.filter((entry) => entry.status === status).length;
  const flags = new Set(
    entries.flatMap((entry) => (entry.status === 'approved' ? [] : getTimesheetFlags(entry, review))),
  );
  if (conflicts.length > 0) flags.add('conflict');

  return {
    member: { ...member, ...createMemberSummary(context, member) },
    pay: sumPay(entries),
    dailyPaidMs: getDailyPaidMs(period, entries),
    flags: [...flags],
    approvedCount: countEntries('approved'),
    unapprovedCount: countEntries('closed'),
    openCount: countEntries('open'),
    approvableEntries: canApproveFor(context.member, member.id)
      ? entries.filter((entry) => isBulkApprovable(entry, review))
      : [],
  };
}

export async function listTimesheets(
  context: RequestContext,
  siteId: string,
  date: string,
): Promise<{ period: PayPeriod; timesheets: TimesheetSummary[] }> {
  const period = getPayPeriod(await loadPayCalendar(context), date);
  const members = await listPeriodMembers(context, [siteId], period);
  const memberIds = members.map(({ id }) => id);
  const conflictsByMemberId = groupByMemberId(await listVisibleConflicts(context, memberIds));
  const timesheets = (await loadMemberPay(context, members, period)).map((memberPay) =>
    summarizeTimesheet(context, period, memberPay, conflictsByMemberId.get(memberPay.member.id) ?? []),
  );
  return { period, timesheets };
}

export async function getMemberTimesheet(
  context: RequestContext,
  memberId: string,
  date: string | undefined,
): Promise<MemberTimesheet> {
  const member = await getTimesheetMember(context, memberId);
  const calendar = await loadPayCalendar(context);
  const conflicts = await listVisibleConflicts(context, [memberId]);
  const period = date
    ? getPayPeriod(calendar, date)
    : getPayPeriodOfInstant(
        calendar,
        conflicts[0]?.occurredAt ?? (await findOldestUnapprovedClockIn(context, memberId)) ?? context.now,
      );
  const entries = (await loadMemberPay(context, [member], period)).flatMap((memberPay) => memberPay.entries);

  return {
    member: { ...member, ...createMemberSummary(context, member) },
    period,
    entries,
    conflicts: filterPeriodConflicts(period, entries, conflicts),
    changes: await listEntryChanges(context, entries),
    dismissedPunches: filterVisibleRows(context, await listDismissedPunches(context, memberId, period)),
  };
}

export async function getOwnTimesheet(context: RequestContext, date: string | undefined): Promise<OwnTimesheet> {
  const memberId = context.member.id;
  const calendar = await loadPayCalendar(context);
  const period = date ? getPayPeriod(calendar, date) : getPayPeriodOfInstant(calendar, context.now);
  const entries = await listWorkweekEntries(context, [memberId], period);

  return {
    period,
    entries,
    conflicts: filterPeriodConflicts(period, entries, await listUnresolvedConflicts(context, [memberId])),
    changes: await listEntryChanges(context, entries),
    dismissedPunches: await listDismissedPunches(context, memberId, period),
  };
}
