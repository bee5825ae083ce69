import { ApiError, getMediaMimeType, requestUploadUrlEndpoint } from '@car-wash/domain';
import { customRandom, urlAlphabet } from 'nanoid';
import type { FileUpload } from '../device/files';
import type { DeviceServices } from '../device/services';
import { createResponseError, type ApiClient } from './api-client';

const RANDOM_ID_LENGTH = 21;
/** Stalls are counted in intervals, not elapsed time, because iOS suspends timers but continues the upload. */
const STALL_CHECK_INTERVAL_MS = 10_000;
const MAX_STALLED_CHECK_COUNT = 4;

export interface MediaTransfer extends Pick<FileUpload, 'fileUri' | 'onProgress'> {
  key: string;
  /** Each one aborts the transfer. */
  signals: AbortSignal[];
}

export function generateMediaId({ system }: DeviceServices): string {
  return customRandom(urlAlphabet, RANDOM_ID_LENGTH, system.getRandomBytes)();
}

function createNetworkError(key: string, cause: unknown): ApiError {
  return new ApiError(0, { code: 'network_error', message: `The upload of key=${key} failed: ${String(cause)}` });
}

function createUploadError({ status, body }: { status: number; body: string }): ApiError {
  const error = createResponseError(status, body);
  // The next attempt requests a new URL, so an expired one is a timeout.
  return error.code === 'url_expired' ? new ApiError(408, error) : error;
}

/** Makes one attempt to upload a file. It rejects with an `ApiError`, whose status is 0 after a stall or an abort. */
export async function transferMedia(device: DeviceServices, api: ApiClient, transfer: MediaTransfer): Promise<void> {
  const { key, fileUri, signals } = transfer;
  const { url } = await api.call(requestUploadUrlEndpoint, { key, byteCount: device.files.getByteCount(fileUri) });
  if (url === null) return;
  if (signals.some((signal) => signal.aborted)) throw createNetworkError(key, 'aborted');

  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let stalledCheckCount = 0;
  const stallTimer = setInterval(() => {
    if (++stalledCheckCount >= MAX_STALLED_CHECK_COUNT) abortTransfer();
  }, STALL_CHECK_INTERVAL_MS);
  for (const signal of signals) signal.addEventListener('abort', abortTransfer);

  function onProgress(fraction: number): void {
    stalledCheckCount = 0;
    transfer.onProgress(fraction);
  }

  try {
    const response = await device.files
      .uploadFile({ fileUri, url, mimeType: getMediaMimeType(key), signal: controller.signal, onProgress })
      .catch((error: unknown) => Promise.reject(createNetworkError(key, error)));
    if (response.status >= 300) throw createUploadError(response);
  } finally {
    clearInterval(stallTimer);
    for (const signal of signals) signal.removeEventListener('abort', abortTransfer);
  }
}
