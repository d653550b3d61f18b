import { useEffect, useState } from 'react';

import { useIsAppActive } from './useIsAppActive';

/** The current time in milliseconds, updated every `intervalMs` and on resume. */
export function useNow(intervalMs: number): number {
  const isAppActive = useIsAppActive();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!isAppActive) {
      return;
    }
    setNowMs(Date.now());
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isAppActive]);

  return nowMs;
}
