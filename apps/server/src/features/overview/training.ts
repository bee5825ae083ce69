import type { MemberTraining } from '@car-wash/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { RequestContext } from '../../context';
import type { DB } from '../../database/generated';
import { matchOverdueEnrollments } from '../training/learner-report';
import { assertSiteAccess, matchCallerSites } from '../workspace/access';
import { createMemberSummary, excludeInactiveMembers } from '../workspace/members';
import { countRowsWhere, ROW_COUNT, type FigureRow } from './aggregates';

type AssignmentCountQuery = SelectQueryBuilder<
  DB,
  'memberSites' | 'enrollments',
  Omit<FigureRow<'training'>, 'siteId'>
>;

/** Counts the assignments of published courses to active members. The caller adds the sites and the grouping. */
function selectAssignmentCounts(context: RequestContext): AssignmentCountQuery {
  // A condition on the published ids would make the planner read the table through its primary key.
  const unpublishedCourseIds = sql<string>`array(
    select id from courses where workspace_id = ${context.workspace.id} and status <> 'published')`;
  return context.database
    .selectFrom('memberSites')
    .innerJoin('enrollments', 'enrollments.memberId', 'memberSites.memberId')
    .select([
      ROW_COUNT.as('assignedCount'),
      sql<number>`count(passed_at)`.as('passedCount'),
      countRowsWhere(matchOverdueEnrollments(context)).as('overdueCount'),
    ])
    .where('courseId', '<>', sql<string>`all(${unpublishedCourseIds})`)
    .where('isAssigned', '=', true)
    .where(excludeInactiveMembers('memberSites.memberId'));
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
    .innerJoin('members', 'members.id', 'memberSites.memberId')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .select(['members.id', 'name', 'photoKey', unfinishedTitles.as('unfinishedTitles')])
    .where('siteId', '=', siteId)
    .groupBy('members.id')
    .orderBy('overdueCount', 'desc')
    .orderBy(countRowsWhere(sql`passed_at is null`), 'desc')
    .orderBy('name')
    .execute();
  return rows.map((row) => ({ ...row, member: createMemberSummary(context, row) }));
}
