import TextRecognition from '@react-native-ml-kit/text-recognition';
import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeViewProps, ScannerService } from '../scanner';

function BarcodeView({ formats, isTorchOn, onScan, onError }: BarcodeViewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: formats }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const scannerService: ScannerService = {
  recognizeText: async (imageUri) => (await TextRecognition.recognize(imageUri)).text,
  BarcodeView,
};
