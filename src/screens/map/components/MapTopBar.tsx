import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/common/IconButton';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { InboxButton } from '../../../components/notifications/InboxButton';
import { SyncBanner } from '../../../components/outbox/SyncBanner';
import { ActiveCheckinBanner } from '../../../components/place/ActiveCheckinBanner';
import { setMapMode, useMapStore } from '../../../stores/map';
import { spacing } from '../../../styles/tokens';
import { StandingChips } from './areas/StandingChips';
import { FilterChips } from './FilterChips';
import { LocationBanner } from './LocationBanner';
import { NearbyPlaceBanner } from './myMap/NearbyPlaceBanner';

export function MapTopBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const mode = useMapStore(state => state.mode.type);

  return (
    <View style={[styles.bar, { paddingTop: top + spacing.sm }]}>
      <View style={styles.row}>
        <IconButton
          variant="floating"
          icon="search"
          label={t('map.search')}
          onPress={() => navigation.navigate('Search')}
        />
        <SegmentedControl
          isFloating
          label={t('map.view')}
          options={[
            { value: 'explore', label: t('map.explore') },
            { value: 'myMap', label: t('map.myMap') },
          ]}
          value={mode === 'myMap' ? 'myMap' : 'explore'}
          onChange={type =>
            setMapMode(type === 'myMap' ? { type, tab: 'saved' } : { type })
          }
        />
        <InboxButton />
      </View>
      {(mode === 'explore' || mode === 'meetups') && <FilterChips />}
      {mode === 'areas' && <StandingChips />}
      <View style={styles.banners}>
        <ActiveCheckinBanner />
        <SyncBanner
          isFloating
          ignoredType={mode === 'explore' ? 'createPlace' : undefined}
        />
        {mode === 'explore' && <LocationBanner />}
        {(mode === 'explore' || mode === 'myMap') && <NearbyPlaceBanner />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  banners: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    pointerEvents: 'box-none',
  },
});
