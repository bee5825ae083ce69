import {
  getManagedCourseEndpoint,
  listManagedCoursesEndpoint,
  MAX_PUBLISHED_COURSE_COUNT,
  PAGE_SIZE,
  saveCourseEndpoint,
  setCourseStatusEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildLesson, buildQuestion, createTestCourse } from '../support/courses';
import { createWorkspaceFixture } from '../support/factories';
import { createPhotoKey, createUploadedPhoto } from '../support/photos';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
let manager, owner;

beforeEach(async () => {
  ({ manager, owner } = await createWorkspaceFixture(server));
});

const getCourse = async ({ courseId }) => (await manager.call(getManagedCourseEndpoint, { courseId })).course;
const createCourses = (count) => Promise.all(Array.from({ length: count }, () => createTestCourse(manager)));

describe('publishing', () => {
  test('saves an incomplete draft', async () => {
    const quiz = [buildQuestion({ correctOptionIndex: null })];

    const course = await createTestCourse(manager, { status: 'draft', lessons: [], quiz });

    expect(await getCourse(course)).toMatchObject({ status: 'draft', lessons: [], quiz });
  });

  test('refuses a course with no lessons', async () => {
    await expect(createTestCourse(manager, { lessons: [] })).rejects.toMatchObject({
      code: 'course_incomplete',
      fields: { lessons: 'lesson_required' },
    });
  });

  test('refuses a draft whose question has no correct option', async () => {
    const quiz = [buildQuestion({ correctOptionIndex: null })];
    const { courseId } = await createTestCourse(manager, { status: 'draft', quiz });

    await expect(manager.call(setCourseStatusEndpoint, { courseId, status: 'published' })).rejects.toMatchObject({
      fields: { 'quiz.0.correctOptionIndex': 'correct_option_required' },
    });
  });

  test('refuses more than MAX_PUBLISHED_COURSE_COUNT courses', async () => {
    for (let count = 0; count < MAX_PUBLISHED_COURSE_COUNT; count += 10) await createCourses(10);

    await expect(createTestCourse(manager)).rejects.toMatchObject({ code: 'too_many_courses' });
  });
});

describe('editing', () => {
  test('stores the lessons in the given order', async () => {
    const course = await createTestCourse(manager);
    const lessons = course.lessons.toReversed();

    await manager.call(saveCourseEndpoint, { ...course, lessons, baseRevision: 1 });

    expect((await getCourse(course)).lessons).toMatchObject(lessons);
  });

  test('refuses an edit of a revision that someone else has replaced', async () => {
    const course = await createTestCourse(manager);
    await owner.call(saveCourseEndpoint, { ...course, title: 'Lockout', baseRevision: 1 });

    await expect(manager.call(saveCourseEndpoint, { ...course, baseRevision: 1 })).rejects.toMatchObject({
      code: 'course_changed',
    });
  });

  test('refuses two lessons with one id', async () => {
    const lesson = buildLesson();

    await expect(createTestCourse(manager, { lessons: [lesson, lesson] })).rejects.toMatchObject({ status: 400 });
  });
});

describe('lesson media', () => {
  let mediaKey, course;

  beforeEach(async () => {
    mediaKey = await createUploadedPhoto(server, manager, 'course');
    course = await createTestCourse(manager, { lessons: [buildLesson({ kind: 'image', mediaKey })] });
  });

  const getMediaFile = () =>
    server.database.selectFrom('mediaFiles').selectAll().where('key', '=', mediaKey).executeTakeFirstOrThrow();

  test('stays attached when another manager edits the course', async () => {
    await owner.call(saveCourseEndpoint, { ...course, title: 'Lockout' });

    expect((await getMediaFile()).attachedToId).toBe(course.courseId);
  });

  test('is detached with its lesson', async () => {
    await manager.call(saveCourseEndpoint, { ...course, lessons: [buildLesson()] });

    expect((await getMediaFile()).attachedToId).toBeNull();
  });

  test('supplies the cover', async () => {
    expect((await getCourse(course)).cover.key).toBe(mediaKey);
  });

  test('must be uploaded', async () => {
    const lessons = [buildLesson({ kind: 'image', mediaKey: createPhotoKey(manager, 'course') })];

    await expect(createTestCourse(manager, { lessons })).rejects.toMatchObject({ code: 'photo_missing' });
  });

  test('must match the lesson’s kind', async () => {
    const lessons = [buildLesson({ kind: 'video', mediaKey })];

    await expect(manager.call(saveCourseEndpoint, { ...course, lessons })).rejects.toMatchObject({
      fields: { 'lessons.0.mediaKey': 'invalid_value' },
    });
  });
});

describe('managed course list', () => {
  test('holds only the requested status', async () => {
    await createTestCourse(manager);
    const draft = await createTestCourse(manager, { status: 'draft' });

    expect((await manager.call(listManagedCoursesEndpoint, { status: 'draft' })).items).toMatchObject([
      { id: draft.courseId },
    ]);
  });

  test('returns each course once across pages', async () => {
    const courses = await createCourses(PAGE_SIZE + 1);

    const firstPage = await manager.call(listManagedCoursesEndpoint, { status: 'published' });
    const lastPage = await manager.call(listManagedCoursesEndpoint, {
      status: 'published',
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id).sort()).toEqual(
      courses.map(({ courseId }) => courseId).sort(),
    );
  });
});
