import {
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

import type { QrScannerProps } from '../../camera';
import { ScannerCamera } from './ScannerCamera';

/** A new array would create a new output. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Uses the system's detector, which Android lacks. */
export function NativeQrScanner({ isActive, onScan }: QrScannerProps) {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
  });
  return <ScannerCamera isActive={isActive} output={output} />;
}
