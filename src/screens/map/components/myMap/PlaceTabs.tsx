import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlaceSummary } from '../../../../api/generated';
import { PagedList } from '../../../../components/common/PagedList';
import { UnlocatedPlacesRow } from '../../../../components/place/UnlocatedPlacesRow';
import { useRoundedPosition } from '../../../../hooks/useLocation';
import { getId, type PagedQuery } from '../../../../hooks/useResource';
import { usePlaceOrder, type PlaceOrder } from '../../../../stores/placeFilter';
import { sizes } from '../../../../styles/tokens';
import { ChoiceChip } from './ChoiceChip';
import {
  groupByCity,
  sortCitiesByName,
  sortPlaces,
  type CityGroup,
} from './cityGroups';
import { CityHeader } from './CityHeader';
import { buildNoMatchState, FilterBar } from './FilterBar';
import { SectionPlaceRow } from './SectionPlaceRow';
import { SectionSummary } from './SectionSummary';
import { useEmptyState } from './useEmptyState';
import { fitPlaces, useMapFit } from './useMapFit';
import {
  usePrivateContent,
  useSavedContent,
  type TabContent,
} from './useTabContent';

const ORDERS: PlaceOrder[] = ['distance', 'date', 'name'];
/** With more places, and no filter, only the first city starts expanded. */
const MAX_EXPANDED_PLACE_COUNT = 12;

export function SavedTab() {
  return <PlaceList section="saved" {...useSavedContent()} />;
}

export function PrivateTab() {
  return <PlaceList section="private" {...usePrivateContent()} />;
}

type Row = PlaceSummary | (CityGroup & { isExpanded: boolean });

const isCityRow = (row: Row) => 'places' in row;

type Props = TabContent & {
  section: 'saved' | 'private';
  query: PagedQuery<PlaceSummary>;
};

function PlaceList({ section, query, allPlaces, places, isFiltered }: Props) {
  const { t } = useTranslation();
  const emptyState = useEmptyState(section);
  const position = useRoundedPosition();
  const chosenOrder = usePlaceOrder(state => state.order);
  const orders = ORDERS.filter(order => order !== 'distance' || position);
  const order = orders.includes(chosenOrder) ? chosenOrder : 'date';
  const [expansions, setExpansions] = useState<Record<string, boolean>>({});

  // Sorted before it is filtered, so that typing sorts nothing.
  const sortedPlaces = useMemo(
    () => sortPlaces(allPlaces, order, position),
    [allPlaces, order, position],
  );
  const groups = useMemo(() => {
    const matches = new Set(places);
    const cities = groupByCity(
      sortedPlaces.filter(place => matches.has(place)),
    );
    return order === 'name' ? sortCitiesByName(cities) : cities;
  }, [sortedPlaces, places, order]);
  const rows = useMemo(
    () =>
      groups.flatMap((group, index): Row[] => {
        // A city that the user has collapsed still shows its matches.
        const key = `${isFiltered}:${group.key}`;
        const isExpanded =
          expansions[key] ??
          (index === 0 ||
            isFiltered ||
            places.length <= MAX_EXPANDED_PLACE_COUNT);
        return [
          { ...group, key, isExpanded },
          ...(isExpanded ? group.places : []),
        ];
      }),
    [groups, expansions, isFiltered, places.length],
  );
  // The only public places that the server lists as private are hidden and delayed ones.
  const hiddenIds = useMemo(
    () =>
      new Set(
        (section === 'private' ? (query.data ?? []) : [])
          .filter(place => place.visibility === 'public' && !place.publishAt)
          .map(getId),
      ),
    [section, query.data],
  );
  useMapFit(groups[0]?.places ?? []);

  // FlashList renders every mounted row again when this function changes.
  const renderRow = useCallback(
    ({ item }: { item: Row }) => {
      if (!isCityRow(item)) {
        return (
          <SectionPlaceRow
            section={section}
            place={item}
            isHidden={hiddenIds.has(item.id)}
          />
        );
      }
      return (
        <CityHeader
          section={section}
          group={item}
          isExpanded={item.isExpanded}
          onToggle={() => {
            setExpansions(current => ({
              ...current,
              [item.key]: !item.isExpanded,
            }));
            if (!item.isExpanded) {
              fitPlaces(item.places);
            }
          }}
        />
      );
    },
    [section, hiddenIds],
  );

  return (
    <PagedList<Row>
      query={query}
      items={rows}
      keyExtractor={row => (isCityRow(row) ? row.key : row.id)}
      getItemType={row => (isCityRow(row) ? 'city' : 'place')}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {section === 'private' && <UnlocatedPlacesRow />}
          {(allPlaces.length > 0 || isFiltered) && (
            <FilterBar places={allPlaces}>
              <ChoiceChip
                icon="swap-vertical"
                title={t('myMap.sortTitle')}
                label={t('myMap.sortLabel', {
                  order: t(`myMap.orders.${order}`),
                })}
                options={orders.map(value => ({
                  value,
                  label: t(`myMap.orders.${value}`),
                }))}
                value={order}
                onChange={value => usePlaceOrder.setState({ order: value })}
                style={styles.sortChip}
              />
            </FilterBar>
          )}
          {places.length > 0 && (
            <SectionSummary
              section={section}
              places={places}
              totalCount={allPlaces.length}
            />
          )}
        </>
      }
      empty={isFiltered ? buildNoMatchState() : emptyState}
    />
  );
}

const styles = StyleSheet.create({
  sortChip: { minHeight: sizes.control, maxWidth: '45%' },
});
