import { isInRing } from './areaRegions';
import { isInBounds, type Bounds, type Position } from './geo';

/** Map SDKs treat ±180° as one meridian, which would collapse the polygon. */
const WORLD = { west: -179.999, south: -85, east: 179.999, north: 85 };
/** The overlay moves only when a gesture ends, so it extends this many viewports each way. */
const OVERLAY_PADDING = 3;

/** These two functions take an area's bounds, which never cross the antimeridian. */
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

type Polygon = { outline: Position[]; holes: Position[][] };

/**
 * The polygons that cover `viewport` except `regions`. Holes may not nest, so each hole of a region
 * is a polygon of its own, with a hole for each region directly inside it.
 */
export function buildOverlayPolygons(
  viewport: Bounds,
  regions: Polygon[],
): Polygon[] {
  const bounds = getOverlayBounds(viewport);
  const { west, south, east, north } = bounds;
  // An edge longer than 180° would be drawn the short way around the globe.
  const lngs = [west, (west + east) / 2, east];
  const root: Polygon = {
    outline: [
      ...lngs.map(lng => ({ lat: south, lng })),
      ...lngs.map(lng => ({ lat: north, lng })).reverse(),
    ],
    holes: [],
  };
  const coveredRegions = regions.filter(({ outline }) =>
    outline.every(position => isInBounds(position, bounds)),
  );
  // Of two nested rings, the inner one reaches less far north.
  const getNorth = ({ outline }: Polygon) =>
    Math.max(...outline.map(({ lat }) => lat));
  const enclaves = coveredRegions
    .flatMap(({ holes }) =>
      holes.map((outline): Polygon => ({ outline, holes: [] })),
    )
    .sort((first, second) => getNorth(first) - getNorth(second));
  for (const { outline } of coveredRegions) {
    const parent = enclaves.find(enclave =>
      isInRing(outline[0]!, enclave.outline),
    );
    (parent ?? root).holes.push(outline);
  }
  return [root, ...enclaves];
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
