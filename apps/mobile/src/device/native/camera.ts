import { MAX_PHOTO_EDGE_PIXELS } from '@car-wash/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { CameraService } from '../camera';
import { fileService } from './files';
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

async function convertResult({ assets }: ImagePicker.ImagePickerResult): Promise<string | null> {
  const [asset] = assets ?? [];
  if (!asset) return null;
  try {
    return await encodeJpeg(asset.uri);
  } finally {
    // The picker's copy is several megabytes, and can hold a GPS position.
    fileService.deleteTemporaryFile(asset.uri);
  }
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
