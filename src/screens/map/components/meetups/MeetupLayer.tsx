import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MeetupMarker as MarkerData } from '../../../../api/generated';
import { PANEL_FRACTION } from '../../../../components/sheets/Panel';
import { useMeetupMarkers } from '../../../../hooks/queries/meetups';
import { useLatestCallback } from '../../../../hooks/useLatestCallback';
import { setMapMode, useMapStore } from '../../../../stores/map';
import { clusterMarkers } from '../../../../utils/clusterMarkers';
import { MIN_MARKER_DISTANCE, zoomIntoCluster } from '../../clusters';
import { MeetupMarker } from './MeetupMarker';

/** Each pulse costs a redraw on Android. */
const MAX_PULSING_COUNT = 10;
/** Farther out, Explore shows places alone. */
const MIN_EXPLORE_ZOOM = 7;

function countMeetups(markers: MarkerData[]): number {
  return markers.reduce((total, marker) => total + marker.meetupCount, 0);
}

export function MeetupLayer() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const viewport = useMapStore(state => state.viewport);
  const isMeetupMode = useMapStore(state => state.mode === 'meetups');
  const zoom = viewport?.camera.zoom ?? 0;
  const isShown = isMeetupMode || zoom >= MIN_EXPLORE_ZOOM;
  const { data } = useMeetupMarkers(isShown ? viewport?.bounds : undefined);
  const clusters = useMemo(
    () => clusterMarkers(data ?? [], zoom, MIN_MARKER_DISTANCE),
    [data, zoom],
  );

  const handlePress = useLatestCallback((meetupId: string) => {
    const items =
      clusters.find(cluster => cluster.representative.meetupId === meetupId)
        ?.items ?? [];
    if (countMeetups(items) > 1) {
      setMapMode('meetups');
      if (zoomIntoCluster(items, PANEL_FRACTION)) {
        return;
      }
    }
    navigation.navigate('Meetup', { meetupId });
  });

  return clusters.map(({ representative: marker, items }, index) => (
    <MeetupMarker
      key={marker.meetupId}
      {...marker}
      meetupCount={countMeetups(items)}
      variant={isMeetupMode ? 'regular' : 'compact'}
      isPulsing={isFocused && !isMotionReduced && index < MAX_PULSING_COUNT}
      onPress={handlePress}
    />
  ));
}
