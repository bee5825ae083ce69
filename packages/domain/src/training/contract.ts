import { z } from 'zod';
import { createPageSchema, defineAction, defineCommand, defineQuery, pageInputShape } from '../api';
import { dateSchema, emptyInputSchema, idSchema } from '../input';
import {
  courseAudienceRoleSchema,
  courseContentSchema,
  courseLearnerSchema,
  courseSchema,
  courseStatusSchema,
  courseSummarySchema,
  enrollmentStatusSchema,
  managedCourseSchema,
  managedCourseSummarySchema,
  MAX_QUIZ_OPTION_COUNT,
  MAX_QUIZ_QUESTION_COUNT,
  quizResultSchema,
} from './schemas';

/** Every phone stores every published course, so their number is bounded. */
export const MAX_PUBLISHED_COURSE_COUNT = 200;

const MAX_VIDEO_POSITION_SECONDS = 86_400;
const courseInputSchema = z.object({ courseId: idSchema });

export const listCoursesEndpoint = defineQuery({
  name: 'listCourses',
  summary: 'Lists the published courses with their lessons, their questions and the caller’s progress.',
  path: '/v1/courses',
  access: 'staff',
  input: emptyInputSchema,
  response: z.object({ courses: z.array(courseSchema) }),
});

export const listAssignedCoursesEndpoint = defineQuery({
  name: 'listAssignedCourses',
  summary: 'Lists the published courses that the caller is assigned and has not passed, by due date.',
  path: '/v1/assigned-courses',
  access: 'staff',
  isHomeSection: true,
  input: emptyInputSchema,
  response: z.object({ courses: z.array(courseSummarySchema) }),
});

export const recordLessonProgressEndpoint = defineCommand({
  name: 'recordLessonProgress',
  summary: 'Stores where the caller is in a lesson, or that they completed it.',
  method: 'PUT',
  path: '/v1/courses/:courseId/lessons/:lessonId/progress',
  access: 'staff',
  input: courseInputSchema.extend({
    lessonId: idSchema,
    isCompleted: z.boolean(),
    positionSeconds: z.int().min(0).max(MAX_VIDEO_POSITION_SECONDS),
  }),
});

export const submitQuizEndpoint = defineAction({
  name: 'submitQuiz',
  summary: 'Grades one option index per question. A repeated `attemptId` returns the stored result.',
  path: '/v1/courses/:courseId/attempts/:attemptId',
  access: 'staff',
  input: courseInputSchema.extend({
    attemptId: idSchema,
    quizVersion: z.int().min(1),
    answers: z.array(z.int().min(0).max(MAX_QUIZ_OPTION_COUNT)).min(1).max(MAX_QUIZ_QUESTION_COUNT),
  }),
  response: quizResultSchema,
});

export const listManagedCoursesEndpoint = defineQuery({
  name: 'listManagedCourses',
  summary: 'Lists the workspace’s courses of one status, the most recently changed first.',
  path: '/v1/managed-courses',
  access: 'manager',
  input: z.object({ status: courseStatusSchema, ...pageInputShape }),
  response: createPageSchema(managedCourseSummarySchema),
});

export const getManagedCourseEndpoint = defineQuery({
  name: 'getManagedCourse',
  summary: 'Returns a course with its correct answers, and the number of learners at the caller’s sites by status.',
  path: '/v1/managed-courses/:courseId',
  access: 'manager',
  input: courseInputSchema,
  response: z.object({ course: managedCourseSchema, learnerCounts: z.record(enrollmentStatusSchema, z.int()) }),
});

export const saveCourseEndpoint = defineCommand({
  name: 'saveCourse',
  summary: 'Creates or replaces a course. Results of earlier versions are kept.',
  method: 'PUT',
  path: '/v1/managed-courses/:courseId',
  access: 'manager',
  input: courseContentSchema.extend({
    courseId: idSchema,
    status: courseStatusSchema.exclude(['archived']),
    baseRevision: z.int().min(1).nullable().describe('The revision that was edited. Null replaces any revision.'),
  }),
});

export const setCourseStatusEndpoint = defineCommand({
  name: 'setCourseStatus',
  summary: 'Publishes or archives a course, or returns it to draft.',
  method: 'PUT',
  path: '/v1/managed-courses/:courseId/status',
  access: 'manager',
  input: courseInputSchema.extend({ status: courseStatusSchema }),
});

export const assignCourseEndpoint = defineCommand({
  name: 'assignCourse',
  summary: 'Assigns a course to `memberIds`, and to the current members who match both `siteIds` and `roles`.',
  method: 'POST',
  path: '/v1/managed-courses/:courseId/assignments',
  access: 'manager',
  input: courseInputSchema.extend({
    memberIds: z.array(idSchema).max(1000),
    siteIds: z.array(idSchema).max(1000).describe('With `roles`, an empty list means all of the caller’s sites.'),
    roles: z.array(courseAudienceRoleSchema).max(3).describe('With `siteIds`, an empty list means every role.'),
    dueDate: dateSchema.nullable(),
  }),
});

export const unassignCourseEndpoint = defineCommand({
  name: 'unassignCourse',
  summary: 'Cancels a member’s assignment. Their progress and results are kept.',
  method: 'DELETE',
  path: '/v1/managed-courses/:courseId/assignments/:memberId',
  access: 'manager',
  input: courseInputSchema.extend({ memberId: idSchema }),
});

export const listCourseLearnersEndpoint = defineQuery({
  name: 'listCourseLearners',
  summary: 'Lists by name the members of the caller’s sites who are assigned the course or have started it.',
  path: '/v1/managed-courses/:courseId/learners',
  access: 'manager',
  input: courseInputSchema.extend({ status: enrollmentStatusSchema.optional(), ...pageInputShape }),
  response: createPageSchema(courseLearnerSchema),
});
