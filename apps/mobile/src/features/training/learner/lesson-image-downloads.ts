import { listCoursesEndpoint, type Course } from '@car-wash/domain';
import { useEffect, useState } from 'react';
import { useDevice, useIsOnline } from '../../../device/context';
import { createConcurrencyLimit } from '../../../sync/concurrency-limit';
import { getDownloadedPhotos, type DownloadedPhotos } from '../../../sync/downloaded-photos';
import { useEndpointQuery, useRuntime } from '../../session';

/** Makes the phone's files match the image lessons of `courses`. */
async function synchronizeLessonImages(
  downloadedPhotos: DownloadedPhotos,
  courses: Course[],
  signal: AbortSignal,
): Promise<void> {
  const photos = courses.flatMap(({ lessons }) => lessons.flatMap(({ photo }) => photo ?? []));
  downloadedPhotos.deletePhotosExcept(photos.map(({ key }) => key));
  for (const photo of photos) {
    if (signal.aborted) return;
    // A failed download is repeated when the connection returns or the courses change.
    await downloadedPhotos.downloadPhoto(photo).catch(() => {});
  }
}

/** Downloads every lesson image, so that a lesson that was never opened works offline. */
export function LessonImageDownloads(): null {
  const device = useDevice();
  const isOnline = useIsOnline();
  const { memberId } = useRuntime();
  // The prefetch fills this query. An enabled one would add a request to every refresh of Home.
  const courses = useEndpointQuery(listCoursesEndpoint, {}, { isEnabled: false }).data?.courses;
  const [runSerially] = useState(() => createConcurrencyLimit(1));

  useEffect(() => {
    if (!courses || !isOnline) return undefined;
    const controller = new AbortController();
    const downloadedPhotos = getDownloadedPhotos(device, memberId);
    runSerially(() => synchronizeLessonImages(downloadedPhotos, courses, controller.signal)).catch(
      device.system.reportError,
    );
    return () => controller.abort();
  }, [device, memberId, courses, isOnline, runSerially]);

  return null;
}
