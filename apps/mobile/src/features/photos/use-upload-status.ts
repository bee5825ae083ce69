import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { isAwaitingUpload, type UploadsState } from '../../sync/uploads';
import { useRuntime } from '../session';

/** These resolve without anyone's action. */
const RETRIED_ERROR_CODES = [
  'network_error',
  'server_error',
  'service_unavailable',
  'url_expired',
  'too_many_attempts',
];

export type UploadStatus =
  { kind: 'uploaded' | 'waiting' } | { kind: 'uploading'; fraction: number } | { kind: 'failed'; errorCode: string };

function getUploadStatus({ photos, attempts }: UploadsState, key: string): UploadStatus {
  if (!isAwaitingUpload(photos[key])) return { kind: 'uploaded' };
  const { fraction = 0, errorCode } = attempts[key] ?? {};
  if (errorCode === undefined) return { kind: 'uploading', fraction };
  return RETRIED_ERROR_CODES.includes(errorCode) ? { kind: 'waiting' } : { kind: 'failed', errorCode };
}

export function useUploadStatus(key: string): UploadStatus {
  return useStore(
    useRuntime().uploads.store,
    useShallow((state) => getUploadStatus(state, key)),
  );
}

/** Returns the status of the first failed upload among `keys`, or else of the first waiting one. */
export function useBlockedUploadStatus(keys: string[]): UploadStatus | undefined {
  return useStore(
    useRuntime().uploads.store,
    useShallow((state) => {
      const statuses = keys.map((key) => getUploadStatus(state, key));
      return statuses.find(({ kind }) => kind === 'failed') ?? statuses.find(({ kind }) => kind === 'waiting');
    }),
  );
}
