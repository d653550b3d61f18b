import { useMemo } from 'react';

import { useMyMapStore } from '../../../../stores/myMap';
import { PlaceSetLayer } from '../PlaceSetLayer';
import { useSectionPlaces } from './useSectionPlaces';

/** Private places show on every tab. Loading each section also keeps it readable offline. */
export function MyMapLayer() {
  const tab = useMyMapStore(state => state.tab);
  const savedPlaces = useSectionPlaces('saved').places;
  const visitedPlaces = useSectionPlaces('been').places;
  const privatePlaces = useSectionPlaces('private').places;

  const places = useMemo(() => {
    const tabPlaces = {
      saved: savedPlaces,
      been: visitedPlaces,
      private: [],
      lists: [...savedPlaces, ...visitedPlaces],
    }[tab];
    // A private place can also be saved or visited.
    const placesById = new Map(
      [...tabPlaces, ...privatePlaces].map(place => [place.id, place]),
    );
    return [...placesById.values()];
  }, [tab, savedPlaces, visitedPlaces, privatePlaces]);

  return <PlaceSetLayer places={places} />;
}
