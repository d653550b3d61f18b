import { create } from 'zustand';

/** Longer than the interval of a double tap, which both platforms put at about 300 ms. */
const DOUBLE_TAP_INTERVAL_MS = 400;

let lastTapAtMs = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

/** While `isRaised`, every screen ignores touches. */
export const useTapShield = create(() => ({ isRaised: false }));

export function recordTap(): void {
  lastTapAtMs = Date.now();
}

/** For a screen or sheet that replaces what was tapped, so that a second tap cannot act on it. */
export function raiseTapShield(): void {
  const remainingMs = lastTapAtMs + DOUBLE_TAP_INTERVAL_MS - Date.now();
  if (remainingMs > 0) {
    useTapShield.setState({ isRaised: true });
    clearTimeout(timer);
    timer = setTimeout(
      () => useTapShield.setState({ isRaised: false }),
      Math.min(remainingMs, DOUBLE_TAP_INTERVAL_MS),
    );
  }
}
