import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** Places and profiles link to each other, so each opens on top of the current screen. */
export function useOpenScreen() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openPlace: (placeId: string) =>
        navigation.dispatch(StackActions.push('PlaceDetail', { placeId })),
      openProfile: (userId: string) =>
        navigation.dispatch(StackActions.push('Profile', { userId })),
    }),
    [navigation],
  );
}
