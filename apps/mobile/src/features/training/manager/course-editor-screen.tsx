import { getPassingAnswerCount, type ManagedCourse } from '@car-wash/domain';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useDevice } from '../../../device/context';
import { commonStrings, useStrings } from '../../../i18n';
import { updateItem } from '../../../sync/list-updates';
import {
  Button,
  FormField,
  goBack,
  HStack,
  Notice,
  Screen,
  TextField,
  useCurrentScreenCheck,
  useDiscardConfirmation,
  useFeedback,
} from '../../../ui';
import { RestoredDraftNotice, RoleGuard, useDraftForm, useRuntime } from '../../session';
import { trainingStrings } from '../strings';
import {
  courseFormSchema,
  createBlankCourseValues,
  createCourseValues,
  findInvalidItemId,
  type CourseForm,
  type CourseFormOutput,
} from './course-form';
import type { Expansion } from './editor-card';
import { LessonsEditor } from './lessons-editor';
import { QuizEditor } from './quiz-editor';
import { RouteManagedCourse } from './route-managed-course';
import { courseManagerStrings } from './strings';
import { useSaveCourse } from './use-save-course';
import { useVideoUploads } from './use-video-uploads';

/** A photo that is recovered after a restart reaches its field only if that lesson starts expanded. */
function useExpansion(form: CourseForm): Expansion {
  const { uploads } = useRuntime();
  const [state, setState] = useState(() => {
    const captureIds = Object.values(uploads.store.getState().photos).map((photo) => photo.unclaimedTarget?.captureId);
    const lesson = form.getValues('lessons').find(({ id }) => captureIds.includes(id));
    return { itemId: lesson?.id ?? null, requestCount: 0 };
  });
  return { ...state, expandItem: (itemId) => setState({ itemId, requestCount: state.requestCount + 1 }) };
}

function PassMarkField({ form }: { form: CourseForm }): ReactNode {
  const t = useStrings(courseManagerStrings);
  const [quiz, passPercentText] = useWatch({ control: form.control, name: ['quiz', 'passPercent'] });
  const passPercent = courseFormSchema.shape.passPercent.safeParse(passPercentText).data;
  // An invalid value stays on screen, so that it can be corrected.
  if (quiz.length === 0 && passPercent !== undefined) return null;

  const hint =
    passPercent &&
    t('passingAnswers', { correct: getPassingAnswerCount(quiz.length, passPercent), total: quiz.length });

  return (
    <FormField form={form} name="passPercent">
      {(field) => <TextField {...field} label={t('passMark')} hint={hint || undefined} inputMode="numeric" unit="%" />}
    </FormField>
  );
}

interface EditorFooterProps {
  form: CourseForm;
  isPublished: boolean;
  isUploading: boolean;
  onSave: (status: CourseFormOutput['status']) => Promise<void>;
}

function EditorFooter({ form, isPublished, isUploading, onSave }: EditorFooterProps): ReactElement {
  const t = useStrings(courseManagerStrings);
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const isDisabled = isUploading || isSubmitting;
  return (
    <>
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
      {isUploading && <Notice tone="neutral" icon={Info} message={t('waitForUpload')} />}
      <HStack wraps align="stretch">
        {!isPublished && (
          <Button
            fills
            variant="secondary"
            label={t('saveDraft')}
            isDisabled={isDisabled}
            onPress={() => onSave('draft')}
          />
        )}
        <Button
          fills
          label={t(isPublished ? 'saveChanges' : 'publish')}
          isDisabled={isDisabled}
          onPress={() => onSave('published')}
        />
      </HStack>
    </>
  );
}

/** Without `course`, it creates one. */
function CourseEditor({ course }: { course?: ManagedCourse }): ReactElement {
  const t = useStrings(courseManagerStrings);
  const tCommon = useStrings(commonStrings);
  const tTraining = useStrings(trainingStrings);
  const { system } = useDevice();
  const { showSuccess } = useFeedback();
  const isCurrentScreen = useCurrentScreenCheck();
  const saveCourse = useSaveCourse();
  const [newCourseId] = useState(() => system.generateUuid());
  const defaultValues = course ? createCourseValues(course) : createBlankCourseValues(newCourseId);
  const form = useDraftForm(`course:${course?.id ?? 'new'}`, courseFormSchema, defaultValues);

  const expansion = useExpansion(form);
  const videoUploads = useVideoUploads((lessonId, mediaKey) => {
    const lessons = updateItem(form.getValues('lessons'), lessonId, (lesson) => ({ ...lesson, mediaKey }));
    form.setValue('lessons', lessons, { shouldValidate: form.getFieldState('lessons').invalid });
  });
  const isPublished = course?.status === 'published';
  // The draft keeps everything except an upload in progress.
  useDiscardConfirmation(videoUploads.isUploading, () => false);

  async function submitCourse(status: CourseFormOutput['status']): Promise<void> {
    form.setValue('status', status);
    await form.submit(async (values) => {
      await saveCourse(values);
      showSuccess(status === 'published' && !isPublished ? t('coursePublished') : tCommon('saved'));
      if (!isCurrentScreen()) return;
      if (course) goBack();
      else router.replace(`/courses/${values.courseId}`);
    });
    const invalidItemId = findInvalidItemId(form);
    if (invalidItemId && !form.getFieldState('title').invalid) expansion.expandItem(invalidItemId);
  }

  function discardDraft(): void {
    Object.keys(videoUploads.uploadsByLessonId).forEach(videoUploads.cancelUpload);
    form.discardDraft();
  }

  return (
    <Screen
      needsConnection
      title={course ? t('editCourse') : tTraining('newCourse')}
      footer={
        <EditorFooter
          form={form}
          isPublished={isPublished}
          isUploading={videoUploads.isUploading}
          onSave={submitCourse}
        />
      }
    >
      <RestoredDraftNotice isRestored={form.isRestored} onDiscard={discardDraft} />
      <FormField form={form} name="title">
        {(field) => <TextField {...field} label={t('courseTitle')} placeholder={t('courseTitleExample')} />}
      </FormField>
      <FormField form={form} name="description">
        {(field) => <TextField {...field} multiline isOptional label={t('description')} />}
      </FormField>
      <FormField form={form} name="lessons">
        {(field) => (
          <LessonsEditor
            {...field}
            form={form}
            expansion={expansion}
            savedLessons={course?.lessons ?? []}
            videoUploads={videoUploads}
          />
        )}
      </FormField>
      <FormField form={form} name="quiz">
        {(field) => <QuizEditor {...field} form={form} expansion={expansion} />}
      </FormField>
      <PassMarkField form={form} />
      {isPublished && <Notice tone="neutral" icon={Info} message={t('earlierResultsKept')} />}
    </Screen>
  );
}

export function NewCourseScreen(): ReactElement {
  return (
    <RoleGuard minimumRole="manager">
      <CourseEditor />
    </RoleGuard>
  );
}

export function EditCourseScreen(): ReactElement {
  const t = useStrings(courseManagerStrings);
  return (
    <RouteManagedCourse title={t('editCourse')}>{({ course }) => <CourseEditor course={course} />}</RouteManagedCourse>
  );
}
