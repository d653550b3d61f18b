import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  type CameraOutput,
} from 'react-native-vision-camera';

type Props = { isActive: boolean; output: CameraOutput };

export function ScannerCamera({ isActive, output }: Props) {
  const device = useCameraDevice('back');
  return device ? (
    <Camera
      style={StyleSheet.absoluteFill}
      // Android's default surface ignores its parent's rounded clip.
      implementationMode="compatible"
      device={device}
      isActive={isActive}
      outputs={[output]}
    />
  ) : null;
}
