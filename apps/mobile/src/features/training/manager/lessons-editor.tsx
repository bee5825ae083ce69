import {
  lessonKindSchema,
  MAX_LESSON_COUNT,
  type AuthoredLesson,
  type Lesson,
  type LessonKind,
} from '@car-wash/domain';
import type { ReactElement } from 'react';
import { useDevice } from '../../../device/context';
import { useStrings } from '../../../i18n';
import { updateItem } from '../../../sync/list-updates';
import { Button, Field, HStack, moveItem, Section, TextField, type BoundField } from '../../../ui';
import { PhotoField } from '../../photos';
import { LESSON_ICONS } from '../course-parts';
import { trainingStrings } from '../strings';
import { useItemErrors, type CourseForm, type ItemErrors } from './course-form';
import { EditorCard, type Expansion } from './editor-card';
import { courseManagerStrings } from './strings';
import type { VideoUploads } from './use-video-uploads';
import { VideoField } from './video-field';

interface LessonMediaProps {
  savedLessons: Lesson[];
  videoUploads: VideoUploads;
}

interface LessonFieldsProps extends LessonMediaProps {
  lesson: AuthoredLesson;
  errors: ItemErrors;
  onChange: (changes: Partial<AuthoredLesson>) => void;
}

function LessonFields({ lesson, errors, savedLessons, videoUploads, onChange }: LessonFieldsProps): ReactElement {
  const t = useStrings(courseManagerStrings);
  const tTraining = useStrings(trainingStrings);
  const savedLesson = savedLessons.find(({ mediaKey }) => mediaKey === lesson.mediaKey);
  return (
    <>
      <TextField
        label={t('lessonTitle')}
        value={lesson.title}
        error={errors.getError('title')}
        onChange={(title) => onChange({ title })}
      />
      {lesson.kind === 'image' && (
        <PhotoField
          allowsLibrary
          label={tTraining('image')}
          entity="course"
          captureId={lesson.id}
          maxCount={1}
          value={lesson.mediaKey ? [lesson.mediaKey] : []}
          savedPhotos={savedLesson?.photo ? [savedLesson.photo] : []}
          error={errors.getError('mediaKey')}
          onChange={([mediaKey = null]) => onChange({ mediaKey })}
        />
      )}
      {lesson.kind === 'video' && (
        <VideoField
          lesson={lesson}
          savedUrl={savedLesson?.videoUrl ?? undefined}
          videoUploads={videoUploads}
          error={errors.getError('mediaKey')}
        />
      )}
      <TextField
        multiline
        label={t(lesson.kind === 'text' ? 'lessonText' : 'caption')}
        isOptional={lesson.kind !== 'text'}
        value={lesson.content}
        error={errors.getError('content')}
        onChange={(content) => onChange({ content })}
      />
    </>
  );
}

interface LessonsEditorProps extends BoundField<AuthoredLesson[]>, LessonMediaProps {
  form: CourseForm;
  expansion: Expansion;
}

export function LessonsEditor(props: LessonsEditorProps): ReactElement {
  const { form, value: lessons, onChange, error, focusRef, expansion, savedLessons, videoUploads } = props;
  const t = useStrings(courseManagerStrings);
  const tTraining = useStrings(trainingStrings);
  const { system } = useDevice();
  const getItemErrors = useItemErrors(form, 'lessons');

  function addLesson(kind: LessonKind): void {
    const id = system.generateUuid();
    onChange([...lessons, { id, kind, title: '', content: '', mediaKey: null }]);
    expansion.expandItem(id);
  }

  function removeLesson(lessonId: string): void {
    videoUploads.cancelUpload(lessonId);
    onChange(form.getValues('lessons').filter(({ id }) => id !== lessonId));
  }

  function getCaption({ id, kind }: AuthoredLesson): string {
    const upload = videoUploads.uploadsByLessonId[id];
    if (upload?.status !== 'uploading') return tTraining(kind);
    return t('uploadingPercent', { percent: Math.floor(upload.fraction * 100) });
  }

  return (
    <Section title={tTraining('lessons')}>
      {lessons.map((lesson, index) => (
        <EditorCard
          key={lesson.id}
          itemId={lesson.id}
          expansion={expansion}
          icon={LESSON_ICONS[lesson.kind]}
          title={lesson.title.trim() || t('untitledLesson', { position: index + 1 })}
          caption={getCaption(lesson)}
          hasErrors={getItemErrors(index).hasErrors || videoUploads.uploadsByLessonId[lesson.id]?.status === 'failed'}
          index={index}
          itemCount={lessons.length}
          removeLabel={t('removeLesson')}
          onMove={(fromIndex, toIndex) => onChange(moveItem(lessons, fromIndex, toIndex))}
          onRemove={() => removeLesson(lesson.id)}
        >
          <LessonFields
            lesson={lesson}
            errors={getItemErrors(index)}
            savedLessons={savedLessons}
            videoUploads={videoUploads}
            onChange={(changes) => onChange(updateItem(lessons, lesson.id, (item) => ({ ...item, ...changes })))}
          />
        </EditorCard>
      ))}
      {lessons.length < MAX_LESSON_COUNT && (
        <Field label={t('addLesson')} error={error} focusRef={lessons.length === 0 ? focusRef : undefined}>
          <HStack wraps>
            {lessonKindSchema.options.map((kind) => (
              <Button
                key={kind}
                fills
                variant="secondary"
                icon={LESSON_ICONS[kind]}
                label={tTraining(kind)}
                accessibilityLabel={t('addLessonOfKind', { kind: tTraining(kind) })}
                onPress={() => addLesson(kind)}
              />
            ))}
          </HStack>
        </Field>
      )}
    </Section>
  );
}
