import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import {
  clearMapFilters,
  resetMapPanel,
  setMapMode,
  type MapFocus,
  type MapMode,
  type MyMapTab,
} from '../stores/map';
import { clearPlaceFilter } from '../stores/placeFilter';
import type { Position } from '../utils/geo';

const PLACE_ZOOM = 17;

/** Actions that navigate to the map tab from any screen. */
export function useMapNavigation() {
  const navigation = useNavigation();

  return useMemo(() => {
    function showMap(mode: MapMode, focus?: MapFocus): void {
      clearPlaceFilter();
      resetMapPanel();
      setMapMode(mode, focus);
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
    }

    function showMyMap(tab: MyMapTab): void {
      showMap({ type: 'myMap', tab });
    }

    function showPosition(
      position: Position,
      mode: MapMode = { type: 'explore' },
    ): void {
      clearMapFilters();
      showMap(mode, { positions: [position], maxZoom: PLACE_ZOOM });
    }

    /** Centers the map on the place and opens its sheet. */
    function showPlace(place: Position & { id: string }): void {
      showPosition(place);
      navigation.dispatch(
        StackActions.push('PlaceDetail', { placeId: place.id }),
      );
    }

    return { showMap, showMyMap, showPosition, showPlace };
  }, [navigation]);
}
