import {
  applyLessonProgress,
  listAssignedCoursesEndpoint,
  listCoursesEndpoint,
  recordLessonProgressEndpoint,
  type CourseSummary,
  type LessonProgress,
} from '@car-wash/domain';
import { defineOutboxCommand, type Command } from '../../sync/command';
import { updateItem } from '../../sync/list-updates';
import { trainingStrings } from './strings';

export function getCoursePartitionKey(courseId: string): string {
  return `course:${courseId}`;
}

function applyProgressCommand<Item extends CourseSummary>(
  { courses }: { courses: Item[] },
  { input, occurredAt }: Command<LessonProgress & { courseId: string }>,
): { courses: Item[] } {
  return {
    courses: updateItem(courses, input.courseId, (course) => ({
      ...course,
      enrollment: applyLessonProgress(course, input, occurredAt),
    })),
  };
}

export const recordLessonProgressCommand = defineOutboxCommand(recordLessonProgressEndpoint, {
  getPartitionKey: ({ courseId }) => getCoursePartitionKey(courseId),
  describe: (_command, language) => ({ title: trainingStrings.translate(language, 'lessonProgress') }),
  getUpdates: (defineUpdate) => [
    defineUpdate(listCoursesEndpoint, applyProgressCommand),
    defineUpdate(listAssignedCoursesEndpoint, applyProgressCommand),
  ],
});
