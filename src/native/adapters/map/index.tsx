import { Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { MapComponents, MapRouteProps } from '../../map';
import { NativeMapView } from './NativeMapView';
import { NativeMarker } from './NativeMarker';
import { NativePolygon } from './polygons';
import { convertPositions } from './regions';

/** With a round cap, Android draws each dash as a dot; its lengths are in pixels. */
function getDotPattern(strokeWidth: number): number[] {
  return Platform.OS === 'ios'
    ? [0.1, 2.25 * strokeWidth]
    : [1, 4 * strokeWidth];
}

function NativeRoute({ positions, color, strokeWidth = 4 }: MapRouteProps) {
  return (
    <Polyline
      // Android draws a line with its first props whenever React moves its view.
      key={JSON.stringify([positions, color, strokeWidth])}
      coordinates={convertPositions(positions)}
      strokeColor={color}
      strokeWidth={strokeWidth}
      lineCap="round"
      lineDashPattern={getDotPattern(strokeWidth)}
    />
  );
}

export const nativeMap: MapComponents = {
  View: NativeMapView,
  Marker: NativeMarker,
  Polygon: NativePolygon,
  Route: NativeRoute,
};
