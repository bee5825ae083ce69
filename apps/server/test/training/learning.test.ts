import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  listCoursesEndpoint,
  recordLessonProgressEndpoint,
  saveCourseEndpoint,
  setCourseStatusEndpoint,
  submitQuizEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildLesson, buildQuestion, createTestCourse } from '../support/courses';
import { createWorkspaceFixture } from '../support/factories';
import { createUploadedPhoto } from '../support/photos';
import { startSuiteServer, TEST_NOW } from '../support/suite-server';
import { createUploadedVideo } from '../support/uploads';

const server = await startSuiteServer();
let staff, coworker, manager, course, courseId;

beforeEach(async () => {
  ({ staff, coworker, manager } = await createWorkspaceFixture(server));
  course = await createTestCourse(manager);
  ({ courseId } = course);
});

const listCourses = async (member = staff) => (await member.call(listCoursesEndpoint, {})).courses;
const getEnrollment = async (member) => (await listCourses(member))[0].enrollment;
const editCourse = (values) => manager.call(saveCourseEndpoint, { ...course, ...values });
const setStatus = (status) => manager.call(setCourseStatusEndpoint, { courseId, status });
const submitAnswers = (answers, values) =>
  staff.call(submitQuizEndpoint, { courseId, attemptId: randomUUID(), quizVersion: 1, answers, ...values });

function recordProgress(lessonIndex, values, options) {
  const input = { courseId, lessonId: course.lessons[lessonIndex].id, isCompleted: true, positionSeconds: 0 };
  return staff.call(recordLessonProgressEndpoint, { ...input, ...values }, options);
}

describe('course list', () => {
  test('holds no correct answers', async () => {
    expect((await listCourses())[0].quiz).toEqual(course.quiz.map(({ correctOptionIndex, ...question }) => question));
  });

  test.each(['draft', 'archived'])('omits a course whose status is %s', async (status) => {
    await setStatus(status);

    expect(await listCourses()).toEqual([]);
  });

  test('gives an image lesson a working URL', async () => {
    const mediaKey = await createUploadedPhoto(server, manager, 'course');
    await editCourse({ lessons: [buildLesson({ kind: 'image', mediaKey })] });

    expect((await fetch((await listCourses())[0].lessons[0].photo.url)).status).toBe(200);
  });

  test('gives a video lesson a URL that serves ranges', async () => {
    await editCourse({ lessons: [buildLesson({ kind: 'video', mediaKey: await createUploadedVideo(manager) })] });

    const { videoUrl } = (await listCourses())[0].lessons[0];

    expect((await fetch(videoUrl, { headers: { range: 'bytes=0-1' } })).status).toBe(206);
  });
});

describe('lesson progress', () => {
  test('stores the resume point', async () => {
    await recordProgress(1, { isCompleted: false, positionSeconds: 42 });

    expect(await getEnrollment()).toMatchObject({ resumeLessonId: course.lessons[1].id, resumeSeconds: 42 });
  });

  test('keeps both of two concurrent completions', async () => {
    await Promise.all([recordProgress(0), recordProgress(1)]);

    expect((await getEnrollment()).completedLessonIds).toHaveLength(2);
  });

  test('changes only the caller’s enrollment', async () => {
    await recordProgress(0);

    expect((await getEnrollment(coworker)).completedLessonIds).toEqual([]);
  });

  test('is not outranked by progress from a phone whose clock is ahead', async () => {
    await recordProgress(0, { isCompleted: false }, { occurredAt: addMinutes(TEST_NOW, 600) });
    await recordProgress(1, { isCompleted: false });

    expect((await getEnrollment()).resumeLessonId).toBe(course.lessons[1].id);
  });

  test('accepts progress that was queued before the course was archived', async () => {
    await setStatus('archived');
    await recordProgress(0);
    await setStatus('published');

    expect((await getEnrollment()).completedLessonIds).toEqual([course.lessons[0].id]);
  });

  test('answers 404 for a course that was never published', async () => {
    const draft = await createTestCourse(manager, { status: 'draft' });

    await expect(recordProgress(0, { courseId: draft.courseId })).rejects.toMatchObject({ status: 404 });
  });

  test('passes a course with no quiz at the device time of the last completion', async () => {
    await editCourse({ quiz: [] });
    const occurredAt = addMinutes(TEST_NOW, -90);

    await recordProgress(0, {}, { occurredAt });
    await recordProgress(1, {}, { occurredAt });

    expect((await getEnrollment()).passedAt).toBe(occurredAt);
  });
});

describe('quiz', () => {
  test('returns the score and the missed questions, and no correct answer', async () => {
    expect(await submitAnswers([0, 1])).toEqual({ score: 50, isPassed: false, missedQuestionIds: [course.quiz[1].id] });
  });

  test('records a pass', async () => {
    await submitAnswers([0, 0]);

    expect(await getEnrollment()).toMatchObject({ bestScore: 100, passedAt: TEST_NOW });
  });

  test('keeps a pass after a failed retake', async () => {
    await submitAnswers([0, 0]);
    server.clock.advanceMinutes(10);

    await submitAnswers([1, 1]);

    expect(await getEnrollment()).toMatchObject({ bestScore: 100, passedAt: TEST_NOW });
  });

  test.each([[[0]], [[0, 0, 0]], [[0, 2]]])('refuses answers=%j', async (answers) => {
    await expect(submitAnswers(answers)).rejects.toMatchObject({ status: 400, fields: { answers: 'invalid_value' } });
  });

  test('answers 404 for an archived course', async () => {
    await setStatus('archived');

    await expect(submitAnswers([0, 0])).rejects.toMatchObject({ status: 404 });
  });
});

describe('editing a course', () => {
  const changedQuiz = [buildQuestion({ correctOptionIndex: 1 }), buildQuestion({ correctOptionIndex: 1 })];

  test('keeps earlier results', async () => {
    await submitAnswers([0, 0]);

    await editCourse({ quiz: changedQuiz, lessons: [buildLesson()] });

    expect(await getEnrollment()).toMatchObject({ bestScore: 100, passedAt: TEST_NOW });
  });

  test.each([
    ['quiz', changedQuiz],
    ['passPercent', 100],
  ])('refuses answers to the version before a change of %s', async (field, value) => {
    await editCourse({ [field]: value });

    await expect(submitAnswers([0, 0])).rejects.toMatchObject({ status: 409, code: 'quiz_changed' });
  });

  test('grades answers to the new version', async () => {
    await editCourse({ quiz: changedQuiz });

    const [{ quizVersion }] = await listCourses();

    expect((await submitAnswers([1, 1], { quizVersion })).isPassed).toBe(true);
  });

  test('grades a quiz in progress when only the lessons changed', async () => {
    await editCourse({ title: 'Lockout', lessons: [buildLesson()] });

    expect((await submitAnswers([0, 0])).isPassed).toBe(true);
  });

  test('returns the original result for a repeated attemptId', async () => {
    const attemptId = randomUUID();
    const firstResult = await submitAnswers([0, 1], { attemptId });
    await editCourse({ quiz: changedQuiz });

    expect(await submitAnswers([0, 1], { attemptId })).toEqual(firstResult);
  });
});
