import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  assignCourseEndpoint,
  recordLessonProgressEndpoint,
  submitQuizEndpoint,
  type AuthoredLesson,
} from '@car-wash/domain';
import { createTestCourse, type CourseInput } from '../../apps/server/test/support/courses';
import { createUploadedPhoto } from '../../apps/server/test/support/photos';
import { createUploadedVideo } from '../../apps/server/test/support/uploads';
import type { DemoContext } from './demo-context';
import type { DemoPersonKey } from './demo-team';
import {
  CHEMICAL_COURSE,
  CLAIM_COURSE,
  HEAT_COURSE,
  LOADING_COURSE,
  LOCKOUT_COURSE,
  type DemoCourse,
  type DemoLesson,
} from './training-courses';

async function createLesson(demo: DemoContext, { svg, videoFileName, ...text }: DemoLesson): Promise<AuthoredLesson> {
  const { olivia } = demo.members;
  const lesson = { id: randomUUID(), ...text };
  if (svg) return { ...lesson, kind: 'image', mediaKey: await createUploadedPhoto(demo.server, olivia, 'course', svg) };
  if (!videoFileName) return { ...lesson, kind: 'text', mediaKey: null };
  const video = await readFile(new URL(`./assets/${videoFileName}`, import.meta.url));
  return { ...lesson, kind: 'video', mediaKey: await createUploadedVideo(olivia, video) };
}

async function createCourse(
  demo: DemoContext,
  course: DemoCourse,
  status: CourseInput['status'],
): Promise<CourseInput> {
  return createTestCourse(demo.members.olivia, {
    ...course,
    status,
    lessons: await Promise.all(course.lessons.map((lesson) => createLesson(demo, lesson))),
    quiz: course.quiz.map((question) => ({ id: randomUUID(), ...question })),
  });
}

function assignToStaff(demo: DemoContext, { courseId }: CourseInput, dueDayOffset: number): Promise<void> {
  const audience = { memberIds: [], siteIds: [], roles: ['staff' as const] };
  return demo.members.olivia.call(assignCourseEndpoint, { courseId, ...audience, dueDate: demo.getDate(dueDayOffset) });
}

async function completeLessons(
  demo: DemoContext,
  personKey: DemoPersonKey,
  { courseId, lessons }: CourseInput,
  lessonCount = lessons.length,
): Promise<void> {
  for (const { id: lessonId } of lessons.slice(0, lessonCount)) {
    const progress = { courseId, lessonId, isCompleted: true, positionSeconds: 0 };
    await demo.members[personKey].call(recordLessonProgressEndpoint, progress);
  }
}

async function takeCourse(
  demo: DemoContext,
  personKeys: DemoPersonKey[],
  course: CourseInput,
  missedCount = 0,
): Promise<void> {
  const answers = course.quiz.map(
    ({ correctOptionIndex, options }, index) =>
      ((correctOptionIndex ?? 0) + (index < missedCount ? 1 : 0)) % options.length,
  );
  for (const personKey of personKeys) {
    await completeLessons(demo, personKey, course);
    const attempt = { courseId: course.courseId, attemptId: randomUUID(), quizVersion: 1, answers };
    await demo.members[personKey].call(submitQuizEndpoint, attempt);
  }
}

export async function seedTraining(demo: DemoContext): Promise<void> {
  const setDay = (dayOffset: number): void => demo.server.clock.setNow(demo.getInstant(dayOffset, '14:20'));

  setDay(-20);
  const lockoutCourse = await createCourse(demo, LOCKOUT_COURSE, 'published');
  await createCourse(demo, CLAIM_COURSE, 'published');
  await assignToStaff(demo, lockoutCourse, -10);
  setDay(-16);
  await takeCourse(demo, ['ana', 'luis', 'kim', 'theo', 'maria', 'priya', 'devon', 'elena'], lockoutCourse);

  setDay(-9);
  const chemicalCourse = await createCourse(demo, CHEMICAL_COURSE, 'published');
  await assignToStaff(demo, chemicalCourse, -1);
  setDay(-5);
  await takeCourse(demo, ['ana', 'theo', 'kim', 'priya', 'sam'], chemicalCourse);
  await takeCourse(demo, ['luis'], chemicalCourse, 1);
  await completeLessons(demo, 'maria', chemicalCourse, 2);

  setDay(-2);
  const loadingCourse = await createCourse(demo, LOADING_COURSE, 'published');
  await assignToStaff(demo, loadingCourse, 4);
  setDay(-1);
  await takeCourse(demo, ['luis', 'devon'], loadingCourse);
  await takeCourse(demo, ['kim'], loadingCourse, 1);
  await completeLessons(demo, 'ana', loadingCourse, 1);
  await createCourse(demo, HEAT_COURSE, 'draft');
}
