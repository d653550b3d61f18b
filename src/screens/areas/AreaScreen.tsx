import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AreaDetail } from '../../api/generated';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { PlaceGrid } from '../../components/place/PlaceGrid';
import { invalidateResource } from '../../data/changes';
import { useArea, useAreaPlaces } from '../../hooks/queries/areas';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import { useLocationStore } from '../../stores/location';
import { radii, sizes } from '../../styles/tokens';
import { getCorners } from '../../utils/areaGeometry';
import { isInBounds } from '../../utils/geo';
import { AreaRankingSection } from './components/AreaRankingSection';
import { AreaSummaryCard } from './components/AreaSummaryCard';

const SUMMARY_HEIGHT = 220;

type Props = StaticScreenProps<{ areaId: string }>;

function getDropLabelKey({ contest, requiredPlaceCount }: AreaDetail) {
  if (contest === 'at_risk') {
    return 'areas.dropToDefend';
  }
  return requiredPlaceCount === 1 ? 'areas.dropToTake' : 'areas.dropHere';
}

export function AreaScreen({ route }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMap } = useMapNavigation();
  const query = useArea(route.params.areaId);
  const area = query.data;
  const isViewerInside = useLocationStore(
    ({ fix }) => !!fix && !!area && isInBounds(fix, area.bounds),
  );

  if (!area) {
    return (
      <FallbackScreen
        query={query}
        title={t('areas.title')}
        skeleton={<AreaSkeleton />}
      />
    );
  }

  const showOnMap = () =>
    showMap({ type: 'areas' }, { positions: getCorners(area.bounds) });
  return (
    <Screen
      title={t('areas.titleInCity', { city: area.cityName })}
      footer={
        isViewerInside && (
          <Button
            icon="camera"
            label={t(getDropLabelKey(area))}
            onPress={() => navigation.navigate('CreatePlace')}
          />
        )
      }
      actions={
        <IconButton
          icon="map-outline"
          label={t('areas.showOnMap')}
          onPress={showOnMap}
        />
      }
    >
      <AreaContent
        area={area}
        onShowOnMap={isViewerInside ? undefined : showOnMap}
      />
    </Screen>
  );
}

type AreaContentProps = { area: AreaDetail; onShowOnMap?(): void };

function AreaContent({ area, onShowOnMap }: AreaContentProps) {
  const { t } = useTranslation();
  const placesQuery = useAreaPlaces(area.id);

  return (
    <PlaceGrid
      query={placesQuery}
      onRefreshHeader={() => invalidateResource({ type: 'area', id: area.id })}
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
        action: onShowOnMap && {
          label: t('areas.showOnMap'),
          onPress: onShowOnMap,
        },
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
