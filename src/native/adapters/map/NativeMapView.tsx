import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import type { MapCamera } from '../../../utils/mercator';
import type { MapViewProps } from '../../map';
import { GOOGLE_MAP_STYLES } from './googleMapStyle';
import { convertCameraToRegion, convertRegionToCamera } from './regions';

export function NativeMapView({
  ref,
  size,
  initialCamera,
  isDark,
  onCameraChange,
  onPress,
  children,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  // Google Maps drops a move that arrives before it is ready, as the first location fix can.
  const earlyCameraRef = useRef<MapCamera>(null);
  const scheme = isDark ? 'dark' : 'light';

  function moveCamera(camera: MapCamera, durationMs: number) {
    if (isReadyRef.current) {
      mapRef.current?.animateToRegion(
        convertCameraToRegion(camera, size),
        durationMs,
      );
    } else {
      earlyCameraRef.current = camera;
    }
  }

  function handleMapReady() {
    isReadyRef.current = true;
    if (earlyCameraRef.current) {
      moveCamera(earlyCameraRef.current, 0);
      earlyCameraRef.current = null;
    }
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertCameraToRegion(initialCamera, size)}
      // Android reads `userInterfaceStyle` once, and Apple Maps ignores `customMapStyle`.
      {...(Platform.OS === 'ios'
        ? { userInterfaceStyle: scheme, mapType: 'mutedStandard' }
        : { customMapStyle: GOOGLE_MAP_STYLES[scheme] })}
      showsPointsOfInterests={false}
      poiClickEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={region =>
        onCameraChange(convertRegionToCamera(region, size))
      }
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') {
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
        }
      }}
    >
      {children}
    </MapView>
  );
}
