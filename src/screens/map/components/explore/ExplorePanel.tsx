import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../../api/errors';
import { Button } from '../../../../components/common/Button';
import { useMapMarkers } from '../../../../hooks/queries/mapMarkers';
import { usePlaceEntries } from '../../../../hooks/queries/places';
import { clearMapFilters, useMapStore } from '../../../../stores/map';
import { spacing } from '../../../../styles/tokens';
import { MapDock } from '../MapDock';
import { EmptyMapCard } from './EmptyMapCard';
import { MapNotice } from './MapNotice';
import { PendingPlaceCard } from './PendingPlaceCard';
import { PlacesInViewCard } from './PlacesInViewCard';
import { TopExplorersCard } from './TopExplorersCard';

export function ExplorePanel() {
  const [firstEntry, ...otherEntries] = usePlaceEntries();
  return (
    <MapDock>
      {firstEntry ? (
        <PendingPlaceCard entry={firstEntry} otherCount={otherEntries.length} />
      ) : (
        <StatusCard />
      )}
    </MapDock>
  );
}

function StatusCard() {
  const { t } = useTranslation();
  const { query, result } = useMapMarkers();
  const isFiltered = useMapStore(
    state => state.scope !== 'all' || state.categories.length > 0,
  );

  if (query.isError) {
    return (
      <MapNotice
        title={t('map.loadFailed')}
        message={getErrorMessage(query.error)}
        trailing={
          <Button
            isCompact
            label={t('common.tryAgain')}
            isLoading={query.isFetching}
            onPress={query.refetch}
          />
        }
      />
    );
  }
  if (query.data?.markers.length !== 0 || query.isPaused) {
    return (
      <View style={styles.row}>
        <PlacesInViewCard result={result} />
        <TopExplorersCard />
      </View>
    );
  }
  if (isFiltered) {
    return (
      <MapNotice
        title={t('map.noMatchTitle')}
        message={t('map.noMatchMessage')}
        trailing={
          <Button
            isCompact
            label={t('map.clearFilters')}
            onPress={clearMapFilters}
          />
        }
      />
    );
  }
  return <EmptyMapCard />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
