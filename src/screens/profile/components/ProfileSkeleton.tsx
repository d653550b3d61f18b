import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components/common/Skeleton';
import { TileSkeletons } from '../../../components/place/PlaceGrid';
import { radii, sizes, spacing } from '../../../styles/tokens';

export const AVATAR_SIZE = 88;

const BADGE_HEIGHT = 124;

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
      <TileSkeletons />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  lines: { flex: 1, gap: spacing.md },
});
