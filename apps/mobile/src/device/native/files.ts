import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FileService } from '../files';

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
  deleteFile(fileName) {
    const file = getDocument(fileName);
    if (file.exists) file.delete();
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
    const sharedFileDirectory = getSharedFileDirectory();
    if (sharedFileDirectory.exists) sharedFileDirectory.delete();
  },
};
