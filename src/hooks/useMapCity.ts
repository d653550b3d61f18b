import { useLastCameraStore } from '../stores/map';
import { roundPosition } from '../utils/geo';
import { useNearestCity } from './queries/cities';
import { useLastPresentValue } from './useLastPresentValue';
import { useMapCenter } from './useLocation';

/** Below this zoom, the map shows a country rather than a city. */
const MIN_CITY_ZOOM = 8;

/** The city at the map's center. After a pan, `city` is the previous one until the next has loaded. */
export function useMapCity() {
  const query = useNearestCity(roundPosition(useMapCenter(), 2));
  const isZoomedToCity = useLastCameraStore(
    ({ camera }) => (camera?.zoom ?? 0) >= MIN_CITY_ZOOM,
  );
  return {
    query,
    city: useLastPresentValue(query.data ?? null),
    isZoomedToCity,
  };
}
