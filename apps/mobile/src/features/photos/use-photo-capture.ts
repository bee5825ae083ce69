import { buildPhotoKey, type MediaEntity } from '@car-wash/domain';
import { useLocalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../device/context';
import { generateMediaId } from '../../sync/uploads-transfer';
import { useMembership, useRuntime } from '../session';
import { OPEN_CAPTURE_DRAFT_KEY, type OpenCapture } from './open-capture';
import { useCameraPermission } from './use-camera-permission';

export interface PhotoCaptureOptions {
  entity: MediaEntity;
  /** A stable name of the field. A photo that is recovered after a restart goes to the field with this name. */
  captureId: string;
  onCaptured: (key: string, replacedKey?: string) => void;
}

export interface PhotoActions {
  takePhoto(replacedKey?: string): Promise<void>;
  pickPhoto(): Promise<void>;
}

/** Returns the route's parameters, without those that its pathname already holds. */
function useQueryParams(): OpenCapture['params'] {
  const segments: string[] = useSegments();
  const params = Object.entries(useLocalSearchParams());
  return Object.fromEntries(params.filter(([name]) => !segments.includes(`[${name}]`)));
}

export function usePhotoActions({ entity, captureId, onCaptured }: PhotoCaptureOptions): PhotoActions {
  const device = useDevice();
  const { drafts, uploads } = useRuntime();
  const { workspace } = useMembership();
  const requestCameraPermission = useCameraPermission();
  const pathname = usePathname();
  const params = useQueryParams();
  const recoveredPhoto = useStore(uploads.store, ({ photos }) =>
    Object.values(photos).find(({ unclaimedTarget }) => unclaimedTarget?.captureId === captureId),
  );

  // The field's value can change while the camera is open.
  const onCapturedRef = useRef(onCaptured);
  useEffect(() => {
    onCapturedRef.current = onCaptured;
  });

  useEffect(() => {
    if (!recoveredPhoto) return undefined;
    // The effects of the enclosing form, such as its draft subscription, run after this one.
    const timeout = setTimeout(() => {
      onCapturedRef.current(recoveredPhoto.key, recoveredPhoto.unclaimedTarget?.replacedKey);
      uploads.claimPhoto(recoveredPhoto.key);
    });
    return () => clearTimeout(timeout);
  }, [recoveredPhoto, uploads]);

  async function capturePhoto(getTemporaryUri: () => Promise<string | null>, replacedKey?: string): Promise<void> {
    const key = buildPhotoKey(workspace.id, entity, generateMediaId(device));
    const capture: OpenCapture = { key, target: { captureId, replacedKey }, pathname, params };
    drafts.set(OPEN_CAPTURE_DRAFT_KEY, capture);
    try {
      const temporaryUri = await getTemporaryUri();
      if (temporaryUri === null) return;
      await uploads.addPhoto(key, temporaryUri);
      onCapturedRef.current(key, replacedKey);
    } finally {
      drafts.remove(OPEN_CAPTURE_DRAFT_KEY);
    }
  }

  return {
    async takePhoto(replacedKey) {
      if (await requestCameraPermission()) await capturePhoto(device.camera.takePhoto, replacedKey);
    },
    pickPhoto: () => capturePhoto(device.camera.pickPhoto),
  };
}

/** Returns the press handler of a custom "Take photo" button. */
export function usePhotoCapture(options: PhotoCaptureOptions): () => Promise<void> {
  const { takePhoto } = usePhotoActions(options);
  return () => takePhoto();
}
