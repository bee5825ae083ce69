import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyLessonProgress,
  applyQuizResult,
  EMPTY_ENROLLMENT,
  getCourseProgressPercent,
  getCoursePublishProblems,
  getEnrollmentStatus,
  getNextLessonId,
  getPassingAnswerCount,
  gradeQuiz,
  removeQuizOption,
} from './rules';

const EARLIER = '2026-07-14T14:00:00.000Z';
const LATER = '2026-07-14T15:00:00.000Z';
const QUESTION = { id: 'q', question: 'Who removes your lock?', options: ['You', 'Anyone'], correctOptionIndex: 0 };
const LESSON = { id: 'a', kind: 'text', title: 'Lockout', content: 'Hang your lock.', mediaKey: null };

const buildCourse = (enrollment = {}, questionCount = 2) => ({
  lessonIds: ['a', 'b', 'c'],
  questionCount,
  enrollment: { ...EMPTY_ENROLLMENT, ...enrollment },
});
const buildCompletion = (lessonId) => ({ lessonId, isCompleted: true, positionSeconds: 0 });

function gradeCorrectCount(correctCount, questionCount, passPercent) {
  const answers = Array.from({ length: questionCount }, (_, index) => (index < correctCount ? 0 : 1));
  return gradeQuiz(Array(questionCount).fill(QUESTION), answers, passPercent);
}

describe('gradeQuiz', () => {
  test('passes a score equal to passPercent', () => {
    expect(gradeCorrectCount(4, 5, 80)).toMatchObject({ score: 80, isPassed: true });
  });

  test('does not round 2 of 3 up to a passPercent of 67', () => {
    expect(gradeCorrectCount(2, 3, 67)).toMatchObject({ score: 66, isPassed: false });
  });

  test('passes exactly from getPassingAnswerCount correct answers', () => {
    const property = fc.property(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 100 }), (count, mark) => {
      const passingCount = getPassingAnswerCount(count, mark);

      expect(gradeCorrectCount(passingCount, count, mark).isPassed).toBe(true);
      expect(gradeCorrectCount(passingCount - 1, count, mark).isPassed).toBe(false);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

test('applyQuizResult keeps the best score and the first pass', () => {
  const enrollment = { ...EMPTY_ENROLLMENT, bestScore: 90, passedAt: EARLIER };

  expect(applyQuizResult(enrollment, { score: 10, isPassed: false }, LATER)).toEqual(enrollment);
});

describe('applyLessonProgress', () => {
  test('is idempotent', () => {
    const enrollment = applyLessonProgress(buildCourse(), buildCompletion('a'), EARLIER);

    expect(applyLessonProgress(buildCourse(enrollment), buildCompletion('a'), EARLIER)).toEqual(enrollment);
  });

  test('keeps a completion when the lesson is opened again', () => {
    const progress = { lessonId: 'a', isCompleted: false, positionSeconds: 5 };

    expect(applyLessonProgress(buildCourse({ completedLessonIds: ['a'] }), progress, LATER)).toMatchObject({
      completedLessonIds: ['a'],
    });
  });

  test('keeps a later resume point', () => {
    const course = buildCourse({ resumeLessonId: 'c', resumeSeconds: 30, resumeSavedAt: LATER });

    expect(applyLessonProgress(course, buildCompletion('a'), EARLIER)).toMatchObject({
      resumeLessonId: 'c',
      resumeSeconds: 30,
    });
  });

  test('ignores a removed lesson', () => {
    expect(applyLessonProgress(buildCourse(), buildCompletion('removed'), LATER)).toEqual(EMPTY_ENROLLMENT);
  });

  test.each([
    [0, LATER],
    [2, null],
  ])('with questionCount=%i, the last completion sets passedAt to %s', (questionCount, expectedPassedAt) => {
    const course = buildCourse({ completedLessonIds: ['a', 'b'] }, questionCount);

    expect(applyLessonProgress(course, buildCompletion('c'), LATER).passedAt).toBe(expectedPassedAt);
  });
});

test.each([
  [{}, 0],
  [{ completedLessonIds: ['a', 'removed'] }, 25],
  [{ completedLessonIds: ['a', 'b', 'c'] }, 75],
  [{ passedAt: LATER }, 100],
])('getCourseProgressPercent maps %j to %i', (enrollment, expectedPercent) => {
  expect(getCourseProgressPercent(buildCourse(enrollment))).toBe(expectedPercent);
});

test.each([
  [{}, 'a'],
  [{ resumeLessonId: 'c' }, 'c'],
  [{ resumeLessonId: 'a', completedLessonIds: ['a'] }, 'b'],
  [{ resumeLessonId: 'removed' }, 'a'],
  [{ completedLessonIds: ['a', 'b', 'c'] }, null],
])('getNextLessonId maps %j to %s', (enrollment, expectedLessonId) => {
  expect(getNextLessonId(buildCourse(enrollment))).toBe(expectedLessonId);
});

test.each([
  [{ dueDate: '2026-07-14' }, 'not_started'],
  [{ resumeSavedAt: EARLIER }, 'in_progress'],
  [{ bestScore: 0 }, 'in_progress'],
  [{ dueDate: '2026-07-13', bestScore: 50 }, 'overdue'],
  [{ dueDate: '2026-07-13', passedAt: LATER }, 'passed'],
])('getEnrollmentStatus maps %j on 2026-07-14 to %s', (enrollment, expectedStatus) => {
  expect(getEnrollmentStatus({ ...EMPTY_ENROLLMENT, ...enrollment }, '2026-07-14')).toBe(expectedStatus);
});

test.each([
  [{}, {}],
  [{ quiz: [] }, {}],
  [{ lessons: [] }, { lessons: 'lesson_required' }],
  [{ lessons: [{ ...LESSON, content: ' ' }] }, { 'lessons.0.content': 'required' }],
  [{ lessons: [{ ...LESSON, kind: 'video' }] }, { 'lessons.0.mediaKey': 'lesson_video_required' }],
  [{ quiz: [{ ...QUESTION, options: ['You', ''] }] }, { 'quiz.0.options.1': 'required' }],
  [{ quiz: [{ ...QUESTION, correctOptionIndex: 2 }] }, { 'quiz.0.correctOptionIndex': 'correct_option_required' }],
])('getCoursePublishProblems maps %j to %j', (values, expectedProblems) => {
  expect(getCoursePublishProblems({ lessons: [LESSON], quiz: [QUESTION], ...values })).toEqual(expectedProblems);
});

test.each([
  [0, 0],
  [1, null],
  [2, 1],
])('removeQuizOption at index %i moves correctOptionIndex from 1 to %s', (removedIndex, expectedIndex) => {
  const question = { ...QUESTION, options: ['a', 'b', 'c'], correctOptionIndex: 1 };

  expect(removeQuizOption(question, removedIndex).correctOptionIndex).toBe(expectedIndex);
});
