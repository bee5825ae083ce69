import type { Readable } from 'node:stream';

export interface FileStore {
  /** Streams `content` to `key`. A reader sees the whole file or none of it. */
  writeFile(key: string, content: Readable): Promise<void>;
  /** Both ends of `range` are inclusive byte offsets. */
  readFile(key: string, range?: { start: number; end: number }): Readable;
  /** A missing file is not an error. */
  deleteFile(key: string): Promise<void>;
}
