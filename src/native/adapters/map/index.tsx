import { Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { MapComponents, MapRouteProps } from '../../map';
import { NativeMapView } from './NativeMapView';
import { NativeMarker } from './NativeMarker';
import { NativePolygon } from './polygons';
import { convertPositions } from './regions';

/** With a round cap, Android draws each dash as a dot; its lengths are in pixels. */
const DOT_PATTERN = Platform.OS === 'ios' ? [0.1, 9] : [1, 16];

function NativeRoute({ positions, color }: MapRouteProps) {
  return (
    <Polyline
      // Android draws a line with its first props whenever React moves its view.
      key={JSON.stringify([positions, color])}
      coordinates={convertPositions(positions)}
      strokeColor={color}
      strokeWidth={4}
      lineCap="round"
      lineDashPattern={DOT_PATTERN}
    />
  );
}

export const nativeMap: MapComponents = {
  View: NativeMapView,
  Marker: NativeMarker,
  Polygon: NativePolygon,
  Route: NativeRoute,
};
