import {
  convertToRadians,
  wrapLongitude,
  type Bounds,
  type Position,
} from './geo';

/** At `zoom`, the world is 256 × 2^zoom points wide. */
export type MapCamera = Position & { zoom: number };
export type Size = { width: number; height: number };
type Insets = {
  top: number;
  right: number;
  bottom: number;
  left: number;
};
export type Point = { x: number; y: number };

const TILE_SIZE = 256;
const MAX_LATITUDE = 85.051;

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectPosition({ lat, lng }: Position, zoom: number): Point {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const mercatorY = Math.asinh(Math.tan(convertToRadians(clampedLat)));
  const worldSize = getWorldSize(zoom);
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Position {
  const worldSize = getWorldSize(zoom);
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lng: wrapLongitude((x / worldSize - 0.5) * 360),
  };
}

export function getCameraBounds(
  camera: MapCamera,
  { width, height }: Size,
): Bounds {
  const { x, y } = projectPosition(camera, camera.zoom);
  const northWest = unprojectPoint(
    { x: x - width / 2, y: y - height / 2 },
    camera.zoom,
  );
  const southEast = unprojectPoint(
    { x: x + width / 2, y: y + height / 2 },
    camera.zoom,
  );
  const isWholeWorld = width >= getWorldSize(camera.zoom);
  return {
    west: isWholeWorld ? -180 : northWest.lng,
    south: southEast.lat,
    east: isWholeWorld ? 180 : southEast.lng,
    north: northWest.lat,
  };
}

/** The camera that shows all `positions` (at least one) in the part of the map inside `insets`. */
export function fitCamera(
  positions: Position[],
  size: Size,
  insets: Insets,
  maxZoom: number,
): MapCamera {
  // Longitudes are unwrapped around the first, so that a set may span the antimeridian.
  const firstLng = positions[0]?.lng ?? 0;
  const points = positions.map(({ lat, lng }) =>
    projectPosition({ lat, lng: firstLng + wrapLongitude(lng - firstLng) }, 0),
  );
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    2 ** maxZoom,
    Math.max(1, size.width - insets.left - insets.right) / (right - left),
    Math.max(1, size.height - insets.top - insets.bottom) / (bottom - top),
  );
  const center = {
    x: (left + right) / 2 + (insets.right - insets.left) / 2 / scale,
    y: (top + bottom) / 2 + (insets.bottom - insets.top) / 2 / scale,
  };
  return { ...unprojectPoint(center, 0), zoom: Math.max(1, Math.log2(scale)) };
}
