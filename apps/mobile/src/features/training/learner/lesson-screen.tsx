import type { Course, Lesson, Photo } from '@car-wash/domain';
import { Image } from 'expo-image';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings, useStrings } from '../../../i18n';
import {
  Button,
  HStack,
  IconButton,
  Notice,
  RADIUS,
  Screen,
  Text,
  Touchable,
  useFeedback,
  useIsAwaitingConnection,
  usePhotoSource,
} from '../../../ui';
import { PhotoViewer } from '../../photos';
import { trainingStrings } from '../strings';
import { VideoFrame } from '../video-frame';
import { RouteCourse } from './route-course';
import { StepBar } from './step-bar';
import { useLessonProgress } from './use-lesson-progress';

const DEFAULT_IMAGE_ASPECT_RATIO = 3 / 2;

function LessonImage({ photo }: { photo: Photo }): ReactElement {
  const t = useStrings(trainingStrings);
  const source = usePhotoSource(photo, 'full');
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_IMAGE_ASPECT_RATIO);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <Notice message={t('imageFailed')} />;
  return (
    <>
      <Touchable aria-label={t('enlargeImage')} onPress={() => setIsViewerOpen(true)}>
        <View aria-hidden>
          <Image
            source={source}
            alt=""
            onLoad={({ source: { width, height } }) => setAspectRatio(width / height || DEFAULT_IMAGE_ASPECT_RATIO)}
            onError={() => setHasFailed(true)}
            style={[styles.image, { aspectRatio }]}
          />
        </View>
      </Touchable>
      {isViewerOpen && <PhotoViewer photos={[photo]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

function LessonPlayer({ course, lesson }: { course: Course; lesson: Lesson }): ReactElement {
  const t = useStrings(trainingStrings);
  const tCommon = useStrings(commonStrings);
  const { showSuccess } = useFeedback();
  const { startSeconds, trackPosition, completeLesson } = useLessonProgress(course, lesson.id);
  const isUnplayable = useIsAwaitingConnection() && lesson.kind === 'video';
  const index = course.lessonIds.indexOf(lesson.id);
  const previousLessonId = course.lessonIds[index - 1];
  const nextLessonId = course.lessonIds[index + 1];
  const { passedAt, completedLessonIds } = course.enrollment;
  const isQuizNext = course.questionCount > 0 && passedAt === null;

  function openNextStep(): void {
    if (nextLessonId) router.setParams({ lessonId: nextLessonId });
    else if (isQuizNext && !isUnplayable) router.replace(`/training/${course.id}/quiz`);
    else router.dismissTo(`/training/${course.id}`);
  }

  function completeAndContinue(): void {
    completeLesson();
    const areOthersCompleted = course.lessonIds.every((id) => id === lesson.id || completedLessonIds.includes(id));
    if (areOthersCompleted && course.questionCount === 0 && passedAt === null) showSuccess(t('finished'));
    openNextStep();
  }

  const lastStepLabel = t(isQuizNext ? 'takeQuiz' : 'finish');
  const footer = (
    <HStack>
      {previousLessonId && (
        <IconButton
          icon={ChevronLeft}
          label={tCommon('previous')}
          background="primaryMuted"
          onPress={() => router.setParams({ lessonId: previousLessonId })}
        />
      )}
      {isUnplayable ? (
        <Button fills variant="secondary" label={t('skip')} onPress={openNextStep} />
      ) : (
        <Button fills label={nextLessonId ? t('nextLesson') : lastStepLabel} onPress={completeAndContinue} />
      )}
    </HStack>
  );

  return (
    <Screen
      title={course.title}
      subtitle={t('lessonPosition', { position: index + 1, total: course.lessons.length })}
      toolbar={<StepBar index={index} stepCount={course.lessons.length} />}
      footer={footer}
    >
      {lesson.photo && <LessonImage photo={lesson.photo} />}
      {lesson.videoUrl && (
        <VideoFrame url={lesson.videoUrl} startSeconds={startSeconds} onPositionChange={trackPosition} />
      )}
      <Text variant="title" role="heading">
        {lesson.title}
      </Text>
      {lesson.content ? <Text style={styles.content}>{lesson.content}</Text> : null}
    </Screen>
  );
}

export function LessonScreen(): ReactElement {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  return (
    <RouteCourse>
      {(course) => {
        const lesson = course.lessons.find(({ id }) => id === lessonId);
        return lesson ? <LessonPlayer key={lesson.id} course={course} lesson={lesson} /> : null;
      }}
    </RouteCourse>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: RADIUS.card },
  content: { fontSize: 18, lineHeight: 27 },
});
