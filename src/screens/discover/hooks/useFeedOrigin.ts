import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useRoundedPosition } from '../../../hooks/useLocation';
import { useLastCameraStore } from '../../../stores/map';
import {
  calculateDistanceM,
  roundPosition,
  type Position,
} from '../../../utils/geo';

/** A new origin restarts the feed, so shorter movements keep the previous origin. */
const MAX_ORIGIN_DRIFT_M = 2_000;

/** The user's position, else the map's center. */
export function useFeedOrigin(): Position | null {
  const userPosition = useRoundedPosition();
  const mapCenter = useLastCameraStore(
    useShallow(({ camera }) =>
      camera && !userPosition ? roundPosition(camera, 3) : null,
    ),
  );
  const position = userPosition ?? mapCenter;
  const [origin, setOrigin] = useState(position);

  if (
    position &&
    (!origin || calculateDistanceM(origin, position) > MAX_ORIGIN_DRIFT_M)
  ) {
    setOrigin(position);
  }
  return origin;
}
