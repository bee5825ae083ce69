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
import { createRoute } from '../../http/route';
import type { ServerFeature } from '../feature';
import { assignCourse, unassignCourse } from './assignments';
import { listManagedCourses, saveCourse, setCourseStatus } from './authoring';
import { getCourse, signLessons, summarizeCourse } from './courses';
import { countLearners, listLearners } from './learner-report';
import { listAssignedCourses, listPublishedCourses, recordLessonProgress, submitQuiz } from './learning';

export const trainingFeature: ServerFeature = {
  routes: [
    createRoute(listCoursesEndpoint, async (context) => ({ courses: await listPublishedCourses(context) })),
    createRoute(listAssignedCoursesEndpoint, async (context) => ({ courses: await listAssignedCourses(context) })),
    createRoute(recordLessonProgressEndpoint, recordLessonProgress),
    createRoute(submitQuizEndpoint, submitQuiz),

    createRoute(listManagedCoursesEndpoint, listManagedCourses),
    createRoute(getManagedCourseEndpoint, async (context, { courseId }) => {
      const course = await getCourse(context, courseId);
      return {
        course: { ...course, ...summarizeCourse(context, course), lessons: signLessons(context, course.lessons) },
        learnerCounts: await countLearners(context, courseId),
      };
    }),
    createRoute(saveCourseEndpoint, saveCourse),
    createRoute(setCourseStatusEndpoint, (context, { courseId, status }) => setCourseStatus(context, courseId, status)),

    createRoute(assignCourseEndpoint, assignCourse),
    createRoute(unassignCourseEndpoint, (context, { courseId, memberId }) =>
      unassignCourse(context, courseId, memberId),
    ),
    createRoute(listCourseLearnersEndpoint, listLearners),
  ],
};
