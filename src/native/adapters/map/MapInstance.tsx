import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Details, type Region } from 'react-native-maps';

import type { MapCamera } from '../../../utils/mercator';
import type { MapViewProps } from '../../map';
import { GOOGLE_MAP_STYLES } from './googleMapStyle';
import { PolygonLayers } from './polygons';
import { convertCameraToRegion, convertRegionToCamera } from './regions';

const PADDING_DELAY_MS = 300;
const APPLE_LOGO_INSETS = { top: 0, right: 0, bottom: 6, left: 12 };
/** To the right of the logo, since the map's buttons cover the default corner. */
const APPLE_LEGAL_LINK_INSETS = { top: 0, right: 0, bottom: 10, left: 72 };

type Props = Omit<MapViewProps, 'initialCamera' | 'isCovered'> & {
  /** The camera to show: that of the last `moveCamera` or, on Android, of a later gesture. */
  cameraRef: RefObject<MapCamera>;
};

/** One native map, from its mount to its unmount. */
export function MapInstance({
  ref,
  cameraRef,
  size,
  isDark,
  bottomInset,
  onCameraChange,
  onPress,
  onLongPress,
  children,
}: Props) {
  const isAndroid = Platform.OS === 'android';
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  const [isMoving, setIsMoving] = useState(false);
  const requiredPadding = isAndroid ? bottomInset : 0;
  const [bottomPadding, setBottomPadding] = useState(requiredPadding);
  const frame = { width: size.width, bottomPadding };
  const [initialRegion] = useState(() =>
    convertCameraToRegion(cameraRef.current, frame),
  );
  const scheme = isDark ? 'dark' : 'light';

  function moveCamera(camera: MapCamera, durationMs: number) {
    // Google Maps drops a move that arrives before it is ready.
    if (isReadyRef.current) {
      mapRef.current?.animateToRegion(
        convertCameraToRegion(camera, frame),
        durationMs,
      );
    }
  }

  function handleMapReady() {
    isReadyRef.current = true;
    moveCamera(cameraRef.current, 0);
  }

  function handleRegionChange(region: Region, { isGesture }: Details) {
    const camera = convertRegionToCamera(region, frame);
    if (isGesture) {
      cameraRef.current = camera;
    }
    setIsMoving(false);
    onCameraChange(camera);
  }

  // Only padding moves Google's logo. A change of it cancels a move in progress, so it waits for
  // an idle camera, and it shifts the view, so the camera is set again.
  useEffect(() => {
    if (!isMoving && requiredPadding !== bottomPadding) {
      const timer = setTimeout(
        () => setBottomPadding(requiredPadding),
        PADDING_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isMoving, requiredPadding, bottomPadding]);
  const restoreCamera = useEffectEvent(() => moveCamera(cameraRef.current, 0));
  useEffect(() => restoreCamera(), [bottomPadding]);

  useImperativeHandle(ref, () => ({ moveCamera }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Android reads `userInterfaceStyle` once, and Apple Maps ignores `customMapStyle`.
      {...(isAndroid
        ? {
            customMapStyle: GOOGLE_MAP_STYLES[scheme],
            mapPadding: { top: 0, right: 0, bottom: bottomPadding, left: 0 },
            onRegionChangeStart: () => setIsMoving(true),
          }
        : {
            userInterfaceStyle: scheme,
            mapType: 'mutedStandard',
            appleLogoInsets: {
              ...APPLE_LOGO_INSETS,
              bottom: APPLE_LOGO_INSETS.bottom + bottomInset,
            },
            legalLabelInsets: {
              ...APPLE_LEGAL_LINK_INSETS,
              bottom: APPLE_LEGAL_LINK_INSETS.bottom + bottomInset,
            },
          })}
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
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      <PolygonLayers>{children}</PolygonLayers>
    </MapView>
  );
}
