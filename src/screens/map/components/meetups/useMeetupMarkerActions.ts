import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MeetupMarker } from '../../../../api/generated';
import { PANEL_FRACTION } from '../../../../components/sheets/Panel';
import { setMapMode } from '../../../../stores/map';
import { zoomIntoCluster } from '../../clusters';

/** Each pulse costs a redraw on Android. */
const MAX_PULSING_COUNT = 10;

export function countMeetups(markers: MeetupMarker[]): number {
  return markers.reduce((total, marker) => total + marker.meetupCount, 0);
}

export function useMeetupMarkerActions() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  /**
   * Zooms into a cluster and opens the panel. If there is one meetup, or the zoom is at its
   * maximum, opens the first meetup.
   */
  function openMeetups(markers: MeetupMarker[]) {
    if (countMeetups(markers) > 1) {
      setMapMode({ type: 'meetups' });
      if (zoomIntoCluster(markers, PANEL_FRACTION)) {
        return;
      }
    }
    if (markers[0]) {
      navigation.navigate('Meetup', { meetupId: markers[0].meetupId });
    }
  }

  return {
    openMeetups,
    pulsingCount: isFocused && !isMotionReduced ? MAX_PULSING_COUNT : 0,
  };
}
