import { Platform } from 'react-native';
import type { LatLng, Region } from 'react-native-maps';

import { wrapLongitude, type Position } from '../../../utils/geo';
import {
  getWorldSize,
  projectPosition,
  unprojectPoint,
  type MapCamera,
} from '../../../utils/mercator';

/** Google Maps leaves its padding out of the regions that it takes and reports. */
type MapFrame = { width: number; bottomPadding: number };

/** Regions, unlike the library's cameras, mean the same on Apple Maps and Google Maps. */
export function convertCameraToRegion(
  camera: MapCamera,
  { width, bottomPadding }: MapFrame,
): Region {
  const { x, y } = projectPosition(camera, camera.zoom);
  const center = unprojectPoint({ x, y: y - bottomPadding / 2 }, camera.zoom);
  const longitudeDelta = Math.min(
    359,
    (360 * width) / getWorldSize(camera.zoom),
  );
  return {
    latitude: center.lat,
    longitude: center.lng,
    // A flat region is fitted by its width alone, so no padding or safe area changes the zoom.
    latitudeDelta: longitudeDelta / 1000,
    longitudeDelta,
  };
}

export function convertRegionToCamera(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  { width, bottomPadding }: MapFrame,
): MapCamera {
  // Android reports east minus west, which is negative across the antimeridian.
  const spanDegrees =
    longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  const zoom = Math.log2((360 * width) / (spanDegrees * getWorldSize(0)));
  const projectLatitude = (lat: number) =>
    projectPosition({ lat, lng: longitude }, zoom).y;
  // Android's `latitude` is the mean of the edges, which is not the center of a Mercator view.
  const centerY =
    Platform.OS === 'android'
      ? (projectLatitude(latitude + latitudeDelta / 2) +
          projectLatitude(latitude - latitudeDelta / 2)) /
        2
      : projectLatitude(latitude);
  return {
    lat: unprojectPoint({ x: 0, y: centerY + bottomPadding / 2 }, zoom).lat,
    lng: wrapLongitude(longitude),
    zoom,
  };
}

export function convertPositions(positions: Position[]): LatLng[] {
  return positions.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }));
}
