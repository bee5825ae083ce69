import { MAX_VIDEO_MEGABYTES, type AuthoredLesson } from '@car-wash/domain';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useDevice } from '../../../device/context';
import type { VideoFile } from '../../../device/video';
import { commonStrings, translateErrorCode, useLocale, useStrings } from '../../../i18n';
import { Button, Field, HStack, Pill, ProgressBar, Text, TextButton } from '../../../ui';
import { useCameraPermission } from '../../photos';
import { trainingStrings } from '../strings';
import { VideoFrame } from '../video-frame';
import { courseManagerStrings } from './strings';
import type { VideoUploads } from './use-video-uploads';

interface VideoFieldProps {
  lesson: AuthoredLesson;
  /** The URL of `lesson.mediaKey`, if the saved course has that video. */
  savedUrl: string | undefined;
  videoUploads: VideoUploads;
  error: string | undefined;
}

export function VideoField({ lesson, savedUrl, videoUploads, error }: VideoFieldProps): ReactElement {
  const t = useStrings(courseManagerStrings);
  const tCommon = useStrings(commonStrings);
  const label = useStrings(trainingStrings)('video');
  const { language } = useLocale();
  const { video } = useDevice();
  const requestCameraPermission = useCameraPermission();
  const upload = videoUploads.uploadsByLessonId[lesson.id];

  async function uploadVideo(getFile: () => Promise<VideoFile | null>): Promise<void> {
    const file = await getFile();
    if (file) videoUploads.startUpload(lesson.id, file);
  }

  async function recordVideo(): Promise<void> {
    if (await requestCameraPermission()) await uploadVideo(video.recordVideo);
  }

  if (upload?.status === 'uploading') {
    return (
      <Field label={label}>
        <ProgressBar fraction={upload.fraction} label={t('uploadingVideo')} />
        <HStack justify="space-between">
          <Text variant="caption" color="textMuted" isTabular>
            {t('uploadingPercent', { percent: Math.floor(upload.fraction * 100) })}
          </Text>
          <TextButton label={tCommon('cancel')} onPress={() => videoUploads.cancelUpload(lesson.id)} />
        </HStack>
      </Field>
    );
  }

  const previewUrl = upload?.status === 'uploaded' ? upload.fileUri : savedUrl;
  const failure = upload?.status === 'failed' ? upload : undefined;
  return (
    <Field
      label={label}
      hint={t('videoHint', { megabytes: MAX_VIDEO_MEGABYTES })}
      error={failure ? translateErrorCode(language, failure.errorCode) : error}
    >
      {previewUrl && <VideoFrame key={lesson.mediaKey} url={previewUrl} />}
      {lesson.mediaKey !== null && (
        <HStack>
          <Pill tone="success" icon={Check} label={t('videoReady')} />
        </HStack>
      )}
      {failure?.retry && <Button size="compact" icon={RotateCcw} label={tCommon('retry')} onPress={failure.retry} />}
      <HStack wraps>
        <Button fills variant="secondary" icon={Video} label={t('recordVideo')} onPress={recordVideo} />
        <Button
          fills
          variant="secondary"
          icon={Images}
          label={t('pickVideo')}
          onPress={() => uploadVideo(video.pickVideo)}
        />
      </HStack>
    </Field>
  );
}
