import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '../../../api/errors';
import { fetchAreaIdAt } from '../../../hooks/queries/areas';
import { focusMap, useMapStore } from '../../../stores/map';
import { showToast } from '../../../stores/toasts';
import type { Position } from '../../../utils/geo';

/** Below this zoom an area is under about 15 points wide, too small to press. */
const MIN_SELECTION_ZOOM = 11;
const ZOOM_STEP = 3;

export function zoomTowards(position: Position): void {
  const zoom = useMapStore.getState().viewport?.camera.zoom ?? 0;
  focusMap({ positions: [position], maxZoom: zoom + ZOOM_STEP });
}

/** Returns the handler of a press on the map in Area mode. */
export function useOpenAreaAt(): (position: Position) => Promise<void> {
  const navigation = useNavigation();

  return async position => {
    const zoom = useMapStore.getState().viewport?.camera.zoom ?? 0;
    if (zoom < MIN_SELECTION_ZOOM) {
      zoomTowards(position);
      return;
    }
    try {
      const areaId = await fetchAreaIdAt(position);
      if (navigation.isFocused()) {
        navigation.navigate('Area', { areaId });
      }
    } catch (error) {
      showToast({ kind: 'error', message: getErrorMessage(error) });
    }
  };
}
