import type { ComponentType } from 'react';

export type BarcodeFormat = 'qr' | 'code39' | 'code128' | 'datamatrix' | 'pdf417';

export interface BarcodeViewProps {
  formats: BarcodeFormat[];
  isTorchOn: boolean;
  /** Fires repeatedly while a barcode is in view. */
  onScan: (data: string) => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface ScannerService {
  /** Recognizes text on the phone, with no network. */
  recognizeText(imageUri: string): Promise<string>;
  /** A live camera view that fills its parent. It needs the camera permission. */
  BarcodeView: ComponentType<BarcodeViewProps>;
}
