import { useEffect, useState } from 'react';

import { useLocationWatch, useRoundedPosition } from '../../hooks/useLocation';
import { usePermission } from '../../hooks/usePermission';
import type { Position } from '../../utils/geo';

export const FIX_TIMEOUT_MS = 3_000;

/**
 * Undefined while waiting for a fix; null without the permission or after the timeout. The value is
 * then constant, so that a list that depends on it does not reorder.
 */
export function useFirstPosition(): Position | null | undefined {
  useLocationWatch();
  const position = useRoundedPosition();
  const { status } = usePermission('location');
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [firstPosition, setFirstPosition] = useState<Position | null>();

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const isDenied = status !== undefined && status !== 'granted';
  if (firstPosition === undefined && (position || isDenied || hasTimedOut)) {
    setFirstPosition(position);
  }
  return firstPosition;
}
