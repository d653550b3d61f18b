import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Skeleton, SkeletonGroup } from '../../components/common/Skeleton';
import { TextButton } from '../../components/common/TextButton';
import { Screen } from '../../components/layout/Screen';
import { useDiscoverPlaces } from '../../hooks/queries/discover';
import { useToggleSave } from '../../hooks/queries/saves';
import { useMapNavigation } from '../../hooks/useMapNavigation';
import { usePermission } from '../../hooks/usePermission';
import { radii, spacing } from '../../styles/tokens';
import { roundPosition } from '../../utils/geo';
import { DiscoverCard } from './components/DiscoverCard';
import { DistantPlacesNotice } from './components/DistantPlacesNotice';
import { FeedFilterChips } from './components/FeedFilterChips';
import { useFeedFilters } from './feedFilters';
import { useFeedOrigin } from './hooks/useFeedOrigin';

/** Leaves the top of the next card in view. */
const CARD_HEIGHT_FRACTION = 0.55;
/** Each card holds a large photo, and a fast scroll would leave many mounted for reuse. */
const MAX_RECYCLED_CARD_COUNT = 2;

export function DiscoverScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMyMap } = useMapNavigation();
  const cardHeight = useWindowDimensions().height * CARD_HEIGHT_FRACTION;
  const { categories, scope, city } = useFeedFilters();
  const userOrigin = useFeedOrigin();
  const origin = city ? roundPosition(city, 3) : userOrigin;
  const query = useDiscoverPlaces(origin, { category: categories, scope });
  const firstDistantIndex = query.data?.findIndex(place => place.isDistant);
  const isFiltered = scope !== 'all' || categories.length > 0;
  const toggleSave = useToggleSave({
    onFirstSave: () => showMyMap('saved'),
  });

  return (
    <Screen
      variant="tab"
      title={t('discover.title')}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('discover.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon="people-outline"
            label={t('discover.friends')}
            onPress={() => navigation.navigate('Friends')}
          />
        </>
      }
    >
      <FeedFilterChips />
      <PagedList
        // A new feed resets the scroll position.
        key={[categories, scope, city?.lat].join()}
        query={query}
        keyExtractor={place => place.id}
        renderItem={({ item, index }) => (
          <>
            {index === firstDistantIndex && (
              <DistantPlacesNotice hasNearbyPlaces={index > 0} />
            )}
            <DiscoverCard
              place={item}
              minHeight={cardHeight}
              onToggleSave={toggleSave}
            />
          </>
        )}
        maxItemsInRecyclePool={MAX_RECYCLED_CARD_COUNT}
        ListHeaderComponent={city ? null : LocationHint}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={cardHeight} radius={radii.sheet} />
            <Skeleton height={cardHeight} radius={radii.sheet} />
          </SkeletonGroup>
        }
        empty={
          isFiltered
            ? {
                icon: 'search',
                title: t('discover.noMatchTitle'),
                message: t('discover.noMatchMessage'),
                action: {
                  label: t('map.clearFilters'),
                  onPress: () =>
                    useFeedFilters.setState({ categories: [], scope: 'all' }),
                },
              }
            : {
                icon: 'compass',
                title: t('discover.emptyTitle'),
                message: t('discover.emptyMessage'),
                action: {
                  label: t('discover.emptyAction'),
                  onPress: () => navigation.navigate('CreatePlace'),
                },
              }
        }
      />
    </Screen>
  );
}

function LocationHint() {
  const { t } = useTranslation();
  const { status, request } = usePermission('location');

  if (!status || status === 'granted') {
    return null;
  }
  return (
    <Banner
      icon="navigate-outline"
      title={t('discover.locationTitle')}
      message={t('discover.locationMessage')}
      style={styles.banner}
    >
      <TextButton label={t('discover.locationAction')} onPress={request} />
    </Banner>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
