import { useNow } from '../../hooks/useNow';

/** Counts down to `endTimeMs` each second, and stays at 0 afterwards. */
export function useRemainingMs(endTimeMs: number | null): number {
  // `useNow` can be a second old when `endTimeMs` changes, so it only triggers the renders.
  useNow(1_000);
  return Math.max(0, (endTimeMs ?? 0) - Date.now());
}
