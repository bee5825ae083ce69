import type { Photo } from '@car-wash/domain';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useDevice } from '../device/context';
import { getPhotoFileName } from '../device/files';

/** Prefers the phone's own file. A download is cached by key, so an expired URL still shows the photo. */
export function usePhotoSource(photo: Photo | null, size: 'thumbnail' | 'full'): ImageSource | null {
  const { files } = useDevice();
  const key = photo?.key;
  const url = size === 'thumbnail' ? photo?.thumbnailUrl : photo?.url;
  return useMemo(() => {
    if (key === undefined) return null;
    const localUri = files.getFileUri(getPhotoFileName(key));
    if (localUri) return { uri: localUri };
    return url ? { uri: url, cacheKey: `${size}:${key}` } : null;
  }, [files, key, url, size]);
}
