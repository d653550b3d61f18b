import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MyMapSection, PlaceSummary } from '../../../../api/generated';
import { IconButton } from '../../../../components/common/IconButton';
import { PagedList } from '../../../../components/common/PagedList';
import { PlaceRow } from '../../../../components/place/PlaceRow';
import { UnlocatedPlacesRow } from '../../../../components/place/UnlocatedPlacesRow';
import { PANEL_FRACTION } from '../../../../components/sheets/Panel';
import { usePlaceEntries } from '../../../../hooks/queries/places';
import { useToggleSave } from '../../../../hooks/queries/saves';
import { focusMap, setMapMode } from '../../../../stores/map';
import { spacing } from '../../../../styles/tokens';
import { calculateDistanceM } from '../../../../utils/geo';
import { SectionSummary } from './SectionSummary';
import { useSectionPlaces } from './useSectionPlaces';

/** One save on another continent must not turn the view into a world map. */
const FIT_RADIUS_M = 25_000;
/** About as many markers as fit above the panel without merging. */
const FIT_PLACE_COUNT = 5;
const EMPTY_ICONS = {
  saved: 'bookmark',
  been: 'footsteps',
  private: 'lock-closed',
} as const;

type Props = { section: MyMapSection; shouldFitMap: boolean };

export function SectionList({ section, shouldFitMap }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toggleSave = useToggleSave();
  const { query, places } = useSectionPlaces(section);
  const waitingIds = usePlaceEntries().map(({ write }) => write.placeId);
  const hasPlaces = places.length > 0;

  const fitNearestPlaces = useEffectEvent(() =>
    focusMap({
      positions: places
        .slice(0, FIT_PLACE_COUNT)
        .filter(place => calculateDistanceM(places[0]!, place) <= FIT_RADIUS_M),
      coveredFraction: PANEL_FRACTION,
    }),
  );
  useEffect(() => {
    if (shouldFitMap && hasPlaces) {
      fitNearestPlaces();
    }
  }, [shouldFitMap, hasPlaces]);

  const emptyActions = {
    saved: () => navigation.navigate('Tabs', { screen: 'Discover' }),
    been: () => setMapMode({ type: 'explore' }),
    private: () => navigation.navigate('CreatePlace'),
  };

  function renderPlace({ item: place }: { item: PlaceSummary }) {
    // The only public places in the private section are hidden and delayed ones.
    const isHidden =
      section === 'private' &&
      place.visibility === 'public' &&
      !place.publishAt;
    const isWaiting = waitingIds.includes(place.id);
    const subtitleKey = isWaiting
      ? 'outbox.waiting'
      : isHidden && 'saves.hidden';
    return (
      <PlaceRow
        place={place}
        subtitle={subtitleKey ? t(subtitleKey) : undefined}
        trailing={
          section === 'saved' && (
            <IconButton
              icon="bookmark"
              label={t('saves.remove', { title: place.title })}
              onPress={() => toggleSave(place)}
              style={styles.removeButton}
            />
          )
        }
      />
    );
  }

  return (
    <PagedList
      query={query}
      items={places}
      keyExtractor={place => place.id}
      renderItem={renderPlace}
      ListHeaderComponent={
        <>
          {section === 'private' && <UnlocatedPlacesRow />}
          {hasPlaces && <SectionSummary section={section} places={places} />}
        </>
      }
      empty={{
        icon: EMPTY_ICONS[section],
        title: t(`saves.empty.${section}.title`),
        message: t(`saves.empty.${section}.message`),
        action: {
          label: t(`saves.empty.${section}.action`),
          onPress: emptyActions[section],
        },
        secondaryAction: {
          label: t('imports.title'),
          onPress: () => navigation.navigate('Import'),
        },
        style: styles.empty,
      }}
    />
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.sm },
  empty: { paddingVertical: spacing.lg, paddingHorizontal: 0 },
});
