import { useAreaStandings } from '../../../../hooks/queries/areas';
import {
  useMapCenter,
  useRoundedPosition,
} from '../../../../hooks/useLocation';

/** Sorted by the distance from the user; without a fix, from the map's center. */
export function useNearestStandings() {
  const mapCenter = useMapCenter();
  return useAreaStandings(useRoundedPosition() ?? mapCenter);
}
