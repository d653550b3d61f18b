import { render } from '@testing-library/react-native';
import { useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { NativeQrScanner as AndroidScanner } from './NativeQrScanner.android';
import { NativeQrScanner as IosScanner } from './NativeQrScanner.ios';

jest.mock('react-native-vision-camera', () => ({
  isScannedCode: object => 'value' in object,
  useCameraDevice: () => undefined,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

test('on iOS only the text of a code is reported', () => {
  const onScan = jest.fn();
  render(<IosScanner isActive onScan={onScan} />);
  const { onObjectsScanned } = useObjectOutput.mock.lastCall[0];

  onObjectsScanned([]);
  onObjectsScanned([{ type: 'face' }, { value: 'text' }]);

  expect(onScan.mock.calls).toEqual([['text']]);
});

test('on Android only the text of a code is reported', () => {
  const onScan = jest.fn();
  render(<AndroidScanner isActive onScan={onScan} />);
  const { onBarcodeScanned } = useBarcodeScannerOutput.mock.lastCall[0];

  onBarcodeScanned([]);
  onBarcodeScanned([{ rawValue: 'text' }]);

  expect(onScan.mock.calls).toEqual([['text']]);
});
