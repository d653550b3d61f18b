import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlaceSummary } from '../../api/generated';
import { AppText } from '../../components/common/AppText';
import { PagedList } from '../../components/common/PagedList';
import { PlaceRow } from '../../components/place/PlaceRow';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { useCellPlaces } from '../../hooks/queries/mapMarkers';
import { usePlaces } from '../../hooks/queries/summaries';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../styles/tokens';

const SNAP_POINTS = ['50%', '100%'];

type CellSelection = { level: number; cells: number[] };
type Props = StaticScreenProps<
  { title?: string } & (CellSelection | { placeIds: string[] })
>;

const renderPlace = ({ item }: { item: PlaceSummary }) => (
  <PlaceRow place={item} />
);
const getPlaceId = (place: PlaceSummary) => place.id;

/** Lists the places in view, or a cluster that zooming cannot separate. */
export function StackedPlacesScreen({ route: { params } }: Props) {
  const { t } = useTranslation();
  return (
    <RouteSheet snapPoints={SNAP_POINTS}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {params.title ?? t('map.stackedTitle')}
      </AppText>
      {'placeIds' in params ? (
        <CachedPlaceList placeIds={params.placeIds} />
      ) : (
        <CellPlaceList {...params} />
      )}
    </RouteSheet>
  );
}

function CachedPlaceList({ placeIds }: { placeIds: string[] }) {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <BottomSheetFlatList
      data={usePlaces(placeIds)}
      keyExtractor={getPlaceId}
      renderItem={renderPlace}
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
}

function CellPlaceList({ level, cells }: CellSelection) {
  const { t } = useTranslation();
  const query = useCellPlaces(level, cells);
  return (
    <PagedList
      query={query}
      keyExtractor={getPlaceId}
      renderItem={renderPlace}
      empty={{ icon: 'location', title: t('map.stackedEmpty') }}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
});
