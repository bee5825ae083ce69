export interface ScannerService {
  recognizeText(imageUri: string): Promise<string>;
}
