import type { MemberTraining } from '@car-wash/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { RequestContext } from '../../context';
import type { DB } from '../../database/generated';
import { buildStatusExpression } from '../training/learner-report';
import { assertSiteAccess, matchCallerSites } from '../workspace/access';
import { createMemberSummary, IS_ACTIVE_MEMBER } from '../workspace/members';
import { countRowsWhere, ROW_COUNT, type FigureRow } from './aggregates';

type AssignmentCountQuery = SelectQueryBuilder<
  DB,
  'memberSites' | 'members' | 'enrollments' | 'courses',
  Omit<FigureRow<'training'>, 'siteId'>
>;

/** Counts the assignments of published courses to active members. The caller adds the sites and the grouping. */
function selectAssignmentCounts(context: RequestContext): AssignmentCountQuery {
  const status = buildStatusExpression(context);
  return context.database
    .selectFrom('memberSites')
    .innerJoin('members', 'members.id', 'memberSites.memberId')
    .innerJoin('enrollments', 'enrollments.memberId', 'members.id')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .select([
      ROW_COUNT.as('assignedCount'),
      countRowsWhere(sql`${status} = 'passed'`).as('passedCount'),
      countRowsWhere(sql`${status} = 'overdue'`).as('overdueCount'),
    ])
    .where('courses.workspaceId', '=', context.workspace.id)
    .where('courses.status', '=', 'published')
    .where('isAssigned', '=', true)
    .where(IS_ACTIVE_MEMBER);
}

export function countTraining(context: RequestContext): Promise<FigureRow<'training'>[]> {
  return selectAssignmentCounts(context).select('siteId').where(matchCallerSites(context)).groupBy('siteId').execute();
}

export async function listSiteTraining(context: RequestContext, siteId: string): Promise<MemberTraining[]> {
  assertSiteAccess(context, siteId);
  const unfinishedTitles = sql<
    string[]
  >`coalesce(array_agg(title order by title) filter (where passed_at is null), '{}')`;
  const rows = await selectAssignmentCounts(context)
    .select(['members.id', 'name', 'photoKey', unfinishedTitles.as('unfinishedTitles')])
    .where('siteId', '=', siteId)
    .groupBy('members.id')
    .orderBy('overdueCount', 'desc')
    .orderBy(countRowsWhere(sql`passed_at is null`), 'desc')
    .orderBy('name')
    .execute();
  return rows.map((row) => ({ ...row, member: createMemberSummary(context, row) }));
}
