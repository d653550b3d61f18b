import { useMemo } from 'react';

import type { MyMapSection, PlaceSummary } from '../../../../api/generated';
import { useMyMapPlaces } from '../../../../hooks/queries/saves';
import { useRoughPosition } from '../../../../hooks/useLocation';
import { calculateDistanceM, type Position } from '../../../../utils/geo';

function sortByDistance(places: PlaceSummary[], origin: Position) {
  return places
    .map(place => ({ place, distanceM: calculateDistanceM(origin, place) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ place }) => place);
}

/** Nearest first, or newest first without a position. An unsaved place leaves at once. */
export function useSectionPlaces(section: MyMapSection) {
  const query = useMyMapPlaces(section);
  const position = useRoughPosition();
  const places = useMemo(() => {
    const members = (query.data ?? []).filter(
      place => section === 'private' || place.saveKind === section,
    );
    return position ? sortByDistance(members, position) : members;
  }, [query.data, section, position]);

  return { query, places };
}
