import { isDeepStrictEqual } from 'node:util';
import {
  getCoursePublishProblems,
  getManagedCourseEndpoint,
  listLessonMediaKeys,
  listManagedCoursesEndpoint,
  listSiteTrainingEndpoint,
  MAX_PUBLISHED_COURSE_COUNT,
  type CourseContent,
  type CourseStatus,
  type ManagedCourseSummary,
  type Page,
  type ParsedEndpointInput,
  type saveCourseEndpoint,
} from '@car-wash/domain';
import { sql, type SqlBool } from 'kysely';
import type { RequestContext } from '../../context';
import { encodeJson } from '../../database/json';
import { createPage, instantCursorSchema, PAGE_QUERY_LIMIT, parseCursor } from '../../database/pagination';
import { ConflictError, InvalidInputError, NotFoundError } from '../../http/errors';
import { replaceMediaFiles } from '../../media/attachments';
import { publishInvalidation } from '../../realtime/publish';
import { convertCourseRow, findCourse, getCourse, summarizeCourse, type StoredCourse } from './courses';
import { LEARNER_QUERIES } from './enrollments';

export async function listManagedCourses(
  context: RequestContext,
  { status, cursor }: { status: CourseStatus; cursor?: string },
): Promise<Page<ManagedCourseSummary>> {
  let query = context.database
    .selectFrom('courses')
    .selectAll()
    .where('workspaceId', '=', context.workspace.id)
    .where('status', '=', status);
  if (cursor) {
    const [updatedAt, id] = parseCursor(cursor, instantCursorSchema);
    query = query.where(sql<SqlBool>`(updated_at, id) < (${updatedAt}, ${id})`);
  }
  const rows = await query.orderBy('updatedAt', 'desc').orderBy('id', 'desc').limit(PAGE_QUERY_LIMIT).execute();
  const page = createPage(rows, (row) => [row.updatedAt, row.id]);
  return { ...page, items: page.items.map((row) => ({ ...summarizeCourse(context, convertCourseRow(row)), status })) };
}

async function assertPublishable(context: RequestContext, courseId: string, content: CourseContent): Promise<void> {
  const problems = getCoursePublishProblems(content);
  const problemPaths = Object.keys(problems);
  if (problemPaths.length > 0) {
    throw new InvalidInputError('course_incomplete', `Publishing requires fields=${problemPaths.join()}`, problems);
  }

  const { publishedCount } = await context.database
    .selectFrom('courses')
    .select(({ fn }) => fn.countAll<number>().as('publishedCount'))
    .where('workspaceId', '=', context.workspace.id)
    .where('status', '=', 'published')
    .where('id', '!=', courseId)
    .executeTakeFirstOrThrow();
  if (publishedCount >= MAX_PUBLISHED_COURSE_COUNT) {
    throw new ConflictError('too_many_courses', `publishedCount=${publishedCount} is the limit`);
  }
}

/** Validates the transition from `previous` to `status`, announces it, and returns the columns that record it. */
async function prepareStatusChange(
  context: RequestContext,
  course: CourseContent & { id: string },
  status: CourseStatus,
  previous: StoredCourse | undefined,
): Promise<Pick<StoredCourse, 'status' | 'firstPublishedAt' | 'updatedAt'>> {
  const isPublished = status === 'published';
  if (isPublished) await assertPublishable(context, course.id, course);

  publishInvalidation(context, { minimumRole: 'manager' }, [
    listManagedCoursesEndpoint,
    getManagedCourseEndpoint,
    listSiteTrainingEndpoint,
  ]);
  if (isPublished || previous?.status === 'published') publishInvalidation(context, {}, LEARNER_QUERIES);

  const firstPublishedAt = previous?.firstPublishedAt ?? (isPublished ? context.now : null);
  return { status, firstPublishedAt, updatedAt: context.now };
}

function getNextVersions(
  previous: StoredCourse,
  content: CourseContent,
): Pick<StoredCourse, 'revision' | 'quizVersion'> {
  const isSameQuiz = previous.passPercent === content.passPercent && isDeepStrictEqual(previous.quiz, content.quiz);
  return { revision: previous.revision + 1, quizVersion: previous.quizVersion + (isSameQuiz ? 0 : 1) };
}

export async function saveCourse(
  context: RequestContext,
  { courseId, status, baseRevision, ...content }: ParsedEndpointInput<typeof saveCourseEndpoint>,
): Promise<void> {
  const previous = await findCourse(context, courseId, { isLocked: true });
  if (previous && baseRevision !== null && baseRevision !== previous.revision) {
    throw new ConflictError('course_changed', `baseRevision=${baseRevision} is not the current ${previous.revision}`);
  }

  const columns = {
    ...content,
    ...(await prepareStatusChange(context, { ...content, id: courseId }, status, previous)),
    lessons: encodeJson(content.lessons),
    quiz: encodeJson(content.quiz),
  };
  if (previous) {
    await context.database
      .updateTable('courses')
      .set({ ...columns, ...getNextVersions(previous, content) })
      .where('id', '=', courseId)
      .execute();
  } else {
    // The insert conflicts when courseId belongs to another workspace.
    await context.database
      .insertInto('courses')
      .values({ ...columns, id: courseId, workspaceId: context.workspace.id })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new NotFoundError('courseId', courseId));
  }

  const previousKeys = listLessonMediaKeys(previous?.lessons ?? []);
  await replaceMediaFiles(context, { previousKeys, keys: listLessonMediaKeys(content.lessons) }, courseId);
}

export async function setCourseStatus(context: RequestContext, courseId: string, status: CourseStatus): Promise<void> {
  const course = await getCourse(context, courseId, { isLocked: true });
  const columns = await prepareStatusChange(context, course, status, course);
  await context.database.updateTable('courses').set(columns).where('id', '=', courseId).execute();
}
