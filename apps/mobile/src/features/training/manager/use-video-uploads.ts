import { ApiError, buildVideoKey, validateVideo } from '@car-wash/domain';
import { useEffect, useState } from 'react';
import { useDevice } from '../../../device/context';
import type { FileService } from '../../../device/files';
import type { VideoFile } from '../../../device/video';
import { generateMediaId } from '../../../sync/uploads-transfer';
import { useMembership, useRuntime } from '../../session';

export type VideoUpload =
  | { status: 'uploading'; fraction: number }
  | { status: 'uploaded'; fileUri: string }
  | { status: 'failed'; errorCode: string; retry?: () => void };

/** The temporary file of a lesson's video, which the editor uploads and previews. */
interface PickedVideo {
  fileUri: string;
  controller: AbortController;
}

export interface VideoUploads {
  uploadsByLessonId: Record<string, VideoUpload | undefined>;
  isUploading: boolean;
  /** Refuses a file that is too large or unsupported without sending anything. */
  startUpload(lessonId: string, file: VideoFile): void;
  cancelUpload(lessonId: string): void;
}

function discardVideo(files: FileService, { fileUri, controller }: PickedVideo): void {
  controller.abort();
  files.deleteTemporaryFile(fileUri);
}

/** Runs the editor's video uploads. They continue while their lesson is collapsed, and end with the editor. */
export function useVideoUploads(onUploaded: (lessonId: string, mediaKey: string) => void): VideoUploads {
  const device = useDevice();
  const { uploads } = useRuntime();
  const { workspace } = useMembership();
  const [uploadsByLessonId, setUploadsByLessonId] = useState<VideoUploads['uploadsByLessonId']>({});
  const [videosByLessonId] = useState(() => new Map<string, PickedVideo>());
  const { files } = device;
  useEffect(() => () => videosByLessonId.forEach((video) => discardVideo(files, video)), [videosByLessonId, files]);

  function setUpload(lessonId: string, upload: VideoUpload | undefined): void {
    setUploadsByLessonId((previousUploads) => ({ ...previousUploads, [lessonId]: upload }));
  }

  function cancelUpload(lessonId: string): void {
    const video = videosByLessonId.get(lessonId);
    if (video) discardVideo(files, video);
    videosByLessonId.delete(lessonId);
    setUpload(lessonId, undefined);
  }

  async function runUpload(lessonId: string, key: string, video: PickedVideo): Promise<void> {
    const { fileUri } = video;
    const { signal } = video.controller;
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) setUpload(lessonId, { status: 'uploading', fraction });
    };
    onProgress(0);
    try {
      await uploads.uploadVideo({ key, fileUri, signals: [signal], onProgress });
      if (signal.aborted) return;
      onUploaded(lessonId, key);
      setUpload(lessonId, { status: 'uploaded', fileUri });
    } catch (error) {
      if (signal.aborted) return;
      const errorCode = error instanceof ApiError ? error.code : 'unknown';
      setUpload(lessonId, { status: 'failed', errorCode, retry: () => void runUpload(lessonId, key, video) });
    }
  }

  return {
    uploadsByLessonId,
    isUploading: Object.values(uploadsByLessonId).some((upload) => upload?.status === 'uploading'),
    startUpload(lessonId, { uri, mimeType }) {
      cancelUpload(lessonId);
      const video = { fileUri: uri, controller: new AbortController() };
      videosByLessonId.set(lessonId, video);
      const validation = validateVideo({ mimeType, byteCount: files.getByteCount(uri) });
      if (validation.status !== 'valid') return setUpload(lessonId, { status: 'failed', errorCode: validation.status });
      void runUpload(lessonId, buildVideoKey(workspace.id, generateMediaId(device), validation.extension), video);
    },
    cancelUpload,
  };
}
