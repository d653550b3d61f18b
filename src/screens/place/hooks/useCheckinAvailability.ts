import { MAX_CHECKIN_DISTANCE_M } from '../../../config/limits';
import { useFreshFix } from '../../../hooks/useLocation';
import { calculateDistanceM, type Position } from '../../../utils/geo';

/** The fix to check in with, or the reason that there is none. Follows the live position. */
export function useCheckinAvailability(destination: Position) {
  const fix = useFreshFix();

  if (!fix) {
    return { reason: 'fixMissing' } as const;
  }
  if (fix.isMocked) {
    return { reason: 'fixMocked' } as const;
  }
  const distanceM = calculateDistanceM(fix, destination);
  // An inaccurate fix is reported only if the user could be within range.
  if (
    fix.accuracyM > MAX_CHECKIN_DISTANCE_M &&
    distanceM - fix.accuracyM <= MAX_CHECKIN_DISTANCE_M
  ) {
    return { reason: 'fixInaccurate' } as const;
  }
  return distanceM > MAX_CHECKIN_DISTANCE_M
    ? ({ reason: 'tooFar' } as const)
    : { fix };
}
