import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Category, SaveKind } from '../../api/generated';
import { useIsNewPlace } from '../../hooks/useIsNewPlace';
import { useNative } from '../../native/NativeCapabilities';
import { useTheme } from '../../styles/theme';
import type { IconName } from '../common/Icon';
import { PlaceImage } from '../place/PlaceImage';
import { MARKER_SIZE, MarkerFrame } from './MarkerFrame';

const ANCHOR = { x: 0.5, y: 1 };

type Props = {
  placeId: string;
  lat: number;
  lng: number;
  title: string;
  photoKey: string | null;
  /** Shown while there is no photo. */
  category: Category;
  /** Shows the new-place badge for 24 hours, unless another badge applies. */
  createdAt?: string;
  /** Above 1, the marker is a cluster and its badge is the count. */
  placeCount?: number;
  ringColor?: string | null;
  badgeText?: string;
  badgeIcon?: IconName;
  /** A cluster ignores it. */
  saveKind?: SaveKind | null;
  /** True if the meetup's own marker cannot be placed without overlap. */
  hasMeetupBadge?: boolean;
  /** Must be stable: every other prop is a primitive, so that an unchanged marker never re-renders. */
  onPress(placeId: string): void;
};

function formatCount(count: number): string {
  return count < 1_000 ? String(count) : `${Math.floor(count / 1_000)}k`;
}

export const PlaceMarker = memo(function PlaceMarkerView(props: Props) {
  const {
    placeId,
    lat,
    lng,
    title,
    photoKey,
    category,
    placeCount = 1,
    ringColor,
  } = props;
  const { t } = useTranslation();
  const { map } = useNative();
  const { isDark } = useTheme();
  // A photo that failed offline loads later, which changes the content again.
  const [load, setLoad] = useState({
    photoKey: null as string | null,
    count: 0,
  });
  const isNew = useIsNewPlace(props.createdAt);

  const badgeText = placeCount > 1 ? formatCount(placeCount) : props.badgeText;
  const badgeIcon = props.badgeIcon ?? (isNew ? 'flame' : undefined);
  const saveKind = placeCount > 1 ? null : props.saveKind;
  const label = [
    placeCount > 1
      ? t('map.clusterMarker', { count: placeCount, title })
      : title,
    badgeIcon === 'flame' && placeCount === 1 && t('map.markerState.new'),
    saveKind && t(`map.markerState.${saveKind}`),
    props.hasMeetupBadge && t('map.markerState.meetup'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <map.Marker
      position={{ lat, lng }}
      size={MARKER_SIZE}
      anchor={ANCHOR}
      label={label}
      contentKey={[
        photoKey,
        load.count,
        category,
        isDark,
        ringColor,
        badgeText,
        badgeIcon,
        saveKind,
        props.hasMeetupBadge,
      ].join()}
      isLoading={photoKey !== null && load.photoKey !== photoKey}
      zIndex={2}
      onPress={() => props.onPress(placeId)}
    >
      <MarkerFrame
        ringColor={ringColor}
        badgeText={badgeText}
        badgeIcon={badgeIcon}
        saveKind={saveKind}
        hasMeetupBadge={props.hasMeetupBadge}
      >
        <PlaceImage
          place={{ photoKey, category }}
          size="small"
          style={styles.photo}
          onLoadEnd={() =>
            setLoad(({ count }) => ({ photoKey, count: count + 1 }))
          }
        />
      </MarkerFrame>
    </map.Marker>
  );
});

const styles = StyleSheet.create({ photo: { flex: 1 } });
