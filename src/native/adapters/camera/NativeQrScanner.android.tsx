import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { QrScannerProps } from '../../camera';
import { ScannerCamera } from './ScannerCamera';

/** A new array would create a new output. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Uses ML Kit on the device. The package is not linked on iOS. */
export function NativeQrScanner({ isActive, onScan }: QrScannerProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    // An error concerns one frame; the next frame is scanned anyway.
    onError: () => {},
  });
  return <ScannerCamera isActive={isActive} output={output} />;
}
