import {
  applyLessonProgress,
  applyQuizResult,
  EMPTY_ENROLLMENT,
  gradeQuiz,
  type AuthoredQuestion,
  type Course,
  type CourseSummary,
  type LessonProgress,
  type ParsedEndpointInput,
  type QuizResult,
  type submitQuizEndpoint,
} from '@car-wash/domain';
import { getActionTime } from '../../action-time';
import type { RequestContext } from '../../context';
import { encodeJson } from '../../database/json';
import { ConflictError, InvalidInputError, NotFoundError } from '../../http/errors';
import { convertCourseRow, getCourse, signLessons, summarizeCourse, type StoredCourse } from './courses';
import { ENROLLMENT_COLUMNS, lockOwnEnrollment, updateOwnEnrollment } from './enrollments';

type QuizSubmission = ParsedEndpointInput<typeof submitQuizEndpoint>;

export async function listPublishedCourses(context: RequestContext): Promise<Course[]> {
  const rows = await context.database
    .selectFrom('courses')
    .selectAll()
    .where('workspaceId', '=', context.workspace.id)
    .where('status', '=', 'published')
    .orderBy('title')
    .execute();
  const enrollments = await context.database
    .selectFrom('enrollments')
    .select(['courseId', ...ENROLLMENT_COLUMNS])
    .where('memberId', '=', context.member.id)
    .execute();
  const enrollmentsByCourseId = new Map(enrollments.map((enrollment) => [enrollment.courseId, enrollment]));

  return rows.map(convertCourseRow).map((course) => ({
    ...course,
    ...summarizeCourse(context, course),
    lessons: signLessons(context, course.lessons),
    quiz: course.quiz.map(({ id, question, options }) => ({ id, question, options })),
    enrollment: enrollmentsByCourseId.get(course.id) ?? EMPTY_ENROLLMENT,
  }));
}

export async function listAssignedCourses(context: RequestContext): Promise<CourseSummary[]> {
  const rows = await context.database
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .selectAll('courses')
    .select(ENROLLMENT_COLUMNS)
    .where('memberId', '=', context.member.id)
    .where('isAssigned', '=', true)
    .where('passedAt', 'is', null)
    .where('status', '=', 'published')
    .orderBy('dueDate')
    .orderBy('title')
    .execute();
  return rows.map((row) => ({ ...summarizeCourse(context, convertCourseRow(row)), enrollment: row }));
}

/** Returns a course that learners have been able to see, even if it has since been archived or unpublished. */
async function getReleasedCourse(context: RequestContext, courseId: string): Promise<StoredCourse> {
  const course = await getCourse(context, courseId);
  if (course.firstPublishedAt === null) throw new NotFoundError('courseId', courseId);
  return course;
}

export async function recordLessonProgress(
  context: RequestContext,
  { courseId, ...progress }: LessonProgress & { courseId: string },
): Promise<void> {
  const summary = summarizeCourse(context, await getReleasedCourse(context, courseId));
  const enrollment = await lockOwnEnrollment(context, courseId);
  // A resume point dated in the future would outrank every later one.
  const occurredAt = getActionTime(context);
  await updateOwnEnrollment(context, courseId, applyLessonProgress({ ...summary, enrollment }, progress, occurredAt));
}

function assertGradable(course: StoredCourse, { quizVersion, answers }: QuizSubmission): void {
  if (course.status !== 'published') throw new NotFoundError('courseId', course.id);
  if (quizVersion !== course.quizVersion) {
    throw new ConflictError('quiz_changed', `quizVersion=${quizVersion} is not the current ${course.quizVersion}`);
  }
  const hasOneOptionPerQuestion =
    answers.length === course.quiz.length &&
    answers.every((optionIndex, index) => course.quiz[index]?.options[optionIndex] !== undefined);
  if (!hasOneOptionPerQuestion) {
    const message = `answers must hold one option index for each of ${course.quiz.length} questions`;
    throw new InvalidInputError('invalid_input', message, { answers: 'invalid_value' });
  }
}

export async function submitQuiz(context: RequestContext, submission: QuizSubmission): Promise<QuizResult> {
  const { courseId, attemptId, answers } = submission;
  const course = await getReleasedCourse(context, courseId);
  const enrollment = await lockOwnEnrollment(context, courseId);
  const attemptKey = { id: attemptId, courseId, memberId: context.member.id };

  const attempt = await context.database
    .selectFrom('quizAttempts')
    .select(['quiz', 'answers', 'passPercent'])
    .where((expression) => expression.and(attemptKey))
    .executeTakeFirst();
  if (attempt) return gradeQuiz(attempt.quiz as AuthoredQuestion[], attempt.answers, attempt.passPercent);

  assertGradable(course, submission);
  const { quiz, passPercent } = course;
  const result = gradeQuiz(quiz, answers, passPercent);
  await context.database
    .insertInto('quizAttempts')
    .values({ ...attemptKey, quiz: encodeJson(quiz), passPercent, answers, submittedAt: context.now })
    .execute();
  await updateOwnEnrollment(context, courseId, applyQuizResult(enrollment, result, context.now));
  return result;
}
