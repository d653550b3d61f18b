import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { PlaceSummary } from '../../../api/generated';
import { PlaceMarker } from '../../../components/map/PlaceMarker';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { getId } from '../../../hooks/useResource';
import { useMapStore } from '../../../stores/map';
import { clusterMarkers } from '../../../utils/clusterMarkers';
import { isInBounds } from '../../../utils/geo';
import { MIN_MARKER_DISTANCE, zoomIntoCluster } from '../clusters';

type Props = { places: readonly PlaceSummary[] };

/** Clustered markers for places that are already loaded. Only those in the viewport are mounted. */
export function PlaceSetLayer({ places }: Props) {
  const navigation = useNavigation();
  const { openPlace } = useOpenScreen();
  const viewport = useMapStore(state => state.viewport);
  const clusters = useMemo(
    () =>
      viewport
        ? clusterMarkers(
            places.filter(place => isInBounds(place, viewport.bounds)),
            viewport.camera.zoom,
            MIN_MARKER_DISTANCE,
          )
        : [],
    [places, viewport],
  );

  const handlePress = useLatestCallback((placeId: string) => {
    const items =
      clusters.find(cluster => cluster.representative.id === placeId)?.items ??
      [];
    if (items.length <= 1) {
      openPlace(placeId);
    } else if (!zoomIntoCluster(items)) {
      navigation.navigate('StackedPlaces', { placeIds: items.map(getId) });
    }
  });

  return clusters.map(({ representative: place, items }) => (
    <PlaceMarker
      key={place.id}
      placeId={place.id}
      lat={place.lat}
      lng={place.lng}
      title={place.title}
      photoKey={place.photoKey}
      category={place.category}
      createdAt={place.createdAt}
      placeCount={items.length}
      badgeIcon={place.visibility === 'private' ? 'lock-closed' : undefined}
      onPress={handlePress}
    />
  ));
}
