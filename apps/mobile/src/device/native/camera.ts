import { MAX_PHOTO_EDGE_PIXELS } from '@car-wash/domain';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { CameraService } from '../camera';
import { convertPermission } from './permission';

const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

/** Re-encoding also converts HEIC, and removes the GPS position that Android's camera writes. */
async function encodeJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be 0, so those of the decoded image decide.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes tens of megabytes until it is released.
  for (const nativeObject of [original, image, context]) nativeObject.release();
  return result.uri;
}

/** A file elsewhere belongs to the member's photo library. */
function deleteCachedFile(uri: string): void {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

async function convertResult({ assets }: ImagePicker.ImagePickerResult): Promise<string | null> {
  const [asset] = assets ?? [];
  if (!asset) return null;
  const jpegUri = await encodeJpeg(asset.uri);
  // The picker's copy is several megabytes, and can hold a GPS position.
  deleteCachedFile(asset.uri);
  return jpegUri;
}

export const cameraService: CameraService = {
  getPermission: async () => convertPermission(await ImagePicker.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await ImagePicker.requestCameraPermissionsAsync()),
  takePhoto: async () => convertResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  pickPhoto: async () => convertResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  async getPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertResult(result) : null;
  },
};
