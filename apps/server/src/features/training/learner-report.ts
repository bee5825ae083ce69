import {
  getLocalDate,
  idSchema,
  type CourseLearner,
  type EnrollmentStatus,
  type listCourseLearnersEndpoint,
  type Page,
  type ParsedEndpointInput,
} from '@car-wash/domain';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { RequestContext } from '../../context';
import type { DB } from '../../database/generated';
import { createPage, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { createMemberSummary } from '../workspace/members';
import { matchManagedMembers } from './assignments';
import { getCourse } from './courses';
import { ENROLLMENT_COLUMNS } from './enrollments';

const HAS_STARTED = sql<SqlBool>`(resume_saved_at is not null or best_score is not null)`;
const memberCursorSchema = z.tuple([idSchema]);

export function matchOverdueEnrollments({ now, workspace }: RequestContext): RawBuilder<SqlBool> {
  return sql`(passed_at is null and due_date < ${getLocalDate(now, workspace.timezone)})`;
}

/** The SQL form of `getEnrollmentStatus`, for filtering and counting in the database. */
function buildStatusExpression(context: RequestContext): RawBuilder<EnrollmentStatus> {
  return sql`case
    when passed_at is not null then 'passed'
    when ${matchOverdueEnrollments(context)} then 'overdue'
    when ${HAS_STARTED} then 'in_progress'
    else 'not_started' end`;
}

function selectLearners(
  context: RequestContext,
  courseId: string,
): SelectQueryBuilder<DB, 'enrollments' | 'members', { status: EnrollmentStatus }> {
  return context.database
    .selectFrom('enrollments')
    .innerJoin('members', 'members.id', 'enrollments.memberId')
    .select(buildStatusExpression(context).as('status'))
    .where('courseId', '=', courseId)
    .where(sql<SqlBool>`(is_assigned or ${HAS_STARTED})`)
    .where(matchManagedMembers(context));
}

export async function countLearners(
  context: RequestContext,
  courseId: string,
): Promise<Record<EnrollmentStatus, number>> {
  const rows = await selectLearners(context, courseId)
    .select(({ fn }) => fn.countAll<number>().as('learnerCount'))
    .groupBy('status')
    .execute();
  const counts = { overdue: 0, not_started: 0, in_progress: 0, passed: 0 };
  for (const { status, learnerCount } of rows) counts[status] = learnerCount;
  return counts;
}

export async function listLearners(
  context: RequestContext,
  { courseId, status, cursor }: ParsedEndpointInput<typeof listCourseLearnersEndpoint>,
): Promise<Page<CourseLearner>> {
  await getCourse(context, courseId);

  let query = selectLearners(context, courseId).select(['members.id', 'name', 'photoKey', ...ENROLLMENT_COLUMNS]);
  if (status) query = query.where(buildStatusExpression(context), '=', status);
  if (cursor) {
    const [memberId] = parseCursor(cursor, memberCursorSchema);
    query = query.where(sql<SqlBool>`(name, members.id) > (
      select name, id from members where id = ${memberId} and workspace_id = ${context.workspace.id})`);
  }
  const rows = await query.orderBy('name').orderBy('members.id').limit(PAGE_QUERY_LIMIT).execute();
  const page = createPage(rows, ({ id }) => [id]);
  return {
    ...page,
    items: page.items.map((row) => ({
      member: createMemberSummary(context, row),
      status: row.status,
      enrollment: row,
    })),
  };
}
