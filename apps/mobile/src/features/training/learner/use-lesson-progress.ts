import { getNextLessonId, type Course } from '@car-wash/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsScreenVisible, useRuntime } from '../../session';
import { recordLessonProgressCommand } from '../commands';

/** The most playback that is repeated after the app is killed. */
const POSITION_SAVE_INTERVAL_SECONDS = 30;

export interface LessonProgressRecorder {
  startSeconds: number;
  trackPosition(positionSeconds: number): void;
  completeLesson(): void;
}

/** Records the lesson as the resume point when it opens, and its video position as it plays and when it is left. */
export function useLessonProgress(course: Course, lessonId: string): LessonProgressRecorder {
  const { id: courseId, enrollment } = course;
  const { outbox } = useRuntime();
  const isVisible = useIsScreenVisible();
  const isResumeLesson = enrollment.resumeLessonId === lessonId;
  const isCompleted = enrollment.completedLessonIds.includes(lessonId);
  const startSeconds = isResumeLesson ? enrollment.resumeSeconds : 0;
  const unsavedSecondsRef = useRef<number | null>(null);

  function recordProgress(progress: { isCompleted: boolean; positionSeconds: number }): void {
    unsavedSecondsRef.current = null;
    outbox.enqueue(recordLessonProgressCommand, { courseId, lessonId, ...progress });
  }

  const recordOpening = useEffectEvent(() => {
    const isAlreadyNext = enrollment.resumeSavedAt !== null && getNextLessonId(course) === lessonId;
    if (!isAlreadyNext && !isCompleted) recordProgress({ isCompleted: false, positionSeconds: 0 });
  });
  useEffect(() => recordOpening(), []);

  useEffect(() => {
    if (!isVisible) return undefined;
    return () => {
      const positionSeconds = unsavedSecondsRef.current;
      unsavedSecondsRef.current = null;
      if (positionSeconds === null) return;
      outbox.enqueue(recordLessonProgressCommand, { courseId, lessonId, isCompleted: false, positionSeconds });
    };
  }, [isVisible, outbox, courseId, lessonId]);

  return {
    startSeconds,
    trackPosition(seconds) {
      const positionSeconds = Math.floor(seconds);
      if (Math.abs(positionSeconds - startSeconds) >= POSITION_SAVE_INTERVAL_SECONDS) {
        recordProgress({ isCompleted: false, positionSeconds });
      } else {
        unsavedSecondsRef.current = positionSeconds;
      }
    },
    completeLesson: () => recordProgress({ isCompleted: true, positionSeconds: 0 }),
  };
}
