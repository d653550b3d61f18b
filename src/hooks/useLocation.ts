import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { formatDistance } from '../i18n/format';
import type { LocationFix } from '../native/location';
import { useNative } from '../native/NativeCapabilities';
import { useLocationStore } from '../stores/location';
import { useLastCameraStore } from '../stores/map';
import { calculateDistanceM, roundPosition, type Position } from '../utils/geo';
import { useIsAppActive } from './useIsAppActive';
import { useNow } from './useNow';
import { usePermission } from './usePermission';

const MAX_FIX_AGE_MS = 15_000;

/** Runs the app's one location watch, in the foreground only. */
export function useLocationWatch(): void {
  const { location } = useNative();
  const isGranted = usePermission('location').status === 'granted';
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isGranted) {
      useLocationStore.setState({ fix: null });
    } else if (isAppActive) {
      return location.watchPosition(fix => useLocationStore.setState({ fix }));
    }
  }, [location, isGranted, isAppActive]);
}

/** The fix to use as proof: null once it is stale. Re-renders every second. */
export function useFreshFix(): LocationFix | null {
  const fix = useLocationStore(state => state.fix);
  const nowMs = useNow(1_000);
  return fix && nowMs - fix.timestampMs <= MAX_FIX_AGE_MS ? fix : null;
}

/** The user's position to about 100 m, so that GPS noise does not change a query key. */
export function useRoundedPosition(): Position | null {
  return useLocationStore(
    useShallow(({ fix }) => fix && roundPosition(fix, 3)),
  );
}

/** The map's center to about 100 m, else the user's position, else (0, 0). */
export function useMapCenter(): Position {
  const center = useLastCameraStore(
    useShallow(({ camera }) => camera && roundPosition(camera, 3)),
  );
  const position = useRoundedPosition();
  return center ?? position ?? { lat: 0, lng: 0 };
}

/** "350 m" from the user, or null without a fix. Re-renders only when the text changes. */
export function useDistanceLabel(destination: Position): string | null {
  return useLocationStore(
    ({ fix }) => fix && formatDistance(calculateDistanceM(fix, destination)),
  );
}
