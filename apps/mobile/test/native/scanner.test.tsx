import TextRecognition from '@react-native-ml-kit/text-recognition';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { scannerService } from '../../src/device/native/scanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

function renderBarcodeView() {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<scannerService.BarcodeView formats={['code39']} isTorchOn {...handlers} />);
  return handlers;
}

test('recognizeText returns the text of the image', async () => {
  TextRecognition.recognize.mockImplementation(async (uri) => ({ text: `text of ${uri}`, blocks: [] }));

  expect(await scannerService.recognizeText('file:///label.jpg')).toBe('text of file:///label.jpg');
});

test('BarcodeView passes the formats and the torch to the camera', () => {
  renderBarcodeView();

  expect(screen.root.props).toMatchObject({ enableTorch: true, barcodeScannerSettings: { barcodeTypes: ['code39'] } });
});

test('BarcodeView reports the data of a barcode', () => {
  const { onScan } = renderBarcodeView();

  fireEvent(screen.root, 'barcodeScanned', { type: 'code39', data: 'I2T3P1RFV3MC170214' });

  expect(onScan).toHaveBeenCalledWith('I2T3P1RFV3MC170214');
});

test('BarcodeView reports a camera that fails to start', () => {
  const { onError } = renderBarcodeView();

  fireEvent(screen.root, 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalled();
});
