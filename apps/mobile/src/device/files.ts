/** Files in the documents directory. Callers store the file name, because the directory's path can change. */
export interface FileService {
  /** Returns null when the file does not exist. */
  getFileUri(fileName: string): string | null;
}
