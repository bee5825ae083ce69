import type { FileService } from '../../src/device/files';
import type { FakeContext } from './fake-context';

export function createFakeFiles({ openStore }: FakeContext): FileService {
  const dataUris = openStore('files');
  return { getFileUri: (fileName) => dataUris.getString(fileName) ?? null };
}
