import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AreaDetail } from '../../api/generated';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PlaceTile } from '../../components/place/PlaceTile';
import { areaKeys, useArea, useAreaPlaces } from '../../hooks/queries/areas';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import { setHighlightedOwner } from '../../stores/highlightedOwner';
import { useLocationStore } from '../../stores/location';
import { focusMap } from '../../stores/map';
import { radii, sizes, spacing } from '../../styles/tokens';
import { getCorners } from '../../utils/areaGeometry';
import { isInBounds } from '../../utils/geo';
import { AreaRankingSection } from './components/AreaRankingSection';
import { AreaSummaryCard } from './components/AreaSummaryCard';

const COLUMN_COUNT = 3;
const SUMMARY_HEIGHT = 220;
const TILE_HEIGHT = 110;

type Props = StaticScreenProps<{ areaId: string }>;

export function AreaScreen({ route }: Props) {
  const { t } = useTranslation();
  const { showMap } = useMapNavigation();
  const query = useArea(route.params.areaId);
  const area = query.data;

  if (!area) {
    return (
      <Screen title={t('areas.title')}>
        <ScrollBody>
          <QueryFallback query={query} skeleton={<AreaSkeleton />} />
        </ScrollBody>
      </Screen>
    );
  }

  const showOnMap = () => {
    setHighlightedOwner(null);
    focusMap({ positions: getCorners(area.bounds) });
    showMap('areas');
  };
  return (
    <Screen
      title={t('areas.titleInCity', { city: area.cityName })}
      actions={
        <IconButton
          icon="map-outline"
          label={t('areas.showOnMap')}
          onPress={showOnMap}
        />
      }
    >
      <AreaContent area={area} onShowOnMap={showOnMap} />
    </Screen>
  );
}

type AreaContentProps = { area: AreaDetail; onShowOnMap(): void };

function AreaContent({ area, onShowOnMap }: AreaContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const placesQuery = useAreaPlaces(area.id);
  const isViewerInside = useLocationStore(
    ({ fix }) => !!fix && isInBounds(fix, area.bounds),
  );

  return (
    <PagedList
      query={placesQuery}
      numColumns={COLUMN_COUNT}
      keyExtractor={place => place.id}
      renderItem={({ item }) => <PlaceTile place={item} />}
      onRefreshHeader={() =>
        queryClient.invalidateQueries(
          { queryKey: areaKeys.area(area.id) },
          { cancelRefetch: false },
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <AreaSummaryCard area={area} />
          {area.explorerCount > 0 && (
            <>
              <AreaRankingSection areaId={area.id} />
              <SectionHeader title={t('areas.placesHere')} />
            </>
          )}
        </View>
      }
      skeleton={
        <SkeletonGroup>
          <Skeleton height={TILE_HEIGHT} radius={radii.control} />
        </SkeletonGroup>
      }
      empty={{
        icon: 'camera',
        title: t('areas.emptyTitle'),
        message: t('areas.emptyMessage'),
        action: isViewerInside
          ? {
              label: t('map.emptyAction'),
              onPress: () => navigation.navigate('CreatePlace'),
            }
          : { label: t('areas.showOnMap'), onPress: onShowOnMap },
      }}
    />
  );
}

function AreaSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={SUMMARY_HEIGHT} radius={radii.card} />
      <Skeleton width="40%" />
      {[0, 1, 2].map(index => (
        <Skeleton key={index} height={sizes.header} radius={radii.control} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.xs },
});
