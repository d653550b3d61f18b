import { isInBounds, type Bounds, type Position } from './geo';

/** Map SDKs treat ±180° as one meridian, which would collapse the polygon. */
const WORLD = { west: -179.999, south: -85, east: 179.999, north: 85 };
/** The overlay moves only when a gesture ends, so it extends this many viewports each way. */
const OVERLAY_PADDING = 3;

/** These two take an area's bounds, which never cross the antimeridian. */
export function getCenter({ west, south, east, north }: Bounds): Position {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function getCorners({ west, south, east, north }: Bounds): Position[] {
  return [
    { lat: south, lng: west },
    { lat: south, lng: east },
    { lat: north, lng: east },
    { lat: north, lng: west },
  ];
}

/** Whole degrees, so that a small pan leaves the polygon unchanged. */
function getOverlayBounds({ west, south, east, north }: Bounds): Bounds {
  const padding = Math.max(
    1,
    OVERLAY_PADDING * Math.max(east - west, north - south),
  );
  if (west > east || west - padding < -179 || east + padding > 179) {
    return WORLD;
  }
  return {
    west: Math.floor(west - padding),
    south: Math.max(WORLD.south, Math.floor(south - padding)),
    east: Math.ceil(east + padding),
    north: Math.min(WORLD.north, Math.ceil(north + padding)),
  };
}

/** The polygon that covers `viewport`, with a hole for `opening` if that lies inside it. */
export function buildOverlayPolygon(viewport: Bounds, opening?: Bounds) {
  const bounds = getOverlayBounds(viewport);
  const { west, south, east, north } = bounds;
  // An edge longer than 180° would be drawn the short way around the globe.
  const lngs = [west, (west + east) / 2, east];
  const hole = opening && getCorners(opening);
  return {
    outline: [
      ...lngs.map(lng => ({ lat: south, lng })),
      ...lngs.map(lng => ({ lat: north, lng })).reverse(),
    ],
    holes: hole?.every(corner => isInBounds(corner, bounds)) ? [hole] : [],
  };
}

/** Whether any part of `area` may show in `viewport`. */
export function isAreaInView(area: Bounds, viewport: Bounds): boolean {
  const isInLatitudeRange =
    area.south <= viewport.north && area.north >= viewport.south;
  const reachesWestEdge = area.east >= viewport.west;
  const reachesEastEdge = area.west <= viewport.east;
  return (
    isInLatitudeRange &&
    (viewport.west <= viewport.east
      ? reachesWestEdge && reachesEastEdge
      : reachesWestEdge || reachesEastEdge)
  );
}
