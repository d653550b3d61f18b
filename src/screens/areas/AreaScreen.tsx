import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { AreaDetail } from '../../api/generated';
import { IconButton } from '../../components/common/IconButton';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { PlaceGrid } from '../../components/place/PlaceGrid';
import { areaKeys, useArea, useAreaPlaces } from '../../hooks/queries/areas';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import { setHighlightedOwner } from '../../stores/highlightedOwner';
import { useLocationStore } from '../../stores/location';
import { focusMap } from '../../stores/map';
import { radii, sizes } from '../../styles/tokens';
import { getCorners } from '../../utils/areaGeometry';
import { isInBounds } from '../../utils/geo';
import { AreaRankingSection } from './components/AreaRankingSection';
import { AreaSummaryCard } from './components/AreaSummaryCard';

const SUMMARY_HEIGHT = 220;

type Props = StaticScreenProps<{ areaId: string }>;

export function AreaScreen({ route }: Props) {
  const { t } = useTranslation();
  const { showMap } = useMapNavigation();
  const query = useArea(route.params.areaId);
  const area = query.data;

  if (!area) {
    return (
      <FallbackScreen
        query={query}
        title={t('areas.title')}
        skeleton={<AreaSkeleton />}
      />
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
    <PlaceGrid
      query={placesQuery}
      onRefreshHeader={() =>
        queryClient.invalidateQueries(
          { queryKey: areaKeys.area(area.id) },
          { cancelRefetch: false },
        )
      }
      header={
        <>
          <AreaSummaryCard area={area} />
          {area.explorerCount > 0 && (
            <>
              <AreaRankingSection areaId={area.id} />
              <SectionHeader title={t('areas.placesHere')} />
            </>
          )}
        </>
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
