import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { PANEL_FRACTION } from '../../../../components/sheets/Panel';
import { focusMap, useMapStore } from '../../../../stores/map';
import { usePlaceFilter } from '../../../../stores/placeFilter';
import { calculateDistanceM, type Position } from '../../../../utils/geo';

/** One place on another continent must not turn the view into a world map. */
const FIT_RADIUS_M = 25_000;
/** About as many markers as fit above the panel without merging. */
const FIT_PLACE_COUNT = 5;
const FILTER_DELAY_MS = 400;

export function fitPlaces(places: readonly Position[]): void {
  focusMap({ positions: [...places], coveredFraction: PANEL_FRACTION });
}

/** Moves the map to a tab's first places once they have loaded, and after the filter changes. */
export function useMapFit(places: readonly Position[]): void {
  // A screen that opens My Map at a position of its own keeps that view.
  const [hasOwnFocus] = useState(
    () => useMapStore.getState().pendingFocus !== null,
  );
  const isFittedRef = useRef(hasOwnFocus);
  const hasPlaces = places.length > 0;

  const fitFirstPlaces = useEffectEvent(() =>
    fitPlaces(
      places
        .slice(0, FIT_PLACE_COUNT)
        .filter(place => calculateDistanceM(places[0]!, place) <= FIT_RADIUS_M),
    ),
  );
  useEffect(() => {
    if (hasPlaces && !isFittedRef.current) {
      isFittedRef.current = true;
      fitFirstPlaces();
    }
  }, [hasPlaces]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopWatchingFilter = usePlaceFilter.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => fitFirstPlaces(), FILTER_DELAY_MS);
    });
    const stopWatchingMap = useMapStore.subscribe(
      ({ pendingFocus }, previous) => {
        if (pendingFocus && pendingFocus !== previous.pendingFocus) {
          isFittedRef.current = true;
          clearTimeout(timer);
        }
      },
    );
    return () => {
      clearTimeout(timer);
      stopWatchingFilter();
      stopWatchingMap();
    };
  }, []);
}
