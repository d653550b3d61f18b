import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useOutbox } from '../outbox/store';

function isWaitingPlace(placeId: string): boolean {
  return useOutbox
    .getState()
    .entries.some(
      ({ write }) => write.type === 'createPlace' && write.placeId === placeId,
    );
}

/** Places and profiles link to each other, so each opens on top of the current screen. */
export function useOpenScreen() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openPlace: (placeId: string) =>
        navigation.dispatch(
          isWaitingPlace(placeId)
            ? StackActions.push('Outbox')
            : StackActions.push('PlaceDetail', { placeId }),
        ),
      openProfile: (userId: string) =>
        navigation.dispatch(StackActions.push('Profile', { userId })),
    }),
    [navigation],
  );
}
