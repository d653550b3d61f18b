import type { Position } from '../utils/geo';

export type LocationFix = Position & {
  accuracyM: number;
  isMocked: boolean;
  timestampMs: number;
};

export type LocationService = {
  /** Returns the function that stops the watch. The app runs one watch at a time. */
  watchPosition(onFix: (fix: LocationFix) => void): () => void;
};
