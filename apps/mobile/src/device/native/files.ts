import { File, Paths } from 'expo-file-system';
import type { FileService } from '../files';

export const fileService: FileService = {
  getFileUri(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.uri : null;
  },
};
