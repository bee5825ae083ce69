import { randomUUID } from 'node:crypto';
import {
  assignCourseEndpoint,
  getEnrollmentStatus,
  getManagedCourseEndpoint,
  listAssignedCoursesEndpoint,
  listCourseLearnersEndpoint,
  PAGE_SIZE,
  recordLessonProgressEndpoint,
  setCourseStatusEndpoint,
  submitQuizEndpoint,
  unassignCourseEndpoint,
} from '@car-wash/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestCourse } from '../support/courses';
import {
  createTestMember,
  createWorkspaceFixture,
  deactivateTestMember,
  getTestInstant,
  listNotifications,
} from '../support/factories';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
let workspace, site, otherSite, owner, manager, staff, coworker, technician, otherSiteStaff, courseId, lessons;

beforeEach(async () => {
  ({ workspace, site, otherSite, owner, manager, staff, coworker, technician, otherSiteStaff } =
    await createWorkspaceFixture(server));
  ({ courseId, lessons } = await createTestCourse(manager));
});

const assignCourse = (values, caller = manager) =>
  caller.call(assignCourseEndpoint, { courseId, memberIds: [], siteIds: [], roles: [], dueDate: null, ...values });
const listLearners = (values, caller = manager) => caller.call(listCourseLearnersEndpoint, { courseId, ...values });
const listLearnerNames = async (values, caller) =>
  (await listLearners(values, caller)).items.map(({ member }) => member.name);
const listAssignedCourses = async () => (await staff.call(listAssignedCoursesEndpoint, {})).courses;
const passQuiz = (member) =>
  member.call(submitQuizEndpoint, { courseId, attemptId: randomUUID(), quizVersion: 1, answers: [0, 0] });
const completeLesson = (member) =>
  member.call(recordLessonProgressEndpoint, {
    courseId,
    lessonId: lessons[0].id,
    isCompleted: true,
    positionSeconds: 0,
  });

describe('audience', () => {
  test('of a site is its members', async () => {
    await assignCourse({ siteIds: [otherSite.id] }, owner);

    expect(await listLearnerNames({}, owner)).toEqual(['Marcus Lee', 'Priya Shah']);
  });

  test('of a role is limited to the caller’s sites', async () => {
    await assignCourse({ roles: ['staff'] });

    expect(await listLearnerNames({}, owner)).toEqual(['Ana Ruiz', 'Luis Ortega', 'Theo Banks']);
  });

  test('of a site and roles is their intersection, plus the named members', async () => {
    await assignCourse({ siteIds: [site.id], roles: ['technician', 'manager'], memberIds: [otherSiteStaff.id] }, owner);

    expect(await listLearnerNames({}, owner)).toEqual(['Dana Moss', 'Priya Shah', 'Theo Banks']);
  });

  test('cannot be another manager’s site', async () => {
    await expect(assignCourse({ siteIds: [otherSite.id] })).rejects.toMatchObject({ status: 404 });
  });

  test('cannot be empty', async () => {
    await expect(assignCourse({})).rejects.toMatchObject({ code: 'course_audience_empty' });
  });
});

describe('assignment', () => {
  test('is refused for a draft', async () => {
    await manager.call(setCourseStatusEndpoint, { courseId, status: 'draft' });

    await expect(assignCourse({ memberIds: [staff.id] })).rejects.toMatchObject({ code: 'course_not_published' });
  });

  test('is refused with a due date in the past', async () => {
    await expect(assignCourse({ memberIds: [staff.id], dueDate: '2026-07-13' })).rejects.toMatchObject({
      fields: { dueDate: 'due_date_in_past' },
    });
  });

  test('notifies the member', async () => {
    await assignCourse({ memberIds: [staff.id] });

    expect(await listNotifications(server, staff)).toEqual([
      { kind: 'training', refType: 'course', refId: courseId, title: 'Training assigned: Lockout and tagout' },
    ]);
  });

  test('does not notify again when nothing changed', async () => {
    await assignCourse({ memberIds: [staff.id] });
    await server.database.deleteFrom('notifications').where('memberId', '=', staff.id).execute();

    await assignCourse({ siteIds: [site.id] });

    expect(await listNotifications(server, staff)).toEqual([]);
  });

  test('does not notify a member who has passed', async () => {
    await passQuiz(staff);

    await assignCourse({ memberIds: [staff.id] });

    expect(await listNotifications(server, staff)).toEqual([]);
  });

  test('keeps the progress when it is cancelled', async () => {
    await assignCourse({ memberIds: [staff.id], dueDate: '2026-07-20' });
    await completeLesson(staff);

    await manager.call(unassignCourseEndpoint, { courseId, memberId: staff.id });

    expect((await listLearners()).items).toMatchObject([
      { enrollment: { isAssigned: false, dueDate: null, completedLessonIds: [lessons[0].id] } },
    ]);
  });
});

describe('Home section', () => {
  beforeEach(() => assignCourse({ memberIds: [staff.id], dueDate: '2026-07-20' }));

  test('holds an assigned course with its due date', async () => {
    expect(await listAssignedCourses()).toMatchObject([{ id: courseId, enrollment: { dueDate: '2026-07-20' } }]);
  });

  test.each([
    ['passed', () => passQuiz(staff)],
    ['archived', () => manager.call(setCourseStatusEndpoint, { courseId, status: 'archived' })],
    ['unassigned', () => manager.call(unassignCourseEndpoint, { courseId, memberId: staff.id })],
  ])('omits a course that is %s', async (_name, changeCourse) => {
    await changeCourse();

    expect(await listAssignedCourses()).toEqual([]);
  });
});

describe('learner report', () => {
  beforeEach(async () => {
    await assignCourse({ memberIds: [staff.id, coworker.id], dueDate: '2026-07-14' });
    await assignCourse({ memberIds: [manager.id, otherSiteStaff.id] }, owner);
    await passQuiz(staff);
    await completeLesson(technician);
    server.clock.setNow(getTestInstant('2026-07-15 00:00'));
  });

  test('counts the learners of the caller’s sites by status', async () => {
    const { learnerCounts } = await manager.call(getManagedCourseEndpoint, { courseId });

    expect(learnerCounts).toEqual({ passed: 1, overdue: 1, in_progress: 1, not_started: 1 });
  });

  test('computes the same status as getEnrollmentStatus', async () => {
    const { items } = await listLearners();

    expect(items.map(({ status }) => status)).toEqual(
      items.map(({ enrollment }) => getEnrollmentStatus(enrollment, '2026-07-15')),
    );
  });

  test('filters by status', async () => {
    expect(await listLearnerNames({ status: 'overdue' })).toEqual(['Luis Ortega']);
  });

  test('shows nobody as overdue until the due date ends in the workspace timezone', async () => {
    server.clock.setNow(getTestInstant('2026-07-14 23:59'));

    expect(await listLearnerNames({ status: 'overdue' })).toEqual([]);
  });

  test('omits a deactivated member', async () => {
    await deactivateTestMember(server, coworker);

    expect(await listLearnerNames()).toEqual(['Ana Ruiz', 'Dana Moss', 'Theo Banks']);
  });

  test('returns each of many members with one name once across pages', async () => {
    for (let index = 0; index < PAGE_SIZE; index++) {
      await createTestMember(server, workspace.id, { name: 'Jo | Park', sites: [site] });
    }
    await assignCourse({ siteIds: [site.id] });

    const firstPage = await listLearners();
    const lastPage = await listLearners({ cursor: firstPage.nextCursor });

    const memberIds = [...firstPage.items, ...lastPage.items].map(({ member }) => member.id);
    expect([memberIds.length, new Set(memberIds).size]).toEqual([PAGE_SIZE + 4, PAGE_SIZE + 4]);
  });
});
