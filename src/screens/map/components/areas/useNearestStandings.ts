import { useAreaStandings } from '../../../../hooks/queries/areas';
import { useMapCenter, useRoughPosition } from '../../../../hooks/useLocation';

/** Sorted by the distance from the user; without a fix, from the map's center. */
export function useNearestStandings() {
  const mapCenter = useMapCenter();
  return useAreaStandings(useRoughPosition() ?? mapCenter);
}
