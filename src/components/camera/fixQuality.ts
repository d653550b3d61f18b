import { MAX_CAPTURE_ACCURACY_M } from '../../config/limits';
import type { LocationFix } from '../../native/location';

type FixQuality = 'fixReady' | 'fixMissing' | 'fixInaccurate' | 'fixMocked';

export function getFixQuality(fix: LocationFix | null): FixQuality {
  if (!fix) {
    return 'fixMissing';
  }
  if (fix.isMocked) {
    return 'fixMocked';
  }
  return fix.accuracyM <= MAX_CAPTURE_ACCURACY_M ? 'fixReady' : 'fixInaccurate';
}
