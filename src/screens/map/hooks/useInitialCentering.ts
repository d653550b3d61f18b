import { useEffect, useRef } from 'react';

import { useRoughPosition } from '../../../hooks/useLocation';
import { focusMap, useMapStore } from '../../../stores/map';

export const NEIGHBORHOOD_ZOOM = 15;

/** Moves to the user at the first fix, unless something else has already asked for a view. */
export function useInitialCentering(): void {
  const position = useRoughPosition();
  const hasPendingFocus = useMapStore(state => state.pendingFocus !== null);
  const isCenteredRef = useRef(false);

  useEffect(() => {
    isCenteredRef.current ||= hasPendingFocus;
    if (position && !isCenteredRef.current) {
      isCenteredRef.current = true;
      focusMap({ positions: [position], maxZoom: NEIGHBORHOOD_ZOOM });
    }
  }, [hasPendingFocus, position]);
}
