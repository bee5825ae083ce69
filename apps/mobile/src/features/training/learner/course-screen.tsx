import { getCourseProgressPercent, getNextLessonId, type Course } from '@car-wash/domain';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n';
import {
  Button,
  HStack,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  Section,
  SendingPill,
  SPACING,
  Text,
  usePhotoSource,
  VStack,
} from '../../../ui';
import { useIsManager, useIsSending, useRuntime } from '../../session';
import { getCoursePartitionKey } from '../commands';
import { EnrollmentPills, LESSON_ICONS } from '../course-parts';
import { trainingStrings } from '../strings';
import { RouteCourse } from './route-course';

function CourseCard({ course }: { course: Course }): ReactElement {
  const t = useStrings(trainingStrings);
  const coverSource = usePhotoSource(course.cover, 'full');
  const percent = getCourseProgressPercent(course);
  const isSending = useIsSending(getCoursePartitionKey(course.id));
  return (
    <RowGroup>
      {coverSource && (
        <View aria-hidden>
          <Image source={coverSource} alt="" style={styles.cover} />
        </View>
      )}
      <VStack style={styles.summary}>
        <Text variant="heading" role="heading">
          {course.title}
        </Text>
        {course.description ? <Text color="textMuted">{course.description}</Text> : null}
        <HStack gap="md">
          <ProgressBar
            fraction={percent / 100}
            label={t('progress')}
            color={course.enrollment.passedAt ? 'success' : 'primary'}
          />
          <Text variant="caption" color="textMuted" isTabular>
            {percent}%
          </Text>
        </HStack>
        <HStack wraps gap="xs">
          <EnrollmentPills enrollment={course.enrollment} />
          {isSending && <SendingPill />}
        </HStack>
      </VStack>
    </RowGroup>
  );
}

function NextStepButton({ course }: { course: Course }): ReactElement {
  const t = useStrings(trainingStrings);
  const { passedAt, resumeSavedAt, bestScore } = course.enrollment;
  const nextLessonId = getNextLessonId(course);
  const openLesson = (): void => router.push(`/training/${course.id}/lessons/${nextLessonId ?? course.lessonIds[0]}`);

  if (passedAt !== null) return <Button variant="secondary" label={t('review')} onPress={openLesson} />;
  if (nextLessonId === null && course.questionCount > 0) {
    const label = t(bestScore === null ? 'takeQuiz' : 'retake');
    return <Button label={label} onPress={() => router.push(`/training/${course.id}/quiz`)} />;
  }
  return <Button label={t(resumeSavedAt === null ? 'start' : 'resume')} onPress={openLesson} />;
}

function CourseOverview({ course }: { course: Course }): ReactElement {
  const t = useStrings(trainingStrings);
  const { synchronize } = useRuntime();
  const isManager = useIsManager();
  const { completedLessonIds, passedAt } = course.enrollment;

  return (
    <Screen
      title={t('title')}
      actions={[
        isManager && { label: t('manageCourse'), icon: Users, onPress: () => router.push(`/courses/${course.id}`) },
      ]}
      footer={<NextStepButton course={course} />}
      onRefresh={synchronize}
    >
      <CourseCard course={course} />
      <Section title={t('lessons')}>
        <RowGroup>
          {course.lessons.map(({ id, kind, title }) => {
            const isCompleted = completedLessonIds.includes(id);
            return (
              <Row
                key={id}
                icon={isCompleted ? Check : LESSON_ICONS[kind]}
                iconTone={isCompleted ? 'success' : 'primary'}
                title={title}
                caption={isCompleted ? `${t(kind)} · ${t('lessonDone')}` : t(kind)}
                onPress={() => router.push(`/training/${course.id}/lessons/${id}`)}
              />
            );
          })}
          {course.questionCount > 0 && (
            <Row
              icon={passedAt ? Check : ListChecks}
              iconTone={passedAt ? 'success' : 'primary'}
              title={t('quiz')}
              caption={`${t('questionCount', { count: course.questionCount })} · ${t('passMark', { percent: course.passPercent })}`}
              onPress={() => router.push(`/training/${course.id}/quiz`)}
            />
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
}

export function CourseScreen(): ReactElement {
  return <RouteCourse>{(course) => <CourseOverview course={course} />}</RouteCourse>;
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2 },
  summary: { padding: SPACING.lg },
});
