import {
  getManagedCourseEndpoint,
  listAssignedCoursesEndpoint,
  listCourseLearnersEndpoint,
  listCoursesEndpoint,
  listSiteTrainingEndpoint,
  type Enrollment,
} from '@car-wash/domain';
import type { RequestContext } from '../../context';
import { publishInvalidation } from '../../realtime/publish';

export const ENROLLMENT_COLUMNS = [
  'isAssigned',
  'dueDate',
  'completedLessonIds',
  'resumeLessonId',
  'resumeSeconds',
  'resumeSavedAt',
  'bestScore',
  'passedAt',
] as const;

export const LEARNER_QUERIES = [listCoursesEndpoint, listAssignedCoursesEndpoint];

/** Makes the phones of `memberIds` and of the managers at the caller's sites refetch their enrollments. */
export function publishEnrollmentChange(context: RequestContext, memberIds: string[]): void {
  publishInvalidation(context, { memberIds }, LEARNER_QUERIES);
  publishInvalidation(context, { minimumRole: 'manager', siteIds: context.member.siteIds }, [
    getManagedCourseEndpoint,
    listCourseLearnersEndpoint,
    listSiteTrainingEndpoint,
  ]);
}

/** Creates the caller's enrollment if it is missing, and locks it until the transaction ends. */
export function lockOwnEnrollment(context: RequestContext, courseId: string): Promise<Enrollment> {
  return context.database
    .insertInto('enrollments')
    .values({ workspaceId: context.workspace.id, courseId, memberId: context.member.id })
    .onConflict((conflict) => conflict.columns(['courseId', 'memberId']).doUpdateSet({ courseId }))
    .returning(ENROLLMENT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function updateOwnEnrollment(
  context: RequestContext,
  courseId: string,
  enrollment: Enrollment,
): Promise<void> {
  await context.database
    .updateTable('enrollments')
    .set(enrollment)
    .where('courseId', '=', courseId)
    .where('memberId', '=', context.member.id)
    .execute();
  publishEnrollmentChange(context, [context.member.id]);
}
