import type { FileService } from '../../src/device/files';
import type { FakeContext } from './fake-context';

function decodeDataUri(dataUri: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(dataUri.slice(dataUri.indexOf(',') + 1)), (character) => character.charCodeAt(0));
}

async function encodeDataUri(response: Response): Promise<string> {
  const characters = Array.from(new Uint8Array(await response.arrayBuffer()), (byte) => String.fromCharCode(byte));
  return `data:${response.headers.get('content-type')};base64,${btoa(characters.join(''))}`;
}

/** Stores each file as a data URI. */
export function createFakeFiles({ openStore, fetch }: FakeContext): FileService {
  const dataUris = openStore('files');
  return {
    getFileUri: (fileName) => dataUris.getString(fileName) ?? null,
    getByteCount: (fileUri) => decodeDataUri(fileUri).length,
    importFile: async (temporaryUri, fileName) => dataUris.set(fileName, temporaryUri),
    deleteFile: (fileName) => dataUris.remove(fileName),
    async uploadFile({ fileUri, url, mimeType, signal, onProgress }) {
      const headers = { 'content-type': mimeType };
      onProgress(0.5);
      const response = await fetch(url, { method: 'PUT', headers, body: decodeDataUri(fileUri), signal });
      return { status: response.status, body: await response.text() };
    },
    // A temporary file is only its data URI, and the fake displays and shares files without a cache.
    deleteTemporaryFile: () => {},
    deleteTemporaryFiles: () => {},
    clearCache: async () => {},
    async downloadFile(url, fileName) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`The download of fileName=${fileName} got status=${response.status}`);
      dataUris.set(fileName, await encodeDataUri(response));
    },
  };
}
