export type Position = { lat: number; lng: number };

/** A box whose `west` exceeds its `east` crosses the antimeridian. */
export type Bounds = {
  west: number;
  south: number;
  east: number;
  north: number;
};

const EARTH_RADIUS_M = 6_371_008.8;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function calculateDistanceM(
  origin: Position,
  destination: Position,
): number {
  const haversine =
    Math.sin(convertToRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(convertToRadians(origin.lat)) *
      Math.cos(convertToRadians(destination.lat)) *
      Math.sin(convertToRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function wrapLongitude(lng: number): number {
  return lng >= -180 && lng <= 180
    ? lng
    : ((((lng + 180) % 360) + 360) % 360) - 180;
}

export function isInBounds(
  { lat, lng }: Position,
  { west, south, east, north }: Bounds,
): boolean {
  const isInLongitudeRange =
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLongitudeRange && lat >= south && lat <= north;
}

/** Drops every other field. Two decimals are about 1 km, three about 100 m. */
export function roundPosition(
  { lat, lng }: Position,
  decimalCount: number,
): Position {
  return {
    lat: Number(lat.toFixed(decimalCount)),
    lng: Number(lng.toFixed(decimalCount)),
  };
}

const CIRCLE_VERTEX_COUNT = 48;

/** A flat approximation, for a radius of a few kilometers. */
export function buildCircleOutline(
  center: Position,
  radiusM: number,
): Position[] {
  const latRadius = (radiusM / EARTH_RADIUS_M) * (180 / Math.PI);
  const lngRadius = latRadius / Math.cos(convertToRadians(center.lat));
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return {
      lat: center.lat + latRadius * Math.sin(angle),
      lng: wrapLongitude(center.lng + lngRadius * Math.cos(angle)),
    };
  });
}
