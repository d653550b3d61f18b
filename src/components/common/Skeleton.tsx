import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';

type SkeletonProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

/** One block of a loading state. */
export function Skeleton({
  width,
  height = 14,
  radius = radii.thumbnail,
  style,
}: SkeletonProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.block, { width, height, borderRadius: radius }, style]}
    />
  );
}

type SkeletonGroupProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Announces its blocks as one loading indicator. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style]}
    >
      {children}
    </View>
  );
}

type RowSkeletonsProps = { count?: number; isRound?: boolean };

export function RowSkeletons({ count = 6, isRound }: RowSkeletonsProps) {
  const styles = useStyles();
  const size = isRound ? sizes.touchTarget : sizes.thumbnail;
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton
            width={size}
            height={size}
            radius={isRound ? radii.full : undefined}
          />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '55%' : '70%'} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.skeleton },
  group: { gap: spacing.md, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
