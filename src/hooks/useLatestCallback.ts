import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function whose identity never changes and that runs the latest `callback`. */
export function useLatestCallback<Arguments extends unknown[]>(
  callback: (...values: Arguments) => void,
): (...values: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...values) => callbackRef.current(...values), []);
}
