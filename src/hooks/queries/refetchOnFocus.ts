import { useIsFocused } from '@react-navigation/native';

/** Options for data that any user's action may change: it is refetched whenever its screen regains focus. */
export function useRefetchOnFocus() {
  return { staleTime: 0, subscribed: useIsFocused() };
}
