import { ApiError, getMinutesBetween, MINUTES_PER_DAY } from '@car-wash/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getPhotoFileName } from '../device/files';
import type { DeviceServices } from '../device/services';
import type { ApiClient } from './api-client';
import type { Backoff } from './backoff';
import { classifyError } from './classify-error';
import type { Command } from './command';
import { createConcurrencyLimit } from './concurrency-limit';
import type { Drafts } from './drafts';
import { createJsonStore } from './json-store';
import { transferMedia, type MediaTransfer } from './uploads-transfer';

/** More would saturate a weak connection, and time out the outbox's requests. */
const MAX_CONCURRENT_UPLOAD_COUNT = 3;
/** Until a query is refetched, its cached response has no URL for a new photo, and shows the local file. */
const UNUSED_PHOTO_RETENTION_MINUTES = MINUTES_PER_DAY;

/** The field that a photo was taken for. */
export interface CaptureTarget {
  captureId: string;
  /** The photo that a retake replaces. */
  replacedKey?: string;
}

/** A photo in the documents directory. This is its stored format, which holds no path. */
export interface LocalPhoto {
  key: string;
  /** A `queued` photo uploads ahead of its write. A write waits for a `required` one, so it cannot be `discarded`. */
  state: 'queued' | 'required' | 'discarded' | 'uploaded';
  updatedAt: string;
  /** Set until the field has received a photo that was recovered after a restart. */
  unclaimedTarget?: CaptureTarget;
}

export interface UploadAttempt {
  /** From 0 to 1. */
  fraction: number;
  errorCode?: string;
}

export interface UploadsState {
  photos: Record<string, LocalPhoto>;
  /** The current or last attempt, by key. */
  attempts: Record<string, UploadAttempt>;
}

export interface Uploads {
  store: StoreApi<UploadsState>;
  /** Moves a temporary JPEG into the documents directory, and starts its upload. */
  addPhoto(key: string, temporaryUri: string, unclaimedTarget?: CaptureTarget): Promise<void>;
  claimPhoto(key: string): void;
  /** Stops retrying a photo that was removed from its field, unless a write needs it. */
  discardPhoto(key: string): void;
  /** Resolves when the server has every photo. It rejects when an attempt fails, and the caller decides on a retry. */
  waitForUploads(photoKeys: string[]): Promise<void>;
  /** Records that the server lacks these photos, so that the next wait uploads them again. */
  markMissing(photoKeys: string[]): void;
  /** Deletes the files that neither one of `commands` nor a draft refers to. */
  deleteUnusedPhotos(commands: Command[]): void;
  /** Like `deleteUnusedPhotos`, for the photos that are on the server, however recent. */
  deleteUploadedPhotos(commands: Command[]): void;
  /** Makes one attempt to upload a file that is too large to queue. */
  uploadVideo(transfer: MediaTransfer): Promise<void>;
}

export interface UploadsOptions {
  device: DeviceServices;
  api: ApiClient;
  backoff: Backoff;
  drafts: Drafts;
  memberId: string;
  signal: AbortSignal;
}

export function isAwaitingUpload(photo: LocalPhoto | undefined): boolean {
  return photo?.state === 'queued' || photo?.state === 'required';
}

/** Creates one member's durable queue of photos, and resumes their uploads. */
export function createUploads({ device, api, backoff, drafts, memberId, signal }: UploadsOptions): Uploads {
  const storedPhotos = createJsonStore<LocalPhoto>(device.keyValueStore, `photo:${memberId}:`);
  const store = createStore<UploadsState>(() => ({
    photos: Object.fromEntries(storedPhotos.getValues().map((photo) => [photo.key, photo])),
    attempts: {},
  }));
  const runningAttempts = new Map<string, Promise<void>>();
  const runLimited = createConcurrencyLimit(MAX_CONCURRENT_UPLOAD_COUNT);
  const getPhoto = (key: string): LocalPhoto | undefined => store.getState().photos[key];

  function savePhoto(values: Omit<LocalPhoto, 'updatedAt'>): void {
    const photo = { ...values, updatedAt: device.systemClock.getNow() };
    storedPhotos.set(photo.key, photo);
    store.setState(({ photos }) => ({ photos: { ...photos, [photo.key]: photo } }));
  }

  function updatePhoto(key: string, changes: Partial<LocalPhoto>): void {
    const photo = getPhoto(key);
    if (photo) savePhoto({ ...photo, ...changes });
  }

  function deletePhoto(key: string): void {
    device.files.deleteFile(getPhotoFileName(key));
    storedPhotos.remove(key);
    store.setState(({ photos: { [key]: deletedPhoto, ...photos } }) => ({ photos }));
  }

  function setAttempt(key: string, attempt: UploadAttempt): void {
    store.setState(({ attempts }) => ({ attempts: { ...attempts, [key]: attempt } }));
  }

  async function transferPhoto(key: string): Promise<void> {
    if (!isAwaitingUpload(getPhoto(key))) return;
    const fileUri = device.files.getFileUri(getPhotoFileName(key));
    // The server may still have the photo. If not, it refuses the write with `photo_missing`.
    if (fileUri === null) return deletePhoto(key);

    try {
      const onProgress = (fraction: number): void => setAttempt(key, { fraction });
      await transferMedia(device, api, { key, fileUri, signals: [signal], onProgress });
    } catch (error) {
      setAttempt(key, { fraction: 0, errorCode: error instanceof ApiError ? error.code : 'unknown' });
      throw error;
    }
    if (!signal.aborted) updatePhoto(key, { state: 'uploaded' });
  }

  /** Joins the attempt in progress, or starts one. */
  function attemptUpload(key: string): Promise<void> {
    const attempt =
      runningAttempts.get(key) ?? runLimited(() => transferPhoto(key)).finally(() => runningAttempts.delete(key));
    runningAttempts.set(key, attempt);
    return attempt;
  }

  async function uploadInBackground(key: string): Promise<void> {
    const retryDelay = backoff.createDelay();
    while (!signal.aborted && isAwaitingUpload(getPhoto(key))) {
      try {
        await attemptUpload(key);
      } catch (error) {
        // The field shows a refusal from `attempts`, and the write that needs the photo receives it again.
        if (classifyError(error) !== 'transient') return;
        await retryDelay.wait();
      }
    }
  }

  async function waitForUpload(key: string): Promise<void> {
    const photo = getPhoto(key);
    if (!photo || photo.state === 'uploaded') return;
    updatePhoto(key, { state: 'required' });
    await attemptUpload(key);
  }

  function listUnreferencedPhotos(commands: Command[]): LocalPhoto[] {
    const referencingText = JSON.stringify([commands, drafts.getKeys().map((draftKey) => drafts.get(draftKey))]);
    return Object.values(store.getState().photos).filter(
      ({ key, unclaimedTarget }) => !unclaimedTarget && !referencingText.includes(key),
    );
  }

  function deleteUnusedPhotos(commands: Command[]): void {
    for (const { key, updatedAt } of listUnreferencedPhotos(commands)) {
      if (getMinutesBetween(updatedAt, device.systemClock.getNow()) >= UNUSED_PHOTO_RETENTION_MINUTES) deletePhoto(key);
    }
  }

  function deleteUploadedPhotos(commands: Command[]): void {
    for (const { key, state } of listUnreferencedPhotos(commands)) {
      if (state === 'uploaded') deletePhoto(key);
    }
  }

  for (const photo of storedPhotos.getValues().filter(isAwaitingUpload)) void uploadInBackground(photo.key);

  return {
    store,
    async addPhoto(key, temporaryUri, unclaimedTarget) {
      await device.files.importFile(temporaryUri, getPhotoFileName(key));
      savePhoto({ key, state: 'queued', unclaimedTarget });
      void uploadInBackground(key);
    },
    claimPhoto: (key) => updatePhoto(key, { unclaimedTarget: undefined }),
    discardPhoto(key) {
      if (getPhoto(key)?.state === 'queued') updatePhoto(key, { state: 'discarded' });
    },
    async waitForUploads(photoKeys) {
      await Promise.all(photoKeys.map(waitForUpload));
    },
    markMissing: (photoKeys) => photoKeys.forEach((key) => updatePhoto(key, { state: 'required' })),
    deleteUnusedPhotos,
    deleteUploadedPhotos,
    uploadVideo: (transfer) => transferMedia(device, api, { ...transfer, signals: [...transfer.signals, signal] }),
  };
}
