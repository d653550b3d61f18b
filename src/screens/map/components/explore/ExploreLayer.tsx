import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { MarkerLabel } from '../../../../components/map/MarkerLabel';
import { PlaceMarker } from '../../../../components/map/PlaceMarker';
import { MEETUP_CLOCK_INTERVAL_MS } from '../../../../components/meetup/meetupTime';
import {
  useMapMarkers,
  useMarkerFilter,
} from '../../../../hooks/queries/mapMarkers';
import { useMeetupMarkers } from '../../../../hooks/queries/meetups';
import { useLatestCallback } from '../../../../hooks/useLatestCallback';
import { useNow } from '../../../../hooks/useNow';
import { useOpenScreen } from '../../../../hooks/useOpenScreen';
import { useMapStore } from '../../../../stores/map';
import { clusterMarkers } from '../../../../utils/clusterMarkers';
import { MIN_MARKER_DISTANCE, zoomIntoCluster } from '../../clusters';
import { MeetupTag } from '../meetups/MeetupTag';
import {
  countMeetups,
  useMeetupMarkerActions,
} from '../meetups/useMeetupMarkerActions';
import { buildExploreAnnotations, countPlaces } from './exploreAnnotations';

/** Below this zoom, Explore shows no meetups. */
const MIN_MEETUP_ZOOM = 7;

export function ExploreLayer() {
  const navigation = useNavigation();
  const { openPlace } = useOpenScreen();
  const { openMeetups, pulsingCount } = useMeetupMarkerActions();
  const { result } = useMapMarkers();
  const viewport = useMapStore(state => state.viewport);
  const zoom = viewport?.camera.zoom ?? 0;
  const { data: meetups } = useMeetupMarkers(
    zoom >= MIN_MEETUP_ZOOM ? viewport?.bounds : undefined,
    useMarkerFilter(),
  );
  const nowMs = useNow(MEETUP_CLOCK_INTERVAL_MS);

  // The server clusters by cell; markers of neighboring cells can still touch.
  const clusters = useMemo(() => {
    const largestFirst = [...(result?.markers ?? [])].sort(
      (a, b) => b.placeCount - a.placeCount,
    );
    return clusterMarkers(largestFirst, zoom, MIN_MARKER_DISTANCE);
  }, [result, zoom]);
  const { tags, labels } = buildExploreAnnotations(
    clusters,
    meetups ?? [],
    zoom,
    nowMs,
  );

  const handlePlacePress = useLatestCallback((placeId: string) => {
    const items =
      clusters.find(cluster => cluster.representative.placeId === placeId)
        ?.items ?? [];
    if (countPlaces(items) <= 1) {
      openPlace(placeId);
    } else if (result && !zoomIntoCluster(items)) {
      navigation.navigate('StackedPlaces', {
        level: result.level,
        cells: items.map(item => item.cell),
      });
    }
  });
  const handleTagPress = useLatestCallback((meetupId: string) =>
    openMeetups(
      tags.find(({ items }) => items[0]!.meetupId === meetupId)?.items ?? [],
    ),
  );

  return (
    <>
      {clusters.map(({ representative: marker, items }) => (
        <PlaceMarker
          key={marker.placeId}
          placeId={marker.placeId}
          lat={marker.lat}
          lng={marker.lng}
          title={marker.title}
          photoKey={marker.photoKey}
          category={marker.category}
          createdAt={marker.createdAt}
          ringColor={marker.ringColor}
          saveKind={marker.saveKind}
          hasMeetupBadge={tags.some(tag => tag.host === marker && !tag.side)}
          placeCount={countPlaces(items)}
          onPress={handlePlacePress}
        />
      ))}
      {labels.map(
        ({ marker: { placeId, lat, lng, title }, side }) =>
          side && (
            <MarkerLabel
              key={placeId}
              placeId={placeId}
              lat={lat}
              lng={lng}
              title={title}
              side={side}
              onPress={handlePlacePress}
            />
          ),
      )}
      {tags.map(
        ({ host, items, text, side }, index) =>
          side && (
            <MeetupTag
              key={items[0]!.meetupId}
              meetupId={items[0]!.meetupId}
              lat={host.lat}
              lng={host.lng}
              title={items[0]!.title}
              meetupCount={countMeetups(items)}
              text={text}
              side={side}
              isPulsing={index < pulsingCount}
              onPress={handleTagPress}
            />
          ),
      )}
    </>
  );
}
