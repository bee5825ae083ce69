import { getCourseProgressPercent, type CourseSummary, type Enrollment, type LessonKind } from '@car-wash/domain';
import Check from 'lucide-react-native/icons/check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import TextIcon from 'lucide-react-native/icons/text-align-start';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useStrings } from '../../i18n';
import { HStack, IconTile, Pill, ProgressBar, SUMMARY_PICTURE_SIZE, Text, type IconComponent } from '../../ui';
import { PhotoThumbnail } from '../photos/photo-thumbnail';
import { trainingStrings } from './strings';

export const LESSON_ICONS: Record<LessonKind, IconComponent> = { text: TextIcon, image: ImageIcon, video: Play };

export function CourseCover({ course }: { course: Pick<CourseSummary, 'cover'> }): ReactElement {
  return course.cover ? (
    <PhotoThumbnail photo={course.cover} size={SUMMARY_PICTURE_SIZE} />
  ) : (
    <IconTile icon={GraduationCap} size={SUMMARY_PICTURE_SIZE} />
  );
}

/** Returns a function that gives `3 lessons · 4 questions`. */
export function useCourseSizeText(): (course: Pick<CourseSummary, 'lessonIds' | 'questionCount'>) => string {
  const t = useStrings(trainingStrings);
  return ({ lessonIds, questionCount }) => {
    const lessonText = t('lessonCount', { count: lessonIds.length });
    return questionCount > 0 ? `${lessonText} · ${t('questionCount', { count: questionCount })}` : lessonText;
  };
}

function DuePill({ dueDate }: { dueDate: string }): ReactElement {
  const t = useStrings(trainingStrings);
  const format = useFormat();
  const today = format.getToday();
  const dateText = format.formatDate(dueDate, 'monthDay');
  if (dueDate < today) return <Pill tone="danger" label={`${t('overdue')} · ${dateText}`} />;
  return dueDate === today ? (
    <Pill tone="warning" label={t('dueToday')} />
  ) : (
    <Pill label={t('due', { date: dateText })} />
  );
}

/** The pass with its score, or else the due date and the best score so far. */
export function EnrollmentPills({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const t = useStrings(trainingStrings);
  const { passedAt, bestScore, dueDate } = enrollment;
  if (passedAt !== null) {
    const label = bestScore === null ? t('passed') : t('passedWithScore', { score: bestScore });
    return <Pill tone="success" icon={Check} label={label} />;
  }
  return (
    <>
      {dueDate !== null && <DuePill dueDate={dueDate} />}
      {bestScore !== null && <Pill label={t('bestScore', { score: bestScore })} />}
    </>
  );
}

/** Renders nothing for a course that is passed or has no completed lesson. */
export function CourseProgress({ course }: { course: Omit<CourseSummary, 'id' | 'title' | 'cover'> }): ReactNode {
  const t = useStrings(trainingStrings);
  const percent = getCourseProgressPercent(course);
  if (percent === 0 || course.enrollment.passedAt !== null) return null;
  return (
    <HStack style={styles.progress}>
      <ProgressBar fraction={percent / 100} label={t('progress')} />
      <Text variant="caption" color="textMuted" isTabular>
        {percent}%
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({ progress: { width: '100%' } });
