import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components/common/Skeleton';
import { radii, sizes, spacing } from '../../../styles/tokens';

export const AVATAR_SIZE = 88;
export const COLUMN_COUNT = 3;
/** The padding of a `PlaceTile`. */
export const TILE_PADDING = 3;
const BADGE_HEIGHT = 124;

function Tiles() {
  return (
    <View style={styles.tiles}>
      {Array.from({ length: COLUMN_COUNT * 2 }, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton height="100%" radius={radii.control} />
        </View>
      ))}
    </View>
  );
}

export function GridSkeleton() {
  return (
    <SkeletonGroup>
      <Tiles />
    </SkeletonGroup>
  );
}

export function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <View style={styles.identity}>
        <Skeleton
          width={AVATAR_SIZE}
          height={AVATAR_SIZE}
          radius={radii.full}
        />
        <View style={styles.lines}>
          <Skeleton width="70%" height={spacing.xl} />
          <Skeleton width="90%" />
        </View>
      </View>
      <Skeleton height={sizes.control} radius={radii.control} />
      <Skeleton height={BADGE_HEIGHT} radius={radii.card} />
      <Tiles />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  lines: { flex: 1, gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '33.33%', aspectRatio: 1, padding: TILE_PADDING },
});
