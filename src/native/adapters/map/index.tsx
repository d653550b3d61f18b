import { Platform } from 'react-native';
import { Polygon, Polyline, type LatLng } from 'react-native-maps';

import type { Position } from '../../../utils/geo';
import type { MapComponents, MapPolygonProps, MapRouteProps } from '../../map';
import { NativeMapView } from './NativeMapView';
import { NativeMarker } from './NativeMarker';

/** With a round cap, Android draws each dash as a dot; its lengths are in pixels. */
const DOT_PATTERN = Platform.OS === 'ios' ? [0.1, 9] : [1, 16];

function convertPositions(positions: Position[]): LatLng[] {
  return positions.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }));
}

function NativePolygon({
  outline,
  holes = [],
  strokeColor = 'transparent',
  strokeWidth = 0,
  ...props
}: MapPolygonProps) {
  // Android keeps the previous holes unless it gets an array.
  return (
    <Polygon
      coordinates={convertPositions(outline)}
      holes={holes.map(convertPositions)}
      strokeColor={strokeColor}
      strokeWidth={strokeWidth}
      {...props}
    />
  );
}

function NativeRoute({ positions, color }: MapRouteProps) {
  return (
    <Polyline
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
