import { StyleSheet } from 'react-native';

import type { PlaceSummary } from '../../api/generated';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { radii } from '../../styles/tokens';
import { PlaceImage } from './PlaceImage';
import { Touchable } from '../common/Touchable';

/** Half of the gap between two tiles. */
export const TILE_PADDING = 3;

type Props = { place: PlaceSummary };

/** One square of a photo grid. It fills its column. */
export function PlaceTile({ place }: Props) {
  const { openPlace } = useOpenScreen();
  return (
    <Touchable
      label={place.title}
      onPress={() => openPlace(place.id)}
      style={styles.tile}
    >
      <PlaceImage place={place} size="medium" style={styles.photo} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: TILE_PADDING },
  photo: { aspectRatio: 1, borderRadius: radii.control },
});
