import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** iOS's brief `inactive` state, during a system prompt, still counts as active. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background',
  );
}
