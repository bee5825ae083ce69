import { randomUUID } from 'node:crypto';
import { saveCourseEndpoint, type AuthoredLesson, type AuthoredQuestion, type EndpointInput } from '@car-wash/domain';
import type { TestMember } from './factories';

export type CourseInput = EndpointInput<typeof saveCourseEndpoint>;

export function buildLesson(values: Partial<AuthoredLesson> = {}): AuthoredLesson {
  const defaults = { title: 'Stop the conveyor', content: 'Press the red button.', mediaKey: null };
  return { id: randomUUID(), kind: 'text', ...defaults, ...values };
}

/** By default the first option is the correct one. */
export function buildQuestion(values: Partial<AuthoredQuestion> = {}): AuthoredQuestion {
  const defaults = { question: 'Who removes your lock?', options: ['Only you', 'Anyone'], correctOptionIndex: 0 };
  return { id: randomUUID(), ...defaults, ...values };
}

/** Saves a published course with two text lessons and two questions, and returns the input of that request. */
export async function createTestCourse(author: TestMember, values: Partial<CourseInput> = {}): Promise<CourseInput> {
  const course: CourseInput = {
    courseId: randomUUID(),
    status: 'published',
    baseRevision: null,
    title: 'Lockout and tagout',
    description: '',
    lessons: [buildLesson(), buildLesson({ title: 'Hang your lock', content: 'Keep the key in your pocket.' })],
    quiz: [buildQuestion(), buildQuestion({ question: 'What comes last?', options: ['Try to start it', 'Lunch'] })],
    passPercent: 80,
    ...values,
  };
  await author.call(saveCourseEndpoint, course);
  return course;
}
