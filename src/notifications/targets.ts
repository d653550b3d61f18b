import { StackActions, useNavigation } from '@react-navigation/native';

import type { InboxEntry } from '../api/generated';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { useMapNavigation } from '../hooks/useMapNavigation';
import type { NotificationData } from '../native/notifications';

/** What a tap opens. It is complete without a request, and holds strings only, as Notifee needs. */
export function getTarget({ place, areaId }: InboxEntry): NotificationData {
  if (place) {
    return { placeId: place.id, lat: `${place.lat}`, lng: `${place.lng}` };
  }
  return areaId ? { areaId } : {};
}

/** Opens the target's place on the map, else its area, else the user's own profile. */
export function useOpenTarget() {
  const navigation = useNavigation();
  const { showPlace } = useMapNavigation();

  return useLatestCallback(
    ({ placeId, lat, lng, areaId }: NotificationData) => {
      if (placeId) {
        showPlace({ id: placeId, lat: Number(lat), lng: Number(lng) });
      } else if (areaId) {
        navigation.dispatch(StackActions.push('Area', { areaId }));
      } else {
        navigation.dispatch(
          StackActions.popTo('Tabs', { screen: 'OwnProfile' }),
        );
      }
    },
  );
}
