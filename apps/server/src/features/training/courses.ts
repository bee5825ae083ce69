import type { AuthoredLesson, AuthoredQuestion, CourseSummary, Lesson } from '@car-wash/domain';
import type { Selectable } from 'kysely';
import type { OperationContext, WorkspaceContext } from '../../context';
import type { Courses } from '../../database/generated';
import { NotFoundError } from '../../http/errors';
import { createDownloadUrl, signOptionalPhoto } from '../../media/signed-urls';

export type StoredCourse = Omit<Selectable<Courses>, 'lessons' | 'quiz'> & {
  lessons: AuthoredLesson[];
  quiz: AuthoredQuestion[];
};

/** The `jsonb` columns were validated when they were written. */
export function convertCourseRow(row: Selectable<Courses>): StoredCourse {
  return { ...row, lessons: row.lessons as AuthoredLesson[], quiz: row.quiz as AuthoredQuestion[] };
}

/** With `isLocked`, other writers of the course wait until the transaction ends. */
export async function findCourse(
  context: WorkspaceContext,
  courseId: string,
  { isLocked = false } = {},
): Promise<StoredCourse | undefined> {
  const row = await context.database
    .selectFrom('courses')
    .selectAll()
    .where('workspaceId', '=', context.workspace.id)
    .where('id', '=', courseId)
    .$if(isLocked, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  return row && convertCourseRow(row);
}

export async function getCourse(
  context: WorkspaceContext,
  courseId: string,
  options?: { isLocked: boolean },
): Promise<StoredCourse> {
  const course = await findCourse(context, courseId, options);
  if (!course) throw new NotFoundError('courseId', courseId);
  return course;
}

export function summarizeCourse(context: OperationContext, course: StoredCourse): Omit<CourseSummary, 'enrollment'> {
  const coverKey = course.lessons.find(({ kind, mediaKey }) => kind === 'image' && mediaKey !== null)?.mediaKey;
  return {
    id: course.id,
    title: course.title,
    cover: signOptionalPhoto(context, coverKey ?? null),
    lessonIds: course.lessons.map(({ id }) => id),
    questionCount: course.quiz.length,
  };
}

export function signLessons(context: OperationContext, lessons: AuthoredLesson[]): Lesson[] {
  return lessons.map((lesson) => ({
    ...lesson,
    photo: lesson.kind === 'image' ? signOptionalPhoto(context, lesson.mediaKey) : null,
    videoUrl: lesson.kind === 'video' && lesson.mediaKey ? createDownloadUrl(context, lesson.mediaKey) : null,
  }));
}
