import type { Region } from 'react-native-maps';

import { wrapLongitude } from '../../../utils/geo';
import {
  getCameraBounds,
  getWorldSize,
  type MapCamera,
  type Size,
} from '../../../utils/mercator';

/** Regions, unlike the library's cameras, mean the same on Apple Maps and Google Maps. */
export function convertCameraToRegion(camera: MapCamera, size: Size): Region {
  const { south, north } = getCameraBounds(camera, size);
  return {
    latitude: camera.lat,
    longitude: camera.lng,
    // Both SDKs reject a region that reaches past a pole.
    latitudeDelta: Math.min(north - south, 2 * (89 - Math.abs(camera.lat))),
    longitudeDelta: Math.min(
      359,
      (360 * size.width) / getWorldSize(camera.zoom),
    ),
  };
}

export function convertRegionToCamera(region: Region, size: Size): MapCamera {
  // Android reports east minus west, which is negative across the antimeridian.
  const longitudeDelta =
    region.longitudeDelta > 0
      ? region.longitudeDelta
      : region.longitudeDelta + 360;
  return {
    lat: region.latitude,
    lng: wrapLongitude(region.longitude),
    zoom: Math.log2((360 * size.width) / (longitudeDelta * getWorldSize(0))),
  };
}
