import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FileService } from '../files';

/** Where expo-image-picker and expo-image-manipulator write their output, in the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function getDocument(fileName: string): File {
  return new File(Paths.document, fileName);
}

/** A shared file outlives its share sheet, because the receiving app can read it later. */
export function getSharedFileDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export const fileService: FileService = {
  getFileUri(fileName) {
    const file = getDocument(fileName);
    return file.exists ? file.uri : null;
  },
  getByteCount: (fileUri) => new File(fileUri).size,
  importFile: (temporaryUri, fileName) => new File(temporaryUri).move(getDocument(fileName)),
  deleteFile: (fileName) => deleteIfExists(getDocument(fileName)),
  deleteTemporaryFile(temporaryUri) {
    const file = new File(temporaryUri);
    // A file elsewhere belongs to the member's photo library.
    if (file.uri.startsWith(Paths.cache.uri)) deleteIfExists(file);
  },
  deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },
  uploadFile: ({ fileUri, url, mimeType, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': mimeType },
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
  async downloadFile(url, fileName) {
    // On Android, a failed download leaves a partial file at its destination.
    const download = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { idempotent: true });
    await download.move(getDocument(fileName), { overwrite: true });
  },
  async clearCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    deleteIfExists(getSharedFileDirectory());
  },
};
