import { create } from 'zustand';

/** Longer than the interval of a double tap, which both platforms put at about 300 ms. */
const DOUBLE_TAP_INTERVAL_MS = 400;

let lastTapAtMs = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

/** While `isLocked`, every screen ignores touches. */
export const useTouchLock = create(() => ({ isLocked: false }));

export function recordTap(): void {
  lastTapAtMs = Date.now();
}

/** For a screen or sheet that replaces what was tapped, so that a second tap cannot act on it. */
export function lockTouches(): void {
  const remainingMs = lastTapAtMs + DOUBLE_TAP_INTERVAL_MS - Date.now();
  if (remainingMs > 0) {
    useTouchLock.setState({ isLocked: true });
    clearTimeout(timer);
    timer = setTimeout(
      () => useTouchLock.setState({ isLocked: false }),
      Math.min(remainingMs, DOUBLE_TAP_INTERVAL_MS),
    );
  }
}
