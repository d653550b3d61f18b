import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { PlaceSummary } from '../../../api/generated';
import {
  getMarkerLabelSize,
  MarkerLabel,
} from '../../../components/map/MarkerLabel';
import { PlaceMarker } from '../../../components/map/PlaceMarker';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { getId } from '../../../hooks/useResource';
import { useMapStore } from '../../../stores/map';
import {
  clusterMarkers,
  type MarkerCluster,
} from '../../../utils/clusterMarkers';
import { isInBounds } from '../../../utils/geo';
import { projectPosition } from '../../../utils/mercator';
import { MIN_MARKER_DISTANCE, zoomIntoCluster } from '../clusters';
import { layOutAnnotations } from './explore/annotationLayout';

type Props = {
  places: readonly PlaceSummary[];
  /** Titles single places, where there is room. */
  hasLabels?: boolean;
};

function layOutLabels(clusters: MarkerCluster<PlaceSummary>[], zoom: number) {
  const places = clusters
    .filter(({ items }) => items.length === 1)
    .map(cluster => cluster.representative);
  const sides = layOutAnnotations(
    clusters.map(cluster => projectPosition(cluster.representative, zoom)),
    places.map(place => ({
      point: projectPosition(place, zoom),
      size: getMarkerLabelSize(place.title),
      sides: ['below', 'right', 'left', 'above'],
    })),
  );
  return places.map((place, index) => ({ place, side: sides[index] }));
}

/** Clustered markers for places that are already loaded. Only those in the viewport are mounted. */
export function PlaceSetLayer({ places, hasLabels }: Props) {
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

  const labels =
    hasLabels && viewport ? layOutLabels(clusters, viewport.camera.zoom) : [];

  return (
    <>
      {clusters.map(({ representative: place, items }) => (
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
      ))}
      {labels.map(
        ({ place: { id, lat, lng, title }, side }) =>
          side && (
            <MarkerLabel
              key={id}
              placeId={id}
              lat={lat}
              lng={lng}
              title={title}
              side={side}
              onPress={handlePress}
            />
          ),
      )}
    </>
  );
}
