import { randomUUID } from 'node:crypto';
import {
  assignCourseEndpoint,
  getManagedCourseEndpoint,
  listAssignedCoursesEndpoint,
  listCourseLearnersEndpoint,
  listCoursesEndpoint,
  listManagedCoursesEndpoint,
  recordLessonProgressEndpoint,
  saveCourseEndpoint,
  setCourseStatusEndpoint,
  submitQuizEndpoint,
  unassignCourseEndpoint,
} from '@car-wash/domain';
import { createTestCourse } from '../support/courses';
import { defineAccessCase } from './access-case';

/** Assigns a published course to `staff`, and returns the input that `buildInput` derives from it. */
function arrangeCourse(callerName, buildInput = () => ({})) {
  return async (fixture) => {
    const course = await createTestCourse(fixture.manager);
    const assignment = { memberIds: [fixture.staff.id], siteIds: [], roles: [], dueDate: null };
    await fixture.manager.call(assignCourseEndpoint, { courseId: course.courseId, ...assignment });
    const input = { courseId: course.courseId, ...buildInput({ ...fixture, course, assignment }) };
    return { caller: fixture[callerName], input };
  };
}

// A course belongs to the whole workspace. An assignment belongs to the sites of its member.
export const accessCases = [
  defineAccessCase(listCoursesEndpoint, 'caller', arrangeCourse('staff')),
  defineAccessCase(listAssignedCoursesEndpoint, 'caller', arrangeCourse('staff')),
  defineAccessCase(
    recordLessonProgressEndpoint,
    'workspace',
    arrangeCourse('staff', ({ course }) => ({ lessonId: course.lessons[0].id, isCompleted: true, positionSeconds: 0 })),
  ),
  defineAccessCase(
    submitQuizEndpoint,
    'workspace',
    arrangeCourse('staff', () => ({ attemptId: randomUUID(), quizVersion: 1, answers: [0, 0] })),
  ),
  defineAccessCase(
    listManagedCoursesEndpoint,
    'caller',
    arrangeCourse('manager', () => ({ status: 'published' })),
  ),
  defineAccessCase(getManagedCourseEndpoint, 'workspace', arrangeCourse('manager')),
  defineAccessCase(
    saveCourseEndpoint,
    'workspace',
    arrangeCourse('manager', ({ course }) => course),
  ),
  defineAccessCase(
    setCourseStatusEndpoint,
    'workspace',
    arrangeCourse('manager', () => ({ status: 'archived' })),
  ),
  defineAccessCase(
    assignCourseEndpoint,
    'site',
    arrangeCourse('manager', ({ assignment }) => assignment),
  ),
  defineAccessCase(
    unassignCourseEndpoint,
    'site',
    arrangeCourse('manager', ({ staff }) => ({ memberId: staff.id })),
  ),
  defineAccessCase(listCourseLearnersEndpoint, 'workspace', arrangeCourse('manager')),
];
