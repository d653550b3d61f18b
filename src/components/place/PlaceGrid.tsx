import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlaceSummary } from '../../api/generated';
import type { PagedQuery } from '../../hooks/useResource';
import { radii, spacing } from '../../styles/tokens';
import { PagedList } from '../common/PagedList';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import type { StateViewProps } from '../common/StateView';
import { PlaceTile, TILE_PADDING } from './PlaceTile';

const COLUMN_COUNT = 3;

type Props = {
  query: PagedQuery<PlaceSummary>;
  header: ReactNode;
  empty: StateViewProps;
  onRefreshHeader(): unknown;
};

/** A screen's body: a header above square photos that open their places. */
export function PlaceGrid({ header, ...listProps }: Props) {
  return (
    <PagedList
      {...listProps}
      numColumns={COLUMN_COUNT}
      keyExtractor={place => place.id}
      renderItem={({ item }) => <PlaceTile place={item} />}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      skeleton={
        <SkeletonGroup>
          <TileSkeletons />
        </SkeletonGroup>
      }
      contentContainerStyle={styles.grid}
    />
  );
}

export function TileSkeletons() {
  return (
    <View style={styles.skeletons}>
      {Array.from({ length: COLUMN_COUNT * 2 }, (_, index) => (
        <View key={index} style={styles.skeleton}>
          <Skeleton height="100%" radius={radii.control} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - TILE_PADDING },
  header: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: TILE_PADDING,
  },

  skeletons: { flexDirection: 'row', flexWrap: 'wrap' },
  skeleton: {
    width: `${100 / COLUMN_COUNT}%`,
    aspectRatio: 1,
    padding: TILE_PADDING,
  },
});
