import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Details, type Region } from 'react-native-maps';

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
  // Google Maps drops a move that arrives before it is ready, or while another screen covers it.
  // It reports being ready in both cases, and the move is repeated unless the user has panned since.
  const requestedCameraRef = useRef<MapCamera>(null);
  const scheme = isDark ? 'dark' : 'light';

  function moveCamera(camera: MapCamera, durationMs: number) {
    requestedCameraRef.current = camera;
    if (isReadyRef.current) {
      mapRef.current?.animateToRegion(
        convertCameraToRegion(camera, size),
        durationMs,
      );
    }
  }

  function handleMapReady() {
    isReadyRef.current = true;
    if (requestedCameraRef.current) {
      moveCamera(requestedCameraRef.current, 0);
    }
  }

  function handleRegionChange(region: Region, { isGesture }: Details) {
    if (isGesture) {
      requestedCameraRef.current = null;
    }
    onCameraChange(convertRegionToCamera(region, size));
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
      onRegionChangeComplete={handleRegionChange}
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
