import { useEffect, useEffectEvent } from 'react';
import type { BarcodeViewProps, ScannerService } from '../../src/device/scanner';
import type { FakeContext } from './fake-context';

const SCAN_INTERVAL_MS = 500;

/** Reads the `scannedText` setting. An empty text means that no barcode is in view. */
export function createFakeScanner({ settings }: FakeContext): ScannerService {
  function BarcodeView({ onScan }: BarcodeViewProps): null {
    const scanFrame = useEffectEvent(() => {
      const { scannedText } = settings.getState();
      if (scannedText !== '') onScan(scannedText);
    });
    useEffect(() => {
      const interval = setInterval(() => scanFrame(), SCAN_INTERVAL_MS);
      return () => clearInterval(interval);
    }, []);
    return null;
  }

  return { recognizeText: async () => settings.getState().scannedText, BarcodeView };
}
