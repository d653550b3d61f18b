import { useEffect, useRef } from 'react';

import { useRoundedPosition } from '../../../hooks/useLocation';
import { focusMap, useMapStore } from '../../../stores/map';

export const NEIGHBORHOOD_ZOOM = 15;

/** Centers the map on the first fix, unless a camera move was already requested. */
export function useInitialCentering(): void {
  const position = useRoundedPosition();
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
