import type { Photo } from '@car-wash/domain';
import { getPhotoFileName } from '../device/files';
import type { DeviceServices } from '../device/services';
import { createJsonStore } from './json-store';

/** The photos that one member's phone downloads ahead of their use offline. */
export interface DownloadedPhotos {
  /** Does nothing for a photo that the phone already has. */
  downloadPhoto(photo: Photo): Promise<void>;
  deletePhotosExcept(keptKeys: string[]): void;
}

export function getDownloadedPhotos({ files, keyValueStore }: DeviceServices, memberId: string): DownloadedPhotos {
  const storedKeys = createJsonStore<true>(keyValueStore, `downloaded-photo:${memberId}:`);

  return {
    async downloadPhoto({ key, url }) {
      const fileName = getPhotoFileName(key);
      if (url === null || files.getFileUri(fileName) !== null) return;
      storedKeys.set(key, true);
      await files.downloadFile(url, fileName);
      // A sign-out during the download removed the key, but found no file to delete.
      if (!storedKeys.get(key)) files.deleteFile(fileName);
    },
    deletePhotosExcept(keptKeys) {
      for (const key of storedKeys.getKeys().filter((storedKey) => !keptKeys.includes(storedKey))) {
        files.deleteFile(getPhotoFileName(key));
        storedKeys.remove(key);
      }
    },
  };
}
