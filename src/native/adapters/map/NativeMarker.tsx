import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';

import type { MapMarkerProps } from '../../map';

const PULSE_STEP_MS = 150;
const PULSE_OPACITIES = [1, 0.9, 0.75, 0.6, 0.6, 0.75, 0.9, 1];

/** Android freezes animations inside a marker, but the marker's own opacity needs no new bitmap. */
function usePulseOpacity(isEnabled: boolean): number {
  const [stepIndex, setStepIndex] = useState(0);
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const timer = setInterval(
      () => setStepIndex(index => (index + 1) % PULSE_OPACITIES.length),
      PULSE_STEP_MS,
    );
    return () => clearInterval(timer);
  }, [isEnabled]);
  return (isEnabled && PULSE_OPACITIES[stepIndex]) || 1;
}

export function NativeMarker(props: MapMarkerProps) {
  const { position, size, anchor, contentKey, isLoading = false } = props;
  const isAndroid = Platform.OS === 'android';
  const markerRef = useRef<MapMarker>(null);
  const opacity = usePulseOpacity(isAndroid && props.isPulsing === true);

  function redrawBitmap() {
    if (Platform.OS === 'android') {
      markerRef.current?.redraw();
    }
  }

  useEffect(redrawBitmap, [contentKey, isLoading]);

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
      anchor={anchor}
      centerOffset={{
        x: (0.5 - anchor.x) * size.width,
        y: (0.5 - anchor.y) * size.height,
      }}
      tracksViewChanges={isLoading}
      opacity={opacity}
      zIndex={props.zIndex}
      stopPropagation={props.onPress !== undefined}
      onPress={props.onPress}
    >
      {/* Android sizes the bitmap from one native root view. iOS mounts only this view, so it has the label. */}
      <View
        accessible={props.label !== null}
        aria-hidden={props.label === null}
        role={props.onPress ? 'button' : 'img'}
        aria-label={props.label ?? undefined}
        onAccessibilityTap={props.onPress}
        collapsable={false}
        style={size}
        onLayout={redrawBitmap}
      >
        {props.children}
      </View>
    </Marker>
  );
}
