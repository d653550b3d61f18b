import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppMap } from '../../../components/map/AppMap';
import { MARKER_SIZE } from '../../../components/map/MarkerFrame';
import { PlaceMarker } from '../../../components/map/PlaceMarker';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { clusterMarkers } from '../../../utils/clusterMarkers';
import { fitCamera } from '../../../utils/mercator';
import type { Review } from '../review';

export const IMPORT_MAP_HEIGHT = 150;
const MAX_ZOOM = 15;
const INSETS = {
  top: MARKER_SIZE.height + spacing.xs,
  right: MARKER_SIZE.width / 2 + spacing.sm,
  bottom: spacing.xl,
  left: MARKER_SIZE.width / 2 + spacing.sm,
};

type Props = { places: Review['ready'] };

function ignorePress() {}

/** A non-interactive map of the places, which reveals a swapped latitude and longitude. */
export function ImportMap({ places }: Props) {
  const styles = useStyles();
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const { camera, clusters } = useMemo(() => {
    const size = { width, height: IMPORT_MAP_HEIGHT };
    const fitted = fitCamera(places, size, INSETS, MAX_ZOOM);
    return {
      camera: fitted,
      clusters: clusterMarkers(places, fitted.zoom, MARKER_SIZE.width),
    };
  }, [places, width]);

  return (
    <View aria-hidden collapsable={false} style={styles.frame}>
      <AppMap key={JSON.stringify(camera)} initialView={camera}>
        {clusters.map(({ representative: place, items }) => (
          <PlaceMarker
            key={place.fingerprint}
            placeId={place.fingerprint}
            lat={place.lat}
            lng={place.lng}
            title={place.title ?? ''}
            photoKey={null}
            category={place.category}
            placeCount={items.length}
            badgeIcon="lock-closed"
            onPress={ignorePress}
          />
        ))}
      </AppMap>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: IMPORT_MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mapLand,
    pointerEvents: 'none',
  },
}));
