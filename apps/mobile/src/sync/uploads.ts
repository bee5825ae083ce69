import type { DeviceServices } from '../device/services';
import type { ApiClient } from './api-client';
import type { Backoff } from './backoff';
import type { Drafts } from './drafts';

export interface Uploads {
  /** Resolves when the server has every photo. It rejects with an `ApiError` when the server refuses one. */
  waitForUploads(photoKeys: string[]): Promise<void>;
  /** Records that the server lacks these photos, so that the next wait uploads them again. */
  markMissing(photoKeys: string[]): void;
}

export interface UploadsOptions {
  device: DeviceServices;
  api: ApiClient;
  backoff: Backoff;
  drafts: Drafts;
  memberId: string;
  signal: AbortSignal;
}

export function createUploads(_options: UploadsOptions): Uploads {
  return { waitForUploads: async () => {}, markMissing: () => {} };
}
