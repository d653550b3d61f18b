import { useEffect } from 'react';

import { focusMap, useAreaOwnerId, useMapStore } from '../../../../stores/map';
import { MapDock } from '../MapDock';
import { CurrentAreaCard } from './CurrentAreaCard';
import { OwnedAreasCard } from './OwnedAreasCard';

/** About three areas across a phone's width. */
const OVERVIEW_ZOOM = 13.8;

/** Zooms out from street level, unless the caller that opened Area mode set the camera. */
function zoomToOverview(): void {
  const { viewport, pendingFocus, mode } = useMapStore.getState();
  const isViewChosen = pendingFocus || (mode.type === 'areas' && mode.ownerId);
  if (viewport && viewport.camera.zoom > OVERVIEW_ZOOM && !isViewChosen) {
    focusMap({ positions: [viewport.camera], maxZoom: OVERVIEW_ZOOM });
  }
}

export function AreaPanel() {
  const ownerId = useAreaOwnerId();
  useEffect(zoomToOverview, []);

  return (
    <MapDock>
      {ownerId ? (
        <OwnedAreasCard key={ownerId} ownerId={ownerId} />
      ) : (
        <CurrentAreaCard />
      )}
    </MapDock>
  );
}
