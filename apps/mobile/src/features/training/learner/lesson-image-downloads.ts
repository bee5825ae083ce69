import { listCoursesEndpoint, type Course } from '@car-wash/domain';
import { useEffect, useState } from 'react';
import { useDevice, useIsOnline } from '../../../device/context';
import { getPhotoFileName } from '../../../device/files';
import type { DeviceServices } from '../../../device/services';
import { createConcurrencyLimit } from '../../../sync/concurrency-limit';
import { createJsonStore } from '../../../sync/json-store';
import { useEndpointQuery, useRuntime } from '../../session';

/** Makes the phone's files match the image lessons of `courses`. */
async function synchronizeLessonImages(device: DeviceServices, memberId: string, courses: Course[]): Promise<void> {
  const { files, keyValueStore } = device;
  const downloadedKeys = createJsonStore<true>(keyValueStore, `lesson-image:${memberId}:`);
  const photos = courses.flatMap(({ lessons }) => lessons.flatMap(({ photo }) => photo ?? []));

  for (const key of downloadedKeys.getKeys()) {
    if (photos.some((photo) => photo.key === key)) continue;
    files.deleteFile(getPhotoFileName(key));
    downloadedKeys.remove(key);
  }
  for (const { key, url } of photos) {
    if (url === null || files.getFileUri(getPhotoFileName(key)) !== null) continue;
    downloadedKeys.set(key, true);
    // A failed download is repeated when the connection returns or the courses change.
    await files.downloadFile(url, getPhotoFileName(key)).catch(() => {});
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
    if (!courses || !isOnline) return;
    runSerially(() => synchronizeLessonImages(device, memberId, courses)).catch(device.system.reportError);
  }, [device, memberId, courses, isOnline, runSerially]);

  return null;
}
