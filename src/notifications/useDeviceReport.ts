import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsAppActive } from '../hooks/useIsAppActive';
import { useIsOnline } from '../hooks/useIsOnline';
import { useRoundedPosition } from '../hooks/useLocation';
import { usePermission } from '../hooks/usePermission';
import { useNative } from '../native/NativeCapabilities';
import { useSocketStore } from '../stores/socket';
import { calculateDistanceM, type Position } from '../utils/geo';
import { sendDeviceReport } from './device';

const MIN_MOVEMENT_M = 1_000;
/** At a start, the socket, the position and the permission arrive one after another. */
const REPORT_DELAY_MS = 2_000;

/** Changes only after real movement, so GPS noise at a rounding edge sends no report. */
function useStablePosition(): Position | null {
  const position = useRoundedPosition();
  const [stablePosition, setStablePosition] = useState(position);
  if (
    position &&
    (!stablePosition ||
      calculateDistanceM(position, stablePosition) >= MIN_MOVEMENT_M)
  ) {
    setStablePosition(position);
  }
  return stablePosition;
}

export function useDeviceReport(): void {
  const { storage } = useNative();
  const position = useStablePosition();
  const canShowPushes = usePermission('notifications').status === 'granted';
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const connection = useSocketStore(state => state.connection);
  const { mutate: sendReport } = useMutation({
    scope: { id: 'deviceReport' },
    mutationFn: () => sendDeviceReport(storage, position, canShowPushes),
    meta: { handledErrors: 'all' },
  });

  // After each reconnect too: a report makes the server announce the pushes that were missed.
  useEffect(() => {
    if (isAppActive && isOnline) {
      const timer = setTimeout(() => sendReport(), REPORT_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isAppActive, isOnline, connection, position, canShowPushes, sendReport]);
}
