import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { PlaceSummary } from '../api/generated';
import {
  clearMapFilters,
  focusMap,
  setMapMode,
  useMapStore,
  type MapMode,
} from '../stores/map';
import { setMyMapTab, type MyMapTab } from '../stores/myMap';
import type { Position } from '../utils/geo';

const PLACE_ZOOM = 17;

/** Ways to return to the map tab from any screen. */
export function useMapNavigation() {
  const navigation = useNavigation();

  return useMemo(() => {
    function showMap(mode: MapMode): void {
      setMapMode(mode);
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
    }

    function showMyMap(tab: MyMapTab): void {
      setMyMapTab(tab);
      showMap('myMap');
    }

    function showPosition(position: Position, mode: MapMode = 'explore'): void {
      clearMapFilters();
      focusMap({ positions: [position], maxZoom: PLACE_ZOOM });
      showMap(mode);
    }

    /** Centers the map on the place and opens its sheet. */
    function showPlace(place: Position & { id: string }): void {
      showPosition(place);
      navigation.dispatch(
        StackActions.push('PlaceDetail', { placeId: place.id }),
      );
    }

    /** Shows only these places, until the user closes the selection. */
    function showPlaces(title: string, places: PlaceSummary[]): void {
      useMapStore.setState({ selection: { title, places } });
      focusMap({ positions: places });
      showMap('selection');
    }

    return { showMap, showMyMap, showPosition, showPlace, showPlaces };
  }, [navigation]);
}
