import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components/common/Skeleton';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { radii, sizes, spacing } from '../../../styles/tokens';

const BUBBLE_WIDTHS = ['70%', '45%', '55%', '65%', '35%'] as const;

export function ThreadSkeleton() {
  // Leaves room for the composer, which appears with the messages.
  const paddingBottom = useBottomInset() + sizes.control + spacing.xl;
  return (
    <SkeletonGroup style={[styles.thread, { paddingBottom }]}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={sizes.touchTarget}
          radius={radii.card}
          style={index % 2 === 1 && styles.ownBubble}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  thread: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
  },
  ownBubble: { alignSelf: 'flex-end' },
});
