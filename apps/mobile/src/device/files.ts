export interface FileUpload {
  fileUri: string;
  url: string;
  mimeType: string;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Files in the documents directory. Callers store the file name, because the directory's path can change. */
export interface FileService {
  /** Returns null when the file does not exist. */
  getFileUri(fileName: string): string | null;
  getByteCount(fileUri: string): number;
  /** Moves a temporary file, which the system could purge, into the documents directory. */
  importFile(temporaryUri: string, fileName: string): Promise<void>;
  /** A missing file is not an error. */
  deleteFile(fileName: string): void;
  /** Streams a file as the body of a PUT. It resolves for every HTTP status, and rejects when no response arrives. */
  uploadFile(upload: FileUpload): Promise<{ status: number; body: string }>;
  /** The file exists only once it is complete. */
  downloadFile(url: string, fileName: string): Promise<void>;
  /** Deletes a photo or video from the camera or the picker. A missing file is not an error. */
  deleteTemporaryFile(temporaryUri: string): void;
  /** Deletes every such file, including those that a killed app left. */
  deleteTemporaryFiles(): void;
  /** Deletes the photos that were cached for display, and the documents that were shared. */
  clearCache(): Promise<void>;
}

/** Returns the name under which the phone stores the photo with this key. */
export function getPhotoFileName(photoKey: string): string {
  return photoKey.slice(photoKey.lastIndexOf('/') + 1);
}
