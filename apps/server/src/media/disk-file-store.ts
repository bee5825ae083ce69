import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, mkdirSync, type Stats } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './file-store';

/** It is inside the root directory, because a rename is atomic only within one file system. */
const TEMPORARY_DIRECTORY = 'tmp';

async function findFileStats(filePath: string): Promise<Stats | null> {
  try {
    return await stat(filePath);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  const getPath = (key: string): string => join(rootDirectory, key);
  mkdirSync(getPath(TEMPORARY_DIRECTORY), { recursive: true });

  const fileStore: FileStore = {
    async writeTemporaryFile(content) {
      const key = `${TEMPORARY_DIRECTORY}/${randomUUID()}`;
      const output = createWriteStream(getPath(key), { flush: true });
      const closed = new Promise<void>((resolve) => output.once('close', resolve));
      try {
        await pipeline(content, output);
        return key;
      } catch (error) {
        // `pipeline` can reject while the file is still being opened.
        await closed;
        await fileStore.deleteFile(key);
        throw error;
      }
    },
    async editTemporaryFile(key, edit) {
      const handle = await open(getPath(key), 'r+');
      try {
        await edit({
          byteCount: (await handle.stat()).size,
          async read(position, byteCount) {
            const { buffer, bytesRead } = await handle.read(Buffer.alloc(byteCount), 0, byteCount, position);
            return buffer.subarray(0, bytesRead);
          },
          write: async (position, bytes) => void (await handle.write(bytes, 0, bytes.length, position)),
        });
        await handle.sync();
      } finally {
        await handle.close();
      }
    },
    async moveFile(sourceKey, targetKey) {
      await mkdir(dirname(getPath(targetKey)), { recursive: true });
      await rename(getPath(sourceKey), getPath(targetKey));
    },
    async writeFile(key, content) {
      await fileStore.moveFile(await fileStore.writeTemporaryFile(content), key);
    },
    readFile: (key, range) => createReadStream(getPath(key), range),
    getByteCount: async (key) => (await findFileStats(getPath(key)))?.size ?? null,
    async getFreeByteCount() {
      const { bavail: freeBlockCount, bsize: bytesPerBlock } = await statfs(rootDirectory);
      return freeBlockCount * bytesPerBlock;
    },
    deleteFile: (key) => rm(getPath(key), { force: true }),
    async deleteTemporaryFiles(instant) {
      for (const fileName of await readdir(getPath(TEMPORARY_DIRECTORY))) {
        const key = `${TEMPORARY_DIRECTORY}/${fileName}`;
        const stats = await findFileStats(getPath(key));
        if (stats && stats.mtimeMs < Date.parse(instant)) await fileStore.deleteFile(key);
      }
    },
  };
  return fileStore;
}
