import type { ScannerService } from '../../src/device/scanner';
import type { FakeContext } from './fake-context';

export function createFakeScanner({ settings }: FakeContext): ScannerService {
  return { recognizeText: async () => settings.getState().scannedText };
}
