import type { AreaSummary } from '../../../../api/generated';
import { getCenter, isAreaInView } from '../../../../utils/areaGeometry';
import {
  calculateDistanceM,
  isInBounds,
  type Bounds,
  type Position,
} from '../../../../utils/geo';

/** The fractions of the viewport that controls cover, or where a label would be cut. */
const MARGINS = { north: 0.24, south: 0.2, side: 0.14 };
/** In a cell that holds another marker, the label moves this fraction of the cell from its center. */
const OCCUPIED_CELL_OFFSET = 0.3;

function getUncoveredBounds({ west, south, east, north }: Bounds): Bounds {
  const sideMargin = west <= east ? (east - west) * MARGINS.side : 0;
  return {
    west: west + sideMargin,
    south: south + (north - south) * MARGINS.south,
    east: east - sideMargin,
    north: north - (north - south) * MARGINS.north,
  };
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

type LabelAnchor = Position & { area: AreaSummary; isCrowded: boolean };

/**
 * Chooses the cell of a region that carries its label: the most central one that is in view and
 * holds no other marker. Null if the region is out of view.
 */
export function findLabelAnchor(
  cells: AreaSummary[],
  viewport: Bounds,
  userPosition: Position | null,
): LabelAnchor | null {
  const uncoveredBounds = getUncoveredBounds(viewport);
  const candidates = cells
    .filter(area => isAreaInView(area.bounds, viewport))
    .map(area => {
      const center = getCenter(area.bounds);
      const hasUser = !!userPosition && isInBounds(userPosition, area.bounds);
      const isOccupied = hasUser || area.contest !== null;
      const isCovered = !isInBounds(center, uncoveredBounds);
      return { area, center, hasUser, isOccupied, isCovered };
    });
  const centroid = {
    lat:
      candidates.reduce((sum, { center }) => sum + center.lat, 0) /
      candidates.length,
    lng:
      candidates.reduce((sum, { center }) => sum + center.lng, 0) /
      candidates.length,
  };
  const [best] = candidates.sort(
    (first, second) =>
      Number(first.isCovered) - Number(second.isCovered) ||
      Number(first.isOccupied) - Number(second.isOccupied) ||
      calculateDistanceM(first.center, centroid) -
        calculateDistanceM(second.center, centroid),
  );
  if (!best) {
    return null;
  }

  const { area, center, hasUser, isOccupied } = best;
  const { south, north } = area.bounds;
  const offset = (north - south) * OCCUPIED_CELL_OFFSET;
  if (isOccupied) {
    const isBelow = hasUser && !area.contest && userPosition!.lat > center.lat;
    return {
      area,
      lng: center.lng,
      lat: center.lat + (isBelow ? -offset : offset),
      isCrowded: true,
    };
  }
  // Moves towards the uncovered part of the map, as far as the label stays inside its cell.
  const uncoveredLat = clamp(
    center.lat,
    uncoveredBounds.south,
    uncoveredBounds.north,
  );
  const lat = clamp(uncoveredLat, center.lat - offset, center.lat + offset);
  return { area, lng: center.lng, lat, isCrowded: false };
}
