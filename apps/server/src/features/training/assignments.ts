import {
  getLocalDate,
  type assignCourseEndpoint,
  type CourseAudienceRole,
  type ParsedEndpointInput,
} from '@car-wash/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import { ConflictError, InvalidInputError, NotFoundError } from '../../http/errors';
import { notifyMembers } from '../notifications/notify-members';
import { assertSiteAccess } from '../workspace/access';
import { IS_ACTIVE_MEMBER, matchSiteMembers } from '../workspace/members';
import { getCourse } from './courses';
import { publishEnrollmentChange } from './enrollments';

type CourseAssignment = ParsedEndpointInput<typeof assignCourseEndpoint>;

const ROLE_CONDITIONS: Record<CourseAudienceRole, RawBuilder<SqlBool>> = {
  staff: sql`role = 'staff'`,
  technician: sql`is_technician`,
  manager: sql`role = 'manager'`,
};

/** Matches the active `members` rows whose training the caller manages. */
export function matchManagedMembers(context: RequestContext): RawBuilder<SqlBool> {
  const isInScope =
    context.member.role === 'owner'
      ? sql`members.workspace_id = ${context.workspace.id}`
      : matchSiteMembers(context, context.member.siteIds);
  return sql`(${IS_ACTIVE_MEMBER} and ${isInScope})`;
}

async function assertManagedMembers(context: RequestContext, memberIds: string[]): Promise<void> {
  const rows = await context.database
    .selectFrom('members')
    .select('id')
    .where('id', '=', sql<string>`any(${memberIds})`)
    .where(matchManagedMembers(context))
    .execute();
  const managedIds = new Set(rows.map(({ id }) => id));
  const unknownId = memberIds.find((memberId) => !managedIds.has(memberId));
  if (unknownId) throw new NotFoundError('memberId', unknownId);
}

/** Owners have no `member_sites` rows, so they are assigned a course only by name. */
async function listGroupMemberIds(context: RequestContext, { siteIds, roles }: CourseAssignment): Promise<string[]> {
  if (siteIds.length === 0 && roles.length === 0) return [];
  for (const siteId of siteIds) assertSiteAccess(context, siteId);

  const rows = await context.database
    .selectFrom('members')
    .innerJoin('memberSites', 'memberSites.memberId', 'members.id')
    .select('members.id')
    .where('siteId', '=', sql<string>`any(${siteIds.length > 0 ? siteIds : context.member.siteIds})`)
    .where(IS_ACTIVE_MEMBER)
    .$if(roles.length > 0, (query) => query.where(({ or }) => or(roles.map((role) => ROLE_CONDITIONS[role]))))
    .execute();
  return rows.map(({ id }) => id);
}

async function listAudienceIds(context: RequestContext, assignment: CourseAssignment): Promise<string[]> {
  await assertManagedMembers(context, assignment.memberIds);
  const memberIds = [...new Set([...assignment.memberIds, ...(await listGroupMemberIds(context, assignment))])];
  if (memberIds.length === 0) {
    throw new InvalidInputError('course_audience_empty', 'memberIds, siteIds and roles match no active member');
  }
  return memberIds;
}

/** Notifies the members whose assignment is new or has another due date, unless they have passed. */
export async function assignCourse(context: RequestContext, assignment: CourseAssignment): Promise<void> {
  const { courseId, dueDate } = assignment;
  const { status, title } = await getCourse(context, courseId);
  if (status !== 'published') throw new ConflictError('course_not_published', `courseId=${courseId} is ${status}`);
  if (dueDate !== null && dueDate < getLocalDate(context.now, context.workspace.timezone)) {
    throw new InvalidInputError('invalid_input', `dueDate=${dueDate} has passed`, { dueDate: 'due_date_in_past' });
  }
  const memberIds = await listAudienceIds(context, assignment);

  const { rows: changedEnrollments } = await sql<{ memberId: string; passedAt: string | null }>`
    insert into enrollments (workspace_id, course_id, member_id, is_assigned, due_date)
    select ${context.workspace.id}, ${courseId}, member_id, true, ${dueDate}
    from unnest(${memberIds}::uuid[]) as member_id
    order by member_id
    on conflict (course_id, member_id) do update set is_assigned = true, due_date = excluded.due_date
      where not enrollments.is_assigned or enrollments.due_date is distinct from excluded.due_date
    returning member_id, passed_at
  `.execute(context.database);

  await notifyMembers(context, {
    recipientIds: changedEnrollments.filter(({ passedAt }) => passedAt === null).map(({ memberId }) => memberId),
    kind: 'training',
    refType: 'course',
    refId: courseId,
    title: { en: `Training assigned: ${title}`, es: `Capacitación asignada: ${title}` },
    groupKey: `course:${courseId}`,
  });
  publishEnrollmentChange(context, memberIds);
}

export async function unassignCourse(context: RequestContext, courseId: string, memberId: string): Promise<void> {
  await getCourse(context, courseId);
  await assertManagedMembers(context, [memberId]);
  await context.database
    .updateTable('enrollments')
    .set({ isAssigned: false, dueDate: null })
    .where('courseId', '=', courseId)
    .where('memberId', '=', memberId)
    .execute();
  publishEnrollmentChange(context, [memberId]);
}
