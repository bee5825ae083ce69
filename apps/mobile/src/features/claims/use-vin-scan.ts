import { extractVin } from '@car-wash/domain';
import { useState } from 'react';
import { useDevice } from '../../device/context';
import { useCameraPermission } from '../photos';

export type VinScanState =
  | { status: 'idle' | 'typing' }
  | { status: 'scanning_barcode'; hasRejectedBarcode: boolean }
  | { status: 'found'; vin: string; source: 'barcode' | 'photo' }
  | { status: 'not_found' };

export interface VinScan {
  state: VinScanState;
  openBarcodeScanner(): void;
  handleBarcode(data: string): void;
  scanPhoto(): Promise<void>;
  /** Ends the scan, and focuses the VIN field. */
  switchToTyping(): void;
  close(): void;
}

export function useVinScan(): VinScan {
  const { camera, files, scanner, system } = useDevice();
  const requestCameraPermission = useCameraPermission();
  const [state, setState] = useState<VinScanState>({ status: 'idle' });

  /** Text recognition is a native module that can fail by itself. The member can then retry or type. */
  async function recognizeVin(imageUri: string): Promise<string | null> {
    try {
      return extractVin(await scanner.recognizeText(imageUri));
    } catch (error) {
      system.reportError(error);
      return null;
    }
  }

  return {
    state,
    close: () => setState({ status: 'idle' }),
    switchToTyping: () => setState({ status: 'typing' }),
    openBarcodeScanner: () => setState({ status: 'scanning_barcode', hasRejectedBarcode: false }),
    handleBarcode(data) {
      const vin = extractVin(data);
      setState(
        vin ? { status: 'found', vin, source: 'barcode' } : { status: 'scanning_barcode', hasRejectedBarcode: true },
      );
    },
    async scanPhoto() {
      // Closes the sheet of an earlier scan, which must not stay below the camera.
      setState({ status: 'idle' });
      if (!(await requestCameraPermission())) return;
      const imageUri = await camera.takePhoto();
      if (imageUri === null) return;
      const vin = await recognizeVin(imageUri);
      files.deleteTemporaryFile(imageUri);
      setState(vin ? { status: 'found', vin, source: 'photo' } : { status: 'not_found' });
    },
  };
}
