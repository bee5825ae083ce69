import type {
  AuthoredLesson,
  AuthoredQuestion,
  CourseContent,
  CourseSummary,
  Enrollment,
  EnrollmentStatus,
  QuizResult,
} from './schemas';

/** The enrollment of a member who has neither been assigned the course nor opened it. */
export const EMPTY_ENROLLMENT: Enrollment = {
  isAssigned: false,
  dueDate: null,
  completedLessonIds: [],
  resumeLessonId: null,
  resumeSeconds: 0,
  resumeSavedAt: null,
  bestScore: null,
  passedAt: null,
};

type EnrolledCourse = Pick<CourseSummary, 'lessonIds' | 'questionCount' | 'enrollment'>;

export interface LessonProgress {
  lessonId: string;
  isCompleted: boolean;
  positionSeconds: number;
}

/** The score is rounded down, so rounding never turns a fail into a pass. */
export function gradeQuiz(quiz: AuthoredQuestion[], answers: number[], passPercent: number): QuizResult {
  const missedQuestions = quiz.filter((question, index) => answers[index] !== question.correctOptionIndex);
  const score = Math.floor(((quiz.length - missedQuestions.length) * 100) / quiz.length);
  return { score, isPassed: score >= passPercent, missedQuestionIds: missedQuestions.map(({ id }) => id) };
}

/** Returns the lowest number of correct answers that passes. */
export function getPassingAnswerCount(questionCount: number, passPercent: number): number {
  return Math.ceil((questionCount * passPercent) / 100);
}

/** A retake never lowers the best score and never removes a pass. */
export function applyQuizResult(enrollment: Enrollment, result: QuizResult, submittedAt: string): Enrollment {
  return {
    ...enrollment,
    bestScore: Math.max(enrollment.bestScore ?? 0, result.score),
    passedAt: enrollment.passedAt ?? (result.isPassed ? submittedAt : null),
  };
}

function countCompletedLessons({ lessonIds, enrollment }: Omit<EnrolledCourse, 'questionCount'>): number {
  return lessonIds.filter((lessonId) => enrollment.completedLessonIds.includes(lessonId)).length;
}

/** A completion is permanent, and the latest resume point wins. Completing every lesson passes a course with no quiz. */
export function applyLessonProgress(course: EnrolledCourse, progress: LessonProgress, occurredAt: string): Enrollment {
  const { lessonId, isCompleted, positionSeconds } = progress;
  if (!course.lessonIds.includes(lessonId)) return course.enrollment;

  const enrollment = { ...course.enrollment };
  if (isCompleted) enrollment.completedLessonIds = [...new Set([...enrollment.completedLessonIds, lessonId])];
  if (enrollment.resumeSavedAt === null || occurredAt >= enrollment.resumeSavedAt) {
    enrollment.resumeLessonId = lessonId;
    enrollment.resumeSeconds = isCompleted ? 0 : positionSeconds;
    enrollment.resumeSavedAt = occurredAt;
  }
  if (course.questionCount === 0 && countCompletedLessons({ ...course, enrollment }) === course.lessonIds.length) {
    enrollment.passedAt ??= occurredAt;
  }
  return enrollment;
}

/** Returns 0 to 100. Each lesson is one step, and the quiz is one more. */
export function getCourseProgressPercent(course: EnrolledCourse): number {
  if (course.enrollment.passedAt !== null) return 100;
  const stepCount = course.lessonIds.length + (course.questionCount > 0 ? 1 : 0);
  return stepCount === 0 ? 0 : Math.floor((countCompletedLessons(course) * 100) / stepCount);
}

/** Returns the unfinished lesson that was last open, or else the first unfinished one. Null when all are completed. */
export function getNextLessonId({ lessonIds, enrollment }: EnrolledCourse): string | null {
  const unfinishedIds = lessonIds.filter((lessonId) => !enrollment.completedLessonIds.includes(lessonId));
  return unfinishedIds.find((lessonId) => lessonId === enrollment.resumeLessonId) ?? unfinishedIds[0] ?? null;
}

/** `today` is the workspace's date. A course is overdue from the day after its due date. */
export function getEnrollmentStatus(enrollment: Enrollment, today: string): EnrollmentStatus {
  if (enrollment.passedAt !== null) return 'passed';
  if (enrollment.dueDate !== null && enrollment.dueDate < today) return 'overdue';
  return enrollment.resumeSavedAt === null && enrollment.bestScore === null ? 'not_started' : 'in_progress';
}

/** Returns an error code by field path for what keeps a lesson from being published. */
function getLessonProblems(lesson: AuthoredLesson): Record<string, string> {
  const problems: Record<string, string> = {};
  if (lesson.title.trim() === '') problems.title = 'required';
  if (lesson.kind === 'text' && lesson.content.trim() === '') problems.content = 'required';
  if (lesson.kind !== 'text' && lesson.mediaKey === null) problems.mediaKey = `lesson_${lesson.kind}_required`;
  return problems;
}

/** Returns an error code by field path for what keeps a question from being published. */
function getQuestionProblems(question: AuthoredQuestion): Record<string, string> {
  const { options, correctOptionIndex } = question;
  const problems: Record<string, string> = {};
  if (question.question.trim() === '') problems.question = 'required';
  for (const [index, option] of options.entries()) {
    if (option.trim() === '') problems[`options.${index}`] = 'required';
  }
  if (correctOptionIndex === null || correctOptionIndex >= options.length) {
    problems.correctOptionIndex = 'correct_option_required';
  }
  return problems;
}

function prefixPaths(prefix: string, problems: Record<string, string>): [string, string][] {
  return Object.entries(problems).map(([path, code]) => [`${prefix}.${path}`, code]);
}

/** Returns an error code by field path. The course can be published when the result is empty. */
export function getCoursePublishProblems(course: Pick<CourseContent, 'lessons' | 'quiz'>): Record<string, string> {
  return Object.fromEntries([
    ...(course.lessons.length === 0 ? [['lessons', 'lesson_required']] : []),
    ...course.lessons.flatMap((lesson, index) => prefixPaths(`lessons.${index}`, getLessonProblems(lesson))),
    ...course.quiz.flatMap((question, index) => prefixPaths(`quiz.${index}`, getQuestionProblems(question))),
  ]);
}

export function listLessonMediaKeys(lessons: AuthoredLesson[]): string[] {
  return [...new Set(lessons.flatMap(({ mediaKey }) => mediaKey ?? []))];
}

/** The correct option stays the same option, or becomes unset when it is the removed one. */
export function removeQuizOption(question: AuthoredQuestion, removedIndex: number): AuthoredQuestion {
  const keptIndexes = [...question.options.keys()].filter((index) => index !== removedIndex);
  const correctOptionIndex = keptIndexes.findIndex((index) => index === question.correctOptionIndex);
  return {
    ...question,
    options: question.options.filter((_option, index) => index !== removedIndex),
    correctOptionIndex: correctOptionIndex === -1 ? null : correctOptionIndex,
  };
}
