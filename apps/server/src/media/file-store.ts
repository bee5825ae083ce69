import type { Readable } from 'node:stream';

export interface EditableFile {
  byteCount: number;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  read(position: number, byteCount: number): Promise<Buffer>;
  write(position: number, bytes: Buffer): Promise<void>;
}

export interface FileStore {
  /** Streams `content` to a new temporary key, and returns that key. A failure leaves no file. */
  writeTemporaryFile(content: AsyncIterable<Buffer>): Promise<string>;
  /** Opens a temporary file for `edit`, which overwrites bytes in place, then flushes it to disk. */
  editTemporaryFile(key: string, edit: (file: EditableFile) => Promise<void>): Promise<void>;
  /** Atomically renames a file, and replaces any file at `targetKey`. */
  moveFile(sourceKey: string, targetKey: string): Promise<void>;
  /** Streams `content` to `key`. A reader sees the whole file or none of it. */
  writeFile(key: string, content: Readable): Promise<void>;
  /** Both ends of `range` are inclusive byte offsets. */
  readFile(key: string, range?: { start: number; end: number }): Readable;
  /** Returns null for a missing file. */
  getByteCount(key: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  /** A missing file is not an error. */
  deleteFile(key: string): Promise<void>;
  /** Deletes the temporary files that a terminated process left, if last written before `instant`. */
  deleteTemporaryFiles(instant: string): Promise<void>;
}
