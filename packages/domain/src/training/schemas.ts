import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema, nameSchema } from '../input';
import { isVideoKey, mediaKeySchema, photoSchema } from '../media';
import { memberSummarySchema } from '../workspace';

export const MAX_LESSON_COUNT = 50;
export const MAX_QUIZ_QUESTION_COUNT = 50;
export const MIN_QUIZ_OPTION_COUNT = 2;
export const MAX_QUIZ_OPTION_COUNT = 6;
export const DEFAULT_PASS_PERCENT = 80;

export const courseStatusSchema = z.enum(['draft', 'published', 'archived']);
export type CourseStatus = z.infer<typeof courseStatusSchema>;

export const lessonKindSchema = z.enum(['text', 'image', 'video']);
export type LessonKind = z.infer<typeof lessonKindSchema>;

function hasMatchingMedia({ kind, mediaKey }: { kind: LessonKind; mediaKey: string | null }): boolean {
  return mediaKey === null || kind === (isVideoKey(mediaKey) ? 'video' : 'image');
}

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

const lessonFieldsSchema = z.object({
  id: idSchema,
  kind: lessonKindSchema,
  title: createTextSchema(120),
  /** The lesson's text, or the caption of its image or video. */
  content: createTextSchema(5000),
  mediaKey: mediaKeySchema.nullable(),
});
export type AuthoredLesson = z.infer<typeof lessonFieldsSchema>;

export const authoredQuestionSchema = z.object({
  id: idSchema,
  question: createTextSchema(500),
  options: z.array(createTextSchema(200)).min(MIN_QUIZ_OPTION_COUNT).max(MAX_QUIZ_OPTION_COUNT),
  correctOptionIndex: z.int().min(0).max(MAX_QUIZ_OPTION_COUNT).nullable(),
});
export type AuthoredQuestion = z.infer<typeof authoredQuestionSchema>;

/** What a manager writes. A draft can be incomplete: `getCoursePublishProblems` names what publishing requires. */
export const courseContentSchema = z.object({
  title: nameSchema,
  description: createTextSchema(1000),
  lessons: z
    .array(lessonFieldsSchema.refine(hasMatchingMedia, { path: ['mediaKey'], error: 'invalid_value' }))
    .max(MAX_LESSON_COUNT)
    .refine(hasUniqueIds, { error: 'invalid_value' }),
  quiz: z.array(authoredQuestionSchema).max(MAX_QUIZ_QUESTION_COUNT).refine(hasUniqueIds, { error: 'invalid_value' }),
  passPercent: z.int().min(1).max(100),
});
export type CourseContent = z.infer<typeof courseContentSchema>;

export const lessonSchema = lessonFieldsSchema.extend({
  photo: photoSchema.nullable(),
  videoUrl: z.string().nullable(),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const enrollmentSchema = z.object({
  isAssigned: z.boolean(),
  dueDate: dateSchema.nullable(),
  /** Can hold the ids of lessons that an edit has since removed. */
  completedLessonIds: z.array(idSchema),
  /** The lesson that the member last had open, and the playback position if it is a video. */
  resumeLessonId: idSchema.nullable(),
  resumeSeconds: z.int(),
  resumeSavedAt: instantSchema.nullable(),
  /** Null until the first quiz attempt. */
  bestScore: z.int().nullable(),
  passedAt: instantSchema.nullable(),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export const enrollmentStatusSchema = z.enum(['overdue', 'not_started', 'in_progress', 'passed']);
export type EnrollmentStatus = z.infer<typeof enrollmentStatusSchema>;

export const courseSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  /** The photo of the first image lesson. */
  cover: photoSchema.nullable(),
  lessonIds: z.array(idSchema),
  questionCount: z.int(),
  enrollment: enrollmentSchema,
});
export type CourseSummary = z.infer<typeof courseSummarySchema>;

/** A course as a learner receives it. It has no `correctOptionIndex`. */
export const courseSchema = courseSummarySchema.extend({
  description: z.string(),
  lessons: z.array(lessonSchema),
  quiz: z.array(authoredQuestionSchema.omit({ correctOptionIndex: true })),
  quizVersion: z.int(),
  passPercent: z.int(),
});
export type Course = z.infer<typeof courseSchema>;

export const quizResultSchema = z.object({
  /** The percentage of correct answers, rounded down. */
  score: z.int(),
  isPassed: z.boolean(),
  missedQuestionIds: z.array(idSchema),
});
export type QuizResult = z.infer<typeof quizResultSchema>;

export const managedCourseSummarySchema = courseSummarySchema
  .omit({ enrollment: true })
  .extend({ status: courseStatusSchema });
export type ManagedCourseSummary = z.infer<typeof managedCourseSummarySchema>;

export const managedCourseSchema = managedCourseSummarySchema.extend({
  description: z.string(),
  lessons: z.array(lessonSchema),
  quiz: z.array(authoredQuestionSchema),
  passPercent: z.int(),
  /** Increases with each save. */
  revision: z.int(),
});
export type ManagedCourse = z.infer<typeof managedCourseSchema>;

export const courseLearnerSchema = z.object({
  member: memberSummarySchema,
  status: enrollmentStatusSchema,
  enrollment: enrollmentSchema,
});
export type CourseLearner = z.infer<typeof courseLearnerSchema>;

export const courseAudienceRoleSchema = z.enum(['staff', 'technician', 'manager']);
export type CourseAudienceRole = z.infer<typeof courseAudienceRoleSchema>;
