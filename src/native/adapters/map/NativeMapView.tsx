import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';

import type { MapViewHandle, MapViewProps } from '../../map';
import { MapInstance } from './MapInstance';

/** Longer than a screen transition, during which the covered map is still visible. */
const UNMOUNT_DELAY_MS = 600;

let lastInstanceKey = 0;

/** Returns null soon after `isDetached` turns true, and a new key each time that it turns false. */
function useInstanceKey(isDetached: boolean): number | null {
  const [instanceKey, setInstanceKey] = useState(isDetached ? null : 0);
  useEffect(() => {
    if (isDetached) {
      const timer = setTimeout(() => setInstanceKey(null), UNMOUNT_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setInstanceKey(++lastInstanceKey);
      };
    }
  }, [isDetached]);
  return instanceKey;
}

/**
 * Android detaches a covered screen. react-native-maps creates another renderer at each attach,
 * destroys one only at unmount, and loses its markers after two quick detaches. So a native map is
 * never attached twice: this component holds the camera, and replaces the map.
 */
export function NativeMapView({
  ref,
  initialCamera,
  isCovered,
  ...props
}: MapViewProps) {
  const instanceRef = useRef<MapViewHandle>(null);
  const cameraRef = useRef(initialCamera);
  const instanceKey = useInstanceKey(isCovered && Platform.OS === 'android');

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      cameraRef.current = camera;
      instanceRef.current?.moveCamera(camera, durationMs);
      // iOS drops `onRegionChangeComplete` when MapKit skips the animation, as it does for a long move.
      props.onCameraChange(camera);
    },
  }));

  return (
    instanceKey !== null && (
      <MapInstance
        key={instanceKey}
        ref={instanceRef}
        cameraRef={cameraRef}
        {...props}
      />
    )
  );
}
