import { addHours } from 'date-fns/addHours';
import { useEffect, useReducer } from 'react';

import { useIsAppActive } from './useIsAppActive';

const NEW_PLACE_HOURS = 24;

/** True for 24 hours after `createdAt`. It turns false by a timer, without a refetch. */
export function useIsNewPlace(createdAt: string | undefined): boolean {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  // Timers pause in the background, so a resume sets the timer again.
  const isAppActive = useIsAppActive();
  const expiresAtMs = createdAt
    ? addHours(createdAt, NEW_PLACE_HOURS).getTime()
    : 0;
  const isNew = Date.now() < expiresAtMs;

  useEffect(() => {
    if (!isNew || !isAppActive) {
      return;
    }
    const timer = setTimeout(rerender, expiresAtMs - Date.now() + 1);
    return () => clearTimeout(timer);
  }, [expiresAtMs, isAppActive, isNew]);

  return isNew;
}
