import { listAssignedCoursesEndpoint, listCoursesEndpoint } from '@car-wash/domain';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { Feature } from '../session';
import { recordLessonProgressCommand } from './commands';
import { LessonImageDownloads } from './learner/lesson-image-downloads';
import { TrainingSection } from './learner/training-section';
import { trainingStrings } from './strings';

export const trainingFeature: Feature = {
  commands: [recordLessonProgressCommand],
  prefetch: ({ cache }) =>
    Promise.all([cache.fetchQuery(listCoursesEndpoint, {}), cache.fetchQuery(listAssignedCoursesEndpoint, {})]),
  homeSections: [{ order: 60, Section: TrainingSection }],
  menuItems: [
    {
      group: 'work',
      order: 50,
      label: trainingStrings.getLocalizedText('title'),
      icon: GraduationCap,
      href: '/training',
    },
    {
      group: 'manage',
      order: 50,
      label: trainingStrings.getLocalizedText('manageCourses'),
      icon: BookOpenText,
      href: '/courses',
    },
  ],
  notificationRoutes: { course: (courseId) => `/training/${courseId}` },
  SessionEffects: LessonImageDownloads,
};
