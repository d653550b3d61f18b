import type { Ref } from 'react';

import type { Position } from '../utils/geo';

export type CameraHandle = {
  /** Returns the URI of a temporary JPEG whose EXIF GPS is `position`. */
  capturePhoto(options: {
    position: Position;
    isFlashOn: boolean;
  }): Promise<string>;
};

/** The viewfinder fills its parent. Render it only with the camera permission. */
export type CameraProps = {
  ref?: Ref<CameraHandle>;
  facing: 'back' | 'front';
  isActive: boolean;
  onError(): void;
};

/** The viewfinder fills its parent. `onScan` repeats while a code is in view. */
export type QrScannerProps = {
  isActive: boolean;
  onScan(text: string): void;
};
