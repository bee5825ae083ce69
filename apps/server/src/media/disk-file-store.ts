import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './file-store';

export function createDiskFileStore(rootDirectory: string): FileStore {
  return {
    async writeFile(key, content) {
      const filePath = join(rootDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(dirname(filePath), { recursive: true });
      try {
        await pipeline(content, createWriteStream(temporaryPath, { flush: true }));
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    readFile: (key, range) => createReadStream(join(rootDirectory, key), range),
    deleteFile: (key) => rm(join(rootDirectory, key), { force: true }),
  };
}
