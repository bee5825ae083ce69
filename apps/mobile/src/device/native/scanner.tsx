import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { ScannerService } from '../scanner';

export const scannerService: ScannerService = {
  recognizeText: async (imageUri) => (await TextRecognition.recognize(imageUri)).text,
};
