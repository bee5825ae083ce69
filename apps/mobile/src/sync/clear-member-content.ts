import type { DeviceServices } from '../device/services';
import { getDownloadedPhotos } from './downloaded-photos';
import type { SessionRuntime } from './session-runtime';

/**
 * Deletes the files and pushes of a member who signs out, so that the next member of a shared phone finds none.
 * Unsent photos stay. It never rejects.
 */
export async function clearMemberContent(device: DeviceServices, runtime: SessionRuntime): Promise<void> {
  const { memberId, outbox, uploads } = runtime;
  const deleteFiles = async (): Promise<void> => {
    device.files.deleteTemporaryFiles();
    getDownloadedPhotos(device, memberId).deletePhotosExcept([]);
    uploads.deleteUploadedPhotos(outbox.store.getState().commands);
  };
  await Promise.all([deleteFiles(), device.files.clearCache(), device.push.dismissAll()]).catch(
    device.system.reportError,
  );
}
