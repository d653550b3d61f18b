import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';

/** By route key, since a map and what covers it are siblings on one screen. */
const useBottomInsets = create<Record<string, number | undefined>>(() => ({}));

export function useMapBottomInset(): number {
  const { key } = useRoute();
  return useBottomInsets(insets => insets[key] ?? 0);
}

/**
 * For a card or panel at the bottom of a map. Returns the setter of the height that it covers,
 * above which the map keeps its provider's logo and legal link. Unmounting resets the height.
 */
export function useSetMapBottomInset(): (height: number | undefined) => void {
  const { key } = useRoute();
  const setBottomInset = useCallback(
    (height: number | undefined) => useBottomInsets.setState({ [key]: height }),
    [key],
  );
  useEffect(() => () => setBottomInset(undefined), [setBottomInset]);
  return setBottomInset;
}
