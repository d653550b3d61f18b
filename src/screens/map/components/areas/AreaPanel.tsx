import { useEffect } from 'react';

import { useHighlightedOwnerStore } from '../../../../stores/highlightedOwner';
import { focusMap, useMapStore } from '../../../../stores/map';
import { MapDock } from '../MapDock';
import { CurrentAreaCard } from './CurrentAreaCard';
import { OwnedAreasCard } from './OwnedAreasCard';

/** About three areas across a phone's width. */
const OVERVIEW_ZOOM = 13.8;

/** Zooms out from street level, unless whatever opened Area mode chose the view. */
function zoomToOverview(): void {
  const { viewport, pendingFocus } = useMapStore.getState();
  const isViewChosen =
    pendingFocus || useHighlightedOwnerStore.getState().owner;
  if (viewport && viewport.camera.zoom > OVERVIEW_ZOOM && !isViewChosen) {
    focusMap({ positions: [viewport.camera], maxZoom: OVERVIEW_ZOOM });
  }
}

export function AreaPanel() {
  const owner = useHighlightedOwnerStore(state => state.owner);
  useEffect(zoomToOverview, []);

  return (
    <MapDock>
      {owner ? (
        <OwnedAreasCard key={owner.id} owner={owner} />
      ) : (
        <CurrentAreaCard />
      )}
    </MapDock>
  );
}
