import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { MapMarker } from '../../../../api/generated';
import { PlaceMarker } from '../../../../components/map/PlaceMarker';
import { useMapMarkers } from '../../../../hooks/queries/mapMarkers';
import { useLatestCallback } from '../../../../hooks/useLatestCallback';
import { useOpenScreen } from '../../../../hooks/useOpenScreen';
import { useMapStore } from '../../../../stores/map';
import { clusterMarkers } from '../../../../utils/clusterMarkers';
import { MIN_MARKER_DISTANCE, zoomIntoCluster } from '../../clusters';
import { MeetupLayer } from '../meetups/MeetupLayer';

function countPlaces(markers: MapMarker[]): number {
  return markers.reduce((total, marker) => total + marker.placeCount, 0);
}

export function ExploreLayer() {
  const navigation = useNavigation();
  const { openPlace } = useOpenScreen();
  const { result } = useMapMarkers();
  const zoom = useMapStore(state => state.viewport?.camera.zoom ?? 0);

  // The server clusters by cell; markers of neighboring cells can still touch.
  const clusters = useMemo(() => {
    const largestFirst = [...(result?.markers ?? [])].sort(
      (a, b) => b.placeCount - a.placeCount,
    );
    return clusterMarkers(largestFirst, zoom, MIN_MARKER_DISTANCE);
  }, [result, zoom]);

  const handlePress = useLatestCallback((placeId: string) => {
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
          createdAt={marker.createdAt}
          ringColor={marker.ringColor}
          placeCount={countPlaces(items)}
          onPress={handlePress}
        />
      ))}
      <MeetupLayer />
    </>
  );
}
