import {
  addDays,
  addMinutes,
  CLAIM_STATUSES_BY_STAGE,
  getInstantRange,
  getLocalDate,
  getWorkweek,
  INCIDENT_STATUSES_BY_STAGE,
  LATE_GRACE_MINUTES,
} from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import { matchAwaitedShifts, selectOpenEntries } from '../schedule/attendance';
import { IS_STAFFED_SHIFT, matchShiftsOverlapping } from '../schedule/shift-queries';
import { matchCallerSites } from '../workspace/access';
import { countRowsWhere, ROW_COUNT, type FigureRow } from './aggregates';

/** The statuses are literals, because a prepared statement uses a partial index only with literals. */
function matchStatuses(statuses: string[]): RawBuilder<SqlBool> {
  return sql`status in (${sql.join(statuses.map((status) => sql.lit(status)))})`;
}

export function countClockedInMembers(
  context: RequestContext,
): Promise<Pick<FigureRow<'attendance'>, 'siteId' | 'clockedInCount'>[]> {
  return selectOpenEntries(context)
    .select(['siteId', ROW_COUNT.as('clockedInCount')])
    .groupBy('siteId')
    .execute();
}

export function countScheduledMembers(
  context: RequestContext,
): Promise<Omit<FigureRow<'attendance'>, 'clockedInCount'>[]> {
  const { now } = context;
  const clockedInMemberIds = sql`(select member_id from time_entries where status = 'open' and ${matchCallerSites(context)})`;
  // The hashed `not in` is redundant, but it spares most shifts the index lookup of `matchAwaitedShifts`.
  const isLate = sql`starts_at < ${addMinutes(now, -LATE_GRACE_MINUTES)}
    and member_id not in ${clockedInMemberIds} and ${matchAwaitedShifts(context)}`;
  return context.database
    .selectFrom('shifts')
    .select(['siteId', ROW_COUNT.as('scheduledCount'), countRowsWhere(isLate).as('lateCount')])
    .where(matchCallerSites(context))
    .where('isPublished', '=', true)
    .where(matchShiftsOverlapping({ start: now, end: now }))
    .where(IS_STAFFED_SHIFT)
    .groupBy('siteId')
    .execute();
}

export function countChecklists(context: RequestContext): Promise<FigureRow<'checklists'>[]> {
  const today = getLocalDate(context.now, context.workspace.timezone);
  const runOutOfRangeCount = sql`(select count(*) from checklist_answers where run_id = checklist_runs.id and is_out_of_range)`;
  return context.database
    .selectFrom('checklistRuns')
    .select([
      'siteId',
      countRowsWhere(sql`date = ${today}`).as('runCount'),
      countRowsWhere(sql`date = ${today} and status = 'submitted'`).as('submittedCount'),
      countRowsWhere(sql`date < ${today} and status <> 'submitted'`).as('missedCount'),
      sql<number>`coalesce(sum(${runOutOfRangeCount}) filter (where date = ${today}), 0)::integer`.as(
        'outOfRangeCount',
      ),
    ])
    .where(matchCallerSites(context))
    .where('date', '>=', addDays(today, -1))
    .groupBy('siteId')
    .execute();
}

/** As on a timesheet, an entry counts once it is closed, in the workweek of its clock-in. */
export function sumWorkedMinutes(context: RequestContext): Promise<FigureRow<'hours'>[]> {
  const { timezone, payPeriodStartDay } = context.workspace;
  const { start, end } = getInstantRange(getWorkweek(context.now, timezone, payPeriodStartDay), timezone);
  return context.database
    .selectFrom('timeEntries')
    .select(['siteId', sql<number>`sum(duration_minutes)`.as('workedMinutes')])
    .where(matchCallerSites(context))
    .where('clockIn', '>=', start)
    .where('clockIn', '<', end)
    .where(matchStatuses(['closed', 'approved']))
    .groupBy('siteId')
    .execute();
}

export function countWorkOrders(context: RequestContext): Promise<FigureRow<'workOrders'>[]> {
  const today = getLocalDate(context.now, context.workspace.timezone);
  return context.database
    .selectFrom('workOrders')
    .select([
      'siteId',
      ROW_COUNT.as('openCount'),
      countRowsWhere(sql`priority = 'urgent'`).as('urgentCount'),
      countRowsWhere(sql`due_date < ${today}`).as('overdueCount'),
    ])
    .where(matchCallerSites(context))
    .where('closedAt', 'is', null)
    .groupBy('siteId')
    .execute();
}

export function countClaims(context: RequestContext): Promise<FigureRow<'claims'>[]> {
  return context.database
    .selectFrom('claims')
    .select(['siteId', ROW_COUNT.as('openCount'), countRowsWhere(sql`status = 'submitted'`).as('newCount')])
    .where(matchCallerSites(context))
    .where(matchStatuses(CLAIM_STATUSES_BY_STAGE.open))
    .groupBy('siteId')
    .execute();
}

export function countIncidents(context: RequestContext): Promise<FigureRow<'incidents'>[]> {
  return context.database
    .selectFrom('incidents')
    .select(['siteId', ROW_COUNT.as('openCount'), countRowsWhere(sql`status = 'new'`).as('newCount')])
    .where(matchCallerSites(context))
    .where(matchStatuses(INCIDENT_STATUSES_BY_STAGE.open))
    .groupBy('siteId')
    .execute();
}

export async function listLatestInspections(context: RequestContext): Promise<FigureRow<'inspection'>[]> {
  const { rows } = await sql<FigureRow<'inspection'>>`
    select latest.*
    from unnest(${context.member.siteIds}::uuid[]) as caller_site (id)
    cross join lateral (
      select site_id, score, completed_at from inspections
      where site_id = caller_site.id and status = 'completed' and score is not null
      order by completed_at desc limit 1
    ) as latest
  `.execute(context.database);
  return rows;
}
