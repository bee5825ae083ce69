import * as ImagePicker from 'expo-image-picker';
import type { CameraService } from '../camera';
import { convertPermission } from './permission';

export const cameraService: CameraService = {
  getPermission: async () => convertPermission(await ImagePicker.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await ImagePicker.requestCameraPermissionsAsync()),
  takePhoto: async () => (await ImagePicker.launchCameraAsync()).assets?.[0]?.uri ?? null,
};
