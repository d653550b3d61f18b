import { useMemo } from 'react';

import { useMeetupMarkers } from '../../../../hooks/queries/meetups';
import { useLatestCallback } from '../../../../hooks/useLatestCallback';
import { useMapStore } from '../../../../stores/map';
import { clusterMarkers } from '../../../../utils/clusterMarkers';
import { MIN_MARKER_DISTANCE } from '../../clusters';
import { MeetupMarker } from './MeetupMarker';
import { countMeetups, useMeetupMarkerActions } from './useMeetupMarkerActions';

export function MeetupLayer() {
  const { openMeetups, pulsingCount } = useMeetupMarkerActions();
  const viewport = useMapStore(state => state.viewport);
  const zoom = viewport?.camera.zoom ?? 0;
  const { data } = useMeetupMarkers(viewport?.bounds);
  const clusters = useMemo(
    () => clusterMarkers(data ?? [], zoom, MIN_MARKER_DISTANCE),
    [data, zoom],
  );

  const handlePress = useLatestCallback((meetupId: string) =>
    openMeetups(
      clusters.find(cluster => cluster.representative.meetupId === meetupId)
        ?.items ?? [],
    ),
  );

  return clusters.map(({ representative: marker, items }, index) => (
    <MeetupMarker
      key={marker.meetupId}
      {...marker}
      meetupCount={countMeetups(items)}
      isPulsing={index < pulsingCount}
      onPress={handlePress}
    />
  ));
}
