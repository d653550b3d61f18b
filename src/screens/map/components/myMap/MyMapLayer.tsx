import { useMemo } from 'react';

import { useMyMapTab } from '../../../../stores/map';
import { listUniqueById } from '../../../../utils/listUniqueById';
import { PlaceSetLayer } from '../PlaceSetLayer';
import { useSectionPlaces } from './useSectionPlaces';

/** Private places show on every tab. Loading each section also keeps it readable offline. */
export function MyMapLayer() {
  const tab = useMyMapTab();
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
    return listUniqueById([...tabPlaces, ...privatePlaces]);
  }, [tab, savedPlaces, visitedPlaces, privatePlaces]);

  return <PlaceSetLayer places={places} />;
}
