import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { createLocation } from 'react-native-vision-camera-location';

import type { CameraProps } from '../../camera';
import { moveToTemporaryDirectory } from '../temporaryFiles';

/** The device is undefined both while the list loads and when the phone has no such camera. */
const DEVICE_TIMEOUT_MS = 4_000;

export function NativeCamera({ ref, facing, isActive, onError }: CameraProps) {
  const device = useCameraDevice(facing);
  // The default container is HEIC on iOS.
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
    quality: 0.8,
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!device) {
      const timer = setTimeout(() => reportError(), DEVICE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [device]);

  useImperativeHandle(ref, () => ({
    async capturePhoto({ position, isFlashOn }) {
      // Only a capture to a file gets EXIF GPS on Android, and only from a native location object.
      const { filePath } = await photoOutput.capturePhotoToFile(
        {
          location: createLocation(position.lat, position.lng),
          flashMode: isFlashOn && device?.hasFlash ? 'on' : 'off',
        },
        {},
      );
      return moveToTemporaryDirectory(filePath);
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // Android's default surface ignores its parent's rounded clip.
      implementationMode="compatible"
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onError={onError}
    />
  );
}
