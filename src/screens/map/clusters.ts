import { focusMap, useMapStore } from '../../stores/map';
import type { Position } from '../../utils/geo';

/** Markers closer than this, in points, merge. It also bounds how many fit on a screen. */
export const MIN_MARKER_DISTANCE = 62;

const ZOOM_STEP = 2;
/** At or above this zoom, overlapping places are meters apart and are listed instead. */
const MAX_CLUSTER_ZOOM = 17.5;

/** Returns false, without moving, when the map is too close for a zoom to separate the cluster. */
export function zoomIntoCluster(
  positions: Position[],
  coveredFraction?: number,
): boolean {
  const zoom = useMapStore.getState().viewport?.camera.zoom ?? 0;
  if (zoom >= MAX_CLUSTER_ZOOM) {
    return false;
  }
  focusMap({
    positions,
    coveredFraction,
    maxZoom: Math.min(zoom + ZOOM_STEP, MAX_CLUSTER_ZOOM + 1),
  });
  return true;
}
