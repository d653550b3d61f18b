import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewHandle } from '../../native/map';
import { useNative } from '../../native/NativeCapabilities';
import type { MapFocus, MapViewport } from '../../stores/map';
import { useTheme } from '../../styles/theme';
import { MOTION_DURATION_MS } from '../../styles/tokens';
import type { Position } from '../../utils/geo';
import {
  fitCamera,
  getCameraBounds,
  type MapCamera,
  type Size,
} from '../../utils/mercator';
import { useIsScreenCovered } from '../layout/ScreenHost';
import { useMapBottomInset } from './bottomInset';
import { PositionMarker } from './PositionMarker';

const DEFAULT_MAX_ZOOM = 16;
/** Keeps a fitted marker clear of the edges and of the controls at the top. */
const EDGE_PADDING = 48;
const TOP_CONTROLS_HEIGHT = 150;

export type AppMapHandle = { focus(focus: MapFocus): void };

type Props = {
  ref?: Ref<AppMapHandle>;
  initialView: MapCamera | MapFocus;
  /** Called after layout, and whenever a move ends. */
  onViewportChange?(viewport: MapViewport): void;
  onPress?(position: Position): void;
  onLongPress?(position: Position): void;
  /** Markers, polygons and routes. */
  children?: ReactNode;
};

/** A map that fills its parent and shows the user's position. */
export function AppMap(props: Props) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen that is covered may be laid out at zero size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 &&
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({
  ref,
  size,
  initialView,
  onViewportChange,
  onPress,
  onLongPress,
  children,
}: Props & { size: Size }) {
  const { map } = useNative();
  const { isDark } = useTheme();
  const { top } = useSafeAreaInsets();
  const isCovered = useIsScreenCovered();
  const bottomInset = useMapBottomInset();
  const durationMs = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const viewRef = useRef<MapViewHandle>(null);

  function getFocusCamera({
    positions,
    maxZoom = DEFAULT_MAX_ZOOM,
    coveredFraction,
    insets,
  }: MapFocus): MapCamera {
    const topInset = top + TOP_CONTROLS_HEIGHT;
    const bottom = coveredFraction
      ? size.height * coveredFraction + EDGE_PADDING
      : topInset;
    return fitCamera(
      positions,
      size,
      {
        top: topInset,
        right: EDGE_PADDING,
        bottom,
        left: EDGE_PADDING,
        ...insets,
      },
      maxZoom,
    );
  }

  function reportViewport(camera: MapCamera) {
    onViewportChange?.({ camera, bounds: getCameraBounds(camera, size) });
  }

  const [initialCamera] = useState(() =>
    'positions' in initialView ? getFocusCamera(initialView) : initialView,
  );
  const reportInitialViewport = useEffectEvent(() =>
    reportViewport(initialCamera),
  );
  useEffect(() => reportInitialViewport(), []);

  useImperativeHandle(ref, () => ({
    focus(focus) {
      if (focus.positions.length > 0) {
        viewRef.current?.moveCamera(getFocusCamera(focus), durationMs);
      }
    },
  }));

  return (
    <map.View
      ref={viewRef}
      size={size}
      initialCamera={initialCamera}
      isDark={isDark}
      isCovered={isCovered}
      bottomInset={bottomInset}
      onCameraChange={reportViewport}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      {children}
      <PositionMarker />
    </map.View>
  );
}
